import { addWaste, roundUp } from "./quantities"
import { calculateUnitsPerSquareFoot, UNIT_SIZES } from "./unit-sizes"

export const BLOCKS_PER_SQUARE_FOOT = calculateUnitsPerSquareFoot(UNIT_SIZES.block)

export type BlockInput = { squareFeet: number; wastePercent: number }

/** `netCount` is unrounded and without waste. */
export type BlockResult = { orderCount: number; netCount: number }

/** Counts block with an 8 × 16 in. face, of any width. */
export function calculateBlock({ squareFeet, wastePercent }: BlockInput): BlockResult {
  const netCount = squareFeet * BLOCKS_PER_SQUARE_FOOT
  return { orderCount: roundUp(addWaste(netCount, wastePercent)), netCount }
}
