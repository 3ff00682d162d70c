import { HANDOFF_STATUSES } from "@wythe/domain/leads"
import { REPORT_SOURCE_TYPES, type ReportContent } from "@wythe/domain/reports"
import { foreignKey, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import { createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, isoTimestamp } from "../db/columns"
import { properties } from "../properties/tables"

/** A snapshot: only `handoffStatus` and `pdfStorageKey` change after the insert. */
export const reports = pgTable(
  "reports",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    propertyId: uuid().notNull(),
    sourceType: text({ enum: REPORT_SOURCE_TYPES }).notNull(),
    sourceId: uuid().notNull(),
    address: text().notNull(),
    content: jsonb().$type<ReportContent>().notNull(),
    handoffStatus: text({ enum: HANDOFF_STATUSES }).notNull().default("none"),
    pdfStorageKey: text(),
    createdBy: text(),
    createdByName: text(),
    generatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    foreignKey({
      name: "reports_property_fk",
      columns: [table.companyId, table.propertyId],
      foreignColumns: [properties.companyId, properties.id],
    }),
    index().on(table.companyId, table.propertyId),
    createCompanyPolicy(),
  ],
)

export type ReportRow = typeof reports.$inferSelect
