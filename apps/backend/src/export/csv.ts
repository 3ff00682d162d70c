import Papa from "papaparse"

const BYTE_ORDER_MARK = "\uFEFF"
const ROWS_PER_CHUNK = 1000
// Papa Parse's own pattern misses a cell that holds a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/

function formatCell(value: unknown): unknown {
  const isStructured = typeof value === "object" && value !== null && !(value instanceof Date)
  return isStructured ? JSON.stringify(value) : value
}

function formatLines(lines: unknown[][]): string {
  return `${Papa.unparse(lines, { escapeFormulae: FORMULA_PATTERN })}\r\n`
}

/** Returns `lines` as a whole file, with the same encoding and escaping as `generateCsv`. */
export function formatCsv(lines: unknown[][]): string {
  return BYTE_ORDER_MARK + formatLines(lines)
}

/** Yields `rows` as CSV that Excel reads as UTF-8. Text that looks like a formula gets a leading apostrophe. */
export function* generateCsv(rows: Record<string, unknown>[]): Generator<string> {
  yield BYTE_ORDER_MARK
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== "companyId")
  if (columns.length > 0) yield formatLines([columns])
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    const chunk = rows.slice(start, start + ROWS_PER_CHUNK)
    yield formatLines(chunk.map((row) => columns.map((column) => formatCell(row[column]))))
  }
}
