import { IS_DOM } from "expo/dom"
import type { SourceOptions } from "protomaps-leaflet"

import type { MapPageProps } from "../map-types"

type TileLoader = MapPageProps["loadStreetTile"]

// The server's build:overview-tiles script writes this file, up to this zoom.
const OVERVIEW_PATH = "map/overview-tiles.json"
const OVERVIEW_MAX_ZOOM = 6

// On a phone the page is a file:// document, from which fetch cannot read.
function requestOverviewTiles(): Promise<Record<string, string>> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open("GET", `${IS_DOM ? (process.env.EXPO_BASE_URL ?? "") : "/"}${OVERVIEW_PATH}`)
    request.responseType = "json"
    request.addEventListener("loadend", () => {
      if (request.response) resolve(request.response)
      else reject(new Error(`${OVERVIEW_PATH} could not be read: status ${request.status}`))
    })
    request.send()
  })
}

let overviewTiles: Promise<Record<string, string>> | undefined

async function loadOverviewTile(z: number, x: number, y: number): Promise<string | null> {
  overviewTiles ??= requestOverviewTiles().catch((error: unknown) => {
    overviewTiles = undefined
    throw error
  })
  return (await overviewTiles)[`${z}/${x}/${y}`] ?? null
}

function decodeBase64(text: string): ArrayBuffer {
  const characters = atob(text)
  const bytes = new Uint8Array(characters.length)
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = characters.charCodeAt(index)
  return bytes.buffer
}

function createSource(loadTile: TileLoader, maxDataZoom: number): SourceOptions {
  const archive = {
    async getZxy(z: number, x: number, y: number): Promise<{ data: ArrayBuffer } | undefined> {
      const text = await loadTile(z, x, y)
      return text === null ? undefined : { data: decodeBase64(text) }
    },
  }
  // The option is typed as a whole PMTiles archive, of which the library calls only getZxy.
  return { url: archive as SourceOptions["url"], maxDataZoom }
}

export function createTileSources(
  loadStreetTile: TileLoader,
  streetMaxZoom: number,
): Record<"overview" | "streets", SourceOptions> {
  return {
    overview: createSource(loadOverviewTile, OVERVIEW_MAX_ZOOM),
    streets: createSource(loadStreetTile, streetMaxZoom),
  }
}
