import {
  BAG_YIELD_CUBIC_FEET,
  BLOCK_WIDTHS,
  type BlockWidth,
  calculateGrout,
  CELL_SPACINGS,
  type CellSpacing,
  formatNumber,
  GROUT_TABLE_WASTE_PERCENT,
  roundUp,
  SOLID_CELL_SPACING,
  UNIT_SIZES,
} from "@wythe/domain/calculators"

import { WallDiagram } from "../../components/tools/diagrams/wall-diagram"
import { formatCount } from "../../components/ui"
import { createNumberField, createWasteField, makeOptional } from "../fields"
import { formatCubicFeet, formatPercent } from "../format"
import type { ChoiceField, Tool } from "../types"
import { createAreaRow, getWall, validateWall, WALL_FIELDS } from "./wall"

const BOND_BEAMS = makeOptional(
  createNumberField(
    { name: "bondBeams", label: "Bond beams", defaultText: "" },
    { min: 0, max: 300, suffix: "courses", isWhole: true },
  ),
  "None",
)
const WASTE = createWasteField(0, "Extra waste")
const WIDTH: ChoiceField<BlockWidth> = {
  kind: "choice",
  name: "width",
  label: "Wall width",
  defaultValue: 8,
  options: BLOCK_WIDTHS.map((value) => ({ value, label: `${value} in.` })),
}
const CELL_SPACING: ChoiceField<CellSpacing> = {
  kind: "choice",
  name: "cellSpacing",
  label: "Grouted cells",
  defaultValue: 32,
  isMenu: true,
  options: CELL_SPACINGS.map((value) => ({
    value,
    label: value === SOLID_CELL_SPACING ? "Solid" : `Every ${value} in.`,
  })),
}

export const groutTool: Tool = {
  id: "grout",
  title: "Grout fill",
  summary: "Cells and bond beams",
  icon: { material: "format-color-fill" },
  articleSlug: "grouting",
  listFields: () => [...WALL_FIELDS, BOND_BEAMS, CELL_SPACING, WASTE, WIDTH],
  validate(values) {
    const courseCount = roundUp(getWall(values).height / UNIT_SIZES.block.height)
    return values.getNumber(BOND_BEAMS) > courseCount
      ? { field: BOND_BEAMS, message: `The wall has only ${formatCount(courseCount, "course")}` }
      : validateWall(values)
  },
  calculate(values) {
    const wall = getWall(values)
    const layout = {
      cellSpacing: values.getChoice(CELL_SPACING),
      bondBeamCount: values.getNumber(BOND_BEAMS),
    }
    const wastePercent = values.getNumber(WASTE)
    const grout = calculateGrout({
      ...wall,
      ...layout,
      width: values.getChoice(WIDTH),
      wastePercent,
    })
    const extraWaste = wastePercent > 0 ? ` + ${formatPercent(wastePercent)}` : ""
    return {
      label: `Order, with ${GROUT_TABLE_WASTE_PERCENT}%${extraWaste} waste`,
      value: formatNumber(grout.cubicYards, 2),
      unit: "cu yd",
      rows: [
        ["Volume", formatCubicFeet(grout.cubicFeet)],
        [`80 lb bags, at ${BAG_YIELD_CUBIC_FEET} cu ft each`, formatNumber(grout.bagCount)],
        createAreaRow(wall),
        [
          `Cells, at ${grout.cubicFeetPer100SquareFeet} per 100 sq ft`,
          formatCubicFeet(grout.cellCubicFeet),
        ],
        ["Bond beams", formatCubicFeet(grout.bondBeamCubicFeet)],
      ],
      basis: `Two-core block, from CMHA TEK 4-2A, whose figures include ${GROUT_TABLE_WASTE_PERCENT}% waste. A bond beam is one solid course.`,
      diagram: <WallDiagram {...wall} size="block" grout={layout} />,
    }
  },
}
