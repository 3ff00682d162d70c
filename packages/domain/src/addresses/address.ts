import { z } from "zod"

export const MAX_ADDRESS_LENGTH = 300

export const addressSchema = z
  .string()
  .trim()
  .max(MAX_ADDRESS_LENGTH, `Use at most ${MAX_ADDRESS_LENGTH} characters`)
  .regex(/\p{L}{2}/u, "Enter the street address")

/** The parts of a US address, each as it was written, or "" when absent. */
export type AddressParts = {
  /** "418", "12A", "90-1/2" */
  houseNumber: string
  street: string
  /** With its designator: "Apt 2", "#2" */
  unit: string
  city: string
  /** The two-letter code. */
  state: string
  /** Five digits. */
  postalCode: string
}

export type Locality = Pick<AddressParts, "city" | "state" | "postalCode">

function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator)
}

/** Writes `parts` on one line: "12A Elm St Apt 2, Media, PA 19063". */
export function formatAddress(parts: Partial<AddressParts>): string {
  const streetLine = joinParts([parts.houseNumber, parts.street, parts.unit], " ")
  return joinParts([streetLine, parts.city, joinParts([parts.state, parts.postalCode], " ")], ", ")
}

/** Splits a one-line address at its first comma, for display. `locality` is empty when there is none. */
export function splitAddress(address: string): { street: string; locality: string } {
  const commaIndex = address.indexOf(",")
  if (commaIndex < 0) return { street: address.trim(), locality: "" }
  return {
    street: address.slice(0, commaIndex).trim(),
    locality: address.slice(commaIndex + 1).trim(),
  }
}

/** Capitalizes a name that is all upper or all lower case. Mixed case is kept as written. */
export function capitalizeName(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name
  return name
    .toLowerCase()
    .replace(/(?:^|[\s(/-])\p{L}/gu, (start) => start.toUpperCase())
    .replace(
      /\b(Mc|[DO]['’])(\p{L})/gu,
      (_match, prefix: string, letter: string) => prefix + letter.toUpperCase(),
    )
    .replace(/\b(?:Ne|Nw|Se|Sw|Us|\d+[a-z])\b/g, (word) => word.toUpperCase())
}
