import type { Outline } from "@wythe/domain/reports"

export type Point = Outline[number]

/** The side of the square that a tap marks, as a fraction of the photo. */
const DEFAULT_SIDE = 0.3
const MIN_SIDE = 0.04

function clampFraction(value: number): number {
  return Math.min(Math.max(value, 0), 1)
}

function getRange(first: number, second: number, minLength: number): [number, number] {
  const center = (first + second) / 2
  const halfLength = Math.max(Math.abs(first - second), minLength) / 2
  return [clampFraction(center - halfLength), clampFraction(center + halfLength)]
}

/** Returns the rectangle between two corners, inside the photo. Corners that nearly meet are a tap. */
export function createRectangle(start: Point, end: Point): Outline {
  const isTap = Math.hypot(end.x - start.x, end.y - start.y) < MIN_SIDE
  const minLength = isTap ? DEFAULT_SIDE : MIN_SIDE
  const [left, right] = getRange(start.x, end.x, minLength)
  const [top, bottom] = getRange(start.y, end.y, minLength)
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ]
}
