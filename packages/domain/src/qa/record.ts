export const QA_STATUSES = ["open", "closed"] as const
export type QaStatus = (typeof QA_STATUSES)[number]
export const QA_STATUS_LABELS: Record<QaStatus, string> = { open: "Open", closed: "Closed" }

export const QA_RESULTS = ["pass", "fail", "na"] as const
export type QaResult = (typeof QA_RESULTS)[number]
export const QA_RESULT_LABELS: Record<QaResult, string> = { pass: "Pass", fail: "Fail", na: "N/A" }

export const QA_APPROVAL_KINDS = ["qc", "owner"] as const
export type QaApprovalKind = (typeof QA_APPROVAL_KINDS)[number]
export const QA_APPROVAL_LABELS: Record<QaApprovalKind, string> = {
  qc: "QC approval",
  owner: "Owner approval",
}

/** Only a "content" event changes what an approval covers. */
export const QA_EVENT_KINDS = ["content", "status", "reopened"] as const

/** `createdAt` is an ISO 8601 time in UTC on the server's clock, so it sorts as a string. */
export type Authored = {
  id: string
  createdBy: string | null
  createdByName: string | null
  createdAt: string
}

export type QaFieldChange =
  | { field: "result"; value: QaResult | null }
  | { field: "note"; value: string }
  | { field: "measurement"; value: number | null }

/** One change to one field of one item. Edits are never changed or deleted: they are the history. */
export type QaEdit = Authored & {
  itemCode: string
  change: QaFieldChange
  /** The edit whose value the author saw in this field, or null when it was never set. */
  replacedEditId: string | null
  /** The record's revision once this edit had arrived. */
  revision: number
}

/** An Exhibit A entry. */
export type QaDiscrepancy = Authored & {
  itemCode: string
  description: string
  location: string
  correctiveAction: string
}

/** An Exhibit B entry. */
export type QaResolution = Authored & { discrepancyId: string; action: string; resolved: boolean }

export type QaApproval = Authored & { kind: QaApprovalKind; signerName: string; revision: number }

export type QaEvent = Authored & {
  kind: (typeof QA_EVENT_KINDS)[number]
  body: string
  revision: number
}

/** What the rules read of a record. The server and the app each pass their own fuller type. */
export type QaContent = {
  templateVersion: number
  edits: readonly QaEdit[]
  discrepancies: readonly QaDiscrepancy[]
  resolutions: readonly QaResolution[]
}

export type QaRecordState = QaContent & {
  /** Rises with each change to the content. */
  revision: number
  approvals: readonly QaApproval[]
  events: readonly QaEvent[]
}

type Timed = Pick<Authored, "id" | "createdAt">

/** Oldest first. The id breaks a tie, so that every device finds the same order. */
export function compareByTime(first: Timed, second: Timed): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1
  if (first.id === second.id) return 0
  return first.id < second.id ? -1 : 1
}

export function sortByTime<Entry extends Timed>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(compareByTime)
}

/** Returns `time`, moved forward if needed so that it follows `earlierTime`. */
export function getTimeAfter(time: string, earlierTime: string | undefined): string {
  if (earlierTime === undefined || time > earlierTime) return time
  return new Date(Date.parse(earlierTime) + 1).toISOString()
}
