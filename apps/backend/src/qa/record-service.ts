import { calculateQaCounts, createPresetEdits, type QaEvent } from "@wythe/domain/qa"
import { eq } from "drizzle-orm"

import { deleteAttachments } from "../attachments/service"
import { currentTime } from "../db/columns"
import { type CompanyContext, getAuthorship } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { getProperty, touchProperty } from "../properties/service"
import {
  getQaRecord,
  getQaRecordDetail,
  listEdits,
  lockQaRecord,
  readExhibits,
  requireOpen,
} from "./read-service"
import type { NewQaRecord } from "./schemas"
import type { QaRecord } from "./summaries"
import { qaEdits, qaEvents, type QaRecordRow, qaRecords } from "./tables"

/** Writes `changes` to the locked `record`, and tells devices. */
export async function updateQaRecord(
  context: CompanyContext,
  record: QaRecord,
  changes: Partial<QaRecordRow>,
): Promise<QaRecord> {
  await context.transaction
    .update(qaRecords)
    .set({ ...changes, updatedAt: currentTime })
    .where(eq(qaRecords.id, record.id))
  context.markChanged("qaRecord", record.id)
  return getQaRecord(context, record.id)
}

export async function addEvent(
  context: CompanyContext,
  record: QaRecord,
  kind: QaEvent["kind"],
  body: string,
): Promise<void> {
  await context.transaction.insert(qaEvents).values({
    ...getAuthorship(context),
    recordId: record.id,
    kind,
    body,
    revision: record.revision,
  })
  context.markChanged("qaRecord", record.id)
}

/** Call after changing what an approval covers, other than answers. `body` goes in the history. */
export async function recordContentChange(
  context: CompanyContext,
  record: QaRecord,
  body: string,
): Promise<QaRecord> {
  const counts = calculateQaCounts({
    templateVersion: record.templateVersion,
    edits: await listEdits(context, record.id),
    ...(await readExhibits(context, record.id)),
  })
  const revision = record.revision + 1
  const updatedRecord = await updateQaRecord(context, record, { ...counts, revision })
  await addEvent(context, updatedRecord, "content", body)
  return updatedRecord
}

/** A known `id` creates nothing, and returns that record. */
export async function createQaRecord(
  context: CompanyContext,
  newRecord: NewQaRecord,
): Promise<QaRecord> {
  const { transaction } = context
  const { id, templateVersion } = newRecord
  const { id: propertyId } = await getProperty(context, newRecord.propertyId)
  const authorship = getAuthorship(context)
  const edits = createPresetEdits(newRecord, authorship)
  const counts = calculateQaCounts({ templateVersion, edits, discrepancies: [], resolutions: [] })

  const { rowCount } = await transaction
    .insert(qaRecords)
    .values({ ...newRecord, ...counts, ...authorship, propertyId, updatedAt: context.occurredAt })
    .onConflictDoNothing()
  const record = await getQaRecord(context, id)
  if (rowCount === 0) return record

  if (edits.length > 0)
    await transaction.insert(qaEdits).values(edits.map((edit) => ({ ...edit, recordId: id })))
  await addEvent(context, record, "status", "Record created")
  await touchProperty(context, propertyId)
  return record
}

export async function renameQaRecord(
  context: CompanyContext,
  id: string,
  projectName: string,
): Promise<QaRecord> {
  const record = await lockQaRecord(context, id)
  if (projectName === record.projectName) return record
  requireOpen(record)
  await updateQaRecord(context, record, { projectName })
  return recordContentChange(context, record, `Renamed from "${record.projectName}"`)
}

/** For a record that was started by mistake. */
export async function deleteQaRecord(context: CompanyContext, id: string): Promise<{ id: string }> {
  await lockQaRecord(context, id)
  const { approvals, discrepancies } = await getQaRecordDetail(context, id)
  if (approvals.length > 0 || discrepancies.length > 0) {
    throw new ApiError(
      "qa_evidence_locked",
      "A QA record with an Exhibit A entry or an approval can't be deleted.",
    )
  }
  await deleteAttachments(context, { ownerType: "qaRecord", ownerId: id })
  await context.transaction.delete(qaRecords).where(eq(qaRecords.id, id))
  context.markChanged("qaRecord", id)
  return { id }
}
