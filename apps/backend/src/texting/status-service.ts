import { OUTBOUND_TEXT_STATUSES } from "@wythe/domain/texting"
import { and, eq, inArray, type SQL } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import type { Attempt } from "../outbound/attempts"
import { createStatusReport, type StatusReport } from "./gateway"
import { addOptOut } from "./opt-out-service"
import type { StatusCallback, StatusQuery } from "./schemas"
import { texts } from "./tables"

export function isTextAttempt({ id, attemptNumber }: Omit<Attempt, "companyId">): SQL | undefined {
  return and(eq(texts.id, id), eq(texts.attemptNumber, attemptNumber))
}

/**
 * Applies `report` to the outbound texts that match `condition`. The send response and the
 * callbacks repeat and arrive in any order, so a status only replaces a lower-ranked one.
 */
export async function applyStatusReport(
  context: CompanyContext,
  condition: SQL | undefined,
  { status, providerId, failureReason, isUnsubscribed }: StatusReport,
): Promise<void> {
  const lowerStatuses = OUTBOUND_TEXT_STATUSES.slice(0, OUTBOUND_TEXT_STATUSES.indexOf(status))
  // "queued" has no lower status, but its report still records that the gateway took the text.
  const replacedStatuses = status === "queued" ? [status] : lowerStatuses
  const updatedTexts = await context.transaction
    .update(texts)
    .set({ status, providerId, failureReason: failureReason ?? null })
    .where(and(condition, inArray(texts.status, replacedStatuses)))
    .returning()
  for (const text of updatedTexts) {
    if (status !== "queued") context.markChanged("lead", text.leadId)
    if (isUnsubscribed) await addOptOut(context, text.phoneE164, "gateway")
  }
}

/** A callback to the URL entered at the gateway has no query, and names its text by MessageSid alone. */
export function applyStatusCallback(
  context: CompanyContext,
  { text, attempt }: StatusQuery,
  { MessageSid, MessageStatus, ErrorCode }: StatusCallback,
): Promise<void> {
  const condition =
    text && attempt
      ? isTextAttempt({ id: text, attemptNumber: attempt })
      : eq(texts.providerId, MessageSid)
  return applyStatusReport(
    context,
    condition,
    createStatusReport(MessageSid, MessageStatus, ErrorCode),
  )
}
