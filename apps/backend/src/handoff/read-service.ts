import { desc, eq, type SQL } from "drizzle-orm"

import { matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { reports } from "../reports/tables"
import type { PropertyHandoffs } from "./schemas"
import { type HandoffRow, handoffs } from "./tables"

export type HandoffSubject = { leadId: string } | { reportId: string }

function listHandoffs({ transaction }: CompanyContext, condition: SQL): Promise<HandoffRow[]> {
  return transaction.select().from(handoffs).where(condition).orderBy(desc(handoffs.sortOrder))
}

export async function findLatestHandoff(
  context: CompanyContext,
  subject: HandoffSubject,
): Promise<HandoffRow | null> {
  const hasSubject =
    "leadId" in subject
      ? eq(handoffs.leadId, subject.leadId)
      : eq(handoffs.reportId, subject.reportId)
  const [handoff] = await listHandoffs(context, hasSubject)
  return handoff ?? null
}

export async function listReportIds(
  { transaction }: CompanyContext,
  propertyId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: reports.id })
    .from(reports)
    .where(eq(reports.propertyId, propertyId))
  return rows.map(({ id }) => id)
}

export async function getPropertyHandoffs(
  context: CompanyContext,
  propertyId: string,
): Promise<PropertyHandoffs> {
  const reportIds = await listReportIds(context, propertyId)
  if (reportIds.length === 0) return { hasReport: false, reportHandoffs: [] }
  return {
    hasReport: true,
    reportHandoffs: await listHandoffs(context, matchesAny(handoffs.reportId, reportIds)),
  }
}
