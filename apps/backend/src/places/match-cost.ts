import { type Locality, listSpellings, splitWords } from "@wythe/domain/addresses"
import { distance } from "fastest-levenshtein"

import type { PlaceQuery } from "./query"
import { canHoldTypo, canHoldTypoAsPrefix, isDistinctive, type QueryWord } from "./search-terms"

/** Suggestions are ordered by the sum of their costs, the lowest first. */
export const COSTS = {
  prefix: 0.2,
  wordOutOfOrder: 0.2,
  untypedStreetWord: 0.3,
  importedPoint: 0.1,
  /** "12A" for "12", or another unit. */
  otherDoor: 0.6,
  /** A town that the data lacks, or another name for a ZIP code's town. */
  unconfirmedTownWord: 0.5,
  companyStreet: 1,
  importedStreet: 1.5,
  typo: 1.6,
  unrequestedHouse: 1.8,
  otherPostalCode: 2,
  otherStreetType: 2.5,
  completion: 3.5,
  otherTown: 4,
}

const MIN_TWO_TYPO_LENGTH = 8

/** 0.25 at 10 km, 0.9 at 100 km, 1.7 at 1,000 km. */
export function calculateDistanceCost(kilometers: number): number {
  return 0.25 * Math.log2(1 + kilometers / 10)
}

function sortLetters(word: string): string {
  return word.split("").sort().join("")
}

function isTypoOf(typed: string, expected: string): boolean {
  if (Math.abs(typed.length - expected.length) > 2) return false
  const editCount = distance(typed, expected)
  // Levenshtein counts two swapped letters as two edits.
  const allowsTwo =
    typed.length >= MIN_TWO_TYPO_LENGTH || sortLetters(typed) === sortLetters(expected)
  return editCount === 1 || (editCount === 2 && allowsTwo)
}

/** Returns Infinity unless `typed` is a correct way to write or begin `word`. */
export function calculateSpellingCost({ text, isPrefix }: QueryWord, word: string): number {
  const spellings = listSpellings(word)
  if (spellings.includes(text)) return 0
  return isPrefix && spellings.some((spelling) => spelling.startsWith(text))
    ? COSTS.prefix
    : Infinity
}

/** Like `calculateSpellingCost`, and also allows a typo. */
export function calculateWordCost(typed: QueryWord, word: string): number {
  const { text } = typed
  const spellingCost = calculateSpellingCost(typed, word)
  if (spellingCost < Infinity || !canHoldTypo(typed)) return spellingCost
  if (listSpellings(word).some((spelling) => isTypoOf(text, spelling))) return COSTS.typo
  const isMistypedPrefix =
    canHoldTypoAsPrefix(typed) &&
    [0, 1].some((extraLength) => isTypoOf(text, word.slice(0, text.length + extraLength)))
  return isMistypedPrefix ? COSTS.typo + COSTS.prefix : Infinity
}

/** Removes the best match of `typed` from `words`, which keep their indexes, and returns its cost. */
function consumeWord(typed: QueryWord, typedIndex: number, words: (string | null)[]): number {
  const costs = words.map((word, index) =>
    word === null
      ? Infinity
      : calculateWordCost(typed, word) + (index === typedIndex ? 0 : COSTS.wordOutOfOrder),
  )
  const cost = Math.min(...costs)
  if (cost < Infinity) words[costs.indexOf(cost)] = null
  return cost
}

function calculateRegionCost(
  { statePrefix, postalCodePrefix }: PlaceQuery,
  known: Locality,
): number {
  const isOtherState = known.state !== "" && !known.state.startsWith(statePrefix)
  const isOtherPostalCode =
    known.postalCode !== "" && !known.postalCode.startsWith(postalCodePrefix)
  return (isOtherState ? COSTS.otherTown : 0) + (isOtherPostalCode ? COSTS.otherPostalCode : 0)
}

/** Returns how poorly `query` describes a known street, or Infinity when it names another one. */
export function calculateStreetCost(
  query: PlaceQuery,
  known: Locality & { street: string },
): number {
  const streetWords: (string | null)[] = splitWords(known.street)
  const streetWordCount = streetWords.length
  // Without a comma or a street type, the town is among the typed street words.
  const words = [...streetWords, ...splitWords(`${known.city} ${known.state}`)]
  const isTownUncertain =
    !known.city || (known.postalCode !== "" && known.postalCode === query.parts.postalCode)

  let cost = calculateRegionCost(query, known)
  for (const [index, typed] of query.streetWords.entries()) {
    const wordCost = consumeWord(typed, index, words)
    const isOptional = !isDistinctive(typed.text) || typed.text.length <= 2
    cost += wordCost === Infinity && isOptional ? COSTS.otherStreetType : wordCost
  }
  const untypedWordCount = words.slice(0, streetWordCount).filter(Boolean).length
  if (query.streetWords.length > 0 && untypedWordCount === streetWordCount) return Infinity

  for (const [index, typed] of query.cityWords.entries()) {
    const wordCost = consumeWord(typed, streetWordCount + index, words)
    cost += Math.min(wordCost, isTownUncertain ? COSTS.unconfirmedTownWord : COSTS.otherTown)
  }
  return cost + words.slice(0, streetWordCount).filter(Boolean).length * COSTS.untypedStreetWord
}
