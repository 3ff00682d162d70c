import { expect, test } from "vitest"

import { createRegion } from "../../test/grids"
import { describeLocation } from "./location"

test("names the area of a small region", () => {
  const region = createRegion(30, (column, row) => column > 24 && row < 5)

  expect(describeLocation(region)).toBe("Upper right of the photo")
})

test("names both ends of a diagonal region, from the top", () => {
  const region = createRegion(30, (column, row) => column + row === 29)

  expect(describeLocation(region)).toBe("Upper right to lower left of the photo")
})

test("names both ends of a horizontal region, from the left", () => {
  const region = createRegion(30, (_column, row) => row === 28)

  expect(describeLocation(region)).toBe("Lower left to lower right of the photo")
})
