import type { Severity } from "@wythe/domain/conditions"
import { type Color, rgb } from "pdf-lib"

function parseHexColor(hex: number): Color {
  return rgb((hex >> 16) / 255, ((hex >> 8) & 0xff) / 255, (hex & 0xff) / 255)
}

/** US Letter. All lengths in this module are points. */
export const PAGE_WIDTH = 612
export const PAGE_HEIGHT = 792
export const PAGE_MARGIN = 48
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN

export const COLORS = {
  brand: parseHexColor(0xb4432b),
  foreground: parseHexColor(0x0a0a0a),
  mutedForeground: parseHexColor(0x525252),
  mutedFill: parseHexColor(0xf5f5f5),
  hairline: parseHexColor(0xd9d9d9),
  outline: parseHexColor(0xfbbf24),
}

export type Tone = { foreground: Color; fill: Color }

export const TONES = {
  neutral: { foreground: parseHexColor(0x404040), fill: parseHexColor(0xeeeeee) },
  success: { foreground: parseHexColor(0x166534), fill: parseHexColor(0xe8f0eb) },
  warning: { foreground: parseHexColor(0x92400e), fill: parseHexColor(0xfdf0dc) },
  destructive: { foreground: parseHexColor(0x991b1b), fill: parseHexColor(0xf9e6e6) },
  solidDestructive: { foreground: parseHexColor(0xffffff), fill: parseHexColor(0x991b1b) },
} satisfies Record<string, Tone>

export const SEVERITY_TONES: Record<Severity, Tone> = {
  critical: TONES.solidDestructive,
  high: TONES.destructive,
  moderate: TONES.warning,
  low: TONES.neutral,
}

export type FontWeight = "regular" | "semibold"

export type TextStyle = {
  size: number
  lineHeight: number
  weight: FontWeight
  color: Color
  align?: "left" | "right"
}

export const TEXT_STYLES = {
  title: { size: 26, lineHeight: 32, weight: "semibold", color: COLORS.foreground },
  heading: { size: 15, lineHeight: 20, weight: "semibold", color: COLORS.foreground },
  subheading: { size: 11.5, lineHeight: 16, weight: "semibold", color: COLORS.foreground },
  body: { size: 10, lineHeight: 15, weight: "regular", color: COLORS.foreground },
  strong: { size: 10, lineHeight: 15, weight: "semibold", color: COLORS.foreground },
  secondary: { size: 9, lineHeight: 13, weight: "regular", color: COLORS.mutedForeground },
  label: { size: 8.5, lineHeight: 13, weight: "semibold", color: COLORS.mutedForeground },
  caption: { size: 8, lineHeight: 12, weight: "regular", color: COLORS.mutedForeground },
} satisfies Record<string, TextStyle>
