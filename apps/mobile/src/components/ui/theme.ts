import { useCSSVariable } from "uniwind"

/** The class that applies each foreground token of global.css to text. */
export const TEXT_COLOR_CLASSES = {
  foreground: "text-foreground",
  "muted-foreground": "text-muted-foreground",
  "primary-foreground": "text-primary-foreground",
  success: "text-success",
  warning: "text-warning",
  info: "text-info",
  destructive: "text-destructive",
} as const

export type TextColor = keyof typeof TEXT_COLOR_CLASSES

export type Tone = "neutral" | "success" | "warning" | "info" | "destructive"

export type ColorToken =
  | TextColor
  | `${Exclude<Tone, "neutral">}-tint`
  | "background"
  | "card"
  | "drawer"
  | "primary"
  | "muted"
  | "border"
  | "input"
  | "brand"
  | "brand-foreground"
  | "scrim"
  | `map-${"land" | "water" | "park" | "building" | "road" | "road-edge" | "boundary"}`

type ToneStyle = { color: TextColor; tintClass: string; solidClass: string }

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  neutral: { color: "muted-foreground", tintClass: "bg-muted", solidClass: "bg-primary" },
  success: { color: "success", tintClass: "bg-success-tint", solidClass: "bg-success" },
  warning: { color: "warning", tintClass: "bg-warning-tint", solidClass: "bg-warning" },
  info: { color: "info", tintClass: "bg-info-tint", solidClass: "bg-info" },
  destructive: {
    color: "destructive",
    tintClass: "bg-destructive-tint",
    solidClass: "bg-destructive",
  },
}

export const SPRING_CONFIG = { damping: 20, stiffness: 200, mass: 0.6, overshootClamping: true }

/** Returns the current theme's value of `token`, for props that take a color and no class. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`))
}

/** Above this scale, the label of a control that shares its row breaks inside a word. */
export const MAX_CONTROL_FONT_SCALE = 1.5
