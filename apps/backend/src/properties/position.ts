import {
  type AddressParts,
  isApproximate,
  isMorePrecise,
  type LocationPrecision,
  type Position,
} from "@wythe/domain/addresses"

import type { CompanyContext } from "../db/company-context"
import { locateAddress } from "../places/locate-service"
import type { PropertyChanges, PropertySummary } from "./schemas"

type PositionColumns = Pick<PropertySummary, "lat" | "lng" | "locationPrecision">

const NO_POSITION: PositionColumns = { lat: null, lng: null, locationPrecision: null }

/** Returns the position in `fields`, with `defaultPrecision` when they do not state one. */
export function readPosition(
  { lat, lng, locationPrecision }: PropertyChanges,
  defaultPrecision: LocationPrecision,
): Position | null {
  if (typeof lat !== "number" || typeof lng !== "number") return null
  return { lat, lng, locationPrecision: locationPrecision ?? defaultPrecision }
}

/** Returns `knownPosition` when it is exact, or else the better of it and the server's own estimate. */
export async function choosePosition(
  context: CompanyContext,
  propertyId: string,
  parts: AddressParts,
  knownPosition: Position | null,
): Promise<PositionColumns> {
  if (knownPosition && !isApproximate(knownPosition.locationPrecision)) return knownPosition
  const locatedPosition = await locateAddress(context, parts, propertyId)
  if (
    knownPosition &&
    isMorePrecise(knownPosition.locationPrecision, locatedPosition?.locationPrecision ?? null)
  )
    return knownPosition
  return locatedPosition ?? NO_POSITION
}
