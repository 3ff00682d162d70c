import {
  CenteredTextSymbolizer,
  type Feature,
  type LabelRule,
  LineLabelPlacement,
  LineLabelSymbolizer,
  Padding,
} from "protomaps-leaflet"

import type { MapPalette } from "../map-types"
import { hasKind } from "./paint-rules"

// The app's font exists on the web. A phone's web view uses the system's.
const FONT_FAMILY = "Inter_500Medium, system-ui, sans-serif"
const MAX_TOWN_LINE_LENGTH = 40
const TOWN_LABEL_PADDING = 16
const MIN_CITY_POPULATION = 180_000

function isCity(feature: Feature | undefined): boolean {
  return Number(feature?.props.population) >= MIN_CITY_POPULATION
}

/** In order of priority: a label is dropped where an earlier one is in its way. */
export function listLabelRules(palette: MapPalette): LabelRule[] {
  const text = { fill: palette["muted-foreground"], stroke: palette["map-land"], width: 1.5 }
  const createRoadRule = (minzoom: number, ...kinds: string[]): LabelRule => ({
    dataSource: "streets",
    dataLayer: "roads",
    minzoom,
    filter: hasKind(...kinds),
    symbolizer: new LineLabelSymbolizer({
      ...text,
      stroke: palette["map-road"],
      font: `500 13px ${FONT_FAMILY}`,
      position: LineLabelPlacement.Center,
    }),
  })
  return [
    {
      dataSource: "overview",
      dataLayer: "places",
      maxzoom: 15,
      filter: (zoom, { props }) => props.kind === "locality" && Number(props.min_zoom) <= zoom,
      sort: (first, second) => Number(second.population) - Number(first.population),
      symbolizer: new Padding(
        TOWN_LABEL_PADDING,
        new CenteredTextSymbolizer({
          ...text,
          maxLineChars: MAX_TOWN_LINE_LENGTH,
          fill: (_zoom, feature) => (isCity(feature) ? palette.foreground : text.fill),
          font: (zoom, feature) => `500 ${isCity(feature) && zoom >= 8 ? 16 : 13}px ${FONT_FAMILY}`,
        }),
      ),
    },
    {
      dataSource: "overview",
      dataLayer: "places",
      minzoom: 4,
      maxzoom: 7,
      filter: hasKind("region"),
      symbolizer: new CenteredTextSymbolizer({
        ...text,
        labelProps: (zoom) => [zoom < 6 ? "ref" : "name"],
        font: `400 13px ${FONT_FAMILY}`,
        lineHeight: 1.5,
        textTransform: "uppercase",
      }),
    },
    createRoadRule(14, "highway", "major_road"),
    createRoadRule(16, "minor_road"),
    {
      dataSource: "streets",
      dataLayer: "buildings",
      minzoom: 19,
      filter: hasKind("address"),
      symbolizer: new CenteredTextSymbolizer({
        fill: text.fill,
        labelProps: ["addr_housenumber"],
        font: `400 13px ${FONT_FAMILY}`,
      }),
    },
  ]
}
