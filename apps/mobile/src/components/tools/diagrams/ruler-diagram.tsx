import type { ReactElement } from "react"
import { G, Path, Rect } from "react-native-svg"

import { useThemeColor } from "../../ui"
import { Diagram, DIAGRAM_WIDTH, DiagramLabel } from "./diagram"

const RULER = { top: 52, height: 40, inset: 35 }
const TICKS_PER_MARK = 8

type RulerDiagramProps = {
  fromSymbol: string
  toSymbol: string
  /** Evenly spaced amounts in both units. The middle one is the entered amount. */
  marks: [from: number, to: number][]
}

function formatMark(amount: number): string {
  return Math.abs(amount) >= 1e6 ? amount.toExponential(1) : String(Number(amount.toPrecision(3)))
}

export function RulerDiagram({ fromSymbol, toSymbol, marks }: RulerDiagramProps): ReactElement {
  const brand = useThemeColor("brand")
  const tickColor = useThemeColor("brand-foreground")
  const markPitch = (DIAGRAM_WIDTH - 2 * RULER.inset) / (marks.length - 1)
  const ticks = Array.from({ length: (marks.length - 1) * TICKS_PER_MARK + 1 }, (_, index) => {
    const x = RULER.inset + (index * markPitch) / TICKS_PER_MARK
    return `M${x} ${RULER.top}v${index % TICKS_PER_MARK === 0 ? RULER.height : 10}`
  })
  return (
    <Diagram>
      <DiagramLabel x={DIAGRAM_WIDTH / 2} y={20} text={fromSymbol} />
      <Rect x={0} y={RULER.top} width={DIAGRAM_WIDTH} height={RULER.height} rx={8} fill={brand} />
      <Path d={ticks.join("")} stroke={tickColor} strokeWidth={1.5} />
      {marks.map(([from, to], index) => {
        const x = RULER.inset + index * markPitch
        const color = index === (marks.length - 1) / 2 ? "foreground" : "muted-foreground"
        return (
          <G key={x}>
            <DiagramLabel x={x} y={RULER.top - 8} text={formatMark(from)} color={color} />
            <DiagramLabel
              x={x}
              y={RULER.top + RULER.height + 18}
              text={formatMark(to)}
              color={color}
            />
          </G>
        )
      })}
      <DiagramLabel x={DIAGRAM_WIDTH / 2} y={134} text={toSymbol} />
    </Diagram>
  )
}
