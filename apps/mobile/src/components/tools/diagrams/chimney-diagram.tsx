import type { ChimneyInput } from "@wythe/domain/calculators"
import { CHIMNEY_LIMITS } from "@wythe/domain/limits"
import { INCHES_PER_FOOT } from "@wythe/domain/measurements"
import type { ReactElement } from "react"
import { Path } from "react-native-svg"

import { formatTapeLength } from "../../../tools/format"
import { useThemeColor } from "../../ui"
import { Diagram, DIAGRAM_HEIGHT, DIAGRAM_WIDTH, DiagramLabel, VerticalDimension } from "./diagram"
import { Masonry } from "./masonry"

/** Where the chimney's high side meets the roof. */
const BASE = { x: 132, y: 118 }
const CHIMNEY_WIDTH = 32
const MAX_DRAWN_HEIGHT = 96
const MAX_SCALE = 1.4
const MIN_INSIDE_LABEL_WIDTH = 48

type ChimneyDiagramProps = ChimneyInput & { height: number; heightLabel: string }

export function ChimneyDiagram({
  roofPitch,
  ridgeDistance,
  height,
  heightLabel,
}: ChimneyDiagramProps): ReactElement {
  const roofColor = useThemeColor("border")
  const lineColor = useThemeColor("input")
  const scale = Math.min(MAX_SCALE, MAX_DRAWN_HEIGHT / height)
  const slope = roofPitch / INCHES_PER_FOOT
  const ridgeX = Math.min(DIAGRAM_WIDTH, BASE.x + ridgeDistance * scale)
  const getRoofY = (x: number): number => BASE.y - slope * (ridgeX - BASE.x - Math.abs(ridgeX - x))
  const roofLine = `M0 ${getRoofY(0)}L${ridgeX} ${getRoofY(ridgeX)}L${DIAGRAM_WIDTH} ${getRoofY(DIAGRAM_WIDTH)}`
  const roof = `${roofLine}V${DIAGRAM_HEIGHT * 8}H0z`
  const top = BASE.y - height * scale
  const nearbyDistance = Math.min(ridgeDistance, CHIMNEY_LIMITS.nearbyDistance)
  const nearbyX = BASE.x + nearbyDistance * scale
  const clearance = height - nearbyDistance * slope
  return (
    <Diagram>
      <Masonry
        box={{
          x: BASE.x - CHIMNEY_WIDTH,
          y: top,
          width: CHIMNEY_WIDTH,
          height: DIAGRAM_HEIGHT - top,
        }}
        size="modular"
        scale={2.2}
      />
      <Path d={roof} fill={roofColor} />
      <Path d={roofLine} stroke={lineColor} strokeWidth={2} fill="none" />
      <Path
        d={`M${BASE.x} ${top}H${nearbyX}M${BASE.x} ${BASE.y}h${-CHIMNEY_WIDTH - 8}`}
        stroke={lineColor}
        strokeDasharray="4 4"
      />
      <VerticalDimension
        x={BASE.x - CHIMNEY_WIDTH - 8}
        y={top}
        length={height * scale}
        label={heightLabel}
        side="left"
      />
      {nearbyDistance > 0 && (
        <>
          <DiagramLabel
            x={(BASE.x + nearbyX) / 2}
            y={top - 7}
            text={formatTapeLength(nearbyDistance)}
          />
          <VerticalDimension
            x={nearbyX}
            y={top}
            length={clearance * scale}
            label={formatTapeLength(clearance)}
            side={nearbyX - BASE.x > MIN_INSIDE_LABEL_WIDTH ? "left" : "right"}
          />
        </>
      )}
    </Diagram>
  )
}
