import { listCustomerLines } from "../conversation/speakers"
import type { Conversation, Line } from "../conversation/types"
import { EMAIL_PATTERN, joinAlternatives, PHONE_PATTERN } from "../patterns"
import { findStreetAddresses } from "./street-addresses"

const MAX_STATEMENT_LENGTH = 400
const MIN_TRANSCRIPT_LENGTH = 120
const SENTENCE_BREAK_PATTERN = /(?<=[.!?])(?<!\b(?:mr|mrs|ms|dr|st|sq|approx|\p{L})\.) |\n/iu
/** Where a transcript without punctuation changes its subject. */
const TOPIC_BREAK_PATTERN = new RegExp(
  ` (?=${joinAlternatives(`
    (?:so |please |you can |just )*(?:give me a|call me|reach me|text me), my (?:number|cell|phone|email|name|address) is,
    the address is, i'm calling from, (?:i|we) (?:have|need|want|got)(?! your), (?:i|we)'ve got, thanks, thank you`)}\\b)`,
  "i",
)
const LEAD_IN_PATTERN = new RegExp(
  `^(?:[ ,.!"“:-]|${joinAlternatives(`
    hi, hey, hello, good (?:morning|afternoon|evening), morning, yes, yeah, um+, uh+, and, so, also, well, ok, re, fwd?`)}\\b(?: \\p{L}+,)?){1,12}`,
  "iu",
)
const DANGLING_WORDS_PATTERN = /(?:[ ,"”]|\b(?:at|is|on|and|so|or|to|um|uh|i['’]m|over)\b){1,12}$/i

/** A sentence or clause of the customer's. */
export type Statement = { text: string; line: Line }

function removeContactDetails(
  line: Line,
  { postalIndex }: Conversation,
  name: string | null,
): string {
  const addresses = findStreetAddresses(line, postalIndex)
  const text = [...addresses, { start: line.text.length }]
    .map(({ start }, index) => line.text.slice(addresses[index - 1]?.end ?? 0, start))
    .join("\n")
    .replace(PHONE_PATTERN, "\n")
    .replace(EMAIL_PATTERN, "\n")
  return name?.includes(" ") ? text.replaceAll(name, "\n") : text
}

function splitStatements(text: string, line: Line): Statement[] {
  if (line.label !== null && line.label !== "request" && line.label !== "topic") return []
  const isTranscript = line.text.length > MIN_TRANSCRIPT_LENGTH && !/[.!?,] /.test(line.text)
  return text
    .split(SENTENCE_BREAK_PATTERN)
    .flatMap((sentence) => (isTranscript ? sentence.split(TOPIC_BREAK_PATTERN) : sentence))
    .map((sentence) => sentence.slice(0, MAX_STATEMENT_LENGTH).replace(LEAD_IN_PATTERN, ""))
    .map((sentence) => ({ text: sentence.replace(DANGLING_WORDS_PATTERN, ""), line }))
    .filter((statement) => statement.text !== "")
}

export function listStatements({ lines }: Conversation): Statement[] {
  return listCustomerLines(lines).flatMap((line) => splitStatements(line.text, line))
}

export function listStatementsWithoutContactDetails(
  conversation: Conversation,
  name: string | null,
): Statement[] {
  return listCustomerLines(conversation.lines).flatMap((line) =>
    splitStatements(removeContactDetails(line, conversation, name), line),
  )
}

/** Writes the first `maxCount` distinct statements as sentences, or returns null when there is none. */
export function joinStatements(statements: Statement[], maxCount: number): string | null {
  const texts = [...new Set(statements.map(({ text }) => text))].slice(0, maxCount)
  const sentences = texts.map((text) => {
    const sentence = text.charAt(0).toUpperCase() + text.slice(1)
    return texts.length > 1 && /[\p{L}\d)]$/u.test(sentence) ? `${sentence}.` : sentence
  })
  return sentences.join(" ") || null
}
