import {
  type Exposure,
  formatNumber,
  MORTAR_MIXES,
  NEW_WORK_MORTARS,
  type RepointingMortar,
  selectRepointingMortar,
  type UnitHardness,
} from "@wythe/domain/calculators"
import { formatFraction } from "@wythe/domain/measurements"

import { MixDiagram } from "../../components/tools/diagrams/mix-diagram"
import { createChoiceField } from "../fields"
import type { Tool, ToolResult } from "../types"

const JOB = createChoiceField(
  { name: "job", label: "Job", defaultValue: "new" },
  { new: "New work", repointing: "Repointing" },
)
const WORK = createChoiceField(
  { name: "work", label: "Building", defaultValue: "veneer", isMenu: true },
  NEW_WORK_MORTARS,
)
const HARDNESS = createChoiceField<UnitHardness>(
  { name: "hardness", label: "Units", defaultValue: "hard" },
  {
    hard: "Hard brick or granite",
    medium: "Molded brick or limestone",
    soft: "Soft handmade brick",
  },
)
const EXPOSURE = createChoiceField<Exposure>(
  { name: "exposure", label: "Exposure", defaultValue: "moderate" },
  { sheltered: "Sheltered", moderate: "Moderate", severe: "Severe" },
)

function describeMortar(type: RepointingMortar, advice: string): Omit<ToolResult, "basis"> {
  const common = {
    label: "Use",
    unit: "",
    notices: [{ tone: "info" as const, text: advice }],
    diagram: <MixDiagram type={type} />,
  }
  if (type === "lime") return { ...common, value: "Lime mortar", rows: [["Lime : sand", "1 : 3"]] }
  const { lime, sand, psi } = MORTAR_MIXES[type]
  return {
    ...common,
    value: `Type ${type}`,
    rows: [
      ["Cement : lime : sand", [1, lime, sand].map(formatFraction).join(" : ")],
      ["Lab strength at 28 days", `${formatNumber(psi)} psi`],
    ],
  }
}

export const mortarTypeTool: Tool = {
  id: "mortar-type",
  title: "Mortar type",
  summary: "M, S, N, O or K",
  icon: { material: "pail-outline" },
  articleSlug: "mortar-types",
  listFields: ({ getChoice }) =>
    getChoice(JOB) === "new" ? [JOB, WORK] : [JOB, HARDNESS, EXPOSURE],
  calculate({ getChoice }) {
    if (getChoice(JOB) === "new") {
      const { type, reason } = NEW_WORK_MORTARS[getChoice(WORK)]
      return {
        ...describeMortar(type, reason),
        basis: "Usual practice, with mixes from ASTM C270.",
      }
    }
    const type = selectRepointingMortar(getChoice(HARDNESS), getChoice(EXPOSURE))
    return {
      ...describeMortar(type, "Go softer if the old mortar is softer."),
      basis: "From NPS Preservation Brief 2.",
      articleSlug: "repointing",
    }
  },
}
