import { attachments } from "../attachments/tables"
import { canvassingExportTables } from "../canvassing/export-tables"
import { getCompany } from "../companies/service"
import type { CompanyContext } from "../db/company-context"
import { handoffExportTables } from "../handoff/export-tables"
import { inspectionFindings, inspections } from "../inspections/tables"
import { activities, leads } from "../leads/tables"
import { properties } from "../properties/tables"
import { qaExportTables } from "../qa/export-tables"
import { reports } from "../reports/tables"
import { scanExportTables } from "../scans/export-tables"
import { listMembers } from "../team/service"
import { textingExportTables } from "../texting/export-tables"
import { getAttachmentArchivePath, getReportArchivePath } from "./archive-paths"
import type { ExportTable } from "./export-table"

async function listAttachmentRows({
  transaction,
}: CompanyContext): Promise<Record<string, unknown>[]> {
  const rows = await transaction.select().from(attachments).orderBy(attachments.sortOrder)
  return rows.map(({ storageKey: _storageKey, ...row }) => ({
    ...row,
    file: getAttachmentArchivePath(row),
  }))
}

async function listReportRows({ transaction }: CompanyContext): Promise<Record<string, unknown>[]> {
  const rows = await transaction.select().from(reports).orderBy(reports.generatedAt)
  return rows.map(({ pdfStorageKey: _pdfStorageKey, content, ...row }) => ({
    ...row,
    summary: content.summary,
    file: getReportArchivePath(row),
  }))
}

export const exportTables: ExportTable[] = [
  { fileName: "company.csv", listRows: async (context) => [await getCompany(context)] },
  { fileName: "members.csv", listRows: listMembers },
  {
    fileName: "leads.csv",
    listRows: ({ transaction }) => transaction.select().from(leads).orderBy(leads.createdAt),
  },
  {
    fileName: "activities.csv",
    listRows: ({ transaction }) =>
      transaction.select().from(activities).orderBy(activities.createdAt),
  },
  {
    fileName: "properties.csv",
    listRows: ({ transaction }) =>
      transaction.select().from(properties).orderBy(properties.createdAt),
  },
  {
    fileName: "inspections.csv",
    listRows: ({ transaction }) =>
      transaction.select().from(inspections).orderBy(inspections.createdAt),
  },
  {
    fileName: "inspection-findings.csv",
    listRows: ({ transaction }) =>
      transaction.select().from(inspectionFindings).orderBy(inspectionFindings.sortOrder),
  },
  { fileName: "reports.csv", listRows: listReportRows },
  { fileName: "attachments.csv", listRows: listAttachmentRows },
  ...canvassingExportTables,
  ...textingExportTables,
  ...handoffExportTables,
  ...qaExportTables,
  ...scanExportTables,
]
