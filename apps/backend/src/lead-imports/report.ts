import type { ImportField, ImportRowStatus } from "@wythe/domain/lead-imports"

import { formatCsv } from "../export/csv"
import { listColumnValues, type Sheet } from "./read-sheet"
import type { ImportReport, RowResult } from "./schemas"

const SAMPLE_VALUE_COUNT = 3
const MAX_SAMPLE_LENGTH = 80

function shortenSample(text: string): string {
  return text.slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, " ").toWellFormed()
}

/** Keeps the file's own columns first, so that the corrected rows import like the original. */
function formatRejectedRows({ headers, rows }: Sheet, rowResults: RowResult[]): string | null {
  const lines = rowResults.flatMap(({ status, rowNumber, message }, rowIndex) => {
    if (status !== "rejected") return []
    const cells = headers.map((_header, columnIndex) => rows[rowIndex]?.cells[columnIndex] ?? "")
    return [[...cells, rowNumber, message]]
  })
  return lines.length > 0 ? formatCsv([[...headers, "Original row", "Problem"], ...lines]) : null
}

/** `rowResults` has one entry per row of `sheet`, in its order. */
export function buildReport(
  sheet: Sheet,
  columnMapping: readonly ImportField[],
  rowResults: RowResult[],
): ImportReport {
  const countRows = (status: ImportRowStatus): number =>
    rowResults.filter((result) => result.status === status).length
  return {
    createdCount: countRows("created"),
    duplicateCount: countRows("duplicate"),
    rejectedCount: countRows("rejected"),
    rowResults,
    columns: sheet.headers.map((header, index) => ({
      header: shortenSample(header),
      field: columnMapping[index] ?? "ignore",
      sampleValues: listColumnValues(sheet, index, SAMPLE_VALUE_COUNT).map(shortenSample),
    })),
    rejectedRowsCsv: formatRejectedRows(sheet, rowResults),
  }
}
