import { REPORT_TITLES } from "@wythe/domain/reports"
import { and, eq, type SQL } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { addActivity } from "../leads/activity-service"
import { leads } from "../leads/tables"
import { touchProperty } from "../properties/service"
import { getReport } from "../reports/read-service"
import { reports } from "../reports/tables"
import { type HandoffRow, handoffs } from "./tables"

/** Copies the handoff's status to its lead or report, where lists and screens read it. */
export async function publishHandoffStatus(
  context: CompanyContext,
  { leadId, reportId, handoffStatus }: HandoffRow,
): Promise<void> {
  if (leadId) {
    await context.transaction.update(leads).set({ handoffStatus }).where(eq(leads.id, leadId))
    context.markChanged("lead", leadId)
  }
  if (reportId) {
    await context.transaction.update(reports).set({ handoffStatus }).where(eq(reports.id, reportId))
    context.markChanged("report", reportId)
    await touchProperty(context, (await getReport(context, reportId)).propertyId)
  }
}

function describeOutcome(
  subjectLabel: string,
  { attemptNumber, failureReason }: HandoffRow,
): string {
  const attemptLabel = attemptNumber > 1 ? ` on attempt ${attemptNumber}` : ""
  return failureReason
    ? `${subjectLabel} not sent${attemptLabel}. ${failureReason}`
    : `${subjectLabel} sent${attemptLabel}.`
}

/** A report has no timeline of its own, so its attempts go to the leads of its property. */
async function addAttemptActivities(context: CompanyContext, handoff: HandoffRow): Promise<void> {
  if (handoff.leadId)
    await addActivity(context, handoff.leadId, {
      kind: "handoff",
      body: describeOutcome("Lead", handoff),
    })
  if (!handoff.reportId) return
  const report = await getReport(context, handoff.reportId)
  const body = describeOutcome(REPORT_TITLES[report.sourceType], handoff)
  const linkedLeads = await context.transaction
    .select({ id: leads.id })
    .from(leads)
    .where(eq(leads.propertyId, report.propertyId))
  for (const lead of linkedLeads) await addActivity(context, lead.id, { kind: "handoff", body })
}

/** Ends the pending attempts that match `condition`: as sent when `failureReason` is null, or else as failed. */
export async function finishAttempts(
  context: CompanyContext,
  condition: SQL | undefined,
  failureReason: string | null,
): Promise<void> {
  const finishedHandoffs = await context.transaction
    .update(handoffs)
    .set({ handoffStatus: failureReason === null ? "sent" : "failed", failureReason })
    .where(and(condition, eq(handoffs.handoffStatus, "pending")))
    .returning()
  for (const handoff of finishedHandoffs) {
    await publishHandoffStatus(context, handoff)
    await addAttemptActivities(context, handoff)
  }
}
