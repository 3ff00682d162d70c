import { calculateCoverage, findRegions, type Region } from "./grid"
import { getPixel, type Raster, type Rgb } from "./raster"

const CELL_SIDE = 8
const MIN_GREEN_FRACTION_OF_CELL = 0.35
const MIN_COVERAGE = 0.02

/** True for the saturated yellow-green to green of moss and algae, but not for buff brick or blue-green paint. */
function isGrowthColor([red, green, blue]: Rgb): boolean {
  const chroma = green - Math.min(red, blue)
  if (green < red || green < blue || chroma < 14) return false
  const hue = 120 + (60 * (blue - red)) / chroma
  return hue >= 66 && hue <= 140 && chroma / green >= 0.28
}

/** Returns the patches of green, largest first. */
export function findGreenGrowth(photo: Raster): Region[] {
  const columnCount = Math.ceil(photo.width / CELL_SIDE)
  const rowCount = Math.ceil(photo.height / CELL_SIDE)
  const values = new Float32Array(columnCount * rowCount)
  for (let y = 0; y < photo.height; y++) {
    for (let x = 0; x < photo.width; x++) {
      if (!isGrowthColor(getPixel(photo, y * photo.width + x))) continue
      const cellIndex = Math.floor(y / CELL_SIDE) * columnCount + Math.floor(x / CELL_SIDE)
      values[cellIndex] = (values[cellIndex] ?? 0) + 1 / CELL_SIDE ** 2
    }
  }
  return findRegions({ columnCount, rowCount, values }, MIN_GREEN_FRACTION_OF_CELL, 2)
    .filter((region) => calculateCoverage(region) >= MIN_COVERAGE)
    .sort((first, second) => second.cells.length - first.cells.length)
}
