import { hashIntegers, sampleFractalNoise, sampleNoise, smoothStep } from "./noise"
import { mixColors, type Rgb, scaleColor, type WallPoint } from "./wall"

export type Frame = { seed: number; width: number; height: number }

/** Returns `point` with the defect applied. */
type Defect = (point: WallPoint, frame: Frame) => WallPoint

const CRACK_COLOR: Rgb = [24, 20, 18]
const SALT_COLOR: Rgb = [238, 236, 230]
const DARK_MOSS_COLOR: Rgb = [46, 66, 26]
const LIGHT_MOSS_COLOR: Rgb = [108, 126, 58]

/** About 1 at the center of the frame and 0 at its edges. */
function getCenterWeight({ x, y }: WallPoint, { width, height }: Frame): number {
  return 1 - 2 * Math.sqrt((x / width - 0.5) ** 2 + (y / height - 0.5) ** 2)
}

function openCrack(point: WallPoint, distance: number, halfWidth: number): WallPoint {
  const coverage = 1 - smoothStep(halfWidth - 1, halfWidth + 1, distance)
  const stain = 1 - 0.2 * (1 - smoothStep(0, halfWidth + 12, distance))
  return {
    ...point,
    color: mixColors(scaleColor(point.color, stain), CRACK_COLOR, 0.92 * coverage),
    relief: point.relief - 3 * coverage,
  }
}

function isLeftOfCrack(courseIndex: number, unitIndex: number): boolean {
  return 2 * unitIndex - (courseIndex % 2) < courseIndex
}

/** Follows the joints, half a unit sideways for each course. */
const addSteppedCrack: Defect = (point, { seed }) => {
  const { x, y, courseIndex, unitIndex, bedJointOffset, headJointOffset } = point
  // The crack is the boundary between the units on its left and those on its right.
  const side = isLeftOfCrack(courseIndex, unitIndex)
  const horizontalNeighbor = unitIndex + (headJointOffset < 0 ? 1 : -1)
  const neighborCourse = courseIndex + (bedJointOffset < 0 ? 1 : -1)
  const verticalNeighbor = unitIndex + (headJointOffset < 0 ? 1 : 0) - (courseIndex % 2)
  if (point.faceCoverage === 1) return point
  const wander = 5 * sampleFractalNoise(seed + 20, x, y, 24)
  const distance = Math.min(
    side === isLeftOfCrack(courseIndex, horizontalNeighbor)
      ? Infinity
      : Math.abs(headJointOffset + wander),
    side === isLeftOfCrack(neighborCourse, verticalNeighbor)
      ? Infinity
      : Math.abs(bedJointOffset + wander),
  )
  return distance > 20
    ? point
    : openCrack(point, distance, 3.2 + 3 * sampleNoise(seed + 23, x, y, 35))
}

/** Runs from top to bottom through units and joints alike. */
const addVerticalCrack: Defect = (point, { seed, width, height }) => {
  const { x, y } = point
  const centerX =
    width / 2 + 0.16 * (y - height / 2) + 70 * sampleFractalNoise(seed + 30, 0, y, 170)
  if (Math.abs(x - centerX) > 30) return point
  const distance = Math.abs(x - centerX + 9 * sampleFractalNoise(seed + 33, x, y, 20))
  return openCrack(point, distance, 4.6 - (3.2 * y) / height + 2 * sampleNoise(seed + 36, x, y, 15))
}

const addSpalls: Defect = (point, frame) => {
  const { x, y } = point
  const unitBias = hashIntegers(frame.seed + 40, point.courseIndex, point.unitIndex) - 0.5
  const damage =
    0.9 * getCenterWeight(point, frame) +
    1.1 * unitBias +
    0.45 * sampleFractalNoise(frame.seed + 41, x, y, 70)
  const coverage = smoothStep(0.56, 0.6, damage) * point.faceCoverage
  if (coverage === 0) return point
  const flakes = sampleFractalNoise(frame.seed + 44, x, 1.8 * y, 24)
  const coreColor = mixColors(scaleColor(point.color, 1.3), [214, 140, 96], 0.4 + 0.3 * flakes)
  return {
    ...point,
    color: mixColors(point.color, coreColor, coverage),
    relief: point.relief - coverage * (8 + 5 * flakes),
  }
}

const addErodedJoints: Defect = (point, frame) => {
  const wear =
    getCenterWeight(point, frame) +
    0.9 * sampleFractalNoise(frame.seed + 50, point.x, 2 * point.y, 150)
  const coverage = smoothStep(0.15, 0.5, wear) * (1 - point.faceCoverage)
  return {
    ...point,
    color: mixColors(point.color, [84, 72, 58], 0.8 * coverage),
    relief: point.relief - 7 * coverage,
  }
}

const addMoss: Defect = (point, { seed, height }) => {
  const { x, y } = point
  const dampness = y / height + 0.5 * sampleFractalNoise(seed + 60, x, y, 190)
  const tufts = sampleFractalNoise(seed + 63, x, y, 12)
  const coverage = smoothStep(0.8, 1.05, dampness + 0.34 * (1 - point.faceCoverage) + 0.35 * tufts)
  const dampColor = mixColors(point.color, DARK_MOSS_COLOR, 0.42 * smoothStep(0.3, 1, dampness))
  const mossColor = mixColors(DARK_MOSS_COLOR, LIGHT_MOSS_COLOR, 0.5 + 0.7 * tufts)
  return {
    ...point,
    color: mixColors(dampColor, mossColor, coverage),
    relief: point.relief + coverage * (2 + 3 * tufts),
  }
}

const addEfflorescence: Defect = (point, frame) => {
  const { x, y } = point
  const streaks = sampleFractalNoise(frame.seed + 70, x, 0.3 * y, 70)
  const crystals = sampleFractalNoise(frame.seed + 73, x, y, 14)
  const coverage = smoothStep(
    0.2,
    1.1,
    getCenterWeight(point, frame) + 0.7 * streaks + 0.35 * crystals,
  )
  return { ...point, color: mixColors(point.color, SALT_COLOR, 0.85 * coverage) }
}

export const DEFECTS = {
  steppedCrack: addSteppedCrack,
  verticalCrack: addVerticalCrack,
  spalls: addSpalls,
  erodedJoints: addErodedJoints,
  moss: addMoss,
  efflorescence: addEfflorescence,
} satisfies Record<string, Defect>
export type DefectName = keyof typeof DEFECTS
