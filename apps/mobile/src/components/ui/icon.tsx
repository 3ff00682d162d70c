import Feather from "@expo/vector-icons/Feather"
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons"
import type { ReactElement } from "react"

import { type ColorToken, useThemeColor } from "./theme"

/** A Feather name, or `{ material }` for a MaterialCommunityIcons glyph that Feather lacks. */
export type IconName =
  | keyof typeof Feather.glyphMap
  | { material: keyof typeof MaterialCommunityIcons.glyphMap }

type IconProps = { name: IconName; size?: number; color?: ColorToken }

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps): ReactElement {
  const colorValue = useThemeColor(color)
  if (typeof name === "string") {
    return <Feather aria-hidden name={name} size={size} color={colorValue} />
  }
  return <MaterialCommunityIcons aria-hidden name={name.material} size={size} color={colorValue} />
}
