import {
  BAG_COVERAGES,
  type BagCoverageName,
  calculateMortar,
  calculateSiteMix,
  formatNumber,
  type MortarResult,
  type MortarType,
  UNIT_SIZES,
} from "@wythe/domain/calculators"

import { BagDiagram } from "../../components/tools/diagrams/bag-diagram"
import { MixDiagram } from "../../components/tools/diagrams/mix-diagram"
import { formatCount } from "../../components/ui"
import { createChoiceField, createNumberField, createWasteField } from "../fields"
import { formatCountResult, formatCubicFeet, formatPercent } from "../format"
import type { Tool, ToolResult } from "../types"

const UNIT_COUNT = createNumberField(
  { name: "unitCount", label: "Units to lay", defaultText: "1000" },
  { min: 1, max: 1_000_000, isWhole: true },
)
const WASTE = createWasteField(0, "Extra waste")
const SIZE = createChoiceField(
  { name: "size", label: "Unit", defaultValue: "modular", isMenu: true },
  UNIT_SIZES,
)
const MIX = createChoiceField(
  { name: "mix", label: "Mix", defaultValue: "premix" },
  { premix: "Premixed bags", site: "Cement, lime and sand" },
)
const COVERAGE = createChoiceField<BagCoverageName>(
  { name: "coverage", label: "Coverage", defaultValue: "label80", isMenu: true },
  { label80: "80 lb label", label60: "60 lb label", trade80: "80 lb trade table" },
)
const TYPE = createChoiceField<MortarType>(
  { name: "type", label: "Mortar type", defaultValue: "N", isMenu: true },
  { M: "M", S: "S", N: "N", O: "O", K: "K" },
)

type MixResult = Omit<ToolResult, "basis">

function describePremix(mortar: MortarResult, coverage: BagCoverageName): MixResult {
  const { pounds } = BAG_COVERAGES[coverage]
  return {
    label: `Order, in ${pounds} lb bags`,
    ...formatCountResult(mortar.bagCount, "bag"),
    rows: [
      ["Units per bag", formatNumber(mortar.unitsPerBag, 1)],
      ["Mixed volume", formatCubicFeet(mortar.cubicFeet)],
      ["Weight to haul", `${formatNumber(mortar.bagCount * pounds)} lb`],
    ],
    diagram: <BagDiagram bagCount={mortar.bagCount} />,
  }
}

function describeSiteMix(mortar: MortarResult, type: MortarType): MixResult {
  const mix = calculateSiteMix(mortar.cubicFeet, type)
  return {
    label: `Order, for Type ${type}`,
    ...formatCountResult(mix.cementBagCount, "cement bag"),
    rows: [
      ["Portland cement, 94 lb", formatCount(mix.cementBagCount, "bag")],
      ["Hydrated lime, 50 lb", formatCount(mix.limeBagCount, "bag")],
      ["Damp, loose sand", `${formatNumber(mix.sandCubicYards, 2)} cu yd`],
      ["Mixed volume", formatCubicFeet(mortar.cubicFeet)],
    ],
    diagram: <MixDiagram type={type} />,
  }
}

export const mortarTool: Tool = {
  id: "mortar",
  title: "Mortar",
  summary: "Bags or site mix",
  icon: { material: "sack" },
  articleSlug: "mortar-types",
  listFields: ({ getChoice }) => [
    UNIT_COUNT,
    SIZE,
    MIX,
    getChoice(MIX) === "premix" ? COVERAGE : TYPE,
    WASTE,
  ],
  calculate({ getChoice, getNumber }) {
    const isPremix = getChoice(MIX) === "premix"
    const coverage = isPremix ? getChoice(COVERAGE) : COVERAGE.defaultValue
    const wastePercent = getNumber(WASTE)
    const mortar = calculateMortar({
      unitCount: getNumber(UNIT_COUNT),
      size: getChoice(SIZE),
      coverage,
      wastePercent,
    })
    const proportions = isPremix ? "" : " Proportions from ASTM C270."
    return {
      ...(isPremix ? describePremix(mortar, coverage) : describeSiteMix(mortar, getChoice(TYPE))),
      basis: `Coverage by ${BAG_COVERAGES[coverage].source}, which allows for ordinary droppings, plus ${formatPercent(wastePercent)} extra waste.${proportions}`,
    }
  },
}
