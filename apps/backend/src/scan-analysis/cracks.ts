import { calculateBounds, findRegions, type Grid, type Region } from "./grid"
import { predictCrackGrid, type ScanModel } from "./model"
import type { Raster } from "./raster"

/** The network knows cracks from about 1 to 12 pixels wide, so wider ones need a smaller image. */
const LONG_SIDES = [768, 384, 192]
const MIN_CELL_PROBABILITY = 0.6
const MIN_SCORE = 0.1
/** A region is a repeat when this much of it lies inside the bounds of a stronger one. */
const MAX_OVERLAP_FRACTION = 0.4

/** Returns the region's length, as a fraction of the photo's longer side, weighted by confidence. */
function scoreRegion(region: Region): number {
  const { left, top, right, bottom } = calculateBounds(region)
  const length = Math.hypot((right - left) * region.columnCount, (bottom - top) * region.rowCount)
  const confidence = region.cells.reduce((sum, cell) => sum + cell.value, 0) / region.cells.length
  return (confidence ** 2 * length) / Math.max(region.columnCount, region.rowCount)
}

function isRepeatOf(region: Region, strongerRegion: Region): boolean {
  const { left, top, right, bottom } = calculateBounds(strongerRegion)
  const overlappingCells = region.cells.filter((cell) => {
    const x = (cell.column + 0.5) / region.columnCount
    const y = (cell.row + 0.5) / region.rowCount
    return x >= left && x <= right && y >= top && y <= bottom
  })
  return overlappingCells.length > MAX_OVERLAP_FRACTION * region.cells.length
}

/** Returns the cracks in probability grids of one photo at several scales, strongest first. */
export function selectCracks(grids: Grid[]): Region[] {
  const candidates = grids
    .flatMap((grid) => findRegions(grid, MIN_CELL_PROBABILITY, 2))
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
