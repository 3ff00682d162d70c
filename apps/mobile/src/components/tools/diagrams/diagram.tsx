import type { ReactElement, ReactNode } from "react"
import Svg, { Path, Text as SvgText } from "react-native-svg"
import { useCSSVariable } from "uniwind"

import { type ColorToken, useThemeColor } from "../../ui/theme"

export const DIAGRAM_WIDTH = 358
export const DIAGRAM_HEIGHT = 144

const TICK_LENGTH = 4

export type Box = { x: number; y: number; width: number; height: number }

export function createBoxPath({ x, y, width, height }: Box): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`
}

/** Decorative: the result card gives the same figures as text. */
export function Diagram({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
      {children}
    </Svg>
  )
}

type DiagramLabelProps = {
  x: number
  /** The text's baseline. */
  y: number
  text: string
  anchor?: "start" | "middle" | "end"
  color?: ColorToken
}

export function DiagramLabel({
  x,
  y,
  text,
  anchor = "middle",
  color = "muted-foreground",
}: DiagramLabelProps): ReactElement {
  const fill = useThemeColor(color)
  const fontFamily = String(useCSSVariable("--font-semibold"))
  return (
    <SvgText x={x} y={y} textAnchor={anchor} fill={fill} fontSize={13} fontFamily={fontFamily}>
      {text}
    </SvgText>
  )
}

type DimensionProps = { x: number; y: number; length: number; label: string }

/** A dimension line that runs right from (`x`, `y`), with its label below. */
export function HorizontalDimension({ x, y, length, label }: DimensionProps): ReactElement {
  const stroke = useThemeColor("input")
  const tick = `m0 ${-TICK_LENGTH}v${2 * TICK_LENGTH}m0 ${-TICK_LENGTH}`
  return (
    <>
      <Path d={`M${x} ${y}${tick}h${length}${tick}`} stroke={stroke} fill="none" />
      <DiagramLabel x={x + length / 2} y={y + 16} text={label} />
    </>
  )
}

/** A dimension line that runs down from (`x`, `y`), with its label on `side`. */
export function VerticalDimension({
  x,
  y,
  length,
  label,
  side = "right",
}: DimensionProps & { side?: "left" | "right" }): ReactElement {
  const stroke = useThemeColor("input")
  const tick = `m${-TICK_LENGTH} 0h${2 * TICK_LENGTH}m${-TICK_LENGTH} 0`
  const isLeft = side === "left"
  return (
    <>
      <Path d={`M${x} ${y}${tick}v${length}${tick}`} stroke={stroke} fill="none" />
      <DiagramLabel
        x={x + (isLeft ? -8 : 8)}
        y={y + length / 2 + 5}
        text={label}
        anchor={isLeft ? "end" : "start"}
      />
    </>
  )
}
