import { INCHES_PER_FOOT } from "../measurements"
import { addWaste, BAG_YIELD_CUBIC_FEET, CUBIC_INCHES_PER_CUBIC_FOOT, roundUp } from "./quantities"
import {
  calculateJointLength,
  calculateUnitsPerSquareFoot,
  UNIT_SIZES,
  type UnitSizeName,
} from "./unit-sizes"

/** The top of the 15 to 25% that BIA Technical Note 10 advises for mortar. */
export const DEFAULT_REPOINTING_WASTE_PERCENT = 25

/** Returns the feet of bed and head joint in `squareFeet` of running bond. */
export function calculateJointFeet(
  squareFeet: number,
  sizeName: UnitSizeName,
  jointWidth: number,
): number {
  const size = UNIT_SIZES[sizeName]
  const unitCount = squareFeet * calculateUnitsPerSquareFoot(size)
  return (unitCount * calculateJointLength(size, jointWidth)) / INCHES_PER_FOOT
}

export type RepointingInput = {
  jointFeet: number
  jointWidth: number
  depth: number
  wastePercent: number
}

export type RepointingResult = { netCubicFeet: number; cubicFeet: number; bagCount: number }

export function calculateRepointing({
  jointFeet,
  jointWidth,
  depth,
  wastePercent,
}: RepointingInput): RepointingResult {
  const cubicInches = jointFeet * INCHES_PER_FOOT * jointWidth * depth
  const netCubicFeet = cubicInches / CUBIC_INCHES_PER_CUBIC_FOOT
  const cubicFeet = addWaste(netCubicFeet, wastePercent)
  return { netCubicFeet, cubicFeet, bagCount: roundUp(cubicFeet / BAG_YIELD_CUBIC_FEET) }
}
