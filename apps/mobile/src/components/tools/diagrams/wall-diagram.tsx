import { type Bond, calculateArea, UNIT_SIZES, type UnitSizeName } from "@wythe/domain/calculators"
import type { ReactElement } from "react"
import { Path } from "react-native-svg"

import { formatTapeLength } from "../../../tools/format"
import { useThemeColor } from "../../ui"
import {
  type Box,
  createBoxPath,
  Diagram,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  HorizontalDimension,
  VerticalDimension,
} from "./diagram"
import { Masonry } from "./masonry"

const HEIGHT_LABEL_CHARACTER_WIDTH = 7
const MAX_WALL_HEIGHT = DIAGRAM_HEIGHT - 28
const MIN_WALL_SIDE = 28
// Diagram units per inch. Below these, units are drawn larger than life so that the bond shows.
const MIN_BRICK_SCALE = 3.4
const MIN_BLOCK_SCALE = 0.8

type GroutLayout = { cellSpacing: number; bondBeamCount: number }

type WallDiagramProps = {
  length: number
  height: number
  /** The area without openings. */
  squareFeet: number
  size: UnitSizeName
  bond?: Bond
  grout?: GroutLayout
}

/** Draws all openings as one doorway that takes `fraction` of the wall's area. */
function createOpeningBox(wall: Box, fraction: number): Box {
  const height = wall.height * Math.max(Math.min(0.7, 3 * Math.sqrt(fraction)), Math.sqrt(fraction))
  const width = (fraction * wall.width * wall.height) / height
  return {
    x: wall.x + (wall.width - width) * 0.75,
    y: wall.y + wall.height - height,
    width,
    height,
  }
}

function listGroutBoxes(
  wall: Box,
  scale: number,
  { cellSpacing, bondBeamCount }: GroutLayout,
): Box[] {
  const courseCount = Math.max(1, Math.round(wall.height / (UNIT_SIZES.block.height * scale)))
  const courseHeight = wall.height / courseCount
  const cellCount = Math.floor((wall.width / scale - 6) / cellSpacing) + 1
  const cells = Array.from({ length: cellCount }, (_, index) => ({
    ...wall,
    x: wall.x + (1 + index * cellSpacing) * scale,
    width: 5 * scale,
    height: wall.height - 1,
  }))
  const beams = Array.from({ length: bondBeamCount }, (_, index) => ({
    ...wall,
    y: wall.y + Math.floor((index * courseCount) / bondBeamCount) * courseHeight,
    height: courseHeight - 1,
  }))
  return [...cells, ...beams]
}

export function WallDiagram({
  length,
  height,
  squareFeet,
  size,
  bond,
  grout,
}: WallDiagramProps): ReactElement {
  const background = useThemeColor("background")
  const brand = useThemeColor("brand")
  const heightLabel = formatTapeLength(height)
  const labelWidth = 20 + heightLabel.length * HEIGHT_LABEL_CHARACTER_WIDTH
  const wallScale = Math.min((DIAGRAM_WIDTH - labelWidth) / length, MAX_WALL_HEIGHT / height)
  const wallWidth = Math.max(MIN_WALL_SIDE, length * wallScale)
  const wallHeight = Math.max(MIN_WALL_SIDE, height * wallScale)
  const wall = {
    x: (DIAGRAM_WIDTH - labelWidth - wallWidth) / 2 + 1,
    y: (MAX_WALL_HEIGHT - wallHeight) / 2 + 1,
    width: wallWidth,
    height: wallHeight,
  }
  const unitScale = Math.max(wallScale, size === "block" ? MIN_BLOCK_SCALE : MIN_BRICK_SCALE)
  const openingFraction = 1 - squareFeet / calculateArea(length, height)
  return (
    <Diagram>
      <Masonry box={wall} size={size} bond={bond} scale={unitScale} />
      {grout && (
        <Path d={listGroutBoxes(wall, unitScale, grout).map(createBoxPath).join("")} fill={brand} />
      )}
      {openingFraction > 0 && (
        <Path d={createBoxPath(createOpeningBox(wall, openingFraction))} fill={background} />
      )}
      <HorizontalDimension
        x={wall.x}
        y={wall.y + wall.height + 7}
        length={wall.width}
        label={formatTapeLength(length)}
      />
      <VerticalDimension
        x={wall.x + wall.width + 8}
        y={wall.y}
        length={wall.height}
        label={heightLabel}
      />
    </Diagram>
  )
}
