import { normalizePhoneNumber } from "@wythe/domain/phone"

import { compileWholePhrases } from "../patterns"
import { readWholeName } from "../person-name"
import { classifyWord } from "../vocabulary"
import type { CompanyMatcher } from "./company-matcher"
import { getDisplayName, type Section } from "./emails"
import { type FieldLabel, findFieldLabel, splitInlineFields, splitLabel } from "./form-fields"
import type { RawLine } from "./types"

const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`
const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?`
const TIMESTAMP_PATTERN = new RegExp(
  String.raw`^(?:\[[^\]]{0,20}${TIME}[^\]]{0,15}\] ?|${DATE},? ${TIME}(?: -)? )`,
  "i",
)
const MAX_HEADING_LENGTH = 80

/** What a messaging app adds around messages. */
const CHROME_PATTERN = compileWholePhrases(String.raw`
  (?:(?:read|delivered|seen|sent|today|yesterday|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d{1,2}|\d{4}|at|${DATE}|${TIME})[ ,·]*){1,7},
  enter, chats, imessage, text message.*, like (?:comment|reply).*, (?:author )?· .*, author, sent from my .*,
  (?:loved|liked|emphasized|laughed at|questioned|disliked) [“"].*, .{0,60} reacted .*, messages and calls are .*,
  <?\w+ omitted>?, this message was deleted\.?, was this transcription .*, [-_=*]+`)

export const OWN_LABEL_PATTERN = compileWholePhrases(
  "me, you, you sent, you replied.*, us, office, contractor",
)
const OTHER_LABEL_PATTERN = compileWholePhrases(
  "customer, client, homeowner, them, caller, lead, prospect, her, him",
)

type SenderRules = { company: CompanyMatcher; isTown: (text: string) => boolean }

function isOwnSender(text: string, { company }: SenderRules): boolean {
  return OWN_LABEL_PATTERN.test(text) || company.hasName(getDisplayName(text))
}

function isPhoneNumber(text: string): boolean {
  return /^[+(\d][\d ().-]{9,20}$/.test(text) && normalizePhoneNumber(text) !== null
}

function countPrefixes(lines: string[]): Map<string, number> {
  const counts = new Map<string, number>()
  for (const line of lines) {
    const prefix = splitLabel(line)?.prefix ?? line
    counts.set(prefix, (counts.get(prefix) ?? 0) + 1)
  }
  return counts
}

function isPersonLabel(text: string, occurrenceCount: number, rules: SenderRules): boolean {
  const name = readWholeName(getDisplayName(text), occurrenceCount > 1 ? "expected" : "possible")
  if (!name) return false
  if (occurrenceCount > 1) return true
  return (
    classifyWord(name.split(" ")[0] ?? "") === "firstName" ||
    (name.includes(" ") && !rules.isTown(name))
  )
}

/** Nextdoor puts the neighborhood and the post's age under the sender's name. */
function isSubheading(text: string, earlierLines: RawLine[]): boolean {
  return text.includes("·") && earlierLines.at(-1)?.text === ""
}

/** Attributes each line of `section` to a sender, and pairs form labels with their values. */
export function splitMessages(section: Section, rules: SenderRules): RawLine[] {
  const texts = section.lines
    .flatMap(splitInlineFields)
    .filter((text) => text !== "" && !CHROME_PATTERN.test(text))
  const counts = countPrefixes(texts)
  const headings = texts.filter((text) => text.length <= MAX_HEADING_LENGTH && !/[,!?:]/.test(text))
  const isPerson = (text: string): boolean => isPersonLabel(text, counts.get(text) ?? 0, rules)
  const isForm = texts.filter((text) => findFieldLabel(text)).length >= 2
  // Messenger and Nextdoor put the sender on a line of its own.
  const hasSenderHeadings =
    !isForm && section.sender === null && headings.some((text) => isOwnSender(text, rules))
  const senderHeadings = new Set(
    hasSenderHeadings ? headings.filter((text) => isOwnSender(text, rules) || isPerson(text)) : [],
  )
  const hasOtherHeading = [...senderHeadings].some((text) => !isOwnSender(text, rules))

  const lines: RawLine[] = []
  let sender = section.sender
  let pendingLabel: FieldLabel | null = null
  for (const stampedText of texts) {
    const text = stampedText
      .replace(TIMESTAMP_PATTERN, "")
      .replace(/<This message was edited>/i, "")
    const { prefix = "", value = "" } = splitLabel(text) ?? {}
    const label = findFieldLabel(prefix) ?? (isForm && !prefix ? findFieldLabel(text) : null)
    const isSenderPrefix =
      prefix !== "" &&
      (text !== stampedText ||
        OTHER_LABEL_PATTERN.test(prefix) ||
        isPhoneNumber(prefix) ||
        isOwnSender(prefix, rules) ||
        isPerson(prefix))

    if (label && value) {
      lines.push({ text: value, sender: /^customer/i.test(prefix) ? null : sender, label })
    } else if (isSenderPrefix && !label) {
      sender = prefix
      lines.push({ text: CHROME_PATTERN.test(value) ? "" : value, sender, label: null })
    } else if (senderHeadings.has(text) && !isSubheading(text, lines)) {
      // Without the other side's heading, nothing would end the company's turn.
      if (hasOtherHeading) sender = text
      lines.push({ text: "", sender: text, label: null })
    } else if (!label) {
      lines.push({ text, sender, label: prefix ? null : pendingLabel })
    }
    pendingLabel = value ? null : label
  }
  return lines
}
