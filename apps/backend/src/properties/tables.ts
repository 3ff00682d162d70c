import { LOCATION_PRECISIONS } from "@wythe/domain/addresses"
import { VISIT_OUTCOMES } from "@wythe/domain/canvassing"
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"

import { createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, currentTime, isoTimestamp } from "../db/columns"

export const properties = pgTable(
  "properties",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    address: text().notNull(),
    addressKey: text().notNull(),
    streetKey: text().notNull().default(""),
    localityKey: text().notNull().default(""),
    /** 0 when the address has no house number, or one without leading digits. */
    houseNumberValue: integer().notNull().default(0),
    postalCode: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    locationPrecision: text({ enum: LOCATION_PRECISIONS }),
    doNotKnock: boolean().notNull().default(false),
    lastVisitOutcome: text({ enum: VISIT_OUTCOMES }),
    lastVisitAt: isoTimestamp(),
    lastVisitBy: text(),
    lastActivityAt: isoTimestamp().notNull().default(currentTime),
    createdAt: isoTimestamp().notNull().default(currentTime),
    updatedAt: isoTimestamp().notNull().default(currentTime),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    unique("properties_unique_address").on(table.companyId, table.addressKey),
    index("properties_by_street").on(table.companyId, table.streetKey, table.houseNumberValue),
    index("properties_by_house_number").on(table.companyId, table.houseNumberValue),
    createCompanyPolicy(),
  ],
)
