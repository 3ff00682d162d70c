import { STANDARD_JOINT_WIDTH } from "../limits"
import { INCHES_PER_FOOT } from "../measurements"
import { addWaste, roundUp } from "./quantities"
import {
  BRICK_SIZES,
  type BrickSizeName,
  calculateJointVolume,
  calculateUnitsPerSquareFoot,
} from "./unit-sizes"

export const BONDS = ["running", "stack", "common", "flemish", "english"] as const
export type Bond = (typeof BONDS)[number]

export const BOND_LABELS: Record<Bond, string> = {
  running: "Running",
  stack: "Stack",
  common: "Common",
  flemish: "Flemish",
  english: "English",
}

export const COMMON_BOND_HEADER_INTERVAL = 6
export const DEFAULT_UNIT_WASTE_PERCENT = 5

export type BrickInput = {
  squareFeet: number
  size: BrickSizeName
  bond: Bond
  wytheCount: number
  wastePercent: number
  jointWidth?: number
}

export type BrickResult = {
  orderCount: number
  /** Unrounded, without waste. */
  netCount: number
  /** The part of `netCount` that shows on the face. */
  facingCount: number
  countPerSquareFoot: number
  /** Joints and filled collar joints, without waste. */
  mortarCubicFeet: number
}

/** Returns the fraction of the wall's face that headers cover. */
function getHeaderFraction(bond: Bond, headersPerStretcher: number): number {
  const fractions: Record<Bond, number> = {
    running: 0,
    stack: 0,
    common: 1 / COMMON_BOND_HEADER_INTERVAL,
    flemish: 1 / (headersPerStretcher + 1),
    english: 1 / 2,
  }
  return fractions[bond]
}

export function calculateBrick({
  squareFeet,
  size: sizeName,
  bond,
  wytheCount,
  wastePercent,
  jointWidth = STANDARD_JOINT_WIDTH,
}: BrickInput): BrickResult {
  const size = BRICK_SIZES[sizeName]
  const wytheBrickCount = squareFeet * calculateUnitsPerSquareFoot(size)
  const headersPerStretcher = Math.round(size.length / size.width)
  const headerFraction = getHeaderFraction(bond, headersPerStretcher)
  const backingWytheCount = wytheCount - 1

  const facingCount = wytheBrickCount * (1 + headerFraction * (headersPerStretcher - 1))
  // A header reaches into the wythes behind it and displaces backing brick there.
  const displacedWytheCount = headerFraction * Math.min(backingWytheCount, headersPerStretcher - 1)
  const netCount = facingCount + wytheBrickCount * (backingWytheCount - displacedWytheCount)
  const collarCubicFeet = (backingWytheCount * squareFeet * jointWidth) / INCHES_PER_FOOT

  return {
    orderCount: roundUp(addWaste(netCount, wastePercent)),
    netCount,
    facingCount,
    countPerSquareFoot: netCount / squareFeet,
    mortarCubicFeet: netCount * calculateJointVolume(size, jointWidth) + collarCubicFeet,
  }
}
