import type { Feature } from "geojson"
import geojsonvt from "geojson-vt"
import vtpbf from "vt-pbf"

import { createOverviewLayers } from "./layers"

// The data is no more detailed than this. The app's map style names the same zoom.
const MAX_ZOOM = 6
const EXTENT = 8192
const ENCODING = { version: 2, extent: EXTENT }
const MIN_COUNTY_ZOOM = 6

function belongsToZoom({ properties }: Feature, zoom: number): boolean {
  if (properties?.kind === "county") return zoom >= MIN_COUNTY_ZOOM
  // A tile is drawn one zoom above its own, and the last zoom also serves all higher ones.
  return zoom === MAX_ZOOM || (properties?.min_zoom ?? 0) <= zoom + 1
}

/** Returns each vector tile, in base64, by "z/x/y". */
export function createOverviewTiles(): Record<string, string> {
  const layers = Object.entries(createOverviewLayers())
  const tiles: Record<string, string> = {}
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom += 1) {
    const indexes = layers.map(([name, features]) => ({
      name,
      index: geojsonvt(
        {
          type: "FeatureCollection",
          features: features.filter((feature) => belongsToZoom(feature, zoom)),
        },
        { maxZoom: MAX_ZOOM, extent: EXTENT, buffer: 64, tolerance: 8 },
      ),
    }))
    for (let x = 0; x < 2 ** zoom; x += 1) {
      for (let y = 0; y < 2 ** zoom; y += 1) {
        const tileLayers = indexes.flatMap(({ name, index }) => {
          const tile = index.getTile(zoom, x, y)
          return tile?.features.length ? [[name, tile] as const] : []
        })
        // @ts-expect-error @types/vt-pbf asks for indexes, but the package documents and reads tiles.
        const bytes = vtpbf.fromGeojsonVt(Object.fromEntries(tileLayers), ENCODING)
        tiles[`${zoom}/${x}/${y}`] = Buffer.from(bytes).toString("base64")
      }
    }
  }
  return tiles
}
