import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Rect } from "react-native-svg"

import { useThemeColor } from "./theme"

/** Three courses in running bond, on a 32-unit square. */
const BRICKS = [
  { x: 6, y: 8, width: 9.25 },
  { x: 16.75, y: 8, width: 9.25 },
  { x: 6, y: 13.9, width: 3.9 },
  { x: 11.4, y: 13.9, width: 9.2 },
  { x: 22.1, y: 13.9, width: 3.9 },
  { x: 6, y: 19.8, width: 9.25 },
  { x: 16.75, y: 19.8, width: 9.25 },
]

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const backgroundColor = useThemeColor("brand")
  const brickColor = useThemeColor("brand-foreground")
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={7.5} fill={backgroundColor} />
        {BRICKS.map((brick, index) => (
          <Rect key={index} {...brick} height={4.3} rx={0.8} fill={brickColor} />
        ))}
      </Svg>
    </View>
  )
}
