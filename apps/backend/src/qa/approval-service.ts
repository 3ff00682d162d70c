import { randomUUID } from "node:crypto"

import { listCloseBlockers, listUnapprovedChanges, QA_APPROVAL_LABELS } from "@wythe/domain/qa"
import { and, eq } from "drizzle-orm"

import { users } from "../auth/tables"
import { type CompanyContext, getAuthorship } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import { touchProperty } from "../properties/service"
import { createReport } from "../reports/create-service"
import { getQaRecordDetail, lockQaRecord, requireOpen } from "./read-service"
import { addEvent, updateQaRecord } from "./record-service"
import { buildQaReportContent } from "./report-content"
import { type CloseRequest, type NewApproval, qaRecordDetailSchema } from "./schemas"
import type { QaRecord } from "./summaries"
import { qaApprovals, qaReviewers, qaSnapshots } from "./tables"

function requireRevision(record: QaRecord, shownRevision: number): void {
  if (record.revision !== shownRevision) throw new ApiError("qa_revision_stale")
}

/** Records a signature over the revision that the signer was shown. A known `id` adds nothing. */
export async function addApproval(
  context: CompanyContext,
  recordId: string,
  approval: NewApproval,
): Promise<QaRecord> {
  const { transaction } = context
  const record = await lockQaRecord(context, recordId)
  const isThisApproval = and(eq(qaApprovals.recordId, recordId), eq(qaApprovals.id, approval.id))
  if ((await transaction.$count(qaApprovals, isThisApproval)) > 0) return record
  requireOpen(record)
  requireRevision(record, approval.revision)

  await transaction.insert(qaApprovals).values({ ...approval, ...getAuthorship(context), recordId })
  const body = `${QA_APPROVAL_LABELS[approval.kind]} signed by ${approval.signerName}`
  await addEvent(context, record, "status", body)
  return updateQaRecord(context, record, {})
}

export async function setReviewerAssignment(
  context: CompanyContext,
  recordId: string,
  userId: string,
  isAssigned: boolean,
): Promise<QaRecord> {
  const { transaction } = context
  const record = await lockQaRecord(context, recordId)
  const member = requireRow(
    await transaction.select().from(users).where(eq(users.id, userId)),
    "member",
  )
  if (isAssigned && member.role !== "reviewer")
    throw new ApiError("validation_failed", `${member.name} is not a reviewer.`)

  const { rowCount } = isAssigned
    ? await transaction.insert(qaReviewers).values({ recordId, userId }).onConflictDoNothing()
    : await transaction
        .delete(qaReviewers)
        .where(and(eq(qaReviewers.recordId, recordId), eq(qaReviewers.userId, userId)))
  if (rowCount === 0) return record
  const body = `${member.name} ${isAssigned ? "assigned" : "removed"} as a reviewer`
  await addEvent(context, record, "status", body)
  return record
}

/** Checks every condition under the record's lock, then stores the record as a report. */
export async function closeQaRecord(
  context: CompanyContext,
  id: string,
  { revision, areChangesConfirmed }: CloseRequest,
): Promise<QaRecord> {
  const record = await lockQaRecord(context, id)
  if (record.status === "closed") return record
  const detail = await getQaRecordDetail(context, id)
  const blockers = listCloseBlockers(detail).map(({ kind, message }) => ({ path: kind, message }))
  if (blockers[0])
    throw new ApiError("qa_close_blocked", `Not ready to close: ${blockers[0].message}.`, blockers)
  requireRevision(record, revision)
  const hasUnapprovedChanges = listUnapprovedChanges(detail).length > 0
  if (hasUnapprovedChanges && !areChangesConfirmed) throw new ApiError("qa_changes_unconfirmed")

  const reportId = randomUUID()
  const closedAt = context.occurredAt
  const closedRecord = await updateQaRecord(context, record, {
    status: "closed",
    closedAt,
    reportId,
  })
  const body = hasUnapprovedChanges ? "Closed with changes since approval" : "Closed"
  await addEvent(context, record, "status", body)

  const snapshot = qaRecordDetailSchema.parse(await getQaRecordDetail(context, id))
  await context.transaction
    .insert(qaSnapshots)
    .values({ recordId: id, reportId, record: snapshot, createdAt: closedAt })
  await createReport(context, {
    id: reportId,
    propertyId: record.propertyId,
    sourceType: "qa",
    sourceId: id,
    content: buildQaReportContent(snapshot),
  })
  return closedRecord
}

/** The approvals and the earlier reports stay. */
export async function reopenQaRecord(
  context: CompanyContext,
  id: string,
  note: string,
): Promise<QaRecord> {
  const record = await lockQaRecord(context, id)
  if (record.status === "open") return record
  await addEvent(context, record, "reopened", note === "" ? "Reopened" : `Reopened: ${note}`)
  await touchProperty(context, record.propertyId)
  return updateQaRecord(context, record, { status: "open", closedAt: null, reportId: null })
}
