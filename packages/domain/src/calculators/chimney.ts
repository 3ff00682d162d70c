import { CHIMNEY_LIMITS } from "../limits"
import { INCHES_PER_FOOT } from "../measurements"

export type ChimneyInput = {
  /** Inches of rise per foot of run. */
  roofPitch: number
  /** The level distance from the chimney's high side to the ridge, in inches. */
  ridgeDistance: number
}

export type ChimneyResult = {
  /** Measured from the roof at the chimney's high side. */
  minHeight: number
  /** How far the roof rises within CHIMNEY_LIMITS.nearbyDistance. */
  nearbyRoofRise: number
  governingRule: "aboveRoof" | "aboveNearbyParts"
}

/** Applies the 3-2-10 rule to a roof of one slope. */
export function calculateChimneyHeight({ roofPitch, ridgeDistance }: ChimneyInput): ChimneyResult {
  const { heightAboveRoof, heightAboveNearbyParts, nearbyDistance } = CHIMNEY_LIMITS
  const nearbyRoofRise = (Math.min(ridgeDistance, nearbyDistance) * roofPitch) / INCHES_PER_FOOT
  const clearingHeight = nearbyRoofRise + heightAboveNearbyParts.min
  return {
    minHeight: Math.max(heightAboveRoof.min, clearingHeight),
    nearbyRoofRise,
    governingRule: clearingHeight > heightAboveRoof.min ? "aboveNearbyParts" : "aboveRoof",
  }
}
