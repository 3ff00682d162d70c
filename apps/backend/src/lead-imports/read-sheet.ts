import { MAX_IMPORT_ROW_COUNT } from "@wythe/domain/lead-imports"

import { ApiError } from "../errors/api-error"
import { decodeFile } from "./decode-file"
import { countKnownHeaders } from "./headers"
import { MAX_MARGIN_ROW_COUNT, parseRows, type SheetRow } from "./parse-rows"
import { hasPhoneNumber } from "./phone-cell"

/** `headers` has one entry per column, which is "" for a column without a header. */
export type Sheet = { headers: string[]; rows: SheetRow[] }

const MIN_KNOWN_HEADER_COUNT = 2
const FOOTER_PATTERN =
  /^(?:(?:grand |sub)?totals?(?:$|[: ]+(?:\d|rows|records|contacts|customers))|(?:generated|exported|printed|created|source|count)(?::| (?:on|by|at|from) )|page \d|end of |confidential\b|copyright\b|©|\(?[\d,]+ (?:rows?|records?|contacts?|customers?)\b)/i
const SENTENCE_OR_DATE_PATTERN = /\d{4}|(?:\S+\s+){5}/

function listFilledCells({ cells }: SheetRow): string[] {
  return cells.filter(Boolean)
}

/** Returns the header's cells, and the rows below it. A file without a header has no such cells. */
function splitAtHeader(rows: SheetRow[]): { headerCells: string[]; bodyRows: SheetRow[] } {
  const topRows = rows.slice(0, MAX_MARGIN_ROW_COUNT)
  const knownIndex = topRows.findIndex(
    ({ cells }) => countKnownHeaders(cells) >= MIN_KNOWN_HEADER_COUNT && !hasPhoneNumber(cells),
  )
  const firstWideIndex = topRows.findIndex((row) => listFilledCells(row).length > 1)
  const index = knownIndex >= 0 ? knownIndex : Math.max(firstWideIndex, 0)
  const cells = rows[index]?.cells ?? []
  return hasPhoneNumber(cells)
    ? { headerCells: [], bodyRows: rows.slice(index) }
    : { headerCells: cells, bodyRows: rows.slice(index + 1) }
}

/** A row that could be a lead is never a footer, so that it shows in the report as rejected. */
function isFooter(row: SheetRow, previousRow: SheetRow | undefined): boolean {
  const [firstCell = "", ...otherCells] = listFilledCells(row)
  if (hasPhoneNumber(otherCells)) return false
  const followsEmptyRow = previousRow !== undefined && row.rowNumber > previousRow.rowNumber + 1
  return (
    FOOTER_PATTERN.test(firstCell) ||
    (followsEmptyRow && otherCells.length === 0 && SENTENCE_OR_DATE_PATTERN.test(firstCell))
  )
}

/** Reads a file as people save it, without its title rows, repeated headers and footers. */
export async function readSheet(bytes: Uint8Array): Promise<Sheet> {
  const { headerCells, bodyRows } = splitAtHeader(parseRows(await decodeFile(bytes)))
  const lastDataIndex = bodyRows.findLastIndex((row, index) => !isFooter(row, bodyRows[index - 1]))
  const isRepeatedHeader = ({ cells }: SheetRow): boolean =>
    cells.every((cell, index) => cell === headerCells[index])
  const rows = bodyRows.slice(0, lastDataIndex + 1).filter((row) => !isRepeatedHeader(row))
  if (rows.length === 0) throw new ApiError("import_empty")
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw new ApiError("import_too_many_rows")

  const columnCount = Math.max(headerCells.length, ...rows.map(({ cells }) => cells.length))
  return {
    headers: Array.from({ length: columnCount }, (_, index) => headerCells[index] ?? ""),
    rows,
  }
}

/** Lists the first `maxCount` values of a column, skipping empty cells. */
export function listColumnValues({ rows }: Sheet, columnIndex: number, maxCount: number): string[] {
  const values: string[] = []
  for (const { cells } of rows) {
    const cell = cells[columnIndex]
    if (cell && values.push(cell) === maxCount) break
  }
  return values
}
