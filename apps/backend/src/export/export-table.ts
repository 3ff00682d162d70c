import type { CompanyContext } from "../db/company-context"

/** One CSV file of the company export. Its columns are the keys of the rows. */
export type ExportTable = {
  fileName: string
  listRows: (context: CompanyContext) => Promise<Record<string, unknown>[]>
}
