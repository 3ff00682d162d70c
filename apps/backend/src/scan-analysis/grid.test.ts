import { expect, test } from "vitest"

import { parseGrid } from "../../test/grids"
import { findRegions } from "./grid"

test("joins cells across a gap of one cell", () => {
  const grid = parseGrid(["##.##"])

  expect(findRegions(grid, 0.5, 2)).toHaveLength(1)
})

test("separates cells that are farther apart than maxDistance", () => {
  const grid = parseGrid(["##..##"])

  expect(findRegions(grid, 0.5, 2)).toHaveLength(2)
})

test("does not join the end of a row to the start of the next", () => {
  const grid = parseGrid(["....#", "#...."])

  expect(findRegions(grid, 0.5, 2)).toHaveLength(2)
})
