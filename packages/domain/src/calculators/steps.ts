import { isWithinLimit, STEP_LIMITS } from "../limits"
import { roundUp } from "./quantities"

export type StepsInput = {
  totalRise: number
  treadDepth: number
  /** Default: the fewest that keep each riser within its limit. */
  riserCount?: number
}

export type StepsResult = {
  riserCount: number
  riserHeight: number
  /** The landing is the top step, so there is one tread fewer than risers. */
  treadCount: number
  totalRun: number
  isRiserAllowed: boolean
  isTreadAllowed: boolean
  isHandrailRequired: boolean
}

export function calculateSteps({
  totalRise,
  treadDepth,
  riserCount = roundUp(totalRise / STEP_LIMITS.riserHeight.max),
}: StepsInput): StepsResult {
  const riserHeight = totalRise / riserCount
  const treadCount = riserCount - 1
  return {
    riserCount,
    riserHeight,
    treadCount,
    totalRun: treadCount * treadDepth,
    isRiserAllowed: isWithinLimit(riserHeight, STEP_LIMITS.riserHeight),
    isTreadAllowed: isWithinLimit(treadDepth, STEP_LIMITS.treadDepth),
    isHandrailRequired: !isWithinLimit(riserCount, STEP_LIMITS.riserCountWithoutHandrail),
  }
}
