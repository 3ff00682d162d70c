import { randomUUID } from "node:crypto"

import { getSubmitBlocker, listSectionPhotoIds } from "@wythe/domain/scans"
import { and, eq } from "drizzle-orm"

import { listAttachments } from "../attachments/service"
import type { AttachmentRow } from "../attachments/tables"
import { requireScanPhotoLimit } from "../billing/service"
import type { CompanyContext } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { touchProperty } from "../properties/service"
import type { PhotoAnalysis } from "../scan-analysis/types"
import { deleteSection } from "./draft-service"
import { getScanDetail } from "./read-service"
import { scanFindings, scanPhotoAnalyses, scans } from "./tables"

/** One run of the analysis. Retry starts another. */
export type Submission = { scanId: string; submittedAt: string }

/** Returns false when `submission` has ended, or its scan was deleted or submitted again. */
async function lockSubmission(
  { transaction }: CompanyContext,
  { scanId, submittedAt }: Submission,
): Promise<boolean> {
  const rows = await transaction
    .select({ id: scans.id })
    .from(scans)
    .where(
      and(eq(scans.id, scanId), eq(scans.status, "processing"), eq(scans.submittedAt, submittedAt)),
    )
    .for("update")
  return rows.length > 0
}

/** Checks the plan again and drops empty sections. The caller holds the lock of an editable scan. */
export async function startSubmission(
  context: CompanyContext,
  scanId: string,
): Promise<Submission> {
  const scan = await getScanDetail(context, scanId)
  const blocker = getSubmitBlocker(scan.photos.length, await requireScanPhotoLimit(context))
  if (blocker !== null) {
    throw new ApiError(scan.photos.length === 0 ? "scan_incomplete" : "scan_limit_reached", blocker)
  }
  for (const { id } of scan.sections) {
    if (listSectionPhotoIds(scan, id).length === 0) await deleteSection(context, scanId, id)
  }
  const submittedAt = context.occurredAt
  await context.transaction
    .update(scans)
    .set({ status: "processing", submittedAt })
    .where(eq(scans.id, scanId))
  context.markChanged("scan", scanId)
  await touchProperty(context, scan.propertyId)
  return { scanId, submittedAt }
}

/** Leaves out the photos that an interrupted job has already recorded. */
export async function listUnanalyzedPhotos(
  context: CompanyContext,
  submission: Submission,
): Promise<AttachmentRow[]> {
  if (!(await lockSubmission(context, submission))) return []
  const analyses = await context.transaction
    .select()
    .from(scanPhotoAnalyses)
    .where(eq(scanPhotoAnalyses.scanId, submission.scanId))
  const photos = await listAttachments(context, "scan", [submission.scanId])
  return photos.filter(({ id }) => !analyses.some(({ attachmentId }) => attachmentId === id))
}

/** Stores each suggestion as a finding to review. A photo's second analysis is ignored. */
export async function recordPhotoAnalysis(
  context: CompanyContext,
  submission: Submission,
  { id: attachmentId, groupId: sectionId }: Pick<AttachmentRow, "id" | "groupId">,
  { status, message, suggestions }: PhotoAnalysis,
): Promise<void> {
  if (sectionId === null) throw new Error(`scan photo ${attachmentId} has no groupId`)
  if (!(await lockSubmission(context, submission))) return
  const { scanId } = submission
  const insertedRows = await context.transaction
    .insert(scanPhotoAnalyses)
    .values({ scanId, attachmentId, status, message })
    .onConflictDoNothing()
    .returning()
  if (insertedRows.length === 0) return

  for (const { title, severity, location, outline } of suggestions) {
    await context.transaction.insert(scanFindings).values({
      id: randomUUID(),
      scanId,
      sectionId,
      isSuggestion: true,
      reviewStatus: "suggested",
      title,
      severity,
      location,
      photos: [{ attachmentId, outline }],
    })
  }
  context.markChanged("scan", scanId)
}

/** A failed scan keeps its photos, and drops its partial results because they can then be changed. */
export async function endSubmission(
  context: CompanyContext,
  submission: Submission,
  status: "done" | "failed",
): Promise<void> {
  if (!(await lockSubmission(context, submission))) return
  const { transaction } = context
  const { scanId } = submission
  if (status === "failed") {
    await transaction.delete(scanFindings).where(eq(scanFindings.scanId, scanId))
    await transaction.delete(scanPhotoAnalyses).where(eq(scanPhotoAnalyses.scanId, scanId))
  }
  await transaction.update(scans).set({ status }).where(eq(scans.id, scanId))
  context.markChanged("scan", scanId)
}
