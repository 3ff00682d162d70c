import {
  addWaste,
  BAG_YIELD_CUBIC_FEET,
  calculateArea,
  CUBIC_FEET_PER_CUBIC_YARD,
  roundUp,
} from "./quantities"
import { UNIT_SIZES } from "./unit-sizes"

export const BLOCK_WIDTHS = [6, 8, 10, 12] as const
export type BlockWidth = (typeof BLOCK_WIDTHS)[number]

export const CELL_SPACINGS = [8, 16, 24, 32, 40, 48] as const
export type CellSpacing = (typeof CELL_SPACINGS)[number]

export const SOLID_CELL_SPACING = 8
export const GROUT_TABLE_WASTE_PERCENT = 3

/** CMHA TEK 4-2A, Table 3: cu ft per 100 sq ft of two-core block, with 3% waste. */
const GROUT_TABLE: Record<CellSpacing, Record<BlockWidth, number>> = {
  8: { 6: 25.6, 8: 36.1, 10: 47.0, 12: 58.9 },
  16: { 6: 12.8, 8: 18.1, 10: 23.5, 12: 29.5 },
  24: { 6: 8.6, 8: 12.1, 10: 15.7, 12: 19.7 },
  32: { 6: 6.4, 8: 9.1, 10: 11.8, 12: 14.8 },
  40: { 6: 5.2, 8: 7.3, 10: 9.4, 12: 11.8 },
  48: { 6: 4.3, 8: 6.1, 10: 7.9, 12: 9.9 },
}

export type GroutInput = {
  squareFeet: number
  /** The length of each bond beam, in inches. */
  length: number
  width: BlockWidth
  cellSpacing: CellSpacing
  bondBeamCount: number
  /** In addition to GROUT_TABLE_WASTE_PERCENT. */
  wastePercent: number
}

export type GroutResult = {
  cubicFeet: number
  cubicYards: number
  bagCount: number
  cellCubicFeet: number
  bondBeamCubicFeet: number
  cubicFeetPer100SquareFeet: number
}

/** A bond beam counts as one solid course, and the cells that cross it are counted once. */
export function calculateGrout(input: GroutInput): GroutResult {
  const { squareFeet, length, width, cellSpacing, bondBeamCount, wastePercent } = input
  const bondBeamSquareFeet = Math.min(
    squareFeet,
    calculateArea(length, bondBeamCount * UNIT_SIZES.block.height),
  )
  const cubicFeetPer100SquareFeet = GROUT_TABLE[cellSpacing][width]
  const cellCubicFeet = ((squareFeet - bondBeamSquareFeet) * cubicFeetPer100SquareFeet) / 100
  const bondBeamCubicFeet = (bondBeamSquareFeet * GROUT_TABLE[SOLID_CELL_SPACING][width]) / 100
  const cubicFeet = addWaste(cellCubicFeet + bondBeamCubicFeet, wastePercent)
  return {
    cubicFeet,
    cubicYards: roundUp(cubicFeet / CUBIC_FEET_PER_CUBIC_YARD, 2),
    bagCount: roundUp(cubicFeet / BAG_YIELD_CUBIC_FEET),
    cellCubicFeet,
    bondBeamCubicFeet,
    cubicFeetPer100SquareFeet,
  }
}
