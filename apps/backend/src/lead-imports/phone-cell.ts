import { isScientificNotation, normalizePhoneNumber } from "@wythe/domain/phone"

const MAX_PHONE_CELL_LENGTH = 300
/** Also splits before a label, as in QuickBooks' "Phone: … Fax: …". */
const ENTRY_SEPARATOR_PATTERN = /:::|[;|\n]|\s(?=[a-z]+:)/i
/** Separates the numbers under one label. */
const NUMBER_SEPARATOR_PATTERN = /[,/&]|\b(?:or|and)\b|(?<=[.-]\d{4}|\d{10})\s+(?=[(+]?\d)/i
/** In "610/555-0103", the slash is part of one number. */
const SLASHED_NUMBER_PATTERN = /\b(\d{3}) ?\/ ?(\d{3})[-./ ](\d{4})\b/g
const FAX_PATTERN = /\bfax\b/i
/** A spreadsheet adds the decimals when the column has a number format. */
const ZERO_DECIMALS_PATTERN = /^(\d+)[.,]00?$/

/** Lists the complete numbers in `cell` in E.164 form, without those labelled as a fax. */
export function listPhoneNumbers(cell: string): string[] {
  if (cell === "" || isScientificNotation(cell)) return []
  return cell
    .slice(0, MAX_PHONE_CELL_LENGTH)
    .replace(ZERO_DECIMALS_PATTERN, "$1")
    .replace(SLASHED_NUMBER_PATTERN, "$1-$2-$3")
    .split(ENTRY_SEPARATOR_PATTERN)
    .flatMap((entry) => entry.split(NUMBER_SEPARATOR_PATTERN))
    .flatMap((text) => (isFaxLabel(text) ? [] : (normalizePhoneNumber(text) ?? [])))
}

export function hasPhoneNumber(cells: string[]): boolean {
  return cells.some((cell) => listPhoneNumbers(cell).length > 0)
}

export function isFaxLabel(text: string): boolean {
  return FAX_PATTERN.test(text)
}
