import { LOCATION_PRECISIONS } from "@wythe/domain/addresses"
import { VISIT_OUTCOMES } from "@wythe/domain/canvassing"
import {
  boolean,
  doublePrecision,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"

import { createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, currentTime, isoTimestamp } from "../db/columns"

export const UNIQUE_ADDRESS_CONSTRAINT = "properties_unique_address"

export const properties = pgTable(
  "properties",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    address: text().notNull(),
    addressKey: text().notNull(),
    postalCode: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    locationPrecision: text({ enum: LOCATION_PRECISIONS }),
    doNotKnock: boolean().notNull().default(false),
    lastVisitOutcome: text({ enum: VISIT_OUTCOMES }),
    lastVisitAt: isoTimestamp(),
    lastActivityAt: isoTimestamp().notNull().default(currentTime),
    createdAt: isoTimestamp().notNull().default(currentTime),
    updatedAt: isoTimestamp().notNull().default(currentTime),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    unique(UNIQUE_ADDRESS_CONSTRAINT).on(table.companyId, table.addressKey),
    createCompanyPolicy(),
  ],
)
