import Supercluster from "supercluster"

import type { Bounds, MapPin } from "../map-types"

/** One pin, or the pins of a cluster. */
export type PinGroup = { lat: number; lng: number; pins: MapPin[] }

export type PinIndex = { listGroups: (bounds: Bounds) => PinGroup[] }

const TILE_SIZE = 256
const STREET_ZOOM = 18

/** In pixels. At street zoom, next-door houses stay apart. */
function getClusterRadius(zoom: number): number {
  return zoom >= STREET_ZOOM ? 26 : 64
}

/** Clusters the pins inside `region` for one `zoom`, which costs a fraction of indexing them all for every zoom. */
export function createPinIndex(pins: MapPin[], region: Bounds, zoom: number): PinIndex {
  const index = new Supercluster<{ pin: MapPin }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: getClusterRadius(zoom),
    extent: TILE_SIZE,
  })
  index.load(
    pins
      .filter(
        (pin) =>
          pin[1] >= region.south &&
          pin[1] <= region.north &&
          pin[2] >= region.west &&
          pin[2] <= region.east,
      )
      .map((pin) => ({
        type: "Feature",
        properties: { pin },
        geometry: { type: "Point", coordinates: [pin[2], pin[1]] },
      })),
  )
  return {
    listGroups: ({ west, south, east, north }) =>
      index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
        const [lng = 0, lat = 0] = geometry.coordinates
        const groupPins =
          "cluster_id" in properties
            ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin)
            : [properties.pin]
        return { lat, lng, pins: groupPins }
      }),
  }
}
