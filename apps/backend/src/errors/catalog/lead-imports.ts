import { IMPORT_TOO_LARGE_MESSAGE } from "@wythe/domain/lead-imports"

export const leadImportErrors = {
  import_too_large: { status: 413, message: IMPORT_TOO_LARGE_MESSAGE },
  import_workbook_unsupported: {
    status: 415,
    message:
      "This is an Excel workbook or another spreadsheet file. Open it, choose File, Save As, CSV, and import that file.",
  },
  import_not_csv: {
    status: 415,
    message: "This is not a CSV file. Export your contacts as CSV (UTF-8) and import that file.",
  },
  import_empty: { status: 422, message: "This file has no rows to import." },
  import_too_many_rows: {
    status: 422,
    message:
      "This file has more than 5,000 rows. Split it into smaller files and import them one at a time.",
  },
  import_too_many_columns: {
    status: 422,
    message:
      "This file has more than 200 columns. Delete the ones you don't need and save it again.",
  },
  import_quote_unclosed: { status: 422, message: "A quotation mark in this file is not closed." },
  import_mapping_invalid: { status: 422, message: "The column choices do not fit this file." },
} as const
