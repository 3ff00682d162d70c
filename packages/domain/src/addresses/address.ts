import { z } from "zod"

import { STREET_ABBREVIATIONS } from "./abbreviations"

export const LOCATION_PRECISIONS = ["pin", "address", "street", "postalCode"] as const
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number]

export const addressSchema = z
  .string()
  .trim()
  .max(300, "Use at most 300 characters")
  .regex(/\p{L}{2}/u, "Enter the street address")

const UNIT_WORDS = new Set(["apartment", "apt", "ste", "suite", "unit"])
const TRAILING_POSTAL_CODE_PATTERN = /[\s,](\d{5})(?:-\d{4})?$/

/** Returns the ZIP code that ends `address`, or null. */
export function extractPostalCode(address: string): string | null {
  return TRAILING_POSTAL_CODE_PATTERN.exec(address.trim())?.[1] ?? null
}

/** Returns a key that is equal for two spellings of one address. */
export function createAddressKey(address: string): string {
  const words = address
    .trim()
    .toLowerCase()
    .replace(TRAILING_POSTAL_CODE_PATTERN, " $1")
    .replace(/['’.]/g, "")
    .match(/[\p{L}\p{N}/]+/gu)
  return (words ?? [])
    .filter((word) => !UNIT_WORDS.has(word))
    .map((word) => STREET_ABBREVIATIONS.get(word) ?? word)
    .join(" ")
}

/** Splits a one-line address at its first comma. `locality` is empty when there is none. */
export function splitAddress(address: string): { street: string; locality: string } {
  const [street = "", ...localityParts] = address.split(",")
  return { street: street.trim(), locality: localityParts.join(",").trim() }
}
