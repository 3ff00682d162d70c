import {
  QA_APPROVAL_KINDS,
  QA_EVENT_KINDS,
  QA_JOB_TYPES,
  QA_STATUSES,
  type QaFieldChange,
} from "@wythe/domain/qa"
import {
  type AnyPgColumn,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"

import { users } from "../auth/tables"
import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy, currentTime, isoTimestamp } from "../db/columns"
import { properties } from "../properties/tables"
import type { QaRecordDetail } from "./schemas"

export const qaRecords = pgTable(
  "qa_records",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull(),
    propertyId: uuid().notNull(),
    projectName: text().notNull(),
    jobType: text({ enum: QA_JOB_TYPES }),
    templateVersion: integer().notNull(),
    status: text({ enum: QA_STATUSES }).notNull().default("open"),
    revision: integer().notNull().default(0),
    // The counts are derived from the content on each write, so that a list reads one row per record.
    answeredCount: integer().notNull(),
    itemCount: integer().notNull(),
    unresolvedCount: integer().notNull(),
    /** The report of the current close. Null while the record is open. */
    reportId: uuid(),
    closedAt: isoTimestamp(),
    ...createAuthorshipColumns(),
    updatedAt: isoTimestamp().notNull().default(currentTime),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    foreignKey({
      name: "qa_records_property_fk",
      columns: [table.companyId, table.propertyId],
      foreignColumns: [properties.companyId, properties.id],
    }),
    index().on(table.companyId, table.propertyId),
    createCompanyPolicy(),
  ],
)

/** The constraints of a table whose rows belong to one record, within which `keyColumn` is unique. */
function createChildConstraints(
  tableName: string,
  { companyId, recordId }: { companyId: AnyPgColumn; recordId: AnyPgColumn },
  keyColumn: AnyPgColumn,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ name: `${tableName}_pk`, columns: [companyId, recordId, keyColumn] }),
    foreignKey({
      name: `${tableName}_record_fk`,
      columns: [companyId, recordId],
      foreignColumns: [qaRecords.companyId, qaRecords.id],
    }).onDelete("cascade"),
    createCompanyPolicy(),
  ]
}

/** Append-only. A record's responses are `mergeEdits` of its rows. */
export const qaEdits = pgTable(
  "qa_edits",
  {
    companyId: createCompanyIdColumn(),
    recordId: uuid().notNull(),
    id: text().notNull(),
    itemCode: text().notNull(),
    change: jsonb().$type<QaFieldChange>().notNull(),
    replacedEditId: text(),
    revision: integer().notNull(),
    ...createAuthorshipColumns(),
  },
  (table) => createChildConstraints("qa_edits", table, table.id),
)

export const qaDiscrepancies = pgTable(
  "qa_discrepancies",
  {
    companyId: createCompanyIdColumn(),
    recordId: uuid().notNull(),
    id: uuid().notNull(),
    itemCode: text().notNull(),
    description: text().notNull(),
    location: text().notNull(),
    correctiveAction: text().notNull(),
    version: integer().notNull().default(1),
    ...createAuthorshipColumns(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => createChildConstraints("qa_discrepancies", table, table.id),
)

export const qaResolutions = pgTable(
  "qa_resolutions",
  {
    companyId: createCompanyIdColumn(),
    recordId: uuid().notNull(),
    id: uuid().notNull(),
    discrepancyId: uuid().notNull(),
    action: text().notNull(),
    resolved: boolean().notNull(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    ...createChildConstraints("qa_resolutions", table, table.id),
    foreignKey({
      name: "qa_resolutions_discrepancy_fk",
      columns: [table.companyId, table.recordId, table.discrepancyId],
      foreignColumns: [qaDiscrepancies.companyId, qaDiscrepancies.recordId, qaDiscrepancies.id],
    }).onDelete("cascade"),
  ],
)

export const qaApprovals = pgTable(
  "qa_approvals",
  {
    companyId: createCompanyIdColumn(),
    recordId: uuid().notNull(),
    id: uuid().notNull(),
    kind: text({ enum: QA_APPROVAL_KINDS }).notNull(),
    signerName: text().notNull(),
    signature: text().notNull(),
    revision: integer().notNull(),
    ...createAuthorshipColumns(),
  },
  (table) => createChildConstraints("qa_approvals", table, table.id),
)

/** The record's history, apart from answers, which are in `qaEdits`. */
export const qaEvents = pgTable(
  "qa_events",
  {
    companyId: createCompanyIdColumn(),
    recordId: uuid().notNull(),
    id: uuid().notNull().defaultRandom(),
    kind: text({ enum: QA_EVENT_KINDS }).notNull(),
    body: text().notNull(),
    revision: integer().notNull(),
    ...createAuthorshipColumns(),
  },
  (table) => createChildConstraints("qa_events", table, table.id),
)

export const qaReviewers = pgTable(
  "qa_reviewers",
  {
    companyId: createCompanyIdColumn(),
    recordId: uuid().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => createChildConstraints("qa_reviewers", table, table.userId),
)

/** The record as it stood at each close, which that close's PDF is rendered from. */
export const qaSnapshots = pgTable(
  "qa_snapshots",
  {
    companyId: createCompanyIdColumn(),
    recordId: uuid().notNull(),
    reportId: uuid().notNull(),
    record: jsonb().$type<QaRecordDetail>().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => createChildConstraints("qa_snapshots", table, table.reportId),
)

export type QaRecordRow = typeof qaRecords.$inferSelect
