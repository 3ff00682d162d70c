import { abbreviateWord, isDirection, isStreetType, splitWords } from "./abbreviations"
import type { AddressParts } from "./address"
import { findStateCode } from "./states"

const COUNTRY_PATTERN = /[ ,]+(?:usa?|u\.s\.(?:a\.?)?|united states(?: of america)?)$/i
const POSTAL_CODE_PATTERN = /[ ,](\d{5})(?:-\d{0,4})?$/
// The second alternative is a Wisconsin grid number, such as N56W1234.
const HOUSE_NUMBER_PATTERN =
  /^(?:\d+(?:[ -]\d\/\d|-\d+)?(?:-?[a-z]\d?)?|[nsew]\d+[nsew]\d+)(?=[ ,]|$)/i
const UNIT_PATTERN =
  /(?:#|\b(?:apartment|apt|bldg|building|floor|lot|ste|suite|unit)(?![a-z])\.? ?#?) ?(?:[a-z]{0,2}-?\d[a-z\d-]*|[a-z]|front|rear|upper|lower)(?=[ ,]|$)/gi
const MAX_STATE_WORD_COUNT = 3

function normalizeText(text: string): string {
  return text
    .replace(/ ?-?½/g, "-1/2")
    .replace(/[‐-―]/g, "-")
    .trim()
    .replace(/[\r\n]+/g, ",")
    .replace(/\s+/g, " ")
    .replace(/[ ,]+$/, "")
    .replace(COUNTRY_PATTERN, "")
}

function normalizeWord(word: string | undefined): string {
  return splitWords(word ?? "").join("")
}

/** Returns how many of `words` belong to the street, when no comma ends it. */
function countStreetWords(writtenWords: string[]): number {
  const words = writtenWords.map(normalizeWord)
  // In "N St Paul St", the first word after the direction is part of the name.
  const nameIndex = isDirection(words[0] ?? "") ? 1 : 0
  const laterTypeIndex = words.findIndex((word, index) => index > nameIndex && isStreetType(word))
  const typeIndex = laterTypeIndex < 0 && isStreetType(words[1] ?? "") ? 1 : laterTypeIndex
  if (typeIndex < 0) return words.length

  let wordCount = typeIndex + 1
  for (const word of words.slice(wordCount)) {
    const isLast = wordCount === words.length - 1
    // "St Louis" and "West Chester" start a town's name.
    const continuesStreet =
      (isStreetType(word) && (isLast || abbreviateWord(word) !== "st")) ||
      (isDirection(word) && (isLast || word.length <= 2 || word.length > "north".length)) ||
      /^\d/.test(word)
    if (!continuesStreet) break
    wordCount += 1
  }
  return wordCount
}

/** Splits a trailing state off `words`. A state's full name with nothing before it is a town. */
function splitState(words: string[]): { words: string[]; state: string } {
  for (let count = Math.min(MAX_STATE_WORD_COUNT, words.length); count > 0; count -= 1) {
    const text = words.slice(-count).join(" ")
    const state = findStateCode(text)
    if (state && (count < words.length || normalizeWord(text).length === 2))
      return { words: words.slice(0, -count), state }
  }
  return { words, state: "" }
}

/** Reads a US address on one line or several, with or without commas. It never throws. */
export function parseAddress(text: string): AddressParts {
  const line = normalizeText(text)
  const houseNumber = HOUSE_NUMBER_PATTERN.exec(line)?.[0] ?? ""
  const afterNumber = line.slice(houseNumber.length).replace(/^[ ,]+/, "")
  const postalCode = POSTAL_CODE_PATTERN.exec(afterNumber)?.[1] ?? ""
  const beforePostalCode = afterNumber.replace(POSTAL_CODE_PATTERN, "")
  const unit = beforePostalCode.match(UNIT_PATTERN)?.join(" ") ?? ""

  const [firstWords = [], ...laterSegments] = beforePostalCode
    .replace(UNIT_PATTERN, ",")
    .split(",")
    .map((segment) => segment.split(" ").filter(Boolean))
    .filter((words) => words.length > 0)
  const afterComma = splitState(laterSegments.flat())
  const hasCityAfterComma = afterComma.words.length > 0
  const streetWordCount = hasCityAfterComma ? firstWords.length : countStreetWords(firstWords)
  const locality = splitState([...firstWords.slice(streetWordCount), ...laterSegments.flat()])

  return {
    houseNumber,
    street: firstWords.slice(0, streetWordCount).join(" "),
    unit,
    city: locality.words.join(" "),
    state: locality.state,
    postalCode,
  }
}

/** Returns the ZIP code that ends `address`, or null. */
export function extractPostalCode(address: string): string | null {
  return parseAddress(address).postalCode || null
}

const MAX_HOUSE_NUMBER_DIGIT_COUNT = 9

/** Returns the number that orders a house on its street: 12 for "12A", or null without leading digits. */
export function getHouseNumberValue(houseNumber: string): number | null {
  const digits = /^\d+/.exec(houseNumber)?.[0]
  return digits && digits.length <= MAX_HOUSE_NUMBER_DIGIT_COUNT ? Number(digits) : null
}
