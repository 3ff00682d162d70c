import type { StepsResult } from "@wythe/domain/calculators"
import type { ReactElement } from "react"
import { Rect } from "react-native-svg"

import { formatTapeLength } from "../../../tools/format"
import { useThemeColor } from "../../ui"
import { Diagram, DIAGRAM_WIDTH, HorizontalDimension, VerticalDimension } from "./diagram"

const GROUND_Y = 116
const MAX_FLIGHT = { width: 210, height: 114 }
const LANDING_WIDTH = 44
const LABEL_WIDTH = 70

export function StepsDiagram({
  riserCount,
  riserHeight,
  totalRun,
  treadDepth,
}: StepsResult & { treadDepth: number }): ReactElement {
  const brand = useThemeColor("brand")
  const totalRise = riserCount * riserHeight
  const scale = Math.min(
    MAX_FLIGHT.width / Math.max(totalRun, treadDepth),
    MAX_FLIGHT.height / totalRise,
  )
  const flightWidth = totalRun * scale + LANDING_WIDTH
  const left = (DIAGRAM_WIDTH - LABEL_WIDTH - flightWidth) / 2
  return (
    <Diagram>
      {Array.from({ length: riserCount }, (_, index) => (
        <Rect
          key={index}
          x={left + index * treadDepth * scale}
          y={GROUND_Y - (index + 1) * riserHeight * scale}
          width={flightWidth - index * treadDepth * scale}
          height={riserHeight * scale * 0.94}
          rx={2}
          fill={brand}
          opacity={index % 2 === 0 ? 1 : 0.82}
        />
      ))}
      {totalRun > 0 && (
        <HorizontalDimension
          x={left}
          y={GROUND_Y + 8}
          length={totalRun * scale}
          label={formatTapeLength(totalRun)}
        />
      )}
      <VerticalDimension
        x={left + flightWidth + 8}
        y={GROUND_Y - totalRise * scale}
        length={totalRise * scale}
        label={formatTapeLength(totalRise)}
      />
    </Diagram>
  )
}
