import {
  BLOCKS_PER_SQUARE_FOOT,
  calculateBlock,
  calculateMortar,
  DEFAULT_UNIT_WASTE_PERCENT,
  formatNumber,
  roundUp,
} from "@wythe/domain/calculators"

import { WallDiagram } from "../../components/tools/diagrams/wall-diagram"
import { createWasteField } from "../fields"
import { formatCountResult, formatPercent } from "../format"
import type { Tool } from "../types"
import { createAreaRow, getWall, validateWall, WALL_FIELDS } from "./wall"

const WASTE = createWasteField(DEFAULT_UNIT_WASTE_PERCENT)

export const blockTool: Tool = {
  id: "block",
  title: "Block count",
  summary: "8 × 16 in. CMU",
  icon: { material: "view-quilt-outline" },
  articleSlug: "brick-and-block-sizes",
  listFields: () => [...WALL_FIELDS, WASTE],
  validate: validateWall,
  calculate(values) {
    const wall = getWall(values)
    const wastePercent = values.getNumber(WASTE)
    const { orderCount, netCount } = calculateBlock({ squareFeet: wall.squareFeet, wastePercent })
    const mortar = calculateMortar({
      unitCount: netCount,
      size: "block",
      coverage: "label80",
      wastePercent: 0,
    })
    return {
      label: `Order, with ${formatPercent(wastePercent)} waste`,
      ...formatCountResult(orderCount, "block"),
      rows: [
        createAreaRow(wall),
        [`Before waste, at ${BLOCKS_PER_SQUARE_FOOT} per sq ft`, formatNumber(roundUp(netCount))],
        [`80 lb bags, at ${mortar.unitsPerBag} blocks each`, formatNumber(mortar.bagCount)],
      ],
      basis: "Block of any width with an 8 × 16 in. face, after CMHA TEK 4-2A.",
      diagram: <WallDiagram {...wall} size="block" />,
    }
  },
}
