import { getHandoffBlocker } from "@wythe/domain/handoff"
import { eq } from "drizzle-orm"

import { getAuthorship, type MemberContext } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError, requireRow } from "../errors/api-error"
import { enqueueJob } from "../jobs/define-job"
import { lockLead } from "../leads/read-service"
import { getNextAttemptValues } from "../outbound/attempts"
import { reports } from "../reports/tables"
import { getCrmSettings } from "./connection-service"
import { sendHandoffJob } from "./jobs"
import { findLatestHandoff, type HandoffSubject, listReportIds } from "./read-service"
import type { HandoffRequest } from "./schemas"
import { publishHandoffStatus } from "./status-service"
import { type HandoffRow, handoffs } from "./tables"

async function requireHandoffAllowed(
  context: MemberContext,
  readiness: { qualified: boolean; hasReport: boolean },
): Promise<void> {
  const { isHandoffEnabled } = await getCrmSettings(context)
  const blocker = getHandoffBlocker({ crmHandoffEnabled: isHandoffEnabled, ...readiness })
  if (blocker) throw new ApiError(blocker)
}

/** Whether the request repeats one that `latest` already answers, as a double tap or a second device does. */
function isRepeatedRequest(latest: HandoffRow, { previousAttempt }: HandoffRequest): boolean {
  if (latest.handoffStatus === "pending") return true
  if (!previousAttempt) return latest.handoffStatus === "sent"
  return previousAttempt.id !== latest.id || previousAttempt.attemptNumber !== latest.attemptNumber
}

/** Retries a failed handoff under its own id, or starts a new one. The caller holds the subject's row lock. */
async function startAttempt(
  context: MemberContext,
  subject: HandoffSubject,
  request: HandoffRequest,
): Promise<HandoffRow> {
  const { transaction } = context
  const latest = await findLatestHandoff(context, subject)
  if (latest && isRepeatedRequest(latest, request)) return latest

  const handoff = getOnlyRow(
    latest?.handoffStatus === "failed"
      ? await transaction
          .update(handoffs)
          .set({ ...getNextAttemptValues(handoffs), handoffStatus: "pending" })
          .where(eq(handoffs.id, latest.id))
          .returning()
      : await transaction
          .insert(handoffs)
          .values({ ...subject, ...getAuthorship(context) })
          .returning(),
  )
  await publishHandoffStatus(context, handoff)
  const { companyId, id, attemptNumber } = handoff
  await enqueueJob(context, sendHandoffJob, { companyId, id, attemptNumber })
  return handoff
}

export async function handOffLead(
  context: MemberContext,
  leadId: string,
  request: HandoffRequest,
): Promise<HandoffRow> {
  const { id, qualified, propertyId } = await lockLead(context, leadId)
  const hasReport = propertyId !== null && (await listReportIds(context, propertyId)).length > 0
  await requireHandoffAllowed(context, { qualified, hasReport })
  return startAttempt(context, { leadId: id }, request)
}

export async function handOffReport(
  context: MemberContext,
  reportId: string,
  request: HandoffRequest,
): Promise<HandoffRow> {
  const report = requireRow(
    await context.transaction
      .select({ id: reports.id })
      .from(reports)
      .where(eq(reports.id, reportId))
      .for("no key update"),
    "report",
  )
  await requireHandoffAllowed(context, { qualified: false, hasReport: true })
  return startAttempt(context, { reportId: report.id }, request)
}
