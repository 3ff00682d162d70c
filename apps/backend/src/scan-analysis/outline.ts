import type { Cell, Region } from "./grid"
import type { NormalizedPoint } from "./types"

const MAX_BAND_COUNT = 24
/** A fraction of the photo's longer side, so that the outline does not cover what it marks. */
const MARGIN = 0.012

function normalizeCoordinate(coordinate: number, length: number): number {
  return Math.round(Math.min(1, Math.max(0, coordinate / length)) * 10_000) / 10_000
}

function getRange(values: number[]): { min: number; max: number } {
  return { min: Math.min(...values), max: Math.max(...values) + 1 }
}

/**
 * Cuts the region into bands across its longer axis, and joins the bands' ends into a polygon.
 * Unlike a convex hull, it follows a crack's bends, and it cannot cross itself.
 */
export function traceOutline({ columnCount, rowCount, cells }: Region): NormalizedPoint[] {
  const columns = getRange(cells.map((cell) => cell.column))
  const rows = getRange(cells.map((cell) => cell.row))
  const isTall = rows.max - rows.min >= columns.max - columns.min
  const getAlong = (cell: Cell): number => (isTall ? cell.row : cell.column)
  const getAcross = (cell: Cell): number => (isTall ? cell.column : cell.row)
  const toPoint = (along: number, across: number): NormalizedPoint => ({
    x: normalizeCoordinate(isTall ? across : along, columnCount),
    y: normalizeCoordinate(isTall ? along : across, rowCount),
  })

  const { min, max } = isTall ? rows : columns
  const bandCount = Math.min(MAX_BAND_COUNT, Math.ceil((max - min) / 3))
  const bandLength = (max - min) / bandCount
  const margin = MARGIN * Math.max(columnCount, rowCount)
  const nearSide: NormalizedPoint[] = []
  const farSide: NormalizedPoint[] = []
  for (let boundaryIndex = 0; boundaryIndex <= bandCount; boundaryIndex++) {
    const boundary = min + boundaryIndex * bandLength
    // A boundary spans the bands on both its sides, so the edges between boundaries cut no cell.
    const adjacentCells = cells.filter(
      (cell) => Math.abs(getAlong(cell) + 0.5 - boundary) <= bandLength,
    )
    if (adjacentCells.length === 0) continue
    const across = getRange(adjacentCells.map(getAcross))
    const along =
      boundary + (boundaryIndex === 0 ? -margin : boundaryIndex === bandCount ? margin : 0)
    nearSide.push(toPoint(along, across.min - margin))
    farSide.push(toPoint(along, across.max + margin))
  }
  return [...nearSide, ...farSide.reverse()]
}
