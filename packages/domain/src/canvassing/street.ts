import {
  createNameKey,
  formatAddress,
  getHouseNumberValue,
  isDirection,
  isStreetType,
  parseAddress,
} from "../addresses"

/** Returns `address` without its house number and unit: "Orchard Lane, Media, PA 19063". */
export function getStreetAddress(address: string): string {
  return formatAddress({ ...parseAddress(address), houseNumber: "", unit: "" })
}

/** Returns the address of a door on `streetAddress`, or null when `houseNumber` is not a house number. */
export function getDoorAddress(streetAddress: string, houseNumber: string): string | null {
  const trimmedNumber = houseNumber.trim().toUpperCase()
  const isHouseNumber =
    trimmedNumber !== "" && parseAddress(`${trimmedNumber} Main St`).houseNumber === trimmedNumber
  return isHouseNumber ? `${trimmedNumber} ${streetAddress}` : null
}

/** Moves `step` numbers along the street, dropping a suffix such as the A of 12A. Stays put before number 1. */
export function stepHouseNumber(houseNumber: string, step: number): string {
  const value = getHouseNumberValue(houseNumber.trim())
  return value !== null && value + step > 0 ? String(value + step) : houseNumber
}

/** Returns a word that every spelling of the street contains, or "" when each word can be abbreviated. */
export function getStreetSearchWord(streetAddress: string): string {
  const words = createNameKey(parseAddress(streetAddress).street).split(" ")
  return (
    words.find(
      (word) =>
        word.length > 2 && /^[a-z]+$/.test(word) && !isDirection(word) && !isStreetType(word),
    ) ?? ""
  )
}
