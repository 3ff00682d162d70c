import { INCHES_PER_UNIT } from "../measurements"
import { CUBIC_FEET_PER_CUBIC_YARD, CUBIC_INCHES_PER_CUBIC_FOOT } from "./quantities"

/** The value in the dimension's base unit is `value × factor + offset`. */
export type ConversionUnit = { symbol: string; factor: number; offset?: number }

export const DIMENSIONS = ["length", "area", "volume", "weight", "temperature", "pressure"] as const
export type Dimension = (typeof DIMENSIONS)[number]

const FEET_PER_METER = INCHES_PER_UNIT.m / INCHES_PER_UNIT.ft
const POUNDS_PER_KILOGRAM = 1 / 0.45359237
const PSI_PER_KILOPASCAL = 1 / 6.894757293168361

export const CONVERSION_UNITS: Record<Dimension, readonly [ConversionUnit, ...ConversionUnit[]]> = {
  length: [
    { symbol: "ft", factor: INCHES_PER_UNIT.ft },
    { symbol: "in.", factor: INCHES_PER_UNIT.in },
    { symbol: "yd", factor: INCHES_PER_UNIT.yd },
    { symbol: "mm", factor: INCHES_PER_UNIT.mm },
    { symbol: "cm", factor: INCHES_PER_UNIT.cm },
    { symbol: "m", factor: INCHES_PER_UNIT.m },
  ],
  area: [
    { symbol: "sq ft", factor: 1 },
    { symbol: "sq in.", factor: 1 / 144 },
    { symbol: "sq yd", factor: 9 },
    { symbol: "m²", factor: FEET_PER_METER ** 2 },
  ],
  volume: [
    { symbol: "cu ft", factor: 1 },
    { symbol: "cu yd", factor: CUBIC_FEET_PER_CUBIC_YARD },
    { symbol: "US gal", factor: 231 / CUBIC_INCHES_PER_CUBIC_FOOT },
    { symbol: "liters", factor: FEET_PER_METER ** 3 / 1000 },
    { symbol: "m³", factor: FEET_PER_METER ** 3 },
  ],
  weight: [
    { symbol: "lb", factor: 1 },
    { symbol: "US tons", factor: 2000 },
    { symbol: "kg", factor: POUNDS_PER_KILOGRAM },
    { symbol: "metric tons", factor: 1000 * POUNDS_PER_KILOGRAM },
  ],
  temperature: [
    { symbol: "°F", factor: 1 },
    { symbol: "°C", factor: 9 / 5, offset: 32 },
  ],
  pressure: [
    { symbol: "psi", factor: 1 },
    { symbol: "psf", factor: 1 / 144 },
    { symbol: "kPa", factor: PSI_PER_KILOPASCAL },
    { symbol: "MPa", factor: 1000 * PSI_PER_KILOPASCAL },
  ],
}

/** `from` and `to` belong to one dimension. */
export function convertUnit(value: number, from: ConversionUnit, to: ConversionUnit): number {
  return (value * from.factor + (from.offset ?? 0) - (to.offset ?? 0)) / to.factor
}
