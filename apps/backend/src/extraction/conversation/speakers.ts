import { splitWords } from "@wythe/domain/addresses"
import { normalizePhoneNumber } from "@wythe/domain/phone"

import { compilePhrases, EMAIL_PATTERN } from "../patterns"
import { readLeadingName } from "../person-name"
import { mentionsWork } from "../vocabulary"
import type { CompanyMatcher } from "./company-matcher"
import { getDisplayName } from "./emails"
import { OWN_LABEL_PATTERN } from "./messages"
import type { Line, RawLine, Speaker } from "./types"

const INTRODUCTION_PATTERN =
  /(?<!\bis )\b(?:this is|it['’]?s|i['’]?m) (?=(.{2,40}))|\b(\p{L}{2,20}) here\b/giu
const AFFILIATION_PATTERN =
  /(?:^|[,.!] |\bis )(\p{L}{2,20}(?: \p{L}{2,20})?) (?:from|with|at) (?=(.{2,40}))/giu

/** What only the contractor says. */
const CONTRACTOR_PATTERN = compilePhrases(`
  (?:what's|what is|can i (?:get|have)|send(?: me| us)?|text me) (?:your|the|a good) (?:full |best )?(?:name|address|details),
  who am i speaking, (?:happy|glad) to (?:take a|come|look|help(?=[.,!]|$)), how can (?:i|we) help,
  thanks for (?:reaching|contacting|messaging|calling|getting in touch), (?:call|text) (?:the office|our (?:office|shop)),
  (?:our|my) (?:estimator|foreman|crew|scheduler|supplier|showroom|guys),
  (?:i|we)(?: can| could|'ll| will) (?:swing|stop|come) (?:by|out),
  (?:i|we)(?:'ll| will| can) (?:send|get|email|have|write)(?: you| over| up)? (?:an?|the|your) (?:quote|estimate|price|proposal),
  (?:text|send|email) (?:me |us |over )?(?:some |a few |a |the )?(?:photos?|pics?|pictures?), (?:book|pencil|fit) you, if anything changes,
  usually (?:runs?|costs?), we charge, we're (?:working|finishing|on a job)`)

const CUSTOMER_PATTERN = compilePhrases(`
  my name, (?:i|we) (?:need|want|have an?|live), (?:i|we)'d like, (?:my|our) (?:house|home|address), (?:can|could|do) you (?!send|text|email)\\w+`)
const VOCATIVE_PATTERN = /^(?:hi|hey|hello|thanks|thank you) (\p{L}{2,20})[,.!] /iu

export function isCompanySender(sender: string, company: CompanyMatcher): boolean {
  return (
    OWN_LABEL_PATTERN.test(sender) ||
    company.hasName(getDisplayName(sender)) ||
    company.hasEmail(sender.match(EMAIL_PATTERN)?.[0].toLowerCase() ?? "") ||
    company.hasPhone(normalizePhoneNumber(sender) ?? "")
  )
}

function introducesCompany(text: string, company: CompanyMatcher): boolean {
  const introducesMember = [...text.matchAll(INTRODUCTION_PATTERN)].some(([, after, before]) =>
    company.hasName(before ?? readLeadingName(after ?? "", "expected") ?? ""),
  )
  const statesAffiliation = [...text.matchAll(AFFILIATION_PATTERN)].some(
    ([, name = "", employer = ""]) =>
      company.startsWithBrand(employer) &&
      !/^\S+ (?:ave|st|r(?:oa)?d|dr|lane)/i.test(employer) &&
      readLeadingName(name, "possible") !== null,
  )
  return introducesMember || statesAffiliation
}

/** Judges a line that has no sender by its words. */
function isWrittenByCompany(text: string, company: CompanyMatcher): boolean {
  if (introducesCompany(text, company)) return true
  const addressee = readLeadingName(VOCATIVE_PATTERN.exec(text)?.[1] ?? "", "possible")
  if (addressee && company.hasName(addressee)) return false
  return (addressee !== null || CONTRACTOR_PATTERN.test(text)) && !CUSTOMER_PATTERN.test(text)
}

/** "Tasha" and "Tasha Greenlee" are one sender. */
function createSenderKey(sender: string): string {
  return normalizePhoneNumber(sender) ?? splitWords(sender)[0] ?? sender
}

/** Decides who speaks each line. The customer is the first outside sender who mentions work. */
export function assignSpeakers(rawLines: RawLine[], company: CompanyMatcher): Line[] {
  const senders = new Set(rawLines.flatMap(({ sender }) => sender ?? []))
  const keysBySender = new Map([...senders].map((sender) => [sender, createSenderKey(sender)]))
  const companySenders = new Set([...senders].filter((sender) => isCompanySender(sender, company)))
  // Beside a known company sender, "this is Dan" comes from a customer of the same name.
  if (companySenders.size === 0 && senders.size > 1) {
    for (const { sender, text } of rawLines)
      if (sender && introducesCompany(text, company)) companySenders.add(sender)
  }
  const outsideLines = rawLines.filter(({ sender }) => sender && !companySenders.has(sender))
  const customerLine = outsideLines.find(({ text }) => mentionsWork(text)) ?? outsideLines[0]
  const customerKey = keysBySender.get(customerLine?.sender ?? "")

  function findSpeaker({ sender, text, label }: RawLine): Speaker {
    if (sender === null)
      return !label && rawLines.length > 1 && isWrittenByCompany(text, company)
        ? "company"
        : "unknown"
    if (companySenders.has(sender)) return "company"
    return keysBySender.get(sender) === customerKey ? "customer" : "thirdParty"
  }

  let prompt = ""
  return rawLines.map((rawLine, index) => {
    const previousText = rawLines[index - 1]?.text ?? ""
    const line = { ...rawLine, speaker: findSpeaker(rawLine), prompt, previousText }
    if (line.text) prompt = line.speaker === "customer" ? "" : line.text
    return line
  })
}

/** Lists the lines that may be the customer's own words or form entries. */
export function listCustomerLines(lines: Line[]): Line[] {
  return lines.filter(
    ({ speaker, label }) =>
      (speaker === "customer" || speaker === "unknown") && label !== "ignored",
  )
}
