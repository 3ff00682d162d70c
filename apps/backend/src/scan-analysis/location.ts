import { calculateBounds, type Region } from "./grid"

const AREA_NAMES = [
  ["upper left", "top center", "upper right"],
  ["center left", "center", "center right"],
  ["lower left", "bottom center", "lower right"],
]

/** A region longer than this fraction of the photo is described by its two ends. */
const LONG_REGION_FRACTION = 0.5

function getAreaName({ columnCount, rowCount, cells }: Region): string {
  const getThird = (coordinates: number[], length: number): number => {
    const mean =
      coordinates.reduce((sum, coordinate) => sum + coordinate + 0.5, 0) / coordinates.length
    return Math.floor((3 * mean) / length)
  }
  const rowThird = getThird(
    cells.map((cell) => cell.row),
    rowCount,
  )
  const columnThird = getThird(
    cells.map((cell) => cell.column),
    columnCount,
  )
  return AREA_NAMES[rowThird]?.[columnThird] ?? "center"
}

function formatLocation(areaNames: string[]): string {
  const text = `${[...new Set(areaNames)].join(" to ")} of the photo`
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Returns, for example, "Upper left of the photo" or "Upper left to lower right of the photo". */
export function describeLocation(region: Region): string {
  const { left, top, right, bottom } = calculateBounds(region)
  if (Math.max(right - left, bottom - top) < LONG_REGION_FRACTION)
    return formatLocation([getAreaName(region)])

  const axis = bottom - top >= right - left ? "row" : "column"
  const sortedCells = region.cells.toSorted((first, second) => first[axis] - second[axis])
  const endCellCount = Math.ceil(sortedCells.length / 8)
  const ends = [sortedCells.slice(0, endCellCount), sortedCells.slice(-endCellCount)]
  return formatLocation(ends.map((cells) => getAreaName({ ...region, cells })))
}
