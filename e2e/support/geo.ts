import { execFile } from "node:child_process"
import { randomUUID } from "node:crypto"
import { writeFile } from "node:fs/promises"
import { createRequire } from "node:module"
import path from "node:path"
import { promisify } from "node:util"

import { expect, type Locator, type Page } from "@playwright/test"

import { createTileArchive } from "../../apps/backend/test/tile-archives"
import type { ApiClient } from "./api-client"
import { ROOT_DIRECTORY } from "./paths"
import { getServerEnvironment } from "./server-environment"

export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/backend")

/** Runs an operator command against the run's database, and returns the JSON that it prints. */
export async function runOperatorCommand(
  ...commandArguments: string[]
): Promise<Record<string, unknown>> {
  const { stdout } = await promisify(execFile)(
    "npm",
    ["run", "--silent", "--prefix", BACKEND_DIRECTORY, "cli", "--", ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: getServerEnvironment().databaseUrl },
    },
  )
  return JSON.parse(stdout)
}

export async function addProperty(
  api: ApiClient,
  address: string,
  fields: object = {},
): Promise<string> {
  const id = randomUUID()
  await api.post("/properties", { id, address, ...fields })
  return id
}

export async function countProperties(api: ApiClient): Promise<number> {
  return (await api.get("/sync/changes?wait=false")).summaries.property.length
}

/** Inside the one tile that `importParkTile` adds, far from every other test's pins. */
export const PARK_POSITION = { lat: 37.6882, lng: -97.3334, locationPrecision: "address" }

/** Imports a street map that is one tile of parkland. */
export async function importParkTile(): Promise<void> {
  const { fromGeojsonVt } = createRequire(path.join(BACKEND_DIRECTORY, "package.json"))("vt-pbf")
  const square = [
    [0, 0],
    [4096, 0],
    [4096, 4096],
    [0, 4096],
    [0, 0],
  ]
  const data = Buffer.from(
    fromGeojsonVt({
      landuse: { features: [{ type: 3, geometry: [square], tags: { kind: "park" } }] },
    }),
  )
  const filePath = path.join(getServerEnvironment().runDirectory, `${randomUUID()}.pmtiles`)
  await writeFile(
    filePath,
    createTileArchive([{ z: 15, x: 7524, y: 12675, data }], {
      bounds: [-97.34, 37.68, -97.33, 37.7],
    }),
  )
  await runOperatorCommand("import-tiles", filePath)
}

export function getMap(page: Page): Locator {
  return page.getByRole("region", { name: "Map" })
}

export async function waitForTiles(page: Page): Promise<void> {
  await expect(getMap(page).locator(".leaflet-tile-loaded").first()).toBeAttached()
  await expect(getMap(page).locator(".leaflet-tile:not(.leaflet-tile-loaded)")).toHaveCount(0)
}

export async function showMap(page: Page): Promise<void> {
  await page.getByRole("radio", { name: "Map" }).click()
  await waitForTiles(page)
}

/** Returns true when any loaded tile has a pixel of `color`, such as "#c9dbe9". */
export function hasTileColor(page: Page, color: string): Promise<boolean> {
  const channels = [1, 3, 5].map((index) => Number.parseInt(color.slice(index, index + 2), 16))
  return getMap(page)
    .locator("canvas.leaflet-tile-loaded")
    .evaluateAll(
      (canvases: HTMLCanvasElement[], expectedChannels) =>
        canvases.some((canvas) => {
          const pixels =
            canvas.getContext("2d")?.getImageData(0, 0, canvas.width, canvas.height).data ?? []
          for (let offset = 0; offset < pixels.length; offset += 4) {
            if (expectedChannels.every((channel, index) => pixels[offset + index] === channel))
              return true
          }
          return false
        }),
      channels,
    )
}
