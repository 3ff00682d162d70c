import { isWithinLimit } from "@wythe/domain/limits"
import {
  calculateQaCounts,
  getTimeAfter,
  MEASUREMENT_RANGES,
  mergeEdits,
  type QaEdit,
} from "@wythe/domain/qa"

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { correctEditTime } from "../http/replay-headers"
import {
  getChecklistItem,
  listEdits,
  lockQaRecord,
  readExhibits,
  requireOpen,
} from "./read-service"
import { updateQaRecord } from "./record-service"
import type { NewQaEdit } from "./schemas"
import type { QaRecord } from "./summaries"
import { qaEdits } from "./tables"

function validateEdit(record: QaRecord, { itemCode, change }: NewQaEdit): void {
  const { measure } = getChecklistItem(record, itemCode)
  if (change.field !== "measurement" || change.value === null) return
  if (!measure) throw new ApiError("validation_failed", `${itemCode} takes no measurement.`)
  if (!isWithinLimit(change.value, MEASUREMENT_RANGES[measure.unit]))
    throw new ApiError("validation_failed", `The measurement of ${itemCode} is out of range.`)
}

function hasWinningEdit(edits: QaEdit[], candidates: QaEdit[]): boolean {
  const responses = mergeEdits(edits)
  return candidates.some(
    (edit) => responses.get(edit.itemCode)?.winningEdits[edit.change.field] === edit,
  )
}

/**
 * Appends `newEdits` to the record's history, and ignores those it already has. `sentAt` is the
 * device's time of sending, against which each `editedAt` is corrected.
 */
export async function addEdits(
  context: CompanyContext,
  recordId: string,
  newEdits: NewQaEdit[],
  sentAt?: string,
): Promise<QaRecord> {
  const receivedAtMs = Date.now()
  const record = await lockQaRecord(context, recordId)
  const editsById = new Map<string, QaEdit>(
    (await listEdits(context, recordId)).map((edit) => [edit.id, edit]),
  )

  const addedEdits: QaEdit[] = []
  for (const newEdit of newEdits) {
    const { id, itemCode, change, editedAt } = newEdit
    if (editsById.has(id)) continue
    validateEdit(record, newEdit)
    const replacedEdit = editsById.get(newEdit.replacedEditId ?? "")
    const correctedTime =
      editedAt && sentAt ? correctEditTime(editedAt, sentAt, receivedAtMs) : context.occurredAt
    const edit = {
      ...getAuthorship(context),
      id,
      itemCode,
      change,
      replacedEditId: replacedEdit?.id ?? null,
      // Correction is off by each request's latency, which could put an edit before the one it replaces.
      createdAt: getTimeAfter(correctedTime, replacedEdit?.createdAt),
      revision: record.revision,
    }
    editsById.set(id, edit)
    addedEdits.push(edit)
  }
  if (addedEdits.length === 0) return record
  requireOpen(record)

  const edits = [...editsById.values()]
  // A late edit that loses changes only the history, so the approvals still cover the record.
  const revision = record.revision + (hasWinningEdit(edits, addedEdits) ? 1 : 0)
  await context.transaction
    .insert(qaEdits)
    .values(addedEdits.map((edit) => ({ ...edit, recordId, revision })))
  const counts = calculateQaCounts({ ...record, edits, ...(await readExhibits(context, recordId)) })
  return updateQaRecord(context, record, { ...counts, revision })
}
