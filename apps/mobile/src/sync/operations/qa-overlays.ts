import { type Authored, getTimeAfter } from "@wythe/domain/qa"

import type { QaRecord } from "../entities/qa-record"
import { type Overlay, type OverlayContext, overlayDetail, overlaySummary } from "./define"

/** The server refuses every change to a closed record, so none is shown on one. */
export function overlayOpenRecord(
  recordId: string,
  getChanges: (record: QaRecord) => Partial<QaRecord>,
): Overlay[] {
  return [
    overlaySummary("qaRecord", recordId, (summary) =>
      summary?.status === "open" ? { ...summary, hasLocalChanges: true } : summary,
    ),
    overlayDetail("qaRecord", recordId, (record) =>
      record?.status === "open" ? { ...record, ...getChanges(record) } : record,
    ),
  ]
}

export function getAuthorship({ author, editedAt }: OverlayContext): Omit<Authored, "id"> {
  return { createdBy: author.id, createdByName: author.name, createdAt: editedAt }
}

/**
 * Returns the entries of `newEntries` that `record` lacks, as the server would store them. They are
 * timed after everything in the record, so that a slow clock cannot hide the user's own change.
 */
export function listPendingEntries<Entry extends { id: string }>(
  record: QaRecord,
  newEntries: readonly Entry[],
  context: OverlayContext,
): (Entry & Authored)[] {
  const entries = [...record.edits, ...record.discrepancies, ...record.resolutions]
  const knownIds = new Set(entries.map(({ id }) => id))
  let latestTime = entries.reduce(
    (time, { createdAt }) => (createdAt > time ? createdAt : time),
    record.createdAt,
  )
  return newEntries
    .filter(({ id }) => !knownIds.has(id))
    .map((entry) => {
      latestTime = getTimeAfter(context.editedAt, latestTime)
      return { ...entry, ...getAuthorship(context), createdAt: latestTime }
    })
}
