import { index, integer, pgTable, text } from "drizzle-orm/pg-core"

import { createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, isoTimestamp } from "../db/columns"

/** The newest receipt of each purchase. The key is global, so a purchase serves one company. */
export const purchases = pgTable(
  "purchases",
  {
    transactionId: text().primaryKey(),
    companyId: createCompanyIdColumn(),
    planCode: text().notNull(),
    planName: text().notNull(),
    scanPhotoLimit: integer().notNull(),
    renewsAt: isoTimestamp().notNull(),
    graceEndsAt: isoTimestamp(),
    issuedAt: isoTimestamp().notNull(),
    receipt: text().notNull(),
  },
  (table) => [index().on(table.companyId), createCompanyPolicy()],
)
