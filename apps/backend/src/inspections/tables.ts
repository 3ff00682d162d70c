import { ASSEMBLY_KINDS, QUANTITY_UNITS, SEVERITIES } from "@wythe/domain/conditions"
import { INSPECTION_STATUSES } from "@wythe/domain/inspections"
import {
  bigint,
  doublePrecision,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"

import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, isoTimestamp } from "../db/columns"
import { properties } from "../properties/tables"
import { reports } from "../reports/tables"

export const inspections = pgTable(
  "inspections",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    propertyId: uuid().notNull(),
    status: text({ enum: INSPECTION_STATUSES }).notNull().default("draft"),
    reportId: uuid(),
    completedAt: isoTimestamp(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    foreignKey({
      name: "inspections_property_fk",
      columns: [table.companyId, table.propertyId],
      foreignColumns: [properties.companyId, properties.id],
    }),
    foreignKey({
      name: "inspections_report_fk",
      columns: [table.companyId, table.reportId],
      foreignColumns: [reports.companyId, reports.id],
    }),
    index().on(table.companyId, table.propertyId),
    createCompanyPolicy(),
  ],
)

export type InspectionRow = typeof inspections.$inferSelect

export const inspectionFindings = pgTable(
  "inspection_findings",
  {
    companyId: createCompanyIdColumn(),
    inspectionId: uuid().notNull(),
    id: uuid().notNull(),
    assemblyKind: text({ enum: ASSEMBLY_KINDS }).notNull(),
    assembly: text().notNull(),
    conditionCode: text(),
    title: text().notNull(),
    severity: text({ enum: SEVERITIES }),
    location: text().notNull(),
    notes: text().notNull(),
    repair: text().notNull(),
    quantity: doublePrecision(),
    quantityUnit: text({ enum: QUANTITY_UNITS }),
    sortOrder: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.inspectionId, table.id] }),
    foreignKey({
      name: "inspection_findings_inspection_fk",
      columns: [table.companyId, table.inspectionId],
      foreignColumns: [inspections.companyId, inspections.id],
    }).onDelete("cascade"),
    createCompanyPolicy(),
  ],
)
