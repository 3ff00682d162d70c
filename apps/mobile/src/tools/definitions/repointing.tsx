import {
  BAG_YIELD_CUBIC_FEET,
  calculateJointFeet,
  calculateRepointing,
  DEFAULT_REPOINTING_WASTE_PERCENT,
  formatNumber,
  roundUp,
  UNIT_SIZES,
} from "@wythe/domain/calculators"
import { isWithinLimit, REPOINTING_LIMITS } from "@wythe/domain/limits"

import { JointDiagram } from "../../components/tools/diagrams/joint-diagram"
import {
  createChoiceField,
  createLengthField,
  createNumberField,
  createWasteField,
} from "../fields"
import { formatCountResult, formatCubicFeet, formatPercent, formatTapeLength } from "../format"
import type { Tool } from "../types"

const AREA = createNumberField(
  { name: "area", label: "Area", defaultText: "100" },
  { min: 0.1, max: 200_000, suffix: "sq ft" },
)
const WASTE = createWasteField(DEFAULT_REPOINTING_WASTE_PERCENT)
const JOINT_WIDTH = createLengthField(
  { name: "jointWidth", label: "Joint width", defaultText: "⅜" },
  { defaultUnit: "in", maxInches: 1.5 },
)
const DEPTH = createLengthField(
  { name: "depth", label: "Depth", defaultText: "¾" },
  { defaultUnit: "in", maxInches: 4 },
)
const SIZE = createChoiceField(
  { name: "size", label: "Unit", defaultValue: "modular", isMenu: true },
  UNIT_SIZES,
)

export const repointingTool: Tool = {
  id: "repointing",
  title: "Repointing",
  summary: "Joint length and mortar",
  icon: { material: "shovel" },
  articleSlug: "repointing",
  listFields: () => [AREA, SIZE, JOINT_WIDTH, DEPTH, WASTE],
  calculate({ getChoice, getNumber }) {
    const jointWidth = getNumber(JOINT_WIDTH)
    const depth = getNumber(DEPTH)
    const wastePercent = getNumber(WASTE)
    const jointFeet = calculateJointFeet(getNumber(AREA), getChoice(SIZE), jointWidth)
    const mortar = calculateRepointing({ jointFeet, jointWidth, depth, wastePercent })
    const minDepth = jointWidth * REPOINTING_LIMITS.depthInJointWidths.min
    return {
      label: `Order, in 80 lb bags with ${formatPercent(wastePercent)} waste`,
      ...formatCountResult(mortar.bagCount, "bag"),
      notices: isWithinLimit(depth, { min: minDepth })
        ? []
        : [
            {
              tone: "warning",
              text: `Too shallow. Cut back at least ${formatTapeLength(minDepth)}`,
            },
          ],
      rows: [
        ["Joint length", `${formatNumber(roundUp(jointFeet))} ft`],
        ["Mortar, net", formatCubicFeet(mortar.netCubicFeet)],
        ["Mortar, with waste", formatCubicFeet(mortar.cubicFeet)],
      ],
      basis: `Every joint of a running bond, at ${BAG_YIELD_CUBIC_FEET} cu ft a bag. Depth from NPS Preservation Brief 2.`,
      diagram: <JointDiagram jointWidth={jointWidth} depth={depth} />,
    }
  },
}
