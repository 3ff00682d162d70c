import type { CompanyContext } from "../../db/company-context"
import type { Letterhead } from "../../pdf/letterhead"
import type { Report } from "../schemas"

export type ReportPdfInput = {
  report: Report
  letterhead: Letterhead
  /** The company's IANA time zone, in which dates are printed. */
  timeZone: string
  /** The print rendition of each photo that the report cites, by attachment id. */
  photoJpegs: ReadonlyMap<string, Uint8Array>
}

/** `runRead` opens a transaction in the report's company, for content that `report` does not hold. */
export type ReportPdfRenderer = (
  input: ReportPdfInput,
  runRead: <Result>(work: (context: CompanyContext) => Promise<Result>) => Promise<Result>,
) => Promise<Uint8Array>
