import { beforeAll, expect, test } from "vitest"

import { createOverviewTiles } from "./overview-tiles/tiles"

let tiles: Record<string, string>

beforeAll(() => {
  tiles = createOverviewTiles()
})

/** Layer names and text values are stored in a vector tile as plain UTF-8. */
function readTileText(key: string) {
  return Buffer.from(tiles[key] ?? "", "base64").toString()
}

test("has every tile of zoom 0 to 6", () => {
  expect(Object.keys(tiles)).toHaveLength((4 ** 7 - 1) / 3)
})

test("names small towns at the last zoom", () => {
  expect(readTileText("6/18/24")).toContain("Swarthmore")
})

test("names only cities at a low zoom", () => {
  const text = readTileText("3/2/3")

  expect([text.includes("Philadelphia"), text.includes("Swarthmore")]).toEqual([true, false])
})
