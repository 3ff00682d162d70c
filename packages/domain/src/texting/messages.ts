import { z } from "zod"

export const TEXT_DIRECTIONS = ["in", "out"] as const

/**
 * The statuses of one attempt to send, lowest rank first. A status only ever moves up this list.
 * `unconfirmed` means that the gateway's answer was lost, so the text may have gone out.
 */
export const OUTBOUND_TEXT_STATUSES = [
  "queued",
  "unconfirmed",
  "sent",
  "failed",
  "delivered",
] as const
export type OutboundTextStatus = (typeof OUTBOUND_TEXT_STATUSES)[number]

export const TEXT_STATUSES = [...OUTBOUND_TEXT_STATUSES, "received"] as const

export const MAX_TEXT_LENGTH = 1600

export const textBodySchema = z
  .string()
  .trim()
  .min(1, "Write a message first")
  .max(MAX_TEXT_LENGTH, "Use at most 1,600 characters")

export const SENDING_BLOCKER_MESSAGES = {
  texting_off: "Your company’s texting line isn’t turned on. An admin can set it up under More.",
  texting_not_permitted: "You don’t have permission to send texts. An admin can allow it.",
  phone_missing: "This lead has no phone number. Add one to send a text.",
  opted_out: "This number opted out of texts. Sending resumes if they text START.",
} as const
export type SendingBlocker = keyof typeof SENDING_BLOCKER_MESSAGES

type SendingConditions = {
  textingConfigured: boolean
  canSendTexts: boolean
  phoneE164: string | null
  isOptedOut: boolean
}

/** Returns why a text cannot be sent, or null when it can. */
export function getSendingBlocker(conditions: SendingConditions): SendingBlocker | null {
  if (!conditions.textingConfigured) return "texting_off"
  if (!conditions.canSendTexts) return "texting_not_permitted"
  if (conditions.phoneE164 === null) return "phone_missing"
  return conditions.isOptedOut ? "opted_out" : null
}
