import { INCHES_PER_FOOT } from "./units"

const MAX_DENOMINATOR = 32

export const FRACTION_GLYPHS: Readonly<Record<string, string>> = {
  "1/8": "⅛",
  "1/4": "¼",
  "3/8": "⅜",
  "1/2": "½",
  "5/8": "⅝",
  "3/4": "¾",
  "7/8": "⅞",
}

export function roundToSixteenth(inches: number): number {
  return Math.round(inches * 16) / 16
}

function reduceFraction(numerator: number, denominator: number): string {
  return numerator % 2 === 0
    ? reduceFraction(numerator / 2, denominator / 2)
    : `${numerator}/${denominator}`
}

/**
 * Formats a non-negative `value` as on a tape: "7⅝", "1 3/16". A value between 32nds stays a
 * decimal, so that one just past a limit never reads as the limit.
 */
export function formatFraction(value: number): string {
  const stepCount = Math.round(value * MAX_DENOMINATOR)
  if (Math.abs(stepCount / MAX_DENOMINATOR - value) > 1e-6) return String(Number(value.toFixed(3)))

  const whole = Math.floor(stepCount / MAX_DENOMINATOR)
  const numerator = stepCount % MAX_DENOMINATOR
  if (numerator === 0) return String(whole)
  const fraction = reduceFraction(numerator, MAX_DENOMINATOR)
  const glyph = FRACTION_GLYPHS[fraction]
  if (whole === 0) return glyph ?? fraction
  return glyph ? `${whole}${glyph}` : `${whole} ${fraction}`
}

/** Returns, for example, "7⅝ in.". */
export function formatInches(inches: number): string {
  return `${formatFraction(inches)} in.`
}

/** Returns, for example, "5 ft 4 in.", "25 ft" or "8 in.". */
export function formatFeetAndInches(inches: number): string {
  // Rounding first keeps floating-point error from producing "1 ft 12 in.".
  const roundedInches = Number(inches.toFixed(6))
  const feet = Math.floor(roundedInches / INCHES_PER_FOOT)
  const remainingInches = roundedInches - feet * INCHES_PER_FOOT
  if (feet === 0) return formatInches(remainingInches)
  return remainingInches === 0 ? `${feet} ft` : `${feet} ft ${formatInches(remainingInches)}`
}

export function formatFahrenheit(degrees: number): string {
  return `${degrees}°F`
}
