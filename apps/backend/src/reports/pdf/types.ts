import type { ReportContent, ReportSourceType } from "@wythe/domain/reports"

import type { Letterhead } from "../../pdf/letterhead"

export type ReportPdfInput = {
  report: {
    id: string
    sourceType: ReportSourceType
    address: string
    createdByName: string | null
    generatedAt: Date
    content: ReportContent
  }
  letterhead: Letterhead
  /** The company's IANA time zone, in which dates are printed. */
  timeZone: string
  /** The print rendition of each photo that the report cites, by attachment id. */
  photoJpegs: ReadonlyMap<string, Uint8Array>
}

export type ReportPdfRenderer = (input: ReportPdfInput) => Promise<Uint8Array>
