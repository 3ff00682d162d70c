import { castShadow, cropSample, pickAngle, varyColors } from "./augment"
import { drawCable, drawRandomCrack } from "./draw-cracks"
import { drawWall } from "./draw-wall"
import type { PhotoLibrary } from "./photo-library"
import type { Random } from "./random"
import { PixelLabel, type Sample } from "./sample"

const SIDE = 96

/** One batch. Sound walls are frequent because false alarms cost more than a short outline. */
const BATCH_KINDS = [
  "masked",
  "masked",
  "masked",
  "masked",
  "boxed",
  "boxed",
  "sound",
  "sound",
  "falseAlarm",
  "syntheticCrack",
  "drawnWall",
  "scene",
] as const

const MAX_FALSE_ALARM_COUNT = 200
const MIN_FALSE_ALARM_CELL_COUNT = 4

/** falseAlarms holds recent samples without a crack in which the network saw one. */
export type CrackSources = PhotoLibrary & { falseAlarms: Sample[] }

export function recordFalseAlarm(
  { falseAlarms }: CrackSources,
  sample: Sample,
  probabilities: Float32Array,
): void {
  if (sample.labels.some((label) => label !== PixelLabel.BACKGROUND)) return
  if (probabilities.filter((probability) => probability > 0.5).length < MIN_FALSE_ALARM_CELL_COUNT)
    return
  falseAlarms.push(sample)
  if (falseAlarms.length > MAX_FALSE_ALARM_COUNT) falseAlarms.shift()
}

function createBaseSample(
  kind: (typeof BATCH_KINDS)[number],
  library: CrackSources,
  random: Random,
): Sample {
  const crop = (sources: Sample[], minStep: number, maxStep: number): Sample => {
    const options = {
      side: SIDE,
      step: random.getLogUniform(minStep, maxStep),
      angle: pickAngle(random),
    }
    return cropSample(random.pickItem(sources), options, random)
  }
  switch (kind) {
    case "masked":
      return crop(random.pickItem(library.maskedWalls), 0.7, 1.6)
    case "boxed":
      return crop(
        library.boxedPhotos.length > 0 ? library.boxedPhotos : random.pickItem(library.maskedWalls),
        0.9,
        1.4,
      )
    case "sound":
      return crop(library.soundWalls, 0.55, 1.4)
    case "falseAlarm":
      return crop(
        library.falseAlarms.length > 0 ? library.falseAlarms : library.soundWalls,
        0.85,
        1,
      )
    case "syntheticCrack": {
      const wall = crop(library.soundWalls, 0.6, 1.3)
      drawRandomCrack(wall, random)
      return wall
    }
    case "drawnWall": {
      const wall = drawWall(SIDE * 1.5, random.getBoolean(0.45), random)
      if (random.getBoolean(0.15)) drawRandomCrack(wall, random)
      return crop([wall], 0.9, 1.2)
    }
    case "scene":
      return crop(library.scenes.length > 0 ? library.scenes : library.soundWalls, 0.5, 1.3)
  }
}

export function createCrackBatch(library: CrackSources, random: Random): Sample[] {
  return BATCH_KINDS.map((kind) => {
    const sample = createBaseSample(kind, library, random)
    // A false alarm has been augmented once already.
    if (kind === "falseAlarm") return sample
    if (random.getBoolean(0.06)) drawCable(sample, random)
    if (random.getBoolean(0.15)) castShadow(sample, random)
    varyColors(sample, random)
    return sample
  })
}
