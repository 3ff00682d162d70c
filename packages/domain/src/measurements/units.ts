export const INCHES_PER_FOOT = 12
export const MILLIMETERS_PER_INCH = 25.4

export const INCHES_PER_UNIT = {
  in: 1,
  ft: INCHES_PER_FOOT,
  yd: 3 * INCHES_PER_FOOT,
  mm: 1 / MILLIMETERS_PER_INCH,
  cm: 10 / MILLIMETERS_PER_INCH,
  m: 1000 / MILLIMETERS_PER_INCH,
} as const

export type LengthUnit = keyof typeof INCHES_PER_UNIT
