import {
  buildScanReportContent,
  getFinishBlocker,
  MAX_SCAN_FINDING_COUNT,
  type ScanFindingFields,
} from "@wythe/domain/scans"
import { eq } from "drizzle-orm"

import { listAttachments } from "../attachments/service"
import type { CompanyContext } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError } from "../errors/api-error"
import type { Completion } from "../inspections/schemas"
import { createReport } from "../reports/create-service"
import { getReport } from "../reports/read-service"
import type { Report } from "../reports/schemas"
import { getScanDetail, lockScan } from "./read-service"
import type { StoredScanFinding } from "./schemas"
import { scanFindings, scans } from "./tables"

async function requireSectionPhotos(
  context: CompanyContext,
  scanId: string,
  { sectionId, photos }: ScanFindingFields,
): Promise<void> {
  const scanPhotos = await listAttachments(context, "scan", [scanId])
  const areInSection = photos.every(({ attachmentId }) =>
    scanPhotos.some(({ id, groupId }) => id === attachmentId && groupId === sectionId),
  )
  if (!areInSection) throw new ApiError("scan_photo_not_in_section")
}

/** Confirms, edits or dismisses a finding by replacing its fields, or adds the inspector's own. */
export async function saveScanFinding(
  context: CompanyContext,
  scanId: string,
  findingId: string,
  fields: ScanFindingFields,
): Promise<StoredScanFinding> {
  const { transaction } = context
  const scan = await lockScan(context, scanId)
  if (scan.reportId !== null) throw new ApiError("scan_finished")
  if (scan.status !== "done") throw new ApiError("scan_not_analyzed")
  await requireSectionPhotos(context, scanId, fields)

  const rows = await transaction
    .insert(scanFindings)
    .values({ ...fields, scanId, id: findingId })
    .onConflictDoUpdate({
      target: [scanFindings.companyId, scanFindings.scanId, scanFindings.id],
      set: fields,
    })
    .returning()
  const findingCount = await transaction.$count(scanFindings, eq(scanFindings.scanId, scanId))
  if (findingCount > MAX_SCAN_FINDING_COUNT) {
    throw new ApiError(
      "scan_limit_reached",
      `A scan holds up to ${MAX_SCAN_FINDING_COUNT} findings.`,
    )
  }
  context.markChanged("scan", scanId)
  return getOnlyRow(rows)
}

/** Locks the scan and stores the report of its confirmed findings. A repeat returns the first report. */
export async function finishScan(
  context: CompanyContext,
  id: string,
  { reportId, summary }: Completion,
): Promise<Report> {
  const { status, propertyId, reportId: firstReportId } = await lockScan(context, id)
  if (firstReportId !== null) return getReport(context, firstReportId)
  if (status !== "done") throw new ApiError("scan_not_analyzed")

  const scan = await getScanDetail(context, id)
  const blocker = getFinishBlocker(scan)
  if (blocker !== null) throw new ApiError("scan_incomplete", blocker)

  context.markChanged("scan", id)
  const report = await createReport(context, {
    id: reportId,
    propertyId,
    sourceType: "scan",
    sourceId: id,
    content: buildScanReportContent(scan, summary),
  })
  await context.transaction
    .update(scans)
    .set({ reportId, completedAt: context.occurredAt })
    .where(eq(scans.id, id))
  return report
}
