import { isDirection, isStreetType, splitWords } from "@wythe/domain/addresses"

import type { PostalIndex } from "../../places/postal-codes"
import type { Line } from "../conversation/types"
import { compileWholePhrases, joinAlternatives } from "../patterns"
import { isCapitalized } from "../vocabulary"
import { readLocality, type WrittenLocality } from "./locality"
import type { Span } from "./mentions"

const MAX_ADDRESS_LENGTH = 140
const NUMBER_WORD = joinAlternatives(`
  one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, [a-z]{3,5}teen,
  (?:twen|thir|for|fif|six|seven|eigh|nine)ty, hundred, thousand, oh`)
const WRITTEN_NUMBER = String.raw`(?<![\w$:/+-]|\d[.,])\d{1,6}(?:-\d{1,4}|-?[A-Za-z]| 1/2)? `
const SPOKEN_NUMBER = String.raw`(?<=\b(?:at|address is) )(?:${NUMBER_WORD}[ -]){1,5}`
const HOUSE_NUMBER_PATTERN = new RegExp(
  String.raw`(?:${WRITTEN_NUMBER}|${SPOKEN_NUMBER})(?=[\p{L}\d])`,
  "gu",
)
const STREET_WORDS_PATTERN =
  /^(?:(?:(?:[NSEW]|St|Mt|Ft)\.|\d{1,3}(?:st|nd|rd|th)|\p{L}[\p{L}'’-]*)(?: |(?![\p{L}\d]))){1,6}/iu
const UNIT_PATTERN =
  /^(?:\.?,? (?:#|(?:apartment|apt|bldg|building|floor|fl|lot|ste|suite|unit)\b\.? ?#?) ?(?:[a-z]?-?\d[a-z\d-]{0,5}|[a-z]|rear)\b){1,2}/i
const ADDRESS_PROMPT_PATTERN =
  /\b(?:address|where)\w*\b.{0,40}\?|\b(?:what|which|your) (?:address|street|house|building)\b|^address\b/i
const ROUTE_PATTERN = /^(?:(?:state|county|us|old) )?(?:route|rte?\.?|highway|hwy|road) \d{1,4}\b/i

const PHRASE_NAME_PATTERN = /^(?:The|(?:Ave\w*|Blvd|Boulevard) of(?: the)?) \p{Lu}\p{L}+/u

/** Words that follow a quantity or a time, and occur in no street's name. */
const NON_STREET_PATTERN = compileWholePhrases(`
  a, an, and, or, to, by, x, at, in, on, of, for, from, with, is, are, was, it, its, my, our, your, the, this, that, we, i,
  not, but, so, if, up, down, off, am, pm, ft, feet, foot, sq, inch(?:es)?, yards?, miles?, minutes?, mins?, hours?, days?,
  weeks?, months?, years?, bricks, steps, blocks, doors, houses, stor(?:y|ies), cars?, percent, dollars, either, any`)
/** Street types that the address parser leaves out, because they are also everyday words. */
const AMBIGUOUS_TYPE_PATTERN = compileWholePhrases(`
  run, row, path, walk, hill, ridge, commons?, cove, crest, glen, green, knoll, pass, point, bend, close, trace, hollow, park, broadway`)

export type WrittenAddress = { street: string; locality: string; parts: WrittenLocality }

function normalizeWord(word: string): string {
  return splitWords(word).join("")
}

function countTypedStreetWords(words: string[]): number {
  const keys = words.map(normalizeWord)
  let typeIndex = keys.findIndex((key, index) => index > 0 && isStreetType(key))
  if (typeIndex < 0) return 0
  // "Old Court Road" and "Main Street Ext" end at their second type, but "St Davids" starts a town.
  const nextKey = keys[typeIndex + 1] ?? ""
  if (isStreetType(nextKey) && (nextKey !== "st" || typeIndex + 2 === keys.length)) typeIndex += 1
  const suffix = keys[typeIndex + 1] ?? ""
  const hasDirection = isDirection(suffix) && (suffix.length <= 2 || typeIndex + 2 === keys.length)
  return typeIndex + (hasDirection ? 2 : 1)
}

/** Returns the length of the street name that `text` starts with, or 0. */
function measureStreet(text: string, isExpected: boolean, index: PostalIndex): number {
  const untypedName =
    ROUTE_PATTERN.exec(text) ?? (isExpected ? PHRASE_NAME_PATTERN.exec(text) : null)
  if (untypedName) return untypedName[0].length
  const allWords = STREET_WORDS_PATTERN.exec(text)?.[0].trim().split(" ") ?? []
  const endIndex = allWords.findIndex((word) => NON_STREET_PATTERN.test(word))
  const words = endIndex < 0 ? allWords : allWords.slice(0, endIndex)
  const measureWords = (count: number): number => words.slice(0, count).join(" ").length

  const typedWordCount = countTypedStreetWords(words)
  if (typedWordCount > 0) return measureWords(typedWordCount)
  const lengths = words.map((_word, wordIndex) => measureWords(wordIndex + 1))
  const isProperName = words.length > 0 && words.slice(0, 2).every(isCapitalized)
  const typeIndex = words.findLastIndex((word) => AMBIGUOUS_TYPE_PATTERN.test(word))
  const lengthBeforeTown = lengths.findLast((length) => {
    const locality = readLocality(text.slice(length), index)
    const isSeparated = /^(?:,| in )/.test(text.slice(length))
    return locality.hasTown && (locality.hasStateOrPostalCode || (isSeparated && isProperName))
  })
  if (lengthBeforeTown) return lengthBeforeTown
  if (typeIndex >= 0 && (isProperName || isExpected)) return measureWords(typeIndex + 1)
  const endsClause = /^(?:$|[,.])/.test(text.slice(measureWords(words.length)))
  return isExpected && isProperName && endsClause && words.length <= 3
    ? measureWords(words.length)
    : 0
}

export function isAddressExpected({ label, prompt }: Line): boolean {
  return label === "address" || label === "jobAddress" || ADDRESS_PROMPT_PATTERN.test(prompt)
}

/** Lists the street addresses in `line`, each with the town, state and ZIP code written after it. */
export function findStreetAddresses(
  line: Line,
  index: PostalIndex,
): (Span & { value: WrittenAddress })[] {
  const addresses = []
  const isExpected = isAddressExpected(line)
  let previousEnd = 0
  for (const { 0: houseNumber, index: start } of line.text.matchAll(HOUSE_NUMBER_PATTERN)) {
    if (start < previousEnd) continue
    const text = line.text.slice(start + houseNumber.length, start + MAX_ADDRESS_LENGTH)
    const nameLength = measureStreet(text, isExpected, index)
    if (nameLength === 0) continue
    const streetLength = nameLength + (UNIT_PATTERN.exec(text.slice(nameLength))?.[0].length ?? 0)
    const parts = readLocality(text.slice(streetLength), index)
    const street = houseNumber + text.slice(0, streetLength)
    const locality = text.slice(streetLength, streetLength + parts.length)
    previousEnd = start + street.length + locality.length
    addresses.push({ start, end: previousEnd, value: { street, locality, parts } })
  }
  return addresses
}
