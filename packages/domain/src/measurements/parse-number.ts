/** `message` is for the user, and belongs beside the field. */
export type ParseResult = { isValid: true; value: number } | { isValid: false; message: string }

const MAX_INPUT_LENGTH = 40
const DECIMAL_PATTERN = /^(?:\d+\.?\d*|\.\d+)$/
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/
const FRACTION_PATTERN = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/

export function refuseInput(message: string): ParseResult {
  return { isValid: false, message }
}

/** Replaces what phone keyboards and pasted text produce with plain ASCII. */
export function normalizeInput(text: string): string {
  return text
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize("NFKC")}`)
    .replace(/⁄/g, "/")
    .replace(/[‐-―−]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase()
}

/** Reads one unsigned, normalized number: "12", "12.5", "1,200", "3/8", "7 5/8" or "7-5/8". */
export function parseMagnitude(text: string, formatMessage: string): ParseResult {
  if (text.length > MAX_INPUT_LENGTH) return refuseInput(formatMessage)
  if (DECIMAL_PATTERN.test(text) || GROUPED_DECIMAL_PATTERN.test(text))
    return { isValid: true, value: Number(text.replaceAll(",", "")) }
  if (/^\d*,\d+$/.test(text)) return refuseInput("Use a period for decimals, like 12.5")

  const fraction = FRACTION_PATTERN.exec(text)
  if (!fraction) return refuseInput(formatMessage)
  const [, whole = "0", numerator, denominator] = fraction
  // "75/8" is far more often 7 5/8 without its space than an improper fraction.
  if (Number(numerator) >= Number(denominator))
    return refuseInput("Check the fraction. Put a space after a whole number, like 7 5/8")
  return { isValid: true, value: Number(whole) + Number(numerator) / Number(denominator) }
}

/** Reads a count, percentage or temperature between `min` and `max`, both included. */
export function parseNumber(text: string, { min, max }: { min: number; max: number }): ParseResult {
  const input = normalizeInput(text)
  const isNegative = input.startsWith("-")
  const magnitude = parseMagnitude(isNegative ? input.slice(1).trim() : input, "Enter a number")
  if (!magnitude.isValid) return magnitude

  const value = isNegative ? 0 - magnitude.value : magnitude.value
  if (value < min || value > max) {
    return refuseInput(
      `Enter a number from ${min.toLocaleString("en-US")} to ${max.toLocaleString("en-US")}`,
    )
  }
  return { isValid: true, value }
}
