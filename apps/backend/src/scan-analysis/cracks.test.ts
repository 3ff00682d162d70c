import { expect, test } from "vitest"

import { selectCracks } from "./cracks"
import type { Grid } from "./grid"

/** Each line runs down a column from row 1, with the given probability. */
function createGrid(
  side: number,
  lines: { column: number; length: number; probability?: number }[],
): Grid {
  const values = new Float32Array(side * side)
  for (const { column, length, probability = 0.9 } of lines) {
    for (let row = 1; row <= length; row++) values[row * side + column] = probability
  }
  return { columnCount: side, rowCount: side, values }
}

test("orders cracks from the longest", () => {
  const grid = createGrid(100, [
    { column: 20, length: 30 },
    { column: 70, length: 80 },
  ])

  expect(selectCracks([grid]).map((crack) => crack.cells.length)).toEqual([80, 30])
})

test("ignores a speck", () => {
  expect(selectCracks([createGrid(100, [{ column: 20, length: 3 }])])).toEqual([])
})

test("ignores a faint line", () => {
  expect(selectCracks([createGrid(100, [{ column: 20, length: 30, probability: 0.4 }])])).toEqual(
    [],
  )
})

test("ignores a line along the edge of the frame", () => {
  expect(selectCracks([createGrid(100, [{ column: 0, length: 80 }])])).toEqual([])
})

test("reports a crack once when two scales find it", () => {
  const grids = [
    createGrid(100, [{ column: 40, length: 80 }]),
    createGrid(50, [{ column: 20, length: 40 }]),
  ]

  expect(selectCracks(grids)).toHaveLength(1)
})
