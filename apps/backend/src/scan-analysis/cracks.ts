import { calculateBounds, findRegions, type Grid, type Region } from "./grid"
import { predictCrackGrid, type ScanModel } from "./model"
import type { Raster } from "./raster"

/** The network knows cracks from about 1 to 12 pixels wide, so wider ones need a smaller image. */
const LONG_SIDES = [768, 384, 192]
const MIN_CELL_PROBABILITY = 0.35
const MIN_SCORE = 0.4
const MAX_EDGE_FRACTION = 0.7
/** A region is a repeat when this much of it lies inside the bounds of a stronger one. */
const MAX_OVERLAP_FRACTION = 0.4
/** A fraction of the photo by which those bounds grow, since the cells of two scales do not align. */
const OVERLAP_MARGIN = 0.02

/**
 * Returns the region's length weighted by confidence, which rules out pits, specks and faint joints.
 * A larger grid has more places for a chance line, so it needs a longer one.
 */
function scoreRegion(region: Region): number {
  const { left, top, right, bottom } = calculateBounds(region)
  const length = Math.hypot((right - left) * region.columnCount, (bottom - top) * region.rowCount)
  const confidence = region.cells.reduce((sum, cell) => sum + cell.value, 0) / region.cells.length
  return (confidence ** 3 * length) / Math.sqrt(Math.max(region.columnCount, region.rowCount))
}

/** A sound joint that the frame cuts lengthwise looks like a crack, since its other side is not visible. */
function isAlongFrameEdge({ columnCount, rowCount, cells }: Region): boolean {
  const edgeCells = cells.filter(
    ({ column, row }) =>
      column === 0 || row === 0 || column === columnCount - 1 || row === rowCount - 1,
  )
  return edgeCells.length > MAX_EDGE_FRACTION * cells.length
}

function isRepeatOf(region: Region, strongerRegion: Region): boolean {
  const { left, top, right, bottom } = calculateBounds(strongerRegion)
  const overlappingCells = region.cells.filter((cell) => {
    const x = (cell.column + 0.5) / region.columnCount
    const y = (cell.row + 0.5) / region.rowCount
    const distance = Math.max(left - x, x - right, top - y, y - bottom)
    return distance <= OVERLAP_MARGIN
  })
  return overlappingCells.length > MAX_OVERLAP_FRACTION * region.cells.length
}

/** Returns the cracks in probability grids of one photo at several scales, strongest first. */
export function selectCracks(grids: Grid[]): Region[] {
  const candidates = grids
    .flatMap((grid) => findRegions(grid, MIN_CELL_PROBABILITY, 2))
    .filter((region) => !isAlongFrameEdge(region))
    .map((region) => ({ region, score: scoreRegion(region) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score)
  const cracks: Region[] = []
  for (const { region } of candidates) {
    if (!cracks.some((crack) => isRepeatOf(region, crack))) cracks.push(region)
  }
  return cracks
}

export async function findCracks(model: ScanModel, photo: Raster): Promise<Region[]> {
  const photoLongSide = Math.max(photo.width, photo.height)
  const longSides = new Set(LONG_SIDES.map((longSide) => Math.min(longSide, photoLongSide)))
  return selectCracks(
    await Promise.all([...longSides].map((longSide) => predictCrackGrid(model, photo, longSide))),
  )
}
