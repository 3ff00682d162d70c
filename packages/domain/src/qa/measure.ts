import { isWithinLimit } from "../limits"
import {
  formatFahrenheit,
  formatFeetAndInches,
  formatFraction,
  formatInches,
  INCHES_PER_FOOT,
  parseLength,
  parseNumber,
  type ParseResult,
} from "../measurements"
import type { QaMeasure } from "./template"

/** What an instrument on site could read. A value outside it is a typing mistake. */
export const MEASUREMENT_RANGES: Record<QaMeasure["unit"], { min: number; max: number }> = {
  in: { min: 0, max: 20 * INCHES_PER_FOOT },
  ft: { min: 0, max: 300 * INCHES_PER_FOOT },
  "°F": { min: -60, max: 212 },
}

export function parseMeasurement(text: string, { unit }: QaMeasure): ParseResult {
  const range = MEASUREMENT_RANGES[unit]
  return unit === "°F"
    ? parseNumber(text.replace(/°?\s*f?\s*$/i, ""), range)
    : parseLength(text, { defaultUnit: unit, maxInches: range.max, isZeroAllowed: true })
}

export function formatMeasurement(value: number, { unit }: QaMeasure): string {
  if (unit === "°F") return formatFahrenheit(value)
  return unit === "ft" ? formatFeetAndInches(value) : formatInches(value)
}

/** Returns, for example, "⅛ to ¾ in." or "up to 5 ft 4 in.". */
export function describeLimit(measure: QaMeasure): string {
  const { min, max } = measure.limit
  if (max === undefined) return `${formatMeasurement(min ?? 0, measure)} or more`
  if (min === undefined) return `up to ${formatMeasurement(max, measure)}`
  const minText = measure.unit === "in" ? formatFraction(min) : formatMeasurement(min, measure)
  return `${minText} to ${formatMeasurement(max, measure)}`
}

export function describeMeasurement(value: number, measure: QaMeasure): string {
  return `Measured ${formatMeasurement(value, measure)} · allowed ${describeLimit(measure)}`
}

export function proposeResult(value: number, { limit }: QaMeasure): "pass" | "fail" {
  return isWithinLimit(value, limit) ? "pass" : "fail"
}
