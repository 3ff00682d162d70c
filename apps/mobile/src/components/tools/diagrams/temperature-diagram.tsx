import { formatNumber } from "@wythe/domain/calculators"
import { WEATHER_LIMITS } from "@wythe/domain/limits"
import type { ReactElement } from "react"
import { G, Path, Rect } from "react-native-svg"

import { useThemeColor } from "../../ui"
import { Diagram, DIAGRAM_WIDTH, DiagramLabel } from "./diagram"

const SCALE = { min: 0, max: 125 }
const BAND = { top: 56, height: 40 }
const MARKER_INSET = 20

function getX(temperature: number): number {
  return ((temperature - SCALE.min) / (SCALE.max - SCALE.min)) * DIAGRAM_WIDTH
}

export function TemperatureDiagram({
  temperature,
  windSpeedMph,
}: {
  temperature: number
  windSpeedMph: number
}): ReactElement {
  const coldColor = useThemeColor("info")
  const normalColor = useThemeColor("border")
  const hotColor = useThemeColor("brand")
  const markerColor = useThemeColor("foreground")
  const { coldSteps, hotSteps, hotWindSpeedMph } = WEATHER_LIMITS
  const wind = windSpeedMph > hotWindSpeedMph ? "windy" : "calm"
  const bands = [
    { end: coldSteps.heatEnclosure, fill: coldColor, opacity: 1 },
    { end: coldSteps.warmSandAndWater, fill: coldColor, opacity: 0.7 },
    { end: coldSteps.warmSandOrWater, fill: coldColor, opacity: 0.4 },
    { end: hotSteps.hot[wind], fill: normalColor, opacity: 1 },
    { end: hotSteps.extreme[wind], fill: hotColor, opacity: 0.65 },
    { end: SCALE.max, fill: hotColor, opacity: 1 },
  ]
  const markerX = Math.min(Math.max(getX(temperature), MARKER_INSET), DIAGRAM_WIDTH - MARKER_INSET)
  return (
    <Diagram>
      {bands.map(({ end, ...paint }, index) => {
        const x = getX(bands[index - 1]?.end ?? SCALE.min)
        return (
          <G key={end}>
            <Rect
              x={x + 1}
              y={BAND.top}
              width={getX(end) - x - 2}
              height={BAND.height}
              rx={4}
              {...paint}
            />
            {end < SCALE.max && (
              <DiagramLabel x={getX(end)} y={BAND.top + BAND.height + 18} text={String(end)} />
            )}
          </G>
        )
      })}
      <Path d={`M${markerX} ${BAND.top - 3}l-8 -12h16z`} fill={markerColor} />
      <DiagramLabel
        x={markerX}
        y={BAND.top - 22}
        color="foreground"
        text={`${formatNumber(temperature, 1)}°F`}
      />
    </Diagram>
  )
}
