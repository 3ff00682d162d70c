import { STANDARD_JOINT_WIDTH } from "../limits"
import { addWaste, BAG_YIELD_CUBIC_FEET, CUBIC_FEET_PER_CUBIC_YARD, roundUp } from "./quantities"
import { BRICK_SIZES, calculateJointVolume, type UnitSizeName } from "./unit-sizes"

export const MORTAR_TYPES = ["M", "S", "N", "O", "K"] as const
export type MortarType = (typeof MORTAR_TYPES)[number]

/** ASTM C270. Parts by volume to one part of portland cement; `psi` is the laboratory strength. */
export const MORTAR_MIXES: Record<MortarType, { lime: number; sand: number; psi: number }> = {
  M: { lime: 0.25, sand: 3.75, psi: 2500 },
  S: { lime: 0.5, sand: 4.5, psi: 1800 },
  N: { lime: 1, sand: 6, psi: 750 },
  O: { lime: 2, sand: 9, psi: 350 },
  K: { lime: 3, sand: 12, psi: 75 },
}

/** The block or modular brick that one bag lays, with ordinary droppings. */
export const BAG_COVERAGES = {
  label80: { pounds: 80, block: 13, brick: 37, source: "bag label" },
  label60: { pounds: 60, block: 9, brick: 28, source: "bag label" },
  trade80: { pounds: 80, block: 16, brick: 50, source: "CMHA TEK 4-2A" },
} as const
export type BagCoverageName = keyof typeof BAG_COVERAGES

// ASTM C270: a 94 lb bag of portland cement is 1 cu ft, and hydrated lime is 40 lb per cu ft.
const CEMENT_BAG_CUBIC_FEET = 1
const LIME_BAG_CUBIC_FEET = 50 / 40

export type MortarInput = {
  unitCount: number
  size: UnitSizeName
  coverage: BagCoverageName
  wastePercent: number
}

/** `cubicFeet` is the mixed volume, with waste. */
export type MortarResult = { bagCount: number; unitsPerBag: number; cubicFeet: number }

function calculateUnitsPerBag(size: UnitSizeName, coverage: BagCoverageName): number {
  const { block, brick } = BAG_COVERAGES[coverage]
  if (size === "block") return block
  const modularVolume = calculateJointVolume(BRICK_SIZES.modular, STANDARD_JOINT_WIDTH)
  return brick * (modularVolume / calculateJointVolume(BRICK_SIZES[size], STANDARD_JOINT_WIDTH))
}

/** Uses bag coverage, because the joints' geometric volume is a third to a half of what is mixed. */
export function calculateMortar({
  unitCount,
  size,
  coverage,
  wastePercent,
}: MortarInput): MortarResult {
  const unitsPerBag = calculateUnitsPerBag(size, coverage)
  const exactBagCount = addWaste(unitCount / unitsPerBag, wastePercent)
  const bagYield = (BAG_YIELD_CUBIC_FEET * BAG_COVERAGES[coverage].pounds) / 80
  return { bagCount: roundUp(exactBagCount), unitsPerBag, cubicFeet: exactBagCount * bagYield }
}

export type SiteMixResult = {
  cementBagCount: number
  limeBagCount: number
  sandCubicFeet: number
  sandCubicYards: number
}

/** Cement and lime fill the voids in the sand, so 1 cu ft of damp sand makes 1 cu ft of mortar. */
export function calculateSiteMix(cubicFeet: number, type: MortarType): SiteMixResult {
  const { lime, sand } = MORTAR_MIXES[type]
  const cementCubicFeet = cubicFeet / sand
  return {
    cementBagCount: roundUp(cementCubicFeet / CEMENT_BAG_CUBIC_FEET),
    limeBagCount: roundUp((cementCubicFeet * lime) / LIME_BAG_CUBIC_FEET),
    sandCubicFeet: roundUp(cubicFeet, 1),
    sandCubicYards: roundUp(cubicFeet / CUBIC_FEET_PER_CUBIC_YARD, 2),
  }
}
