import {
  type AddressParts,
  findStateCode,
  getHouseNumberValue,
  splitWords,
} from "@wythe/domain/addresses"

import { parseAddressWithTowns, type PostalIndex } from "./postal-codes"
import type { QueryWord } from "./search-terms"

/** Text that is being typed, so its last part may be incomplete. */
export type PlaceQuery = {
  /** `postalCode` holds a complete ZIP code only. */
  parts: AddressParts
  /** 0 when the house number is absent or has no leading digits. */
  houseNumberValue: number
  postalCodePrefix: string
  statePrefix: string
  streetWords: QueryWord[]
  cityWords: QueryWord[]
}

const MAX_WORD_COUNT = 8
const PARTIAL_POSTAL_CODE_PATTERN = /[ ,](\p{L}{2})[ ,]+(\d{1,4})$/u
const PARTIAL_STATE_PATTERN = /(?<=,.*\p{L}), *(\p{L})$/u
const PARTIAL_UNIT_PATTERN = /[ ,]+(?:#|(?:apartment|apt|suite|unit)\.? ?#?)$/i

function createWords(text: string, endsQuery: boolean): QueryWord[] {
  const words = splitWords(text).slice(0, MAX_WORD_COUNT)
  return words.map((word, index) => ({
    text: word,
    isPrefix: endsQuery && index === words.length - 1,
  }))
}

export function parsePlaceQuery(postalIndex: PostalIndex, typedText: string): PlaceQuery {
  const text = typedText.trim().replace(PARTIAL_UNIT_PATTERN, "")
  const [, wordBeforeDigits = "", digits = ""] = PARTIAL_POSTAL_CODE_PATTERN.exec(text) ?? []
  const partialPostalCode = findStateCode(wordBeforeDigits) ? digits : ""
  const partialState = PARTIAL_STATE_PATTERN.exec(text)?.[1] ?? ""
  const completeText = text.slice(0, text.length - partialPostalCode.length - partialState.length)

  const parts = parseAddressWithTowns(postalIndex, completeText)
  const statePrefix = parts.state || partialState.toUpperCase()
  const postalCodePrefix = parts.postalCode || partialPostalCode
  const endsBeforeState = !statePrefix && !postalCodePrefix && !text.endsWith(",")
  return {
    parts,
    houseNumberValue: getHouseNumberValue(parts.houseNumber) ?? 0,
    postalCodePrefix,
    statePrefix,
    streetWords: createWords(parts.street, endsBeforeState && !parts.city && !parts.unit),
    cityWords: createWords(parts.city, endsBeforeState),
  }
}
