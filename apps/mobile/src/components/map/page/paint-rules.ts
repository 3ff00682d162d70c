import {
  exp,
  type Feature,
  GeomType,
  LineSymbolizer,
  type PaintRule,
  PolygonSymbolizer,
} from "protomaps-leaflet"

import type { MapPalette } from "../map-types"

/** Past this zoom the overview's shoreline would be streets away from the real one. */
const MAX_OVERVIEW_ZOOM = 12
const PARK_KINDS = [
  "park",
  "national_park",
  "nature_reserve",
  "forest",
  "wood",
  "grass",
  "cemetery",
  "golf_course",
  "pitch",
  "playground",
]

/** The width in pixels of each kind of road, by zoom, in drawing order. */
const ROAD_WIDTHS = {
  path: exp(1.5, [
    [15, 0],
    [16, 0.8],
    [20, 4],
  ]),
  minor_road: exp(1.5, [
    [12, 0],
    [13, 0.8],
    [16, 5],
    [20, 40],
  ]),
  major_road: exp(1.5, [
    [9, 0.6],
    [13, 2.4],
    [16, 8],
    [20, 54],
  ]),
  highway: exp(1.5, [
    [8, 1],
    [13, 3.5],
    [16, 10],
    [20, 60],
  ]),
}

export function hasKind(...kinds: string[]): (zoom: number, feature: Feature) => boolean {
  return (_zoom, { props }) => typeof props.kind === "string" && kinds.includes(props.kind)
}

function listOverviewRules(palette: MapPalette): PaintRule[] {
  const createBoundaryRule = (kind: string, width: number, minzoom: number): PaintRule => ({
    dataLayer: "boundaries",
    filter: hasKind(kind),
    minzoom,
    symbolizer: new LineSymbolizer({
      color: palette["map-boundary"],
      width,
      opacity: Math.min(width, 1),
      lineJoin: "round",
    }),
  })
  const rules: PaintRule[] = [
    {
      dataLayer: "earth",
      symbolizer: new PolygonSymbolizer({
        fill: (_zoom, feature) =>
          palette[feature?.props.kind === "water" ? "map-water" : "map-land"],
      }),
    },
    createBoundaryRule("county", 0.5, 7),
    createBoundaryRule("region", 1, 0),
    createBoundaryRule("country", 1.2, 0),
  ]
  return rules.map((rule) => ({ ...rule, dataSource: "overview", maxzoom: MAX_OVERVIEW_ZOOM }))
}

function listRoadRules(palette: MapPalette): PaintRule[] {
  const createRule = (
    kind: string,
    color: string,
    getWidth: (zoom: number) => number,
  ): PaintRule => ({
    dataLayer: "roads",
    // Sidewalks would double every street, and tunnels are not where anyone knocks.
    filter: (zoom, { props }) =>
      props.kind === kind &&
      getWidth(zoom) > 0 &&
      !props.is_tunnel &&
      props.kind_detail !== "sidewalk" &&
      props.kind_detail !== "crossing",
    symbolizer: new LineSymbolizer({
      color,
      width: (zoom, feature) =>
        getWidth(zoom) * (feature?.props.kind_detail === "service" ? 0.4 : 1),
      lineCap: "round",
      lineJoin: "round",
    }),
  })
  const roads = Object.entries(ROAD_WIDTHS)
  return [
    ...roads
      .filter(([kind]) => kind !== "path")
      .map(([kind, getWidth]) =>
        createRule(
          kind,
          palette["map-road-edge"],
          (zoom) => getWidth(zoom) && getWidth(zoom) + 1.5,
        ),
      ),
    ...roads.map(([kind, getWidth]) => createRule(kind, palette["map-road"], getWidth)),
  ]
}

function listStreetRules(palette: MapPalette): PaintRule[] {
  const rules: PaintRule[] = [
    { dataLayer: "earth", symbolizer: new PolygonSymbolizer({ fill: palette["map-land"] }) },
    {
      dataLayer: "landuse",
      filter: hasKind(...PARK_KINDS),
      symbolizer: new PolygonSymbolizer({ fill: palette["map-park"] }),
    },
    {
      dataLayer: "water",
      filter: (_zoom, { geomType }) => geomType === GeomType.Polygon,
      symbolizer: new PolygonSymbolizer({ fill: palette["map-water"] }),
    },
    {
      dataLayer: "water",
      minzoom: 13,
      filter: (_zoom, { geomType }) => geomType === GeomType.Line,
      symbolizer: new LineSymbolizer({ color: palette["map-water"], width: 1.5 }),
    },
    {
      dataLayer: "buildings",
      minzoom: 15,
      filter: hasKind("building"),
      symbolizer: new PolygonSymbolizer({
        fill: palette["map-building"],
        stroke: palette["map-road-edge"],
        width: 0.6,
      }),
    },
    {
      dataLayer: "roads",
      minzoom: 13,
      filter: (_zoom, { props }) => props.kind === "rail" && !props.is_tunnel,
      symbolizer: new LineSymbolizer({ color: palette["map-boundary"], width: 0.8, opacity: 0.6 }),
    },
    ...listRoadRules(palette),
  ]
  return rules.map((rule) => ({ ...rule, dataSource: "streets" }))
}

/** Street tiles are opaque, so they cover the overview wherever they exist. */
export function listPaintRules(palette: MapPalette): PaintRule[] {
  return [...listOverviewRules(palette), ...listStreetRules(palette)]
}
