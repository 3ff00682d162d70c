/** From the most to the least precise: placed by a user, an address point, on the street, a ZIP centroid. */
export const LOCATION_PRECISIONS = ["pin", "address", "street", "postalCode"] as const
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number]

export type Coordinates = { lat: number; lng: number }
export type Position = Coordinates & { locationPrecision: LocationPrecision }

const KILOMETERS_PER_DEGREE = 111.2

/** Returns true when `precision` is better than `other`. Null stands for no position. */
export function isMorePrecise(
  precision: LocationPrecision | null,
  other: LocationPrecision | null,
): boolean {
  if (precision === null) return false
  return (
    other === null || LOCATION_PRECISIONS.indexOf(precision) < LOCATION_PRECISIONS.indexOf(other)
  )
}

export function isApproximate(precision: LocationPrecision | null): boolean {
  return !isMorePrecise(precision, "street")
}

/** A flat-earth estimate, within 1% across a service area. */
export function calculateDistanceInKilometers(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * (Math.PI / 180))
  return KILOMETERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale)
}
