import { type ReactElement, useMemo } from "react"
import { View } from "react-native"
import Svg, { Path, Rect } from "react-native-svg"
import { encode } from "uqr"

/** The margin that the QR standard requires, in modules. */
const QUIET_ZONE_WIDTH = 4

function buildPath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("")
}

/** Black on white in both themes, because many cameras cannot read an inverted code. */
export function QrCode({
  text,
  accessibilityLabel,
}: {
  text: string
  accessibilityLabel: string
}): ReactElement {
  const { data, size } = useMemo(() => encode(text, { ecc: "M", border: QUIET_ZONE_WIDTH }), [text])
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="border-border size-72 overflow-hidden rounded-xl border"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={buildPath(data)} fill="black" />
      </Svg>
    </View>
  )
}
