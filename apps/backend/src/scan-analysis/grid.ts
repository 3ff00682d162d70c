/** One value for each cell of a photo, row by row. */
export type Grid = { columnCount: number; rowCount: number; values: Float32Array }

export type Cell = { column: number; row: number; value: number }

/** Cells that touch or nearly touch, with the size of the grid that they belong to. */
export type Region = { columnCount: number; rowCount: number; cells: Cell[] }

/** Groups the cells of at least minValue. Cells up to maxDistance apart on both axes are joined. */
export function findRegions(grid: Grid, minValue: number, maxDistance: number): Region[] {
  const { columnCount, rowCount } = grid
  const unclaimedValues = grid.values.slice()
  const claimCell = (column: number, row: number, cells: Cell[]): void => {
    if (column < 0 || column >= columnCount) return
    const value = unclaimedValues[row * columnCount + column] ?? -Infinity
    if (value < minValue) return
    unclaimedValues[row * columnCount + column] = -Infinity
    cells.push({ column, row, value })
  }

  const regions: Region[] = []
  for (const cellIndex of grid.values.keys()) {
    const cells: Cell[] = []
    claimCell(cellIndex % columnCount, Math.floor(cellIndex / columnCount), cells)
    // A breadth-first search: the loop also visits the cells that it appends.
    for (const { column, row } of cells) {
      for (let rowOffset = -maxDistance; rowOffset <= maxDistance; rowOffset++) {
        for (let columnOffset = -maxDistance; columnOffset <= maxDistance; columnOffset++) {
          claimCell(column + columnOffset, row + rowOffset, cells)
        }
      }
    }
    if (cells.length > 0) regions.push({ columnCount, rowCount, cells })
  }
  return regions
}

/** Fractions of the photo's width and height. */
export type Bounds = { left: number; top: number; right: number; bottom: number }

export function calculateBounds({ columnCount, rowCount, cells }: Region): Bounds {
  const columns = cells.map((cell) => cell.column)
  const rows = cells.map((cell) => cell.row)
  return {
    left: Math.min(...columns) / columnCount,
    top: Math.min(...rows) / rowCount,
    right: (Math.max(...columns) + 1) / columnCount,
    bottom: (Math.max(...rows) + 1) / rowCount,
  }
}

export function calculateCoverage({ columnCount, rowCount, cells }: Region): number {
  return cells.length / (columnCount * rowCount)
}
