import { findApproval } from "./approvals"
import { listExhibitEntries, listUndocumentedItems } from "./discrepancies"
import { calculateQaProgress, listItemsWithResult } from "./progress"
import {
  QA_APPROVAL_KINDS,
  QA_APPROVAL_LABELS,
  type QaApprovalKind,
  type QaContent,
  type QaRecordState,
} from "./record"
import { mergeEdits } from "./responses"
import { getQaTemplate } from "./template"

export type CloseBlocker = { message: string } & (
  | { kind: "unanswered"; itemCode: string }
  | { kind: "undocumented"; itemCode: string }
  | { kind: "unresolved"; itemCode: string; discrepancyId: string }
  | { kind: "unapproved"; approvalKind: QaApprovalKind }
)

/** Lists what keeps `record` from closing. It can close when the list is empty. */
export function listCloseBlockers(record: QaRecordState): CloseBlocker[] {
  const responses = mergeEdits(record.edits)
  const { items } = getQaTemplate(record.templateVersion)
  const blockers: CloseBlocker[] = []

  const [firstUnanswered, ...otherUnanswered] = listItemsWithResult(items, responses, null)
  if (firstUnanswered) {
    const message =
      otherUnanswered.length === 0
        ? `${firstUnanswered.code} is unanswered`
        : `${otherUnanswered.length + 1} items are unanswered`
    blockers.push({ kind: "unanswered", itemCode: firstUnanswered.code, message })
  }
  for (const { code } of listUndocumentedItems(record, responses)) {
    const message = `${code} needs an Exhibit A entry`
    blockers.push({ kind: "undocumented", itemCode: code, message })
  }
  for (const { id, itemCode, label, status } of listExhibitEntries(record, responses)) {
    if (status === "resolved") continue
    const message =
      status === "failedAgain"
        ? `${itemCode} failed again, so ${label} needs a new resolution`
        : `${label} is not resolved in Exhibit B`
    blockers.push({ kind: "unresolved", itemCode, discrepancyId: id, message })
  }
  for (const approvalKind of QA_APPROVAL_KINDS) {
    if (findApproval(record.approvals, approvalKind)) continue
    const message = `${QA_APPROVAL_LABELS[approvalKind]} is missing`
    blockers.push({ kind: "unapproved", approvalKind, message })
  }
  return blockers
}

export type QaCounts = {
  answeredCount: number
  itemCount: number
  /** Unresolved discrepancies, and failed items that have no Exhibit A entry yet. */
  unresolvedCount: number
}

/** The figures of a record's row in a list. */
export function calculateQaCounts(content: QaContent): QaCounts {
  const responses = mergeEdits(content.edits)
  const unresolvedEntries = listExhibitEntries(content, responses).filter(
    ({ status }) => status !== "resolved",
  )
  return {
    ...calculateQaProgress(getQaTemplate(content.templateVersion).items, responses),
    unresolvedCount: unresolvedEntries.length + listUndocumentedItems(content, responses).length,
  }
}
