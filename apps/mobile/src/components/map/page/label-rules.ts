import {
  CenteredTextSymbolizer,
  type LabelRule,
  LineLabelPlacement,
  LineLabelSymbolizer,
} from "protomaps-leaflet"

import type { MapPalette } from "../map-types"
import { hasKind } from "./paint-rules"

const FONT_FAMILY = "system-ui, sans-serif"
const MAX_LARGE_TOWN_ZOOM = 6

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
      sort: (first, second) => Number(first.min_zoom) - Number(second.min_zoom),
      symbolizer: new CenteredTextSymbolizer({
        ...text,
        fill: palette.foreground,
        font: (zoom, feature) =>
          zoom > MAX_LARGE_TOWN_ZOOM && Number(feature?.props.min_zoom) <= MAX_LARGE_TOWN_ZOOM
            ? `600 15px ${FONT_FAMILY}`
            : `500 13px ${FONT_FAMILY}`,
      }),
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
