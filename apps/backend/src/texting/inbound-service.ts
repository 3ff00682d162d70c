import { randomUUID } from "node:crypto"

import { normalizePhoneNumber } from "@wythe/domain/phone"
import { detectConsentChange } from "@wythe/domain/texting"
import { and, eq } from "drizzle-orm"

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { findOrCreateLead } from "../leads/create-service"
import { addOptOut, removeOptOut } from "./opt-out-service"
import type { InboundCallback } from "./schemas"
import { texts } from "./tables"
import { addTextActivity, markThreadUnread } from "./thread-service"

/** Adds the text to its sender's thread, once per MessageSid. An unknown number becomes a prospect. */
export async function receiveText(
  context: CompanyContext,
  callback: InboundCallback,
): Promise<void> {
  const { transaction } = context
  const phoneE164 = normalizePhoneNumber(callback.From)
  // A short code or a sender name is no person, and cannot be answered.
  if (phoneE164 === null) return
  // Checked before the lead is looked up, since its number may have been edited after the first delivery.
  const isRepeat = and(eq(texts.providerId, callback.MessageSid), eq(texts.direction, "in"))
  if ((await transaction.$count(texts, isRepeat)) > 0) return

  const { lead } = await findOrCreateLead(context, {
    id: randomUUID(),
    source: "text",
    phone: phoneE164,
  })
  const [text] = await transaction
    .insert(texts)
    .values({
      leadId: lead.id,
      direction: "in",
      status: "received",
      phoneE164,
      body: callback.Body,
      mediaCount: callback.NumMedia,
      providerId: callback.MessageSid,
      ...getAuthorship(context),
    })
    .onConflictDoNothing()
    .returning()
  if (!text) return
  await addTextActivity(context, text)
  await markThreadUnread(context, lead.id)

  const consentChange = callback.OptOutType === "STOP" ? "optOut" : detectConsentChange(text.body)
  if (consentChange === "optOut") await addOptOut(context, phoneE164, "reply")
  if (consentChange === "optIn") await removeOptOut(context, phoneE164)
}
