import type { ExportTable } from "../export/export-table"
import { scanFindings, scanPhotoAnalyses, scans, scanSections } from "./tables"

export const scanExportTables: ExportTable[] = [
  {
    fileName: "scans.csv",
    listRows: ({ transaction }) => transaction.select().from(scans).orderBy(scans.createdAt),
  },
  {
    fileName: "scan-sections.csv",
    listRows: ({ transaction }) =>
      transaction.select().from(scanSections).orderBy(scanSections.sortOrder),
  },
  {
    fileName: "scan-photo-analyses.csv",
    listRows: ({ transaction }) =>
      transaction.select().from(scanPhotoAnalyses).orderBy(scanPhotoAnalyses.scanId),
  },
  {
    fileName: "scan-findings.csv",
    async listRows({ transaction }) {
      const rows = await transaction.select().from(scanFindings).orderBy(scanFindings.sortOrder)
      return rows.map((row) => ({ ...row, photos: JSON.stringify(row.photos) }))
    },
  },
]
