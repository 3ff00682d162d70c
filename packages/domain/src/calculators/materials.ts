import { z } from "zod"

import type { QuantityUnit } from "../conditions"
import { REPOINTING_LIMITS, STANDARD_JOINT_WIDTH, VENEER_LIMITS } from "../limits"
import { formatInches } from "../measurements"
import type { ReportContent, ReportFinding } from "../reports"
import { calculateBrick, DEFAULT_UNIT_WASTE_PERCENT } from "./brick"
import { calculateMortar } from "./mortar"
import { addWaste, formatNumber, roundUp } from "./quantities"
import {
  calculateJointFeet,
  calculateRepointing,
  DEFAULT_REPOINTING_WASTE_PERCENT,
} from "./repointing"

const materialLineSchema = z.object({
  material: z.enum(["pointing_mortar", "units", "laying_mortar", "anchors", "sealant"]),
  name: z.string(),
  quantity: z.int().describe("Rounded up, with waste"),
  unit: z.enum(["bag", "each", "ft"]),
  basis: z.string(),
})
export type MaterialLine = z.infer<typeof materialLineSchema>

export const materialsEstimateSchema = z
  .object({
    lines: z.array(materialLineSchema),
    excludedFindingIds: z.array(z.string()).describe("Defects that add nothing to the lines"),
  })
  .meta({ id: "MaterialsEstimate" })
export type MaterialsEstimate = z.infer<typeof materialsEstimateSchema>

type Repair = "repoint" | "replace" | "anchor" | "seal"

const REPAIRS_BY_CONDITION_CODE = new Map<string | null, Repair>([
  ["joint_eroded", "repoint"],
  ["joint_open", "repoint"],
  ["joint_hard_mortar", "repoint"],
  ["surface_plants", "repoint"],
  ["steps_open_joints", "repoint"],
  ["crack_stepped", "repoint"],
  ["crack_wide", "repoint"],
  ["unit_spalled", "replace"],
  ["unit_crumbling", "replace"],
  ["wall_bulge", "replace"],
  ["veneer_failed_ties", "anchor"],
  ["veneer_failed_sealant", "seal"],
  ["block_shrinkage_crack", "seal"],
  ["coping_open_joints", "seal"],
])

const BRICKS_PER_SQUARE_FOOT = calculateBrick({
  squareFeet: 1,
  size: "modular",
  bond: "running",
  wytheCount: 1,
  wastePercent: 0,
}).netCount

/** Converts a finding's quantity to feet of joint, units, anchors or feet of sealant. */
const AMOUNT_FACTORS: Record<Repair, Partial<Record<QuantityUnit, number>>> = {
  repoint: { ft: 1, sqft: calculateJointFeet(1, "modular", STANDARD_JOINT_WIDTH) },
  replace: { each: 1, sqft: BRICKS_PER_SQUARE_FOOT },
  anchor: { each: 1, sqft: 1 / VENEER_LIMITS.tieAreaSquareFeet.max },
  seal: { ft: 1 },
}

function calculateAmount(finding: ReportFinding, repair: Repair): number {
  if (finding.quantity === null || finding.quantityUnit === null) return 0
  return finding.quantity * (AMOUNT_FACTORS[repair][finding.quantityUnit] ?? 0)
}

function createPointingLine(jointFeet: number): MaterialLine {
  const depth = REPOINTING_LIMITS.standardJointDepth.min
  const wastePercent = DEFAULT_REPOINTING_WASTE_PERCENT
  const jointWidth = STANDARD_JOINT_WIDTH
  return {
    material: "pointing_mortar",
    name: "Pointing mortar, 80 lb",
    quantity: calculateRepointing({ jointFeet, jointWidth, depth, wastePercent }).bagCount,
    unit: "bag",
    basis: `${formatNumber(roundUp(jointFeet))} ft of joint, ${formatInches(depth)} deep, plus ${wastePercent}% waste`,
  }
}

function createLayingLine(unitCount: number): MaterialLine {
  const mortar = calculateMortar({
    unitCount,
    size: "modular",
    coverage: "label80",
    wastePercent: 0,
  })
  return {
    material: "laying_mortar",
    name: "Laying mortar, 80 lb",
    quantity: mortar.bagCount,
    unit: "bag",
    basis: `${formatNumber(mortar.unitsPerBag)} bricks a bag`,
  }
}

function createCountedLine(
  line: Pick<MaterialLine, "material" | "name" | "unit">,
  amount: number,
): MaterialLine {
  const netAmount = `${formatNumber(roundUp(amount))}${line.unit === "ft" ? " ft" : ""}`
  return {
    ...line,
    quantity: roundUp(addWaste(amount, DEFAULT_UNIT_WASTE_PERCENT)),
    basis: `${netAmount} needed, plus ${DEFAULT_UNIT_WASTE_PERCENT}% waste`,
  }
}

export const MATERIALS_ESTIMATE_NOTICE =
  "Assumes one wythe of modular brick with ⅜ in. joints. Measure before you order."

/** Sums the findings of each repair first, so that each line is rounded up once. */
export function estimateMaterials(content: ReportContent): MaterialsEstimate {
  const amounts: Record<Repair, number> = { repoint: 0, replace: 0, anchor: 0, seal: 0 }
  const excludedFindingIds: string[] = []
  for (const finding of content.sections.flatMap((section) => section.findings)) {
    const repair = REPAIRS_BY_CONDITION_CODE.get(finding.conditionCode)
    const amount = repair ? calculateAmount(finding, repair) : 0
    if (repair && amount > 0) amounts[repair] += amount
    else if (finding.severity !== null) excludedFindingIds.push(finding.id)
  }

  const { repoint, replace, anchor, seal } = amounts
  const lines = [
    createPointingLine(repoint),
    createCountedLine({ material: "units", name: "Replacement units", unit: "each" }, replace),
    createLayingLine(replace),
    createCountedLine({ material: "anchors", name: "Retrofit anchors", unit: "each" }, anchor),
    createCountedLine({ material: "sealant", name: "Sealant and backer rod", unit: "ft" }, seal),
  ]
  return { lines: lines.filter((line) => line.quantity > 0), excludedFindingIds }
}

/** Returns, for example, "3 bags", "13" or "42 ft". */
export function formatMaterialQuantity({ quantity, unit }: MaterialLine): string {
  const suffixes = { bag: quantity === 1 ? " bag" : " bags", each: "", ft: " ft" }
  return `${formatNumber(quantity)}${suffixes[unit]}`
}
