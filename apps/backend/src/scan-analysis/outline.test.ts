import { expect, test } from "vitest"

import { createRegion } from "../../test/grids"
import { containsPoint } from "../../test/polygons"
import { traceOutline } from "./outline"

const bentCrack = createRegion(100, (column, row) => column === 20 + Math.abs(row - 50))

test("encloses every cell of the region", () => {
  const outline = traceOutline(bentCrack)

  const cellsOutside = bentCrack.cells.filter(
    ({ column, row }) => !containsPoint(outline, { x: (column + 0.5) / 100, y: (row + 0.5) / 100 }),
  )
  expect(cellsOutside).toEqual([])
})

test("leaves out the wall inside a bend", () => {
  const outline = traceOutline(bentCrack)

  expect(containsPoint(outline, { x: 0.55, y: 0.5 })).toBe(false)
})

test("stays inside the photo when the region fills it", () => {
  const outline = traceOutline(createRegion(100, () => true))

  const coordinates = outline.flatMap(({ x, y }) => [x, y])
  expect([Math.min(...coordinates), Math.max(...coordinates)]).toEqual([0, 1])
})

test("gives a single cell four corners", () => {
  const outline = traceOutline(createRegion(100, (column, row) => column === 5 && row === 5))

  expect(outline).toHaveLength(4)
})
