import { formatFeetAndInches } from "./format"
import { normalizeInput, parseMagnitude, type ParseResult, refuseInput } from "./parse-number"
import { INCHES_PER_FOOT, INCHES_PER_UNIT, type LengthUnit } from "./units"

export type LengthOptions = {
  /** The unit of a number that names none. */
  defaultUnit: LengthUnit
  maxInches?: number
  isZeroAllowed?: boolean
}

const DEFAULT_MAX_INCHES = 1000 * INCHES_PER_FOOT
const FORMAT_MESSAGE = `Enter a length like 12' 6", 12.5 or 7 5/8`

const UNIT_SUFFIXES: [LengthUnit, RegExp][] = [
  ["in", / ?(?:"|inches|inch|in\.?)$/],
  ["ft", / ?(?:'|feet|foot|ft\.?)$/],
  ["yd", / ?(?:yards?|yds?\.?)$/],
  ["mm", / ?mm$/],
  ["cm", / ?cm$/],
  ["m", / ?m$/],
]
const FEET_AND_INCHES_PATTERN = /^(\d+) ?(?:'|feet|foot|ft\.?)[ ,-]*([\d.].*)$/
const TWO_NUMBERS_PATTERN = /^(\d+)(?: ?- ?| )(\d+)$/

function splitUnit(input: string, defaultUnit: LengthUnit): { amount: string; unit: LengthUnit } {
  const match = UNIT_SUFFIXES.find(([, suffix]) => suffix.test(input))
  return match
    ? { amount: input.replace(match[1], ""), unit: match[0] }
    : { amount: input, unit: defaultUnit }
}

function parseFeetAndInches(feet: string, remainder: string): ParseResult {
  const { amount, unit } = splitUnit(remainder, "in")
  if (unit !== "in") return refuseInput(FORMAT_MESSAGE)
  const inches = parseMagnitude(amount, FORMAT_MESSAGE)
  if (!inches.isValid) return inches
  if (inches.value >= INCHES_PER_FOOT) return refuseInput("After feet, inches must be under 12")
  return { isValid: true, value: Number(feet) * INCHES_PER_FOOT + inches.value }
}

function parseInches(input: string, defaultUnit: LengthUnit): ParseResult {
  const [, firstNumber, secondNumber] = TWO_NUMBERS_PATTERN.exec(input) ?? []
  if (firstNumber && secondNumber) return refuseInput(`Mark the feet and inches, like 12' 6"`)

  const [, feet, remainder] = FEET_AND_INCHES_PATTERN.exec(input) ?? []
  // In "12 ft." the period ends the abbreviation and starts no number.
  if (feet && remainder && remainder !== ".") return parseFeetAndInches(feet, remainder)

  const { amount, unit } = splitUnit(input, defaultUnit)
  const magnitude = parseMagnitude(amount, FORMAT_MESSAGE)
  return magnitude.isValid
    ? { isValid: true, value: magnitude.value * INCHES_PER_UNIT[unit] }
    : magnitude
}

/** Reads a length as masons type it. The result's `value` is in inches. */
export function parseLength(
  text: string,
  { defaultUnit, maxInches = DEFAULT_MAX_INCHES, isZeroAllowed = false }: LengthOptions,
): ParseResult {
  const input = normalizeInput(text)
  if (input === "") return refuseInput("Enter a length")
  if (input.startsWith("-")) return refuseInput("A length can't be negative")

  const length = parseInches(input, defaultUnit)
  if (!length.isValid) return length
  if (length.value === 0 && !isZeroAllowed) return refuseInput("Enter a length above zero")
  if (length.value > maxInches)
    return refuseInput(`Enter ${formatFeetAndInches(maxInches)} or less`)
  return length
}
