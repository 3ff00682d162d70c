import type { Outline } from "@wythe/domain/reports"
import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { G, Polygon } from "react-native-svg"
import { ScopedTheme } from "uniwind"

import { useThemeColor } from "../ui"
import type { Size } from "./photo"

type PhotoOutlinesProps = { outlines: readonly Outline[]; imageSize: Size }

/** Draws over an image that covers the same parent. The colors are the same in both themes. */
export function PhotoOutlines(props: PhotoOutlinesProps): ReactElement {
  return (
    <View testID="photo-outlines" className="pointer-events-none absolute inset-0">
      <ScopedTheme theme="dark">
        <OutlinePolygons {...props} />
      </ScopedTheme>
    </View>
  )
}

function OutlinePolygons({
  outlines,
  imageSize: { width, height },
}: PhotoOutlinesProps): ReactElement {
  const lineColor = useThemeColor("warning")
  const edgeColor = useThemeColor("background")
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {outlines.map((outline) => {
        const points = outline.map(({ x, y }) => `${x * width},${y * height}`).join(" ")
        return (
          <G key={points} fill="none" strokeLinejoin="round">
            <Polygon
              points={points}
              stroke={edgeColor}
              strokeWidth={4}
              vectorEffect="non-scaling-stroke"
            />
            <Polygon
              points={points}
              stroke={lineColor}
              strokeWidth={2}
              vectorEffect="non-scaling-stroke"
            />
          </G>
        )
      })}
    </Svg>
  )
}
