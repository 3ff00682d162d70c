import { isScientificNotation, normalizePhoneNumber } from "@wythe/domain/phone"

const MAX_PHONE_CELL_LENGTH = 300
/** Also splits before a label, as in QuickBooks' "Phone: … Fax: …". */
const ENTRY_SEPARATOR_PATTERN = /:::|[;|\n]|\s(?=[a-z]+:)/i
/** These also occur inside one number, as in "610/555-0103". */
const WEAK_SEPARATOR_PATTERN = /[,/&]|\b(?:or|and)\b|(?<=[.-]\d{4}|\d{10})\s+(?=[(+\d])/i
const FAX_PATTERN = /\bfax\b/i
/** A spreadsheet adds the decimals when the column has a number format. */
const ZERO_DECIMALS_PATTERN = /^(\d+)[.,]00?$/

function listEntryNumbers(entry: string): string[] {
  const parts = entry.split(WEAK_SEPARATOR_PATTERN).filter((part) => !FAX_PATTERN.test(part))
  const numbers = parts.flatMap((part) => normalizePhoneNumber(part) ?? [])
  if (numbers.length > 0 || parts.length < 2 || FAX_PATTERN.test(entry)) return numbers
  const number = normalizePhoneNumber(entry)
  return number ? [number] : []
}

/** Lists the complete numbers in `cell` in E.164 form, without those labelled as a fax. */
export function listPhoneNumbers(cell: string): string[] {
  if (cell === "" || isScientificNotation(cell)) return []
  return cell
    .slice(0, MAX_PHONE_CELL_LENGTH)
    .replace(ZERO_DECIMALS_PATTERN, "$1")
    .split(ENTRY_SEPARATOR_PATTERN)
    .flatMap(listEntryNumbers)
}

export function hasPhoneNumber(cells: string[]): boolean {
  return cells.some((cell) => listPhoneNumbers(cell).length > 0)
}

export function isFaxLabel(text: string): boolean {
  return FAX_PATTERN.test(text)
}
