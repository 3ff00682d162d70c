import type { MortarType } from "./mortar"

/** After the selection guide of ASTM C270. */
export const NEW_WORK_MORTARS = {
  veneer: { label: "Veneer", type: "N", reason: "It bonds well and tolerates movement." },
  chimney: { label: "Chimney", type: "N", reason: "Flue liners take refractory mortar instead." },
  reinforced: { label: "Reinforced wall", type: "S", reason: "It resists wind and soil loads." },
  paving: { label: "Steps or paving", type: "S", reason: "It stands up to wet, freezing ground." },
  belowGrade: { label: "Below grade", type: "M", reason: "It carries heavy loads in damp soil." },
  partition: { label: "Interior partition", type: "O", reason: "Only where it carries no load." },
} as const satisfies Record<string, { label: string; type: MortarType; reason: string }>

export type UnitHardness = "hard" | "medium" | "soft"
export type Exposure = "sheltered" | "moderate" | "severe"

/** "lime" is lime and sand, with no cement. */
export type RepointingMortar = MortarType | "lime"

/** NPS Preservation Brief 2. */
const REPOINTING_MORTARS: Record<UnitHardness, Record<Exposure, RepointingMortar>> = {
  hard: { sheltered: "O", moderate: "N", severe: "S" },
  medium: { sheltered: "K", moderate: "O", severe: "N" },
  soft: { sheltered: "lime", moderate: "K", severe: "O" },
}

export function selectRepointingMortar(
  hardness: UnitHardness,
  exposure: Exposure,
): RepointingMortar {
  return REPOINTING_MORTARS[hardness][exposure]
}
