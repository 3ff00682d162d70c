import Supercluster from "supercluster"

import type { Bounds, MapPin } from "../map-types"

/** One pin, or the pins of a cluster. */
export type PinGroup = { lat: number; lng: number; pins: MapPin[] }

export type PinIndex = { listGroups: (bounds: Bounds) => PinGroup[] }

const TILE_SIZE = 256
const STREET_ZOOM = 18
/** In pixels, and well inside every cluster radius. */
const CELL_SIZE = 12

/** In pixels. At street zoom, next-door houses stay apart. */
function getClusterRadius(zoom: number): number {
  return zoom >= STREET_ZOOM ? 26 : 64
}

/** Joins the pins that are almost on top of each other, so that 50,000 pins are a few thousand points to cluster. */
function groupByCell(
  pins: MapPin[],
  { west, south, east, north }: Bounds,
  zoom: number,
): PinGroup[] {
  const cellDegrees = (360 * CELL_SIZE) / (TILE_SIZE * 2 ** zoom)
  const columnCount = Math.ceil((east - west) / cellDegrees) + 1
  const cells = new Map<number, PinGroup>()
  for (const pin of pins) {
    const [, lat, lng] = pin
    if (lat < south || lat > north || lng < west || lng > east) continue
    const cellIndex =
      Math.floor((lat - south) / cellDegrees) * columnCount + Math.floor((lng - west) / cellDegrees)
    const cell = cells.get(cellIndex)
    if (cell) cell.pins.push(pin)
    else cells.set(cellIndex, { lat, lng, pins: [pin] })
  }
  return [...cells.values()]
}

/** Clusters the pins inside `region` for one `zoom`, which costs a fraction of indexing them all for every zoom. */
export function createPinIndex(pins: MapPin[], region: Bounds, zoom: number): PinIndex {
  const index = new Supercluster<PinGroup>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: getClusterRadius(zoom),
    extent: TILE_SIZE,
  })
  index.load(
    groupByCell(pins, region, zoom).map((cell) => ({
      type: "Feature",
      properties: cell,
      geometry: { type: "Point", coordinates: [cell.lng, cell.lat] },
    })),
  )
  return {
    listGroups: ({ west, south, east, north }) =>
      index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
        if (!("cluster_id" in properties)) return properties
        const [lng = 0, lat = 0] = geometry.coordinates
        const cells = index.getLeaves(properties.cluster_id, Infinity)
        return { lat, lng, pins: cells.flatMap((cell) => cell.properties.pins) }
      }),
  }
}
