import { calculateArea, formatNumber } from "@wythe/domain/calculators"
import { INCHES_PER_FOOT } from "@wythe/domain/measurements"

import { createLengthField, createNumberField, makeOptional } from "../fields"
import type { ResultRow, Tool, ToolValues } from "../types"

const LENGTH = createLengthField(
  { name: "length", label: "Length", defaultText: "20'" },
  { defaultUnit: "ft" },
)
const HEIGHT = createLengthField(
  { name: "height", label: "Height", defaultText: "10'" },
  { defaultUnit: "ft", maxInches: 200 * INCHES_PER_FOOT },
)
const OPENINGS = makeOptional(
  createNumberField(
    { name: "openings", label: "Openings", defaultText: "" },
    { min: 0, max: 200_000, suffix: "sq ft" },
  ),
  "None",
)

export const WALL_FIELDS = [LENGTH, HEIGHT, OPENINGS]

/** `length` and `height` are in inches. `squareFeet` excludes the openings. */
export type Wall = { length: number; height: number; squareFeet: number }

export function getWall({ getNumber }: ToolValues): Wall {
  const length = getNumber(LENGTH)
  const height = getNumber(HEIGHT)
  return { length, height, squareFeet: calculateArea(length, height) - getNumber(OPENINGS) }
}

export const validateWall: NonNullable<Tool["validate"]> = (values) => {
  const { length, height, squareFeet } = getWall(values)
  if (squareFeet > 0) return undefined
  const wallArea = formatNumber(calculateArea(length, height), 1)
  return { field: OPENINGS, message: `Enter less than the wall’s ${wallArea} sq ft` }
}

export function createAreaRow({ squareFeet }: Wall): ResultRow {
  return ["Net wall area", `${formatNumber(squareFeet, 1)} sq ft`]
}
