import type { ReactElement } from "react"
import { Rect } from "react-native-svg"

import { formatTapeLength } from "../../../tools/format"
import { useThemeColor } from "../../ui"
import { Diagram, DiagramLabel, HorizontalDimension, VerticalDimension } from "./diagram"

const SCALE = 52
const FACE_X = 84
const UNIT_DEPTH = 4 * SCALE
const SECTION_HEIGHT = 116

/** A section through one bed joint, with the wall's face on the left. */
export function JointDiagram({
  jointWidth,
  depth,
}: {
  jointWidth: number
  depth: number
}): ReactElement {
  const brand = useThemeColor("brand")
  const oldMortar = useThemeColor("border")
  const newMortar = useThemeColor("foreground")
  const jointHeight = jointWidth * SCALE
  const unitHeight = (SECTION_HEIGHT - jointHeight) / 2
  return (
    <Diagram>
      <Rect x={FACE_X} y={0} width={UNIT_DEPTH} height={unitHeight} rx={3} fill={brand} />
      <Rect
        x={FACE_X}
        y={unitHeight + jointHeight}
        width={UNIT_DEPTH}
        height={unitHeight}
        rx={3}
        fill={brand}
        opacity={0.86}
      />
      <Rect x={FACE_X} y={unitHeight} width={UNIT_DEPTH} height={jointHeight} fill={oldMortar} />
      <Rect x={FACE_X} y={unitHeight} width={depth * SCALE} height={jointHeight} fill={newMortar} />
      <VerticalDimension
        x={FACE_X - 8}
        y={unitHeight}
        length={jointHeight}
        label={formatTapeLength(jointWidth)}
        side="left"
      />
      <HorizontalDimension
        x={FACE_X}
        y={SECTION_HEIGHT + 8}
        length={depth * SCALE}
        label={`${formatTapeLength(depth)} deep`}
      />
      <DiagramLabel
        x={FACE_X + UNIT_DEPTH + 8}
        y={SECTION_HEIGHT / 2 + 5}
        anchor="start"
        text="Old joint"
      />
    </Diagram>
  )
}
