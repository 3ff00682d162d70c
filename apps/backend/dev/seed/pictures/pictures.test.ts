import { expect, test } from "vitest"

import { drawMasonryPicture } from "."
import { DEFECTS } from "./defects"

const OPTIONS = { material: "brick", width: 320, height: 240 }

test("draws the same bytes for the same options", async () => {
  expect(await drawMasonryPicture(OPTIONS)).toEqual(await drawMasonryPicture(OPTIONS))
})

test.each(Object.keys(DEFECTS))("draws %s on the sound wall", async (defect) => {
  const soundWall = await drawMasonryPicture(OPTIONS)

  expect((await drawMasonryPicture({ ...OPTIONS, defect })).equals(soundWall)).toBe(false)
})
