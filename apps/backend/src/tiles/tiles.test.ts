import { TileType } from "pmtiles"
import { beforeAll, expect, test } from "vitest"

import { createAddressCsv, importAddressFile, writeTemporaryFile } from "../../test/addresses"
import { createAuthenticatedClient, requireSuccess, type TestClient } from "../../test/client"
import { createTileArchive } from "../../test/tile-archives"
import { importTiles } from "./import-service"
import { openTileArchive } from "./tile-archive"

let client: TestClient

beforeAll(async () => {
  client = await createAuthenticatedClient("field")
})

async function importTileFile(content: Buffer) {
  const archive = await openTileArchive(await writeTemporaryFile(content, "county.pmtiles"))
  return importTiles(client.server.dependencies.database, archive, { sourceName: "county" })
}

async function readTileText(tilePath: string) {
  const { data } = await requireSuccess(client.get(`/tiles/${tilePath}`))
  return data && Buffer.from(data, "base64").toString()
}

const STREET_TILE = { z: 15, x: 9521, y: 12415, data: Buffer.from("streets") }

test("serves an imported tile", async () => {
  await importTileFile(
    createTileArchive([{ z: 0, x: 0, y: 0, data: Buffer.from("world") }, STREET_TILE]),
  )

  expect(await readTileText("15/9521/12415")).toBe("streets")
})

test("stores every tile of a run", async () => {
  const report = await importTileFile(
    createTileArchive([{ z: 4, x: 0, y: 0, data: Buffer.from("sea"), runLength: 256 }]),
  )

  expect([report.tileCount, await readTileText("4/15/15")]).toEqual([256, "sea"])
})

test("drops the tiles of the source's earlier import", async () => {
  await importTileFile(createTileArchive([STREET_TILE]))

  await importTileFile(createTileArchive([{ ...STREET_TILE, x: 1 }]))

  expect(await readTileText("15/9521/12415")).toBeNull()
})

test("lists the covered area and the address credits", async () => {
  await importTileFile(createTileArchive([STREET_TILE]))
  await importAddressFile(createAddressCsv("-75.39,39.92,10,Elm St,,Media,,PA,19063,,"), {
    credit: "Delaware County GIS",
  })

  expect(await requireSuccess(client.get("/map-sources"))).toEqual({
    tileSources: [
      { id: expect.any(String), west: -75.5, south: 39.8, east: -75.3, north: 40, maxZoom: 15 },
    ],
    addressCredits: ["Delaware County GIS"],
  })
})

test.each([
  ["another kind of file", Buffer.from("LON,LAT"), "is not a PMTiles version 3 file"],
  ["a file that is cut off", createTileArchive([STREET_TILE]).subarray(0, -5), "is incomplete"],
  [
    "raster tiles",
    createTileArchive([STREET_TILE], { tileType: TileType.Png }),
    "must hold vector tiles",
  ],
  [
    "another schema",
    createTileArchive([STREET_TILE], { layerNames: ["transportation"] }),
    "no earth or roads layer",
  ],
])("refuses %s", async (_description, content, expectedMessage) => {
  await expect(importTileFile(content)).rejects.toThrow(expectedMessage)
})

test.each(["21/0/0", "3/-1/0", "3/a/0"])("answers 404 for the tile %s", async (tilePath) => {
  expect((await client.get(`/tiles/${tilePath}`)).status).toBe(404)
})

test.each(["/tiles/0/0/0", "/map-sources"])("refuses a reviewer at %s", async (path) => {
  const reviewer = await createAuthenticatedClient("reviewer")

  expect((await reviewer.get(path)).status).toBe(403)
})
