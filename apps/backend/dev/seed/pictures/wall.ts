import {
  hashIntegers,
  interpolateValue,
  sampleFractalNoise,
  sampleNoise,
  smoothStep,
} from "./noise"

export type Rgb = readonly [number, number, number]

type Material = {
  unitWidth: number
  courseHeight: number
  jointWidth: number
  /** How far, as a fraction of a unit, a joint may lie from its regular position. */
  irregularity: number
  /** How far, in pixels, an edge wanders. */
  edgeRoughness: number
  /** The height, in pixels, of the bumps on a face. */
  faceRoughness: number
  darkColor: Rgb
  lightColor: Rgb
  mortarColor: Rgb
}

export const MATERIALS = {
  brick: {
    unitWidth: 216,
    courseHeight: 72,
    jointWidth: 11,
    irregularity: 0.05,
    edgeRoughness: 3,
    faceRoughness: 2.2,
    darkColor: [104, 58, 50],
    lightColor: [176, 106, 80],
    mortarColor: [190, 181, 165],
  },
  buffBrick: {
    unitWidth: 186,
    courseHeight: 62,
    jointWidth: 10,
    irregularity: 0.04,
    edgeRoughness: 2.5,
    faceRoughness: 2,
    darkColor: [158, 118, 82],
    lightColor: [212, 180, 134],
    mortarColor: [168, 163, 153],
  },
  block: {
    unitWidth: 330,
    courseHeight: 165,
    jointWidth: 10,
    irregularity: 0.01,
    edgeRoughness: 2,
    faceRoughness: 1,
    darkColor: [142, 142, 138],
    lightColor: [170, 169, 163],
    mortarColor: [182, 179, 171],
  },
  stone: {
    unitWidth: 230,
    courseHeight: 112,
    jointWidth: 16,
    irregularity: 0.45,
    edgeRoughness: 13,
    faceRoughness: 8,
    darkColor: [96, 98, 102],
    lightColor: [184, 166, 138],
    mortarColor: [176, 170, 157],
  },
} satisfies Record<string, Material>
export type MaterialName = keyof typeof MATERIALS

/** One pixel of a wall. Defects change its `color` and `relief`. */
export type WallPoint = {
  x: number
  y: number
  color: Rgb
  /** Pixels above the mortar. */
  relief: number
  courseIndex: number
  unitIndex: number
  /** Pixels to the center line of the nearest joint of each direction. Signed: positive after it. */
  bedJointOffset: number
  headJointOffset: number
  /** 0 on mortar, 1 on a unit's face. */
  faceCoverage: number
}

export function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [
    interpolateValue(from[0], to[0], fraction),
    interpolateValue(from[1], to[1], fraction),
    interpolateValue(from[2], to[2], fraction),
  ]
}

export function scaleColor(color: Rgb, factor: number): Rgb {
  return [color[0] * factor, color[1] * factor, color[2] * factor]
}

/** Finds the cell of an irregular row that holds `position`, and the offset to its nearer edge. */
function locateCell(
  seed: number,
  position: number,
  cellSize: number,
  irregularity: number,
): { index: number; offset: number } {
  const edgeIndex = Math.round(position / cellSize)
  const offset =
    position - (edgeIndex + (hashIntegers(seed, edgeIndex) - 0.5) * irregularity) * cellSize
  return { index: offset < 0 ? edgeIndex - 1 : edgeIndex, offset }
}

/** Samples a sound wall in running bond. */
export function sampleWall(material: Material, seed: number, x: number, y: number): WallPoint {
  const { unitWidth, courseHeight, jointWidth, irregularity, edgeRoughness } = material
  const wallX = x + 0.012 * y + edgeRoughness * sampleNoise(seed + 10, x, y, 41)
  const wallY = y - 0.012 * x + 20 + edgeRoughness * sampleNoise(seed + 11, x, y, 67)
  const course = locateCell(seed, wallY, courseHeight, irregularity)
  const bondShift = ((course.index % 2) * unitWidth) / 2
  const unit = locateCell(seed + 100 + course.index, wallX + bondShift, unitWidth, irregularity)

  const unitSeed = seed + 31 * course.index + 977 * unit.index
  const mottle = sampleFractalNoise(unitSeed, x, y * 1.6, 46)
  const grain = hashIntegers(seed + 12, x, y) - 0.5
  const pores = sampleNoise(seed + 13, 0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x, 2.6)

  const bedDistance = Math.abs(course.offset)
  const headDistance = Math.abs(unit.offset)
  const cornerSize = 0.6 * jointWidth + 2 * edgeRoughness
  const cornerWear = 0.3 * Math.max(0, cornerSize - Math.max(bedDistance, headDistance))
  const jointDistance = Math.min(bedDistance, headDistance) - cornerWear
  const edgeDistance = jointDistance - jointWidth / 2 + edgeRoughness * (0.8 * mottle + 0.2 * pores)
  const faceCoverage = smoothStep(-1, 1, edgeDistance)

  const tone = 0.85 * hashIntegers(unitSeed, 1) + 0.08 + 0.45 * mottle
  const faceColor = mixColors(material.darkColor, material.lightColor, tone)
  const color = mixColors(material.mortarColor, faceColor, faceCoverage)
  const pitDepth = smoothStep(0.36, 0.48, pores)
  return {
    x,
    y,
    color: scaleColor(color, 1 + 0.1 * grain + 0.12 * mottle - 0.16 * pitDepth),
    relief:
      smoothStep(-2, 2 + edgeRoughness, edgeDistance) * (4 + material.faceRoughness * mottle) +
      0.45 * pores,
    courseIndex: course.index,
    unitIndex: unit.index,
    bedJointOffset: course.offset,
    headJointOffset: unit.offset,
    faceCoverage,
  }
}
