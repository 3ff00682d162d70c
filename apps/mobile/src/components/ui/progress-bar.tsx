import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Rect } from "react-native-svg"

import { type ColorToken, useThemeColor } from "./theme"

const HEIGHT = 6

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number
  accessibilityLabel: string
  color?: ColorToken
  className?: string
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = "primary",
  className,
}: ProgressBarProps): ReactElement {
  const trackColor = useThemeColor("border")
  const fillColor = useThemeColor(color)
  const percent = Math.min(Math.max(fraction, 0), 1) * 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={className}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={trackColor} />
        <Rect width={`${percent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={fillColor} />
      </Svg>
    </View>
  )
}
