import type { Grid, Region } from "../src/scan-analysis/grid"

/** Each "#" is a cell of value 1, and any other character one of value 0. */
export function parseGrid(rows: string[]): Grid {
  const values = Float32Array.from(rows.join(""), (character) => (character === "#" ? 1 : 0))
  return { columnCount: values.length / rows.length, rowCount: rows.length, values }
}

/** Returns the cells of a square grid for which isIncluded is true. */
export function createRegion(
  side: number,
  isIncluded: (column: number, row: number) => boolean,
): Region {
  const cells = Array.from({ length: side * side }, (_, index) => ({
    column: index % side,
    row: Math.floor(index / side),
    value: 1,
  }))
  return {
    columnCount: side,
    rowCount: side,
    cells: cells.filter(({ column, row }) => isIncluded(column, row)),
  }
}
