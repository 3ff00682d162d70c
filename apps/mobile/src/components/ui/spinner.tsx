import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { type ColorToken, useThemeColor } from "./theme"

export function Spinner({ color = "foreground" }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator aria-hidden color={useThemeColor(color)} />
}
