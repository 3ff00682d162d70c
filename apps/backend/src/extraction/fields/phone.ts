import { normalizePhoneNumber } from "@wythe/domain/phone"
import { isValidPhoneNumber } from "libphonenumber-js"

import { listCustomerLines } from "../conversation/speakers"
import type { Conversation, Line } from "../conversation/types"
import { compilePhrases, PHONE_PATTERN } from "../patterns"
import {
  belongsToThirdParty,
  findReplacementNumber,
  isRetracted,
  matchMentions,
  type Mention,
  selectMention,
} from "./mentions"

const REFERENCE_PATTERN =
  /\b(?:id|claim|policy|invoice|order|job|account|acct|permit|license|ref|reference|confirmation|tracking|case|ticket|parcel|entry|po|lead|request|(?<!area )code)\b(?: (?:number|no|is|was)\b|[ #:.]){0,6}$/i
const TOLL_FREE_PATTERN = /^\+18(?:00|33|44|55|66|77|88)/
const PREFERRED_PATTERN = compilePhrases("cell, mobile, best, direct, prefer\\w*, [cm](?=:)")
const OWN_NUMBER_PATTERN = compilePhrases(
  "my (?:number|phone), mine, (?:call|text|reach) me, call ?back",
)
const LAST_DIGITS_PATTERN = /\b(?:last (?:four|4)|ends (?:in|with))\D{1,25}(\d{4})\b/i

function isCustomerPhone(mention: Mention<string>, { company }: Conversation): boolean {
  const phone = normalizePhoneNumber(mention.value)
  if (!phone || company.hasPhone(phone) || isRetracted(mention)) return false
  if (mention.line.label === "phone") return !belongsToThirdParty(mention)
  // Ten digits in a row are as often a reference number, so they need a real area code.
  if (/^\d+$/.test(mention.value) && !isValidPhoneNumber(phone)) return false
  if (TOLL_FREE_PATTERN.test(phone) && mention.line.speaker !== "customer") return false
  return !REFERENCE_PATTERN.test(mention.sentenceBefore) && !belongsToThirdParty(mention)
}

function scorePhone({ line, sentenceBefore, sentenceAfter }: Mention<string>): number {
  // A caller ID gives way to a number that the caller states.
  if (/\b(?:voicemail|call|message) from:? $/i.test(sentenceBefore)) return 0
  // "Mine is" sets the number apart from one given just before.
  if (/\bmine(?: is|['’]?s) $/i.test(sentenceBefore)) return 4
  const isPreferred =
    PREFERRED_PATTERN.test(sentenceBefore) ||
    /^ (?:\(?cell\)|is (?:best|my cell))/i.test(sentenceAfter)
  if (isPreferred) return 3
  const isAnswer = /\b(?:number|phone|reach)\b.{0,40}\?/i.test(line.prompt)
  return line.label === "phone" || isAnswer || OWN_NUMBER_PATTERN.test(sentenceBefore) ? 2 : 1
}

function correctLastDigits(phone: string, laterLines: Line[]): string {
  const lastDigits = phone.slice(-4)
  const newDigits = laterLines
    .filter(({ text }) => text.search(PHONE_PATTERN) < 0)
    .map(
      ({ text }) => findReplacementNumber(text, lastDigits) ?? LAST_DIGITS_PATTERN.exec(text)?.[1],
    )
    .findLast((digits) => digits?.length === 4)
  return phone.slice(0, -4) + (newDigits ?? lastDigits)
}

function findSenderPhone(lines: Line[]): string | null {
  const sender = lines.find((line) => line.speaker === "customer")?.sender
  return normalizePhoneNumber(sender?.match(PHONE_PATTERN)?.[0] ?? "")
}

/** Returns the customer's phone number in E.164 form, or null. */
export function extractPhone(conversation: Conversation): string | null {
  const lines = listCustomerLines(conversation.lines)
  const mentions = lines
    .flatMap((line) => matchMentions(line, PHONE_PATTERN))
    .filter((mention) => isCustomerPhone(mention, conversation))
  const mention = selectMention(mentions, scorePhone)
  const phone = normalizePhoneNumber(mention?.value ?? "")
  if (!mention || !phone) return findSenderPhone(lines)
  return correctLastDigits(phone, lines.slice(lines.indexOf(mention.line) + 1))
}
