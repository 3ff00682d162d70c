import { getQaTemplate, mergeEdits, type QaContent, type QaItem } from "@wythe/domain/qa"
import { and, eq } from "drizzle-orm"

import { listAttachments } from "../attachments/service"
import { users } from "../auth/tables"
import type { CompanyContext } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import type { QaRecordDetail, QaResponseRow } from "./schemas"
import { listQaRecordsById, type QaRecord } from "./summaries"
import {
  qaApprovals,
  qaDiscrepancies,
  qaEdits,
  qaEvents,
  qaRecords,
  qaResolutions,
  qaReviewers,
  qaSnapshots,
} from "./tables"

export async function getQaRecord(context: CompanyContext, id: string): Promise<QaRecord> {
  return requireRow(await listQaRecordsById(context, [id]), "QA record")
}

/** Holds the record's row until the transaction ends. Every write starts here, so none can race a close. */
export async function lockQaRecord(context: CompanyContext, id: string): Promise<QaRecord> {
  await context.transaction
    .select({ id: qaRecords.id })
    .from(qaRecords)
    .where(eq(qaRecords.id, id))
    .for("no key update")
  return getQaRecord(context, id)
}

export function requireOpen(record: QaRecord): void {
  if (record.status === "closed") throw new ApiError("qa_record_closed")
}

export function getChecklistItem(record: QaRecord, itemCode: string): QaItem {
  const item = getQaTemplate(record.templateVersion).itemsByCode.get(itemCode)
  if (!item) throw new ApiError("validation_failed", `The checklist has no item "${itemCode}".`)
  return item
}

export function listEdits(
  { transaction }: CompanyContext,
  recordId: string,
): Promise<QaRecordDetail["edits"]> {
  return transaction.select().from(qaEdits).where(eq(qaEdits.recordId, recordId))
}

export async function readExhibits(
  { transaction }: CompanyContext,
  recordId: string,
): Promise<Pick<QaRecordDetail, "discrepancies" | "resolutions">> {
  return {
    discrepancies: await transaction
      .select()
      .from(qaDiscrepancies)
      .where(eq(qaDiscrepancies.recordId, recordId)),
    resolutions: await transaction
      .select()
      .from(qaResolutions)
      .where(eq(qaResolutions.recordId, recordId)),
  }
}

export async function getQaRecordDetail(
  context: CompanyContext,
  id: string,
): Promise<QaRecordDetail> {
  const { transaction } = context
  // The revision is read first, so it never claims more than the content that is read after it.
  const record = await getQaRecord(context, id)
  const photos = await listAttachments(context, "qaRecord", [id])
  return {
    ...record,
    edits: await listEdits(context, id),
    ...(await readExhibits(context, id)),
    photos: photos.map((photo) => ({ id: photo.id, groupId: photo.groupId })),
    approvals: await transaction.select().from(qaApprovals).where(eq(qaApprovals.recordId, id)),
    events: await transaction.select().from(qaEvents).where(eq(qaEvents.recordId, id)),
    reviewers: await transaction
      .select({ id: users.id, name: users.name })
      .from(qaReviewers)
      .innerJoin(users, and(eq(users.id, qaReviewers.userId), eq(users.role, "reviewer")))
      .where(eq(qaReviewers.recordId, id))
      .orderBy(users.name),
    reports: await transaction
      .select({ id: qaSnapshots.reportId, createdAt: qaSnapshots.createdAt })
      .from(qaSnapshots)
      .where(eq(qaSnapshots.recordId, id))
      .orderBy(qaSnapshots.createdAt),
  }
}

/** The current response of each item that has one, in checklist order. */
export function listResponseRows({
  templateVersion,
  edits,
}: Pick<QaContent, "templateVersion" | "edits">): QaResponseRow[] {
  const responses = mergeEdits(edits)
  return getQaTemplate(templateVersion)
    .items.flatMap((item) => responses.get(item.code) ?? [])
    .map(({ itemCode, result, note, measurement, latestEdit }) => ({
      itemCode,
      result,
      note,
      measurement,
      updatedBy: latestEdit.createdBy,
      updatedByName: latestEdit.createdByName,
      updatedAt: latestEdit.createdAt,
    }))
}
