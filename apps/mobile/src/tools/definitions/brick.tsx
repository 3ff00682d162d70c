import {
  BOND_LABELS,
  BRICK_SIZES,
  calculateBrick,
  calculateMortar,
  DEFAULT_UNIT_WASTE_PERCENT,
  formatNumber,
  roundUp,
} from "@wythe/domain/calculators"

import { WallDiagram } from "../../components/tools/diagrams/wall-diagram"
import { createChoiceField, createWasteField } from "../fields"
import { formatCountResult, formatCubicFeet, formatPercent } from "../format"
import type { ChoiceField, ResultRow, Tool } from "../types"
import { createAreaRow, getWall, validateWall, WALL_FIELDS } from "./wall"

const WASTE = createWasteField(DEFAULT_UNIT_WASTE_PERCENT)
const SIZE = createChoiceField(
  { name: "size", label: "Brick size", defaultValue: "modular", isMenu: true },
  BRICK_SIZES,
)
const BOND = createChoiceField(
  { name: "bond", label: "Bond", defaultValue: "running", isMenu: true },
  BOND_LABELS,
)
const WYTHES: ChoiceField<number> = {
  kind: "choice",
  name: "wythes",
  label: "Wythes",
  defaultValue: 1,
  options: [1, 2, 3, 4].map((value) => ({ value, label: String(value) })),
}

export const brickTool: Tool = {
  id: "brick",
  title: "Brick count",
  summary: "By size and bond",
  icon: { material: "wall" },
  articleSlug: "bonds",
  listFields: () => [...WALL_FIELDS, WASTE, SIZE, BOND, WYTHES],
  validate: validateWall,
  calculate(values) {
    const wall = getWall(values)
    const size = values.getChoice(SIZE)
    const bond = values.getChoice(BOND)
    const wytheCount = values.getChoice(WYTHES)
    const wastePercent = values.getNumber(WASTE)
    const brick = calculateBrick({
      squareFeet: wall.squareFeet,
      size,
      bond,
      wytheCount,
      wastePercent,
    })
    const mortar = calculateMortar({
      unitCount: brick.netCount,
      size,
      coverage: "label80",
      wastePercent: 0,
    })
    const hasBacking = wytheCount > 1
    const facingRows: ResultRow[] = hasBacking
      ? [["Of those, face brick", formatNumber(roundUp(brick.facingCount))]]
      : []
    const collarNote = hasBacking
      ? " Net mortar includes filled collar joints, and bags do not."
      : ""
    return {
      label: `Order, with ${formatPercent(wastePercent)} waste`,
      ...formatCountResult(brick.orderCount, "brick"),
      rows: [
        createAreaRow(wall),
        [
          `Before waste, at ${formatNumber(brick.countPerSquareFoot, 2)} per sq ft`,
          formatNumber(roundUp(brick.netCount)),
        ],
        ...facingRows,
        ["Mortar in the joints, net", formatCubicFeet(brick.mortarCubicFeet)],
        [
          `80 lb bags, at ${formatNumber(mortar.unitsPerBag, 1)} bricks each`,
          formatNumber(mortar.bagCount),
        ],
      ],
      basis: `Nominal sizes and ⅜ in. joints, after BIA Technical Note 10.${collarNote}`,
      diagram: <WallDiagram {...wall} size={size} bond={bond} />,
    }
  },
}
