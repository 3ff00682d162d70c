import { readData } from "../../api/client"
import { ApiError } from "../../api/errors"
import type { Schemas } from "../../api/types"
import type { Bounds, MapPageProps } from "../../components/map/map-types"
import { useServices } from "../../services/context"
import { defineCompanyQuery } from "../../sync/entities/define"
import { useCompanyQuery } from "../sync/use-records"
import { useIsOnline, useSyncEngine } from "../sync/use-sync-engine"

type CachedTile = { sourceIds: string; data: string | null }

const TILE_COLLECTION = "streetTile"
// Below this zoom, an extract would be a patch of highways on the overview.
const MIN_STREET_ZOOM = 10
const BASEMAP_MAX_ZOOM = 15

const mapSourcesQuery = defineCompanyQuery({
  name: "mapSources",
  fetch: (api) => readData(api.GET("/api/map-sources")),
})

export function useMapSources(): Schemas["MapSources"] {
  return useCompanyQuery(mapSourcesQuery).data ?? { tileSources: [], addressCredits: [] }
}

function isTileInside(
  { west, south, east, north }: Bounds,
  z: number,
  x: number,
  y: number,
): boolean {
  const getColumn = (lng: number): number => Math.floor(((lng + 180) / 360) * 2 ** z)
  const getRow = (lat: number): number =>
    Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z)
  return x >= getColumn(west) && x <= getColumn(east) && y >= getRow(north) && y <= getRow(south)
}

/** Loads imported street tiles for the map page. Each one that was shown stays on the device for offline use. */
export function useStreetTiles(): Pick<MapPageProps, "streetTiles" | "loadStreetTile"> {
  const { api, namespace } = useSyncEngine()
  const { cacheStore } = useServices()
  const isOnline = useIsOnline()
  const { tileSources } = useMapSources()

  async function loadStreetTile(z: number, x: number, y: number): Promise<string | null> {
    const sourceIds = tileSources
      .filter((source) => isTileInside(source, z, x, y))
      .map((source) => source.id)
      .join()
    if (z < MIN_STREET_ZOOM || !sourceIds) return null

    const key = `${z}/${x}/${y}`
    const cachedTile: CachedTile | null = JSON.parse(
      (await cacheStore.read(namespace, TILE_COLLECTION, key)) ?? "null",
    )
    if (cachedTile?.sourceIds === sourceIds || !isOnline) return cachedTile?.data ?? null
    try {
      const { data } = await readData(
        api.GET("/api/tiles/{z}/{x}/{y}", { params: { path: { z, x, y } } }),
      )
      await cacheStore.write(namespace, [
        { collection: TILE_COLLECTION, key, value: JSON.stringify({ sourceIds, data }) },
      ])
      return data
    } catch (error) {
      // A tile of an earlier import is better than none.
      if (error instanceof ApiError && cachedTile) return cachedTile.data
      throw error
    }
  }

  return {
    streetTiles: {
      // Tiles that were missing offline are asked for again once the connection returns.
      revision: tileSources.map((source) => `${source.id}:${isOnline}`).join(),
      maxZoom: Math.min(BASEMAP_MAX_ZOOM, ...tileSources.map((source) => source.maxZoom)),
    },
    loadStreetTile,
  }
}
