import type { ReactElement } from "react"
import { Rect } from "react-native-svg"

import { formatCount, useThemeColor } from "../../ui"
import { Diagram, DIAGRAM_WIDTH, DiagramLabel } from "./diagram"

const COLUMN_COUNT = 7
const MAX_DRAWN_COUNT = 42
const BAG = { width: 44, height: 18 }
const PALLET_TOP = 112

/** Stacks the bags on a pallet. Past MAX_DRAWN_COUNT, each drawn bag stands for several. */
export function BagDiagram({ bagCount }: { bagCount: number }): ReactElement {
  const brand = useThemeColor("brand")
  const palletColor = useThemeColor("input")
  const bagsPerShape = Math.ceil(bagCount / MAX_DRAWN_COUNT)
  const left = (DIAGRAM_WIDTH - COLUMN_COUNT * BAG.width) / 2
  return (
    <Diagram>
      {Array.from({ length: Math.ceil(bagCount / bagsPerShape) }, (_, index) => (
        <Rect
          key={index}
          x={left + (index % COLUMN_COUNT) * BAG.width + 1}
          y={PALLET_TOP - (Math.floor(index / COLUMN_COUNT) + 1) * BAG.height}
          width={BAG.width - 2}
          height={BAG.height - 2}
          rx={7}
          fill={brand}
          opacity={index % 2 === 0 ? 1 : 0.82}
        />
      ))}
      <Rect
        x={left - 6}
        y={PALLET_TOP}
        width={COLUMN_COUNT * BAG.width + 12}
        height={6}
        rx={2}
        fill={palletColor}
      />
      <DiagramLabel
        x={DIAGRAM_WIDTH / 2}
        y={138}
        text={`Each shape is ${formatCount(bagsPerShape, "bag")}`}
      />
    </Diagram>
  )
}
