import type { Rgb } from "../src/scan-analysis/raster"
import { drawCrackAlongPath, type Point } from "./draw-cracks"
import type { Random } from "./random"
import { blendPixel, createSample, forEachPixel, type Sample } from "./sample"

const UNIT_COLORS: Rgb[] = [
  [150, 72, 52],
  [172, 96, 66],
  [112, 62, 52],
  [196, 168, 120],
  [150, 148, 142],
  [206, 200, 188],
  [100, 92, 88],
]

type Bond = { unitWidth: number; courseHeight: number; jointWidth: number }

function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor]
}

/** Follows the joints of a running bond down the wall, half a unit sideways for each course. */
function traceJoints(
  side: number,
  { unitWidth, courseHeight, jointWidth }: Bond,
  random: Random,
): Point[] {
  const rightwardProbability = random.pickItem([0, 1, 0.5, 0.15, 0.85])
  const expectedTravel = ((rightwardProbability - 0.5) * unitWidth * side) / courseHeight
  let x = Math.round((side / 2 - expectedTravel / 2) / unitWidth) * unitWidth + jointWidth / 2
  const path: Point[] = []
  for (let y = jointWidth / 2; y < side; y += courseHeight) {
    path.push({ x, y }, { x, y: y + courseHeight })
    x += (random.getBoolean(rightwardProbability) ? 0.5 : -0.5) * unitWidth
  }
  return path
}

/** Draws a running bond with light or dark mortar, whose joints may be recessed and in shadow. */
export function drawWall(side: number, hasSteppedCrack: boolean, random: Random): Sample {
  const courseHeight = random.getLogUniform(9, 64)
  const jointWidth = Math.max(1.2, courseHeight * random.getUniform(0.07, 0.2))
  const unitWidth = courseHeight * random.getUniform(2, 3.3)
  const unitColor = random.pickItem(UNIT_COLORS)
  const mortarLevel =
    !hasSteppedCrack && random.getBoolean(0.5)
      ? random.getUniform(35, 110)
      : random.getUniform(120, 220)
  const mortarColor: Rgb = [mortarLevel, mortarLevel * 0.96, mortarLevel * 0.88]
  const variation = random.getUniform(0.04, 0.3)
  const unitColors = Array.from({ length: 101 }, () =>
    scaleColor(unitColor, 1 + random.getUniform(-variation, variation)),
  )
  const shadowOpacity = random.pickItem([0, random.getUniform(0.2, hasSteppedCrack ? 0.45 : 0.8)])
  const shadowWidth = jointWidth * random.getUniform(0.3, 0.8)
  const grain = random.getLogUniform(0.02, 0.2)

  const wall = createSample(side, side)
  const getCoverage = (offset: number, bandWidth: number): number =>
    Math.max(0, Math.min(1, offset + 0.5, bandWidth - offset + 0.5))
  forEachPixel(wall, (x, y, pixelIndex) => {
    const courseIndex = Math.floor(y / courseHeight)
    const shiftedX = x + ((courseIndex % 2) * unitWidth) / 2
    const colorIndex = (Math.floor(shiftedX / unitWidth) + 17 * courseIndex) % unitColors.length
    const [headOffset, bedOffset] = [shiftedX % unitWidth, y % courseHeight]
    const mortarCoverage = Math.max(
      getCoverage(headOffset, jointWidth),
      getCoverage(bedOffset, jointWidth),
    )
    const shadowCoverage = Math.max(
      getCoverage(headOffset, shadowWidth / 2),
      getCoverage(bedOffset, shadowWidth),
    )
    blendPixel(wall, pixelIndex, unitColors[colorIndex] ?? unitColor, 1)
    if (mortarCoverage > 0) blendPixel(wall, pixelIndex, mortarColor, mortarCoverage)
    blendPixel(
      wall,
      pixelIndex,
      [0, 0, 0],
      shadowOpacity * shadowCoverage + random.getUniform(0, grain),
    )
  })

  if (hasSteppedCrack) {
    const path = traceJoints(side, { unitWidth, courseHeight, jointWidth }, random)
    drawCrackAlongPath(wall, path, Math.max(1.3, jointWidth * random.getUniform(0.35, 1.1)), random)
  }
  return wall
}
