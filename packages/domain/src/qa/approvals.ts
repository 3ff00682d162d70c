import type { Role } from "../accounts"
import {
  QA_APPROVAL_KINDS,
  type QaApproval,
  type QaApprovalKind,
  type QaRecordState,
  sortByTime,
} from "./record"
import { describeFieldChange, mergeEdits } from "./responses"
import { getQaTemplate } from "./template"

export const QA_APPROVER_ROLES: readonly Role[] = ["admin", "reviewer"]

export const CHANGED_SINCE_APPROVAL_LABEL = "Changed since approval"

/** Renewing an approval adds a new one, so the latest of its kind is the one in force. */
export function findApproval<Approval extends QaApproval>(
  approvals: readonly Approval[],
  kind: QaApprovalKind,
): Approval | undefined {
  return sortByTime(approvals.filter((approval) => approval.kind === kind)).at(-1)
}

export function isApprovalOutdated(approval: QaApproval, record: { revision: number }): boolean {
  return approval.revision < record.revision
}

/** Describes each change to the content that arrived after `revision`. */
export function listChangesSince(record: QaRecordState, revision: number): string[] {
  const responses = mergeEdits(record.edits)
  const earlierResponses = mergeEdits(record.edits.filter((edit) => edit.revision <= revision))
  const answerChanges = getQaTemplate(record.templateVersion).items.flatMap((item) =>
    Object.values(responses.get(item.code)?.winningEdits ?? {})
      .filter((edit) => edit.revision > revision)
      .map(({ change }) => {
        const earlierChange = earlierResponses.get(item.code)?.winningEdits[change.field]?.change
        const text = `${item.code}: ${describeFieldChange(change, item)}`
        if (!earlierChange) return text
        return earlierChange.value === change.value
          ? `${text} (entered again)`
          : `${text} (was ${describeFieldChange(earlierChange, item)})`
      }),
  )
  const exhibitChanges = sortByTime(record.events)
    .filter((event) => event.kind === "content" && event.revision > revision)
    .map((event) => event.body)
  return [...answerChanges, ...exhibitChanges]
}

/** Describes what at least one approval in force does not cover. */
export function listUnapprovedChanges(record: QaRecordState): string[] {
  const revisions = QA_APPROVAL_KINDS.map(
    (kind) => findApproval(record.approvals, kind)?.revision ?? record.revision,
  )
  return listChangesSince(record, Math.min(...revisions))
}
