import { CLOSE_UP_INPUT_SIDE as SIDE } from "../src/scan-analysis/networks"
import { getPixel, type Raster, type Rgb } from "../src/scan-analysis/raster"
import { castShadow, cropSample, pickAngle, pickLine, varyColors } from "./augment"
import { drawCable, drawRandomCrack } from "./draw-cracks"
import { drawWall } from "./draw-wall"
import type { PhotoLibrary } from "./photo-library"
import type { Random } from "./random"
import { blendPixel, forEachPixel, type Sample } from "./sample"

export type CloseUpSample = Raster & { isCloseUp: boolean }

const SAMPLES_PER_CLASS = 8

/** Crops a square that spans at least minFraction of the source's shorter side. */
function cropView(source: Sample, minFraction: number, angle: number, random: Random): Sample {
  const step = (Math.min(source.width, source.height) / SIDE) * random.getUniform(minFraction, 1)
  return cropSample(source, { side: SIDE, step, angle }, random)
}

function cropScene(library: PhotoLibrary, minFraction: number, random: Random): Sample {
  const angle = random.getBoolean(0.1) ? pickAngle(random) : random.getUniform(-0.12, 0.12)
  return cropView(random.pickItem(library.scenes), minFraction, angle, random)
}

function pasteBeyondLine(
  target: Raster,
  source: Raster,
  angle: number,
  offsetFraction: number,
): void {
  const getDistance = pickLine(target, angle, offsetFraction)
  forEachPixel(target, (x, y, pixelIndex) => {
    if (getDistance(x, y) > 0) blendPixel(target, pixelIndex, getPixel(source, pixelIndex), 1)
  })
}

/** A wall, sometimes with the ground, a window or the sky along one edge, as in a real close-up. */
function createCloseUp(library: PhotoLibrary, random: Random): Sample {
  const { maskedWalls, boxedPhotos, soundWalls } = library
  const sources = random.getBoolean(0.12)
    ? [drawWall(SIDE * 2, random.getBoolean(), random)]
    : random.pickItem([random.pickItem(maskedWalls), boxedPhotos, soundWalls])
  const wall = cropView(random.pickItem(sources), 0.6, pickAngle(random), random)
  if (random.getBoolean(0.2)) drawRandomCrack(wall, random)
  if (random.getBoolean(0.1)) drawCable(wall, random)
  if (random.getBoolean(0.25)) {
    const angle = (random.pickItem([0, 1, 2, 3]) * Math.PI) / 2 + random.getUniform(-0.2, 0.2)
    pasteBeyondLine(wall, cropScene(library, 0.2, random), angle, random.getUniform(0.2, 0.42))
  }
  return wall
}

/** A distant masonry wall with rows of windows, set into a scene. The photographed facades are mostly render. */
function drawBuilding(library: PhotoLibrary, random: Random): Sample {
  const wallOptions = { side: SIDE, step: random.getUniform(2, 5), angle: 0 }
  const building = cropSample(random.pickItem(library.soundWalls), wallOptions, random)
  const bayWidth = random.getUniform(9, 23)
  const storyHeight = bayWidth * random.getUniform(1, 1.5)
  const slope = random.getUniform(-0.2, 0.2)
  const [frameLevel, glassLevel] = [random.getUniform(120, 250), random.getLogUniform(15, 130)]
  const frameColor: Rgb = [frameLevel, frameLevel, frameLevel]
  const glassColor: Rgb = [glassLevel, glassLevel * 1.1, glassLevel * 1.2]
  forEachPixel(building, (x, y, pixelIndex) => {
    const inset = Math.min(
      0.23 * bayWidth - Math.abs((x % bayWidth) - bayWidth / 2),
      0.28 * storyHeight - Math.abs(((y + SIDE + slope * x) % storyHeight) - storyHeight / 2),
    )
    if (inset > 0)
      blendPixel(building, pixelIndex, inset > 0.9 ? glassColor : frameColor, Math.min(inset, 0.9))
  })
  const scene = cropScene(library, 0.7, random)
  for (const angle of [0, Math.PI / 2, Math.PI, -1.1, -2]) {
    if (random.getBoolean(0.6))
      pasteBeyondLine(building, scene, angle, random.getUniform(0.2, 0.45))
  }
  return building
}

export function createCloseUpBatch(library: PhotoLibrary, random: Random): CloseUpSample[] {
  return Array.from({ length: 2 * SAMPLES_PER_CLASS }, (_, index) => {
    const isCloseUp = index < SAMPLES_PER_CLASS
    const createDistantView = (): Sample =>
      random.getBoolean(0.15) ? drawBuilding(library, random) : cropScene(library, 0.65, random)
    const sample = isCloseUp ? createCloseUp(library, random) : createDistantView()
    if (random.getBoolean(0.15)) castShadow(sample, random)
    varyColors(sample, random)
    return { ...sample, isCloseUp }
  })
}
