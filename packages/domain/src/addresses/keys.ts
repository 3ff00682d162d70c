import { abbreviateWord, splitWords } from "./abbreviations"
import type { AddressParts, Locality } from "./address"
import { parseAddress } from "./parse"

const UNIT_DESIGNATOR_PATTERN = /\b(?:apartment|apt|ste|suite|unit)(?![a-z])/gi

/** Returns a key that is equal for two spellings of a street's or a town's name. */
export function createNameKey(name: string): string {
  return splitWords(name).map(abbreviateWord).join(" ")
}

/** "12-A" and "12a" have one key, and so do "90 1/2" and "90-1/2". */
export function createHouseNumberKey(houseNumber: string): string {
  return houseNumber
    .toLowerCase()
    .replace(" ", "-")
    .replace(/-(?=[a-z])/, "")
}

export function createLocalityKey({ city, state, postalCode }: Locality): string {
  return createNameKey(`${city} ${state} ${postalCode}`)
}

function createDoorKey({ houseNumber, street, unit }: AddressParts): string {
  const unitKey = splitWords(unit.replace(UNIT_DESIGNATOR_PATTERN, "")).join("")
  return [createHouseNumberKey(houseNumber), createNameKey(street), unitKey]
    .filter(Boolean)
    .join(" ")
}

function createPartsKey(parts: AddressParts): string {
  return `${createDoorKey(parts)} ${createLocalityKey(parts)}`.trim()
}

/** Returns a key that is equal for two spellings of one address that have the same parts. */
export function createAddressKey(address: string): string {
  return createPartsKey(parseAddress(address))
}

function isEqualOrAbsent(first: string, second: string): boolean {
  return !first || !second || first === second
}

/** Returns false when the two name different places. ZIP codes decide, since one covers several towns. */
export function areLocalitiesCompatible(first: Locality, second: Locality): boolean {
  if (first.postalCode && second.postalCode) return first.postalCode === second.postalCode
  return (
    isEqualOrAbsent(createNameKey(first.city), createNameKey(second.city)) &&
    isEqualOrAbsent(first.state, second.state)
  )
}

/**
 * Returns the one of `records` that is at `address`, allowing either side to omit its town, state or
 * ZIP code. Returns undefined when there is none, or when several towns have that address.
 */
export function findByAddress<Item extends { address: string }>(
  records: readonly Item[],
  address: string,
): Item | undefined {
  const parts = parseAddress(address)
  const addressKey = createPartsKey(parts)
  const doorKey = createDoorKey(parts)
  // Comparing the leading digits first avoids parsing a company's whole list.
  const leadingDigits = /^\d*/.exec(parts.houseNumber)?.[0] ?? ""
  const candidates = records
    .filter((record) => record.address.startsWith(leadingDigits))
    .map((record) => ({ record, parts: parseAddress(record.address) }))

  const exactMatch = candidates.find((candidate) => createPartsKey(candidate.parts) === addressKey)
  if (exactMatch) return exactMatch.record
  const matches = candidates.filter(
    (candidate) =>
      createDoorKey(candidate.parts) === doorKey && areLocalitiesCompatible(candidate.parts, parts),
  )
  return matches.length === 1 ? matches[0]?.record : undefined
}

/** Returns true when the two differ at most in their unit, or in how much of the locality they name. */
export function isSameBuilding(first: AddressParts, second: AddressParts): boolean {
  return (
    areLocalitiesCompatible(first, second) &&
    createDoorKey({ ...first, unit: "" }) === createDoorKey({ ...second, unit: "" })
  )
}
