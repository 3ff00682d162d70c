import type { Line } from "../conversation/types"
import { compilePhrases, findLastMatchEnd, joinAlternatives } from "../patterns"

const CONTEXT_LENGTH = 120
const SENTENCE_END_PATTERN = /(?<!\b(?:mr|mrs|ms|dr|st|no|\p{L}))[.!?;] /giu

export type Span = { start: number; end: number }

/** A value in a line, with the words around it up to the neighboring values. */
export type Mention<Value> = {
  value: Value
  line: Line
  /** May reach back into earlier sentences. */
  before: string
  /** The part of `before` in the value's own sentence. */
  sentenceBefore: string
  sentenceAfter: string
}

export const CORRECTION_PATTERN = compilePhrases(`
  actually, oops, whoops, typo, correction, correct (?:one|number|email|address), mistake, my bad, meant, i mean, wrong,
  should (?:be|have), instead, scratch that, make that, no wait, sorry, backwards, bounced, changed, disregard, ignore,
  new (?:one|number|cell|phone|email|address), better, rather, mistyped, misspelled, autocorrect`)

const NEGATION_PATTERN = new RegExp(
  `\\b${joinAlternatives(`
    not(?: at| on| to)?, instead of, rather than, (?:don't|do not|never) \\w+(?: (?:me|it|the|my|this|at|on|to|number|landline|house|work))*,
    ignore, disregard, (?:old|previous) \\w+(?: (?:is|was))?, used to (?:be|live)(?: at)?, moved (?:from|out of)`)}[ :(,]{0,3}$`,
  "i",
)
const RETRACTION_PATTERN =
  /^[ ,)]{0,3}(?:is|was|that['’]?s|which is) (?:my |the |our |an? )?(?:old|wrong|dead|disconnected|no longer|fax|front desk)|^ ?\(?fax\)?(?![ :]{1,2}[\d(+])/i

const THIRD_PARTY_PATTERN = compilePhrases(
  `neighbou?rs?, tenants?, renters?, landlord, realtor, agent, adjuster, roofer, plumber, inspector, architect, super,
  assistant, secretary, caretaker, doorman, (?:property|building|site) manager, cousin, uncle, aunt, co-?worker,
  (?:other|another) (?:guy|company|mason|outfit), can be reached, contractor, friend, sister, brother, mom, mother, dad, father, son, daughter, wife, husband, partner, he, she, his,
  her, hers, him, their, they, them, fax, f(?=:), support, customer (?:care|service), help(?: center| desk|\\?),
  questions(?: about|\\?), front desk, unsubscribe, intended for, cc, copy, copied`,
  "g",
)
const FIRST_PERSON_PATTERN = compilePhrases(
  `(?:call|text|reach|email|e-mail|contact|get|try|ring|give|to|for|with|through) (?:me|us), mine, i can be reached,
  i'm (?:at|on), i am (?:at|on),
  (?:my|our) (?:own |new |direct |work |personal |home )?(?:number|cell|phone|mobile|email|e-mail|line), my name, this is, me(?=[:,])`,
  "g",
)

export function listMentions<Value>(
  line: Line,
  spans: (Span & { value: Value })[],
): Mention<Value>[] {
  return spans.map(({ value, start, end }, index) => {
    const contextStart = Math.max(spans[index - 1]?.end ?? 0, start - CONTEXT_LENGTH)
    const contextEnd = Math.min(spans[index + 1]?.start ?? Infinity, end + CONTEXT_LENGTH)
    const before = line.text.slice(contextStart, start)
    const sentenceBefore = before.slice(Math.max(findLastMatchEnd(before, SENTENCE_END_PATTERN), 0))
    const [sentenceAfter = ""] = line.text.slice(end, contextEnd).split(SENTENCE_END_PATTERN)
    return { value, line, before, sentenceBefore, sentenceAfter }
  })
}

export function matchMentions(line: Line, pattern: RegExp): Mention<string>[] {
  const spans = [...line.text.matchAll(pattern)].map(({ 0: value, index }) => ({
    value,
    start: index,
    end: index + value.length,
  }))
  return listMentions(line, spans)
}

/** True for a value that is named only to rule it out. */
export function isRetracted({ sentenceBefore, sentenceAfter }: Mention<unknown>): boolean {
  return NEGATION_PATTERN.test(sentenceBefore) || RETRACTION_PATTERN.test(sentenceAfter)
}

export function isCorrection({ line, before, sentenceAfter }: Mention<unknown>): boolean {
  return (
    CORRECTION_PATTERN.test(`${before} ${sentenceAfter}`) ||
    (before === "" && CORRECTION_PATTERN.test(line.previousText.slice(-CONTEXT_LENGTH))) ||
    before.endsWith("*") ||
    /^\*|^,? not\b/i.test(sentenceAfter)
  )
}

/** True when the last person named before a phone number or an email address is not the writer. */
export function belongsToThirdParty({
  sentenceBefore,
  sentenceAfter,
  before,
}: Mention<unknown>): boolean {
  // "Need help? Call ..." names the owner one sentence earlier.
  const context = /\? (?:call|contact|email)\b.{0,8}$/i.test(before) ? before : sentenceBefore
  const owner = /^ ?\(([^)]{1,30})\)|^ is (my \w+|his|hers|theirs)/.exec(sentenceAfter)?.[0] ?? ""
  const words = context + owner
  return (
    findLastMatchEnd(words, THIRD_PARTY_PATTERN) > findLastMatchEnd(words, FIRST_PERSON_PATTERN)
  )
}

/** Returns the mention with the highest score. Of equals, the first wins unless a later one corrects it. */
export function selectMention<Value>(
  mentions: Mention<Value>[],
  getScore: (mention: Mention<Value>) => number,
): Mention<Value> | undefined {
  let selected: Mention<Value> | undefined
  let selectedScore = -Infinity
  for (const mention of mentions) {
    const score = getScore(mention)
    if (score > selectedScore || (score >= 0 && isCorrection(mention))) {
      selected = mention
      selectedScore = Math.max(score, selectedScore)
    }
  }
  return selected
}

/** Returns the number that `text` gives in place of `oldNumber`: "1430 not 1340", "not 1340, it's 1430". */
export function findReplacementNumber(text: string, oldNumber: string): string | undefined {
  const newFirst = new RegExp(
    `\\b(\\d{1,6})\\b[^\\d.]{0,30}\\b(?:not|instead of) ${oldNumber}\\b`,
    "i",
  )
  const oldFirst = new RegExp(
    `\\b(?:not|said|typed|wrote) ${oldNumber}\\b\\D{1,30}(\\d{1,6})\\b`,
    "i",
  )
  return (newFirst.exec(text) ?? oldFirst.exec(text))?.[1]
}
