import { ASSEMBLY_KINDS, QUANTITY_UNITS, SEVERITIES } from "@wythe/domain/conditions"
import type { ReportPhoto } from "@wythe/domain/reports"
import { REVIEW_STATUSES, SCAN_STATUSES } from "@wythe/domain/scans"
import {
  bigint,
  boolean,
  doublePrecision,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"

import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, isoTimestamp } from "../db/columns"
import { properties } from "../properties/tables"
import { reports } from "../reports/tables"
import { PHOTO_ANALYSIS_STATUSES } from "../scan-analysis/types"

/** A scan's photos are attachments whose `groupId` is the id of their section. */
export const scans = pgTable(
  "scans",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    propertyId: uuid().notNull(),
    status: text({ enum: SCAN_STATUSES }).notNull().default("draft"),
    /** Also identifies the submission, so that the jobs of an earlier one change nothing. */
    submittedAt: isoTimestamp(),
    reportId: uuid(),
    completedAt: isoTimestamp(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    index().on(table.companyId, table.propertyId),
    foreignKey({
      name: "scans_property_fk",
      columns: [table.companyId, table.propertyId],
      foreignColumns: [properties.companyId, properties.id],
    }),
    foreignKey({
      name: "scans_report_fk",
      columns: [table.companyId, table.reportId],
      foreignColumns: [reports.companyId, reports.id],
    }),
    createCompanyPolicy(),
  ],
)

export type ScanRow = typeof scans.$inferSelect

export const scanSections = pgTable(
  "scan_sections",
  {
    companyId: createCompanyIdColumn(),
    scanId: uuid().notNull(),
    id: uuid().notNull(),
    name: text().notNull(),
    assemblyKind: text({ enum: ASSEMBLY_KINDS }).notNull(),
    sortOrder: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.scanId, table.id] }),
    foreignKey({
      name: "scan_sections_scan_fk",
      columns: [table.companyId, table.scanId],
      foreignColumns: [scans.companyId, scans.id],
    }).onDelete("cascade"),
    createCompanyPolicy(),
  ],
)

export const scanPhotoAnalyses = pgTable(
  "scan_photo_analyses",
  {
    companyId: createCompanyIdColumn(),
    scanId: uuid().notNull(),
    attachmentId: uuid().notNull(),
    status: text({ enum: PHOTO_ANALYSIS_STATUSES }).notNull(),
    message: text(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.scanId, table.attachmentId] }),
    foreignKey({
      name: "scan_photo_analyses_scan_fk",
      columns: [table.companyId, table.scanId],
      foreignColumns: [scans.companyId, scans.id],
    }).onDelete("cascade"),
    createCompanyPolicy(),
  ],
)

export const scanFindings = pgTable(
  "scan_findings",
  {
    companyId: createCompanyIdColumn(),
    scanId: uuid().notNull(),
    id: uuid().notNull(),
    sectionId: uuid().notNull(),
    /** True when the analyzer proposed it, whatever the inspector made of it. */
    isSuggestion: boolean().notNull().default(false),
    reviewStatus: text({ enum: REVIEW_STATUSES }).notNull(),
    title: text().notNull(),
    conditionCode: text(),
    severity: text({ enum: SEVERITIES }),
    crackWidthInches: doublePrecision(),
    location: text().notNull(),
    notes: text().notNull().default(""),
    repair: text().notNull().default(""),
    quantity: doublePrecision(),
    quantityUnit: text({ enum: QUANTITY_UNITS }),
    photos: jsonb().$type<ReportPhoto[]>().notNull(),
    sortOrder: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.scanId, table.id] }),
    foreignKey({
      name: "scan_findings_section_fk",
      columns: [table.companyId, table.scanId, table.sectionId],
      foreignColumns: [scanSections.companyId, scanSections.scanId, scanSections.id],
    }).onDelete("cascade"),
    createCompanyPolicy(),
  ],
)
