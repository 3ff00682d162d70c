import { calculateDistanceInKilometers, type Coordinates } from "@wythe/domain/addresses"

/** A house whose position is known. */
export type Neighbor = Coordinates & { houseNumberValue: number }

// Neighbors farther apart than this are on two streets of one name, or around too many bends.
const MAX_NEIGHBOR_GAP_KILOMETERS = 2
const MAX_EXTRAPOLATION_KILOMETERS = 0.3

function projectAlong(first: Neighbor, second: Neighbor, houseNumberValue: number): Coordinates {
  const fraction =
    (houseNumberValue - first.houseNumberValue) / (second.houseNumberValue - first.houseNumberValue)
  return {
    lat: first.lat + (second.lat - first.lat) * fraction,
    lng: first.lng + (second.lng - first.lng) * fraction,
  }
}

/**
 * Estimates a house's position from `neighbors` on its street: between the nearest two on its side,
 * a short way past the last two, or else at the nearest one. Returns null without neighbors.
 */
export function interpolatePosition(
  houseNumberValue: number,
  neighbors: Neighbor[],
): Coordinates | null {
  const getOffset = (neighbor: Neighbor): number => neighbor.houseNumberValue - houseNumberValue
  const sameSide = neighbors.filter((neighbor) => getOffset(neighbor) % 2 === 0)
  const [nearest, ...others] = (sameSide.length >= 2 ? sameSide : neighbors).toSorted(
    (first, second) => Math.abs(getOffset(first)) - Math.abs(getOffset(second)),
  )
  if (!nearest) return null
  const nearestPosition = { lat: nearest.lat, lng: nearest.lng }

  const partners = others.filter(
    (neighbor) =>
      neighbor.houseNumberValue !== nearest.houseNumberValue &&
      calculateDistanceInKilometers(nearest, neighbor) <= MAX_NEIGHBOR_GAP_KILOMETERS,
  )
  const opposite = partners.find((neighbor) => getOffset(neighbor) * getOffset(nearest) < 0)
  if (opposite) return projectAlong(nearest, opposite, houseNumberValue)

  const [next] = partners
  const extrapolated = next ? projectAlong(nearest, next, houseNumberValue) : nearestPosition
  const isClose =
    calculateDistanceInKilometers(nearest, extrapolated) <= MAX_EXTRAPOLATION_KILOMETERS
  return isClose ? extrapolated : nearestPosition
}
