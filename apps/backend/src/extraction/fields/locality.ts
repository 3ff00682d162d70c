import { createNameKey, findStateCode } from "@wythe/domain/addresses"

import type { PostalIndex } from "../../places/postal-codes"
import { classifyWord, isCapitalized } from "../vocabulary"

const MAX_TOWN_WORD_COUNT = 4
const SEPARATOR_PATTERN = /^\.?,? ?(?:(?:over |here |out |up |down )?in )?/i
const TOWN_WORDS_PATTERN = /^(?:(?:St|Mt|Ft)\.|\p{L}[\p{L}'’-]*)(?: \p{L}[\p{L}'’-]*){0,3}/u
const STATE_PATTERN =
  /^,? ?((?:new|north|south|west|rhode) [a-z]+|[a-z]\.[a-z]\.|[a-z]+)(?![a-z'’])/i
const POSTAL_CODE_PATTERN = /^[.,]? ?(\d{5})(?:-\d{4})?(?![\d-])/
const CLAUSE_END_PATTERN = /^(?:$| ?[,.!?;)/|-]| (?:and|but)\b)/

export type WrittenLocality = { length: number; hasTown: boolean; hasStateOrPostalCode: boolean }

function measurePostalCode(text: string, index: PostalIndex): number {
  const [written = "", code = ""] = POSTAL_CODE_PATTERN.exec(text) ?? []
  return index.areasByCode.has(code) || CLAUSE_END_PATTERN.test(text.slice(written.length))
    ? written.length
    : 0
}

/** Returns the length of the state and ZIP code, or either, that `text` starts with. */
function measureStateAndPostalCode(text: string, index: PostalIndex): number {
  const [written = "", state = ""] = STATE_PATTERN.exec(text) ?? []
  if (!findStateCode(state)) return measurePostalCode(text, index)
  const postalCodeLength = measurePostalCode(text.slice(written.length), index)
  // These codes are also everyday words.
  const isWord =
    /^(?:in|or|me|hi|ok|oh|id|al|ma|la|OK)$/.test(state) || /^(?:Hi|Ok|Oh|In|Or|Me)$/.test(state)
  return isWord && postalCodeLength === 0 ? 0 : written.length + postalCodeLength
}

/** Decides whether `words`, with no state or ZIP code after them, name a town. */
function isBareTown(
  words: string[],
  separator: string,
  after: string,
  index: PostalIndex,
): boolean {
  const [firstWord = ""] = words
  const wordClass = classifyWord(firstWord)
  const isIntroduced = /in $/i.test(separator)
  const endsClause = CLAUSE_END_PATTERN.test(after)
  if (wordClass === "function") return false
  if (index.townsByKey.has(createNameKey(words.join(" ")))) {
    if (isIntroduced || words.length > 1) return true
    if (separator.startsWith(". ")) return after === ""
    return (
      endsClause ||
      (wordClass !== "common" && wordClass !== "firstName" && wordClass !== "inflected")
    )
  }
  // Townships and neighborhoods have no ZIP code of their own.
  const isProperName =
    words.every((word) => isCapitalized(word) && classifyWord(word) !== "function") &&
    !/^(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|tember|ober|ember)?$/i.test(
      firstWord,
    )
  return (
    isProperName &&
    (isIntroduced || (separator.includes(",") && endsClause && wordClass === "unknown"))
  )
}

/** Reads the town, state and ZIP code that `text` starts with. `length` is 0 when there is none. */
export function readLocality(text: string, index: PostalIndex): WrittenLocality {
  const separator = SEPARATOR_PATTERN.exec(text)?.[0] ?? ""
  const rest = text.slice(separator.length)
  const words = TOWN_WORDS_PATTERN.exec(rest)?.[0].split(" ") ?? []
  const readings = words.slice(0, MAX_TOWN_WORD_COUNT).map((_word, wordIndex) => {
    const townWords = words.slice(0, wordIndex + 1)
    const town = townWords.join(" ")
    const after = rest.slice(town.length)
    return { townWords, town, after, tailLength: measureStateAndPostalCode(after, index) }
  })

  const qualifiedTown = readings.find(
    ({ town, townWords, tailLength }) =>
      tailLength > 0 &&
      (index.townsByKey.has(createNameKey(town)) ||
        townWords.every((word) => classifyWord(word) !== "function")),
  )
  const reading =
    qualifiedTown ??
    readings.findLast(({ townWords, after }) => isBareTown(townWords, separator, after, index))
  if (reading) {
    const tailLength = qualifiedTown?.tailLength ?? 0
    const length = separator.length + reading.town.length + tailLength
    return { length, hasTown: true, hasStateOrPostalCode: tailLength > 0 }
  }
  const length = measureStateAndPostalCode(text, index)
  return { length, hasTown: false, hasStateOrPostalCode: length > 0 }
}
