import { optionalEmailSchema } from "@wythe/domain/leads"

import { AUTOMATED_SENDER_PATTERN } from "../conversation/emails"
import { listCustomerLines } from "../conversation/speakers"
import type { Conversation, Line } from "../conversation/types"
import { EMAIL_PATTERN } from "../patterns"
import {
  belongsToThirdParty,
  isRetracted,
  matchMentions,
  type Mention,
  selectMention,
} from "./mentions"

const SUFFIX_CORRECTION_PATTERN =
  /(?:\.|dot )(com|net|org|edu),? not (?:\.|dot )?(?:com|net|org|edu)\b/i

const DOMAIN_CORRECTION_PATTERN =
  /^(?:\* ?@?([a-z\d-]+\.[a-z]{2,6})|@?([a-z\d-]+\.[a-z]{2,6})\*)(?![\w@.])/i

function isCustomerEmail(email: string, { company }: Conversation): boolean {
  return (
    optionalEmailSchema.safeParse(email).success &&
    !company.hasEmail(email.toLowerCase()) &&
    !AUTOMATED_SENDER_PATTERN.test(email)
  )
}

function scoreEmail({ line, sentenceBefore }: Mention<string>): number {
  return line.label === "email" || /\b(?:my|me|use|best)\b/i.test(sentenceBefore) ? 1 : 0
}

function correctSuffix(email: string, lines: Line[]): string {
  const suffix = lines
    .map(({ text }) => SUFFIX_CORRECTION_PATTERN.exec(text)?.[1])
    .findLast(Boolean)
  return suffix ? email.slice(0, email.lastIndexOf(".") + 1) + suffix : email
}

function correctDomain(email: string, lines: Line[]): string {
  const domain = lines
    .map(({ text }) => DOMAIN_CORRECTION_PATTERN.exec(text)?.slice(1).find(Boolean))
    .findLast(Boolean)
  return domain ? email.slice(0, email.indexOf("@") + 1) + domain : email
}

/** Returns the email address that the customer states, or else writes from, in lower case. */
export function extractEmail(conversation: Conversation): string | null {
  const lines = listCustomerLines(conversation.lines)
  const mentions = lines
    .flatMap((line) => matchMentions(line, EMAIL_PATTERN))
    .filter((mention) => isCustomerEmail(mention.value, conversation))
    .filter((mention) => !isRetracted(mention) && !belongsToThirdParty(mention))
  const senders = new Set(lines.map(({ sender }) => sender))
  const email =
    selectMention(mentions, scoreEmail)?.value ??
    [...senders]
      .flatMap((sender) => sender?.match(EMAIL_PATTERN) ?? [])
      .findLast((senderEmail) => isCustomerEmail(senderEmail, conversation))
  return email ? correctSuffix(correctDomain(email, lines), lines).toLowerCase() : null
}
