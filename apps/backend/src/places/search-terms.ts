import { isDirection, isStreetType, listSpellings, splitWords } from "@wythe/domain/addresses"

// Typos are found through deletions: two words that differ by one wrong, missing, extra or swapped
// letter become equal once at most one letter is deleted from each. A street is indexed under those
// variants too, marked so that they never match a correctly typed word.
const VARIANT_MARK = "~"
const MIN_VARIED_WORD_LENGTH = 3
const MIN_TYPO_PREFIX_LENGTH = 5
const MAX_TERM_LENGTH = 30

/** A typed word. The last one is a prefix until the user types past it. */
export type QueryWord = { text: string; isPrefix: boolean }

/** False for "Street" and "North", which say little about which street is meant. */
export function isDistinctive(word: string): boolean {
  return !isStreetType(word) && !isDirection(word)
}

/** "5th" is not a typo of "6th", and two letters that are still being typed are no typo yet. */
export function canHoldTypo({ text, isPrefix }: QueryWord): boolean {
  if (/^\d+(?:st|nd|rd|th)?$/.test(text)) return false
  return (
    text.length >= MIN_VARIED_WORD_LENGTH || (text.length === 2 && !isPrefix && isDistinctive(text))
  )
}

export function canHoldTypoAsPrefix({ text, isPrefix }: QueryWord): boolean {
  return isPrefix && text.length >= MIN_TYPO_PREFIX_LENGTH
}

function listVariants(word: string): string[] {
  if (word.length < MIN_VARIED_WORD_LENGTH) return [VARIANT_MARK + word]
  const letters = Array.from(word).slice(0, MAX_TERM_LENGTH)
  const deletions = letters.map((_letter, index) => letters.toSpliced(index, 1).join(""))
  return [letters.join(""), ...deletions].map((variant) => VARIANT_MARK + variant)
}

// Terms come from splitWords, so they hold no quote or backslash.
function quoteTerm(term: string, isPrefix = false): string {
  return `'${term}'${isPrefix ? ":*" : ""}`
}

/** Returns the tsvector literal under which `street` is found. */
export function createSearchTerms(street: string): string {
  const words = splitWords(street)
  const nameWords = words.some(isDistinctive) ? words.filter(isDistinctive) : words
  const terms = [
    ...words.flatMap(listSpellings),
    ...nameWords.flatMap(listSpellings).flatMap(listVariants),
  ]
  return [...new Set(terms)].map((term) => quoteTerm(term)).join(" ")
}

function createTypoQuery(word: QueryWord): string {
  const variants = (canHoldTypo(word) ? listVariants(word.text) : []).map((term) =>
    quoteTerm(term, canHoldTypoAsPrefix(word)),
  )
  return `(${[quoteTerm(word.text, word.isPrefix), ...variants].join(" | ")})`
}

/**
 * Returns tsquery literals for `streetWords`, from the strictest to the most lenient: every word as
 * typed, every word with a typo, and either of the first two words with a typo.
 */
export function listTermQueries(streetWords: QueryWord[]): string[] {
  if (streetWords.length === 0) return []
  const distinctiveWords = streetWords.filter((word) => isDistinctive(word.text))
  const words = distinctiveWords.length > 0 ? distinctiveWords : streetWords
  const exactQuery = words.map((word) => `(${quoteTerm(word.text, word.isPrefix)})`).join(" & ")
  const typoQuery = words.map(createTypoQuery).join(" & ")
  // A prefix of one or two letters alone would match most streets.
  const leadingWords = words
    .slice(0, 2)
    .filter((word, index) => index === 0 || !word.isPrefix || canHoldTypo(word))
  return [...new Set([exactQuery, typoQuery, leadingWords.map(createTypoQuery).join(" | ")])]
}
