import { AsYouType, parsePhoneNumberFromString } from "libphonenumber-js"

export const INCOMPLETE_PHONE_MESSAGE = "Enter a complete number"

const DEFAULT_COUNTRY = "US"
const NORTH_AMERICAN_CALLING_CODE = "1"
const NORTH_AMERICAN_DIGIT_COUNT = 10
const NORTH_AMERICAN_E164_PATTERN = /^\+1(\d{3})(\d{3})(\d{4})$/
const TEN_DIGITS_PATTERN = /^\d{10}$/
const PREFIXED_NUMBER_PATTERN = /^\+?1[2-9]\d{9}$/
const PUNCTUATION_PATTERN = /[\s().-]/g
const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+)?e[+-]?\d+$/i
// Contact apps wrap a copied number in bidirectional control characters.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu

/** Returns true for a number that a spreadsheet has rewritten, such as `6.1055501E+09`. */
export function isScientificNotation(input: string): boolean {
  return SCIENTIFIC_NOTATION_PATTERN.test(input.trim())
}

/** Returns the E.164 form of any 10 digits or of a possible `+` number, and null for all else. */
export function normalizePhoneNumber(input: string): string | null {
  if (isScientificNotation(input)) return null
  const text = input.replace(FORMAT_CHARACTER_PATTERN, "").trim()
  // The parser would read a leading 1 or 011 of these 10 digits as a dialing prefix.
  const unpunctuatedText = text.replace(PUNCTUATION_PATTERN, "")
  if (TEN_DIGITS_PATTERN.test(unpunctuatedText)) return `+1${unpunctuatedText}`
  // An import holds thousands of these, and the pattern is far cheaper than the parser.
  if (PREFIXED_NUMBER_PATTERN.test(unpunctuatedText)) return unpunctuatedText.replace(/^\+?/, "+")
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY)
  if (!phoneNumber) return null
  // isPossible accepts Canada's 7-digit service numbers, which no lead has.
  const isComplete =
    phoneNumber.countryCallingCode === NORTH_AMERICAN_CALLING_CODE
      ? phoneNumber.nationalNumber.length === NORTH_AMERICAN_DIGIT_COUNT
      : phoneNumber.isPossible()
  return isComplete ? phoneNumber.number : null
}

/** Formats `phoneE164` for display: `(610) 555-0142`, or `+44 20 7946 0123` outside North America. */
export function formatPhoneNumber(phoneE164: string): string {
  // Lists format thousands of numbers, and the pattern is far cheaper than parsing each one.
  if (NORTH_AMERICAN_E164_PATTERN.test(phoneE164)) {
    return phoneE164.replace(NORTH_AMERICAN_E164_PATTERN, "($1) $2-$3")
  }
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164
}

/** Formats a number that is still being typed. */
export function formatPartialPhoneNumber(input: string): string {
  return new AsYouType(DEFAULT_COUNTRY).input(input)
}
