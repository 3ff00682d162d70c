import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@wythe/domain/lead-imports"
import Papa from "papaparse"

import { ApiError } from "../errors/api-error"
import { countKnownHeaders } from "./headers"

/** `rowNumber` is the one that a spreadsheet shows: empty rows count, line breaks in a cell do not. */
export type SheetRow = { rowNumber: number; cells: string[] }

/** How many rows may lie above the header or below the data. */
export const MAX_MARGIN_ROW_COUNT = 30

const MAX_SPREADSHEET_ROW_NUMBER = 1_048_576
const DELIMITERS = [",", ";", "\t", "|"]
const DELIMITER_SAMPLE_LENGTH = 50_000
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[,;\t]*\n/i
const EXCEL_TEXT_PATTERN = /^="(.*)"$/s
/** Spreadsheet-safe exports put an apostrophe before what could be read as a formula or a number. */
const TEXT_MARKER_PATTERN = /^'(?=[=+\-@\d])/

function cleanCell(cell: string): string {
  return cell.trim().replace(EXCEL_TEXT_PATTERN, "$1").replace(TEXT_MARKER_PATTERN, "").trim()
}

/** Papa Parse's own guess compares the widths of the first rows, which title rows mislead. */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH)
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: MAX_MARGIN_ROW_COUNT })
    return {
      delimiter,
      headerCount: Math.max(0, ...data.map(countKnownHeaders)),
      splitRowCount: data.filter((cells) => cells.length > 1).length,
    }
  })
  const [best] = candidates.sort(
    (first, second) =>
      second.headerCount - first.headerCount || second.splitRowCount - first.splitRowCount,
  )
  return best?.delimiter ?? ","
}

function createQuoteError(rowNumber: number): ApiError {
  return new ApiError(
    "import_quote_unclosed",
    `Row ${rowNumber} has a quotation mark (") that is misplaced or never closed. Remove it and try again.`,
  )
}

/** Returns the rows that are not empty, without their trailing empty cells. Stops at a limit. */
export function parseRows(text: string): SheetRow[] {
  const [separatorLine = "", statedDelimiter] = SEPARATOR_LINE_PATTERN.exec(text) ?? []
  const body = text.slice(separatorLine.length).trimEnd()
  const rows: SheetRow[] = []
  let rowNumber = 0

  Papa.parse<string[]>(body, {
    delimiter: statedDelimiter ?? chooseDelimiter(body),
    newline: "\n",
    step({ data, errors }) {
      rowNumber += 1
      // After a stray quotation mark, the parser reads the following rows as part of one cell.
      if (errors.some((error) => error.type === "Quotes")) throw createQuoteError(rowNumber)
      const cellCount = data.findLastIndex((cell) => cell.trim() !== "") + 1
      if (cellCount > MAX_IMPORT_COLUMN_COUNT) throw new ApiError("import_too_many_columns")
      if (cellCount > 0) rows.push({ rowNumber, cells: data.slice(0, cellCount).map(cleanCell) })
      if (
        rows.length > MAX_IMPORT_ROW_COUNT + 2 * MAX_MARGIN_ROW_COUNT ||
        rowNumber > MAX_SPREADSHEET_ROW_NUMBER
      )
        throw new ApiError("import_too_many_rows")
    },
  })
  return rows
}
