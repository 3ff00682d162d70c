import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  varchar,
} from "drizzle-orm/pg-core"

import { createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, currentTime, isoTimestamp } from "../db/columns"

export const idempotencyRecords = pgTable(
  "idempotency_records",
  {
    companyId: createCompanyIdColumn(),
    key: text().notNull(),
    payloadHash: text().notNull(),
    result: json(),
    createdAt: isoTimestamp().notNull().default(currentTime),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.key] }),
    index().on(table.createdAt),
    createCompanyPolicy(),
  ],
)

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
})
