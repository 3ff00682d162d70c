import type { VisitOutcome } from "@wythe/domain/canvassing"

import type { MapColor, MapPalette } from "./map-types"

export type PinKind = "notVisited" | VisitOutcome | "doNotKnock"

export const PIN_SIZE = 32

type PinShape = { label: string; color: MapColor; outline: string; glyph: string }

/** Each kind differs in outline and glyph too, so that color is never the only sign. */
export const PIN_SHAPES: Record<PinKind, PinShape> = {
  notVisited: {
    label: "Not visited",
    color: "brand",
    outline: "M16 4.5a11.5 11.5 0 1 0 0 23a11.5 11.5 0 1 0 0-23Z",
    glyph: "M16 14.2a1.8 1.8 0 1 0 0 3.6a1.8 1.8 0 1 0 0-3.6Z",
  },
  noAnswer: {
    label: "No answer",
    color: "muted-foreground",
    outline:
      "M9 5.5h14a3.5 3.5 0 0 1 3.5 3.5v14a3.5 3.5 0 0 1-3.5 3.5H9A3.5 3.5 0 0 1 5.5 23V9A3.5 3.5 0 0 1 9 5.5Z",
    glyph: "M11.5 16h9",
  },
  notInterested: {
    label: "Not interested",
    color: "destructive",
    outline: "M2.5 6h27L16 29.5Z",
    glyph: "M13 10.7l6 6m0-6l-6 6",
  },
  interested: {
    label: "Interested",
    color: "info",
    outline: "M16 2l14 14l-14 14L2 16Z",
    glyph: "M16 11.5v9M11.5 16h9",
  },
  leadCreated: {
    label: "Lead created",
    color: "success",
    outline: "M16 3l11.5 9.5V27.5h-23V12.5Z",
    glyph: "M11.5 18l3.2 3.2l5.8-6.4",
  },
  doNotKnock: {
    label: "Do not knock",
    color: "foreground",
    outline: "M11 4h10l7 7v10l-7 7H11l-7-7V11Z",
    glyph: "M11.5 20.5l9-9",
  },
}

export const PIN_KINDS = Object.keys(PIN_SHAPES) as PinKind[]

export type PinPath = {
  d: string
  fill: string
  stroke: string
  strokeWidth: number
  strokeDasharray?: string
}

/** Returns a pin's SVG paths from back to front. An approximate pin is hollow and dashed. */
export function listPinPaths(
  kind: PinKind,
  isApproximate: boolean,
  palette: MapPalette,
): PinPath[] {
  const { outline, glyph, color: colorToken } = PIN_SHAPES[kind]
  const color = palette[colorToken]
  const glyphColor = palette[colorToken === "brand" ? "brand-foreground" : "background"]
  if (!isApproximate) {
    return [
      { d: outline, fill: color, stroke: palette.background, strokeWidth: 2 },
      { d: glyph, fill: "none", stroke: glyphColor, strokeWidth: 2.6 },
    ]
  }
  return [
    {
      d: outline,
      fill: palette.background,
      stroke: color,
      strokeWidth: 2,
      strokeDasharray: "2.5 4",
    },
    { d: glyph, fill: "none", stroke: color, strokeWidth: 2.6 },
  ]
}
