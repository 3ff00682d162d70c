import { getSectionNameError, MAX_SCAN_SECTION_COUNT, type ScanSection } from "@wythe/domain/scans"
import { and, eq } from "drizzle-orm"

import { deleteAttachments } from "../attachments/service"
import { attachments } from "../attachments/tables"
import { requireScanPhotoLimit } from "../billing/service"
import { type CompanyContext, getAuthorship } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import { getProperty, touchProperty } from "../properties/service"
import {
  getScanDetail,
  listSections,
  lockEditableScan,
  lockScan,
  requireSection,
} from "./read-service"
import type { NewScan, ScanDetail } from "./schemas"
import { scans, scanSections } from "./tables"

/** A repeated `id` returns the existing scan, even when the plan has expired since. */
export async function createScan(
  context: CompanyContext,
  { id, propertyId }: NewScan,
): Promise<ScanDetail> {
  const property = await getProperty(context, propertyId)
  const [scan] = await context.transaction
    .insert(scans)
    .values({ id, propertyId: property.id, ...getAuthorship(context) })
    .onConflictDoNothing()
    .returning()
  if (scan) {
    await requireScanPhotoLimit(context)
    context.markChanged("scan", id)
    await touchProperty(context, property.id)
  }
  return getScanDetail(context, id)
}

/** Deletes a scan that has no report, with its photos. */
export async function deleteScan(context: CompanyContext, id: string): Promise<{ id: string }> {
  const scan = await lockScan(context, id)
  if (scan.reportId !== null) throw new ApiError("scan_finished")
  await deleteAttachments(context, { ownerType: "scan", ownerId: id })
  await context.transaction.delete(scans).where(eq(scans.id, id))
  context.markChanged("scan", id)
  await touchProperty(context, scan.propertyId)
  return { id }
}

/** Creates the section, or replaces its fields. */
export async function saveSection(
  context: CompanyContext,
  scanId: string,
  section: ScanSection,
): Promise<ScanSection> {
  await lockEditableScan(context, scanId)
  const otherSections = (await listSections(context, scanId)).filter(({ id }) => id !== section.id)
  const nameError = getSectionNameError(section, otherSections)
  if (nameError !== null) throw new ApiError("scan_section_name_taken", nameError)
  if (otherSections.length >= MAX_SCAN_SECTION_COUNT) {
    throw new ApiError(
      "scan_limit_reached",
      `A scan holds up to ${MAX_SCAN_SECTION_COUNT} sections.`,
    )
  }
  await context.transaction
    .insert(scanSections)
    .values({ ...section, scanId })
    .onConflictDoUpdate({
      target: [scanSections.companyId, scanSections.scanId, scanSections.id],
      set: { name: section.name, assemblyKind: section.assemblyKind },
    })
  context.markChanged("scan", scanId)
  return section
}

/** Deletes the section and its photos. An unknown `sectionId` is already deleted. */
export async function deleteSection(
  context: CompanyContext,
  scanId: string,
  sectionId: string,
): Promise<{ id: string }> {
  await lockEditableScan(context, scanId)
  await deleteAttachments(context, { ownerType: "scan", ownerId: scanId, groupId: sectionId })
  await context.transaction
    .delete(scanSections)
    .where(and(eq(scanSections.scanId, scanId), eq(scanSections.id, sectionId)))
  context.markChanged("scan", scanId)
  return { id: sectionId }
}

export async function movePhoto(
  context: CompanyContext,
  scanId: string,
  attachmentId: string,
  sectionId: string,
): Promise<{ id: string }> {
  await lockEditableScan(context, scanId)
  await requireSection(context, scanId, sectionId)
  const movedPhotos = await context.transaction
    .update(attachments)
    .set({ groupId: sectionId })
    .where(
      and(
        eq(attachments.id, attachmentId),
        eq(attachments.ownerType, "scan"),
        eq(attachments.ownerId, scanId),
      ),
    )
    .returning({ id: attachments.id })
  context.markChanged("scan", scanId)
  return requireRow(movedPhotos, "photo")
}
