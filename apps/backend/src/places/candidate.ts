import {
  type AddressParts,
  capitalizeName,
  formatAddress,
  type Locality,
  type Position,
} from "@wythe/domain/addresses"

import type { PlaceQuery } from "./query"
import type { Place } from "./schemas"

/** A possible suggestion. `cost` does not yet include its distance from the company. */
export type Candidate = { place: Place; cost: number }

/** Builds a suggestion at `location`, with the house number and unit that were typed unless it has its own. */
export function createPlace(
  kind: Place["kind"],
  { parts }: PlaceQuery,
  location: Locality & Pick<AddressParts, "street"> & { houseNumber?: string | null },
  position: Position | null,
): Place {
  const houseNumber = location.houseNumber ?? parts.houseNumber.toUpperCase()
  return {
    kind,
    address: formatAddress({ ...location, houseNumber, unit: capitalizeName(parts.unit) }),
    postalCode: location.postalCode || null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    locationPrecision: position?.locationPrecision ?? null,
    propertyId: null,
  }
}

/** Builds the suggestion for a known street on which the typed house, if any, is not known. */
export function createStreetPlace(
  query: PlaceQuery,
  street: Locality & { street: string; lat: number | null; lng: number | null },
): Place {
  const { lat, lng } = street
  const position: Position | null =
    lat === null || lng === null ? null : { lat, lng, locationPrecision: "street" }
  return createPlace(query.parts.houseNumber ? "address" : "street", query, street, position)
}
