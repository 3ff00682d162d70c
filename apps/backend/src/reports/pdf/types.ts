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

export type ReportPdfRenderer = (input: ReportPdfInput) => Promise<Uint8Array>
