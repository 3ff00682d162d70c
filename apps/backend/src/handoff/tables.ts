import { sql } from "drizzle-orm"
import {
  bigint,
  check,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"

import { createAuthorshipColumns, createCompanyIdColumn } from "../companies/tables"
import { createCompanyPolicy } from "../db/columns"
import { leads } from "../leads/tables"
import { createAttemptColumns } from "../outbound/attempts"
import { reports } from "../reports/tables"

export const STARTED_HANDOFF_STATUSES = ["pending", "sent", "failed"] as const

export const crmConnections = pgTable(
  "crm_connections",
  {
    companyId: createCompanyIdColumn().primaryKey(),
    webhookUrl: text().notNull(),
    encryptedSigningSecret: text().notNull(),
  },
  () => [createCompanyPolicy()],
)

/** One webhook message, for a lead or for a report. Its id is the `webhook-id` of every attempt. */
export const handoffs = pgTable(
  "handoffs",
  {
    companyId: createCompanyIdColumn(),
    id: uuid().notNull().defaultRandom(),
    leadId: uuid(),
    reportId: uuid(),
    handoffStatus: text({ enum: STARTED_HANDOFF_STATUSES }).notNull().default("pending"),
    sortOrder: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    ...createAttemptColumns(),
    ...createAuthorshipColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    foreignKey({
      name: "handoffs_lead_fk",
      columns: [table.companyId, table.leadId],
      foreignColumns: [leads.companyId, leads.id],
    }).onDelete("cascade"),
    foreignKey({
      name: "handoffs_report_fk",
      columns: [table.companyId, table.reportId],
      foreignColumns: [reports.companyId, reports.id],
    }).onDelete("cascade"),
    check("handoffs_one_subject", sql`num_nonnulls(lead_id, report_id) = 1`),
    index("handoffs_by_lead").on(table.companyId, table.leadId),
    index("handoffs_by_report").on(table.companyId, table.reportId),
    index("handoffs_pending")
      .on(table.queuedAt)
      .where(sql`handoff_status = 'pending'`),
    createCompanyPolicy(),
  ],
)

export type HandoffRow = typeof handoffs.$inferSelect
