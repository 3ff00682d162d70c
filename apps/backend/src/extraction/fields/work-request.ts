import { compilePhrases } from "../patterns"
import {
  mentionsWork,
  REFERRAL_PATTERN,
  WORK_ACTION_PATTERN,
  WORK_SUBJECT_PATTERN,
} from "../vocabulary"
import { joinStatements, type Statement } from "./statements"

const MAX_STATEMENT_COUNT = 4
const NEED_PATTERN = compilePhrases(
  "need\\w*, want\\w*, like, looking, ours, mine, same, quote, estimate, price, can you, could you",
)
const QUOTE_REQUEST_PATTERN = compilePhrases(
  "(?:quote|estimate|price|bid) (?:on|for|to) (?!me|us)\\w+, how much (?:to|for) \\w+",
)
/** The contractor's reply, in a thread without senders. */
const REPLY_PATTERN = compilePhrases(`
  ^(?:we|i) (?:can|do|could)(?! (?:see|hear|not|have|need))(?!'t), ^depends, ^sounds like, ^that's (?:usually|probably),
  ^how (?:big|long|tall|high|many|old) (?:is|are), ^(?:is|are) (?:it|the|they), ^send (?:me|us), per (?:square|sq)`)

function describesWork({ text, line }: Statement): boolean {
  if (line.speaker === "unknown" && !line.label && REPLY_PATTERN.test(text)) return false
  const isReferral =
    REFERRAL_PATTERN.test(text) &&
    !NEED_PATTERN.test(text) &&
    !/\b(?:my|our) (?!neighbo|friend|sister|brother)/i.test(text)
  return mentionsWork(text) && !isReferral
}

/** A subject line or a category, as opposed to the customer's own words. */
function isHeading({ text, line }: Statement): boolean {
  return line.label === "topic" || (!line.label && /^[\w ]{1,30}: | · /.test(text))
}

function listWorkWords(text: string): string[] {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? []
  return words.filter((word) => WORK_SUBJECT_PATTERN.test(word) || WORK_ACTION_PATTERN.test(word))
}

/** Returns the customer's sentences about the work, or null. */
export function extractWorkRequest(statements: Statement[]): string | null {
  const workStatements = statements.filter(describesWork)
  const sentences = workStatements.filter((statement) => !isHeading(statement))
  if (sentences.length === 0) {
    const formEntries = statements.filter(({ line }) => line.label === "request")
    // "You did my neighbor's chimney. Ours needs the same."
    const asksForSame = statements.some(({ text }) =>
      /\b(?:the same|similar|ours too|mine too)\b/i.test(text),
    )
    const examples = asksForSame
      ? statements.filter(({ text }) => mentionsWork(text) || NEED_PATTERN.test(text))
      : []
    const requests = statements.filter(({ text }) => QUOTE_REQUEST_PATTERN.test(text))
    return joinStatements(
      [...workStatements, ...formEntries, ...examples, ...requests],
      MAX_STATEMENT_COUNT,
    )
  }
  const knownWords = new Set(sentences.flatMap(({ text }) => listWorkWords(text)))
  const topics = workStatements.filter(
    ({ text, line }) =>
      line.label === "topic" &&
      listWorkWords(text).some((word) => WORK_SUBJECT_PATTERN.test(word) && !knownWords.has(word)),
  )
  return joinStatements([...topics.slice(0, 1), ...sentences], MAX_STATEMENT_COUNT)
}
