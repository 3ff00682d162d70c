import { getSendingBlocker } from "@wythe/domain/texting"
import { and, eq, inArray } from "drizzle-orm"

import { getAuthorship, type MemberContext } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { enqueueJob } from "../jobs/define-job"
import { getLead, lockLead } from "../leads/read-service"
import type { LeadSummary } from "../leads/schemas"
import { getNextAttemptValues } from "../outbound/attempts"
import { sendTextJob } from "./jobs"
import { isSendingEnabled } from "./line-service"
import { findOptOut } from "./opt-out-service"
import type { NewText } from "./schemas"
import { isTextAttempt } from "./status-service"
import { type TextRow, texts } from "./tables"
import { addTextActivity, getText } from "./thread-service"

/** Returns the number to text, or refuses with the reason that the app's banner shows. */
async function requireRecipient(
  context: MemberContext,
  { phoneE164 }: LeadSummary,
): Promise<string> {
  const blocker = getSendingBlocker({
    textingConfigured: await isSendingEnabled(context),
    canSendTexts: context.user.canSendTexts,
    phoneE164,
    isOptedOut: (await findOptOut(context, phoneE164)) !== null,
  })
  if (blocker !== null || phoneE164 === null) throw new ApiError(blocker ?? "phone_missing")
  return phoneE164
}

async function enqueueAttempt(context: MemberContext, text: TextRow): Promise<void> {
  const { companyId, id, attemptNumber } = text
  await enqueueJob(context, sendTextJob, { companyId, id, attemptNumber })
  context.markChanged("lead", text.leadId)
}

/** Queues the text, once per `id`: a repeated request returns the first one's text. */
export async function sendText(
  context: MemberContext,
  leadId: string,
  { id, body }: NewText,
): Promise<TextRow> {
  const { transaction } = context
  const lead = await lockLead(context, leadId)
  const [existingText] = await transaction.select().from(texts).where(eq(texts.id, id))
  if (existingText?.leadId === lead.id && existingText.body === body) return existingText

  const phoneE164 = await requireRecipient(context, lead)
  const [text] = await transaction
    .insert(texts)
    .values({
      id,
      leadId: lead.id,
      direction: "out",
      status: "queued",
      phoneE164,
      body,
      ...getAuthorship(context),
    })
    .onConflictDoNothing()
    .returning()
  if (!text) throw new ApiError("text_id_reused")
  await addTextActivity(context, text)
  await enqueueAttempt(context, text)
  return text
}

/** Queues the attempt after `failedAttemptNumber`, to the lead's current number. Of simultaneous retries, one does. */
export async function retryText(
  context: MemberContext,
  id: string,
  failedAttemptNumber?: number,
): Promise<TextRow> {
  const text = await getText(context, id)
  const phoneE164 = await requireRecipient(context, await getLead(context, text.leadId))
  const [claimedText] = await context.transaction
    .update(texts)
    .set({ ...getNextAttemptValues(texts), status: "queued", providerId: null, phoneE164 })
    .where(
      and(
        isTextAttempt({ id, attemptNumber: failedAttemptNumber ?? text.attemptNumber }),
        inArray(texts.status, ["failed", "unconfirmed"]),
      ),
    )
    .returning()
  if (!claimedText) return getText(context, id)
  await enqueueAttempt(context, claimedText)
  return claimedText
}
