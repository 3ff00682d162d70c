import { listReportPhotoIds } from "@wythe/domain/reports"
import { eq, sql } from "drizzle-orm"
import pLimit from "p-limit"

import { getVariantKey } from "../attachments/files"
import { listAttachmentsById } from "../attachments/service"
import { getCompany } from "../companies/service"
import type { Config } from "../config"
import { runInCompany } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import type { Dependencies } from "../dependencies"
import type { Letterhead } from "../pdf/letterhead"
import { readStoredFile } from "../storage/file-storage"
import { signUrl } from "../storage/signed-urls"
import { createStorageKey, deleteStoredFiles, writeStoredFiles } from "../storage/stored-files"
import { reportPdfRenderers } from "./pdf/renderers"
import { getReport } from "./read-service"
import { type ReportRow, reports } from "./tables"

const CONCURRENT_READ_COUNT = 8

/** Returns the print rendition of each photo in `attachmentIds` that exists, by its id. */
export async function readPrintJpegs(
  { database, storage }: Dependencies,
  companyId: string,
  attachmentIds: readonly string[],
): Promise<Map<string, Buffer>> {
  const photos = await runInCompany(database, companyId, (context) =>
    listAttachmentsById(context, attachmentIds),
  )
  const entries = await pLimit(CONCURRENT_READ_COUNT).map(
    photos,
    async ({ id, storageKey }) =>
      [id, await readStoredFile(storage, getVariantKey(storageKey, "print"))] as const,
  )
  return new Map(entries)
}

export async function readLetterhead(
  dependencies: Dependencies,
  companyId: string,
): Promise<{ letterhead: Letterhead; timeZone: string }> {
  const company = await runInCompany(dependencies.database, companyId, getCompany)
  const logoIds = company.logoAttachmentId === null ? [] : [company.logoAttachmentId]
  const [logoJpeg = null] = (await readPrintJpegs(dependencies, companyId, logoIds)).values()
  return {
    timeZone: company.timeZone,
    letterhead: {
      name: company.name,
      phone: company.phone ?? "",
      email: company.email ?? "",
      address: company.address ?? "",
      licenseNumber: company.licenseNumber ?? "",
      logoJpeg,
    },
  }
}

/** Another server may build the same PDF at once. The first to be recorded is kept, and its key returned. */
async function buildReportPdf(dependencies: Dependencies, report: ReportRow): Promise<string> {
  const { database, storage } = dependencies
  const { companyId, id, content, sourceType } = report
  const pdf = await reportPdfRenderers[sourceType](
    {
      report,
      ...(await readLetterhead(dependencies, companyId)),
      photoJpegs: await readPrintJpegs(dependencies, companyId, listReportPhotoIds(content)),
    },
    (work) => runInCompany(database, companyId, work),
  )

  const newKey = createStorageKey(companyId, "reports")
  await writeStoredFiles(storage, { [newKey]: pdf })
  const rows = await runInCompany(database, companyId, ({ transaction }) =>
    transaction
      .update(reports)
      .set({ pdfStorageKey: sql`coalesce(${reports.pdfStorageKey}, ${newKey})` })
      .where(eq(reports.id, id))
      .returning({ pdfStorageKey: sql<string>`${reports.pdfStorageKey}` }),
  )
  const { pdfStorageKey } = getOnlyRow(rows)
  if (pdfStorageKey !== newKey) await deleteStoredFiles(storage, [newKey])
  return pdfStorageKey
}

/** A download straight after Complete waits for the job's build instead of repeating it. */
const runningBuilds = new Map<string, Promise<string>>()

/** Returns the report with its stored PDF, which it builds if there is none. */
export async function ensureReportPdf(
  dependencies: Dependencies,
  companyId: string,
  reportId: string,
): Promise<ReportRow & { pdfStorageKey: string }> {
  const report = await runInCompany(dependencies.database, companyId, (context) =>
    getReport(context, reportId),
  )
  if (report.pdfStorageKey !== null) return { ...report, pdfStorageKey: report.pdfStorageKey }

  const buildKey = `${companyId}/${reportId}`
  const build =
    runningBuilds.get(buildKey) ??
    buildReportPdf(dependencies, report).finally(() => runningBuilds.delete(buildKey))
  runningBuilds.set(buildKey, build)
  return { ...report, pdfStorageKey: await build }
}

export function getReportFilePath(reportId: string): string {
  return `/api/files/reports/${reportId}`
}

type ReportLink = { companyId: string; reportId: string; expiresAt: Date }

/** An absolute URL of the PDF, for use outside the app. */
export function createReportLink(
  config: Config,
  { companyId, reportId, expiresAt }: ReportLink,
): string {
  return config.PUBLIC_URL + signUrl(config, getReportFilePath(reportId), companyId, expiresAt)
}
