import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core"

import { createCompanyPolicy, currentCompanyId, currentTime, isoTimestamp } from "../db/columns"

export const companies = pgTable(
  "companies",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    address: text(),
    licenseNumber: text(),
    logoAttachmentId: uuid(),
    timeZone: text().notNull().default("America/New_York"),
    textingConfigured: boolean().notNull().default(false),
    crmHandoffEnabled: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull().default(currentTime),
  },
  () => [createCompanyPolicy("id")],
)

/** The `company_id` column of a company table. An insert fills it from the transaction. */
export function createCompanyIdColumn() {
  return uuid()
    .notNull()
    .default(currentCompanyId)
    .references(() => companies.id, { onDelete: "cascade" })
}

/** The columns that `getAuthorship` fills. */
export function createAuthorshipColumns() {
  return {
    createdBy: text(),
    createdByName: text(),
    createdAt: isoTimestamp().notNull().default(currentTime),
  }
}
