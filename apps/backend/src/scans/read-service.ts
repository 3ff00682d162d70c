import { isScanEditable, type ScanSection } from "@wythe/domain/scans"
import { eq } from "drizzle-orm"

import { listAttachments } from "../attachments/service"
import type { CompanyContext } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import type { ScanDetail } from "./schemas"
import { scanFindings, scanPhotoAnalyses, type ScanRow, scans, scanSections } from "./tables"

/** Every write holds this lock, so the limits and unique names hold under concurrent requests. */
export async function lockScan({ transaction }: CompanyContext, id: string): Promise<ScanRow> {
  return requireRow(
    await transaction.select().from(scans).where(eq(scans.id, id)).for("update"),
    "scan",
  )
}

export async function lockEditableScan(context: CompanyContext, id: string): Promise<ScanRow> {
  const scan = await lockScan(context, id)
  if (!isScanEditable(scan.status)) throw new ApiError("scan_submitted")
  return scan
}

export function listSections(
  { transaction }: CompanyContext,
  scanId: string,
): Promise<ScanSection[]> {
  return transaction
    .select()
    .from(scanSections)
    .where(eq(scanSections.scanId, scanId))
    .orderBy(scanSections.sortOrder)
}

export async function requireSection(
  context: CompanyContext,
  scanId: string,
  sectionId: string | null,
): Promise<void> {
  const sections = await listSections(context, scanId)
  if (!sections.some(({ id }) => id === sectionId)) throw new ApiError("scan_section_missing")
}

export async function getScanDetail(context: CompanyContext, id: string): Promise<ScanDetail> {
  const { transaction } = context
  // The status is read first: a scan that reads as done then has all of its results.
  const scan = requireRow(await transaction.select().from(scans).where(eq(scans.id, id)), "scan")
  const sections = await listSections(context, id)
  const photos = await listAttachments(context, "scan", [id])
  const analyses = await transaction
    .select()
    .from(scanPhotoAnalyses)
    .where(eq(scanPhotoAnalyses.scanId, id))
  const findings = await transaction
    .select()
    .from(scanFindings)
    .where(eq(scanFindings.scanId, id))
    .orderBy(scanFindings.sortOrder)
  return {
    ...scan,
    sections,
    findings,
    photos: photos.map((photo) => ({
      ...photo,
      sectionId: photo.groupId,
      analysis: analyses.find(({ attachmentId }) => attachmentId === photo.id) ?? null,
    })),
  }
}
