import {
  type AddressParts,
  capitalizeName,
  type Coordinates,
  findStateCode,
  parseAddress,
} from "@wythe/domain/addresses"

import type { AddressRow } from "./open-addresses"
import type { PostalIndex } from "./postal-codes"

export type ImportedAddress = Omit<AddressParts, "unit"> & Coordinates

export type SkipCause =
  | "unreadableRow"
  | "missingHouseNumber"
  | "invalidHouseNumber"
  | "invalidStreet"
  | "invalidCoordinates"
  | "outsideFilter"
  | "duplicate"

export type RowOptions = {
  /** Two-letter codes. Empty keeps every state. */
  states?: string[]
  /** ZIP codes or their first digits. Empty keeps every ZIP code. */
  postalCodePrefixes?: string[]
  /** For rows that name none and have no ZIP code to take it from. */
  defaultCity?: string
  defaultState?: string
}

const MAX_NAME_LENGTH = 100

function cleanName(name: string): string {
  return capitalizeName(name.replace(/[\s,\p{Cc}]+/gu, " ").trim())
}

/** Spreadsheets drop the leading zeros of New England's ZIP codes. */
function cleanPostalCode(postcode: string): string {
  return /^(\d{3,5})(?:-?\d{4}|\.0)?$/.exec(postcode.trim())?.[1]?.padStart(5, "0") ?? ""
}

function parseCoordinates(row: AddressRow): Coordinates | null {
  const [lat, lng] = [Number(row.lat), Number(row.lon)]
  // An empty value reads as 0, which is also how sources mark an unknown position.
  const isValid = lat !== 0 && lng !== 0 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
  return isValid ? { lat, lng } : null
}

/** Returns the address of `row`, with its town and state taken from the ZIP code when empty, or why it is skipped. */
export function cleanRow(
  postalIndex: PostalIndex,
  row: AddressRow | null,
  { states = [], postalCodePrefixes = [], defaultCity = "", defaultState = "" }: RowOptions,
): ImportedAddress | SkipCause {
  if (!row) return "unreadableRow"
  const number = row.number.trim().replace(/^0+/, "")
  if (!number) return "missingHouseNumber"
  const numberParts = parseAddress(number.replace(/ +(?=[a-z]$)/i, ""))
  if (!numberParts.houseNumber || numberParts.street) return "invalidHouseNumber"
  const street = cleanName(row.street)
  if (!/[\p{L}\p{N}]/u.test(street) || street.length > MAX_NAME_LENGTH) return "invalidStreet"
  const coordinates = parseCoordinates(row)
  if (!coordinates) return "invalidCoordinates"

  const postalCode = cleanPostalCode(row.postcode)
  const postalArea = postalIndex.areasByCode.get(postalCode)
  const state = findStateCode(row.region) ?? postalArea?.state ?? defaultState
  if (states.length > 0 && !states.includes(state)) return "outsideFilter"
  if (
    postalCodePrefixes.length > 0 &&
    !postalCodePrefixes.some((prefix) => postalCode.startsWith(prefix))
  )
    return "outsideFilter"

  const city = cleanName(row.city).slice(0, MAX_NAME_LENGTH) || postalArea?.city || defaultCity
  const houseNumber = numberParts.houseNumber.toUpperCase().replace(" ", "-")
  return { houseNumber, street, city, state, postalCode, ...coordinates }
}
