import { CUBIC_INCHES_PER_CUBIC_FOOT, SQUARE_INCHES_PER_SQUARE_FOOT } from "./quantities"

/** Nominal dimensions in inches: the unit plus one joint. */
export type UnitSize = { label: string; width: number; height: number; length: number }

/** BIA Technical Note 10. Three modular courses make exactly 8 in. */
export const BRICK_SIZES = {
  modular: { label: "Modular", width: 4, height: 8 / 3, length: 8 },
  engineer: { label: "Engineer", width: 4, height: 16 / 5, length: 8 },
  norman: { label: "Norman", width: 4, height: 8 / 3, length: 12 },
  utility: { label: "Utility", width: 4, height: 4, length: 12 },
  standard: { label: "Standard", width: 4, height: 2.625, length: 8.375 },
  closure: { label: "Closure", width: 4, height: 4, length: 8 },
  roman: { label: "Roman", width: 4, height: 2, length: 12 },
  engineerNorman: { label: "Engineer Norman", width: 4, height: 16 / 5, length: 12 },
} as const satisfies Record<string, UnitSize>
export type BrickSizeName = keyof typeof BRICK_SIZES

export const UNIT_SIZES = {
  ...BRICK_SIZES,
  block: { label: "Block", width: 8, height: 8, length: 16 },
} as const satisfies Record<string, UnitSize>
export type UnitSizeName = keyof typeof UNIT_SIZES

export function calculateUnitsPerSquareFoot({ height, length }: UnitSize): number {
  return SQUARE_INCHES_PER_SQUARE_FOOT / (height * length)
}

/** Returns the inches of joint that one unit adds to the face: its bed and one head. */
export function calculateJointLength({ height, length }: UnitSize, jointWidth: number): number {
  return length + height - jointWidth
}

/** Returns the cubic feet of mortar in one fully bedded unit's joints. */
export function calculateJointVolume(size: UnitSize, jointWidth: number): number {
  const faceArea = calculateJointLength(size, jointWidth) * jointWidth
  return (faceArea * (size.width - jointWidth)) / CUBIC_INCHES_PER_CUBIC_FOOT
}
