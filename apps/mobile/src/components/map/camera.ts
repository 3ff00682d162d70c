import {
  calculateDistanceInKilometers,
  type Coordinates,
  type LocationPrecision,
} from "@wythe/domain/addresses"

import type { Schemas } from "../../api/types"
import type { CameraTarget } from "./map-types"

type PropertySummary = Schemas["PropertySummary"]
export type LocatedProperty = PropertySummary & Coordinates

const UNITED_STATES: CameraTarget = {
  bounds: { west: -120, south: 27, east: -72, north: 48 },
  maxZoom: 5,
}
const WORK_AREA_KILOMETERS = 50
const MAX_FIT_ZOOM = 18
const ZOOM_BY_PRECISION: Record<LocationPrecision, number> = {
  pin: 19,
  address: 19,
  street: 18,
  postalCode: 14,
}

export function isLocated(property: PropertySummary): property is LocatedProperty {
  return property.lat !== null && property.lng !== null
}

export function createPointTarget({ lat, lng }: Coordinates, maxZoom: number): CameraTarget {
  return { bounds: { west: lng, south: lat, east: lng, north: lat }, maxZoom }
}

/** Shows a property as closely as its position is known. */
export function createPropertyTarget(property: LocatedProperty): CameraTarget {
  return createPointTarget(property, ZOOM_BY_PRECISION[property.locationPrecision ?? "address"])
}

export function createFittingTarget(properties: readonly PropertySummary[]): CameraTarget {
  const located = properties.filter(isLocated)
  if (located.length === 0) return UNITED_STATES
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity }
  for (const { lat, lng } of located) {
    bounds.west = Math.min(bounds.west, lng)
    bounds.south = Math.min(bounds.south, lat)
    bounds.east = Math.max(bounds.east, lng)
    bounds.north = Math.max(bounds.north, lat)
  }
  const isRough = located.every((property) => property.locationPrecision === "postalCode")
  return { bounds, maxZoom: isRough ? 12 : MAX_FIT_ZOOM }
}

/** Shows the pins around the first of `properties`, the latest worked on: one distant job must not shrink the rest to a dot. */
export function createWorkAreaTarget(properties: readonly PropertySummary[]): CameraTarget {
  const latest = properties.find(isLocated)
  if (!latest) return UNITED_STATES
  return createFittingTarget(
    properties.filter(
      (property) =>
        isLocated(property) &&
        calculateDistanceInKilometers(latest, property) <= WORK_AREA_KILOMETERS,
    ),
  )
}
