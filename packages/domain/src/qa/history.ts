import { type Authored, type QaRecordState, sortByTime } from "./record"
import { describeFieldChange } from "./responses"
import { getQaTemplate } from "./template"

export type QaHistoryEntry = Authored & { body: string }

/**
 * Lists the record's events with every edit of a field that was set more than once, oldest first.
 * A field that was set once needs no entry, since the checklist shows it.
 */
export function listHistory(record: QaRecordState): QaHistoryEntry[] {
  const revisedEdits = getQaTemplate(record.templateVersion).items.flatMap((item) => {
    const itemEdits = record.edits.filter((edit) => edit.itemCode === item.code)
    return itemEdits
      .filter((edit) =>
        itemEdits.some((other) => other !== edit && other.change.field === edit.change.field),
      )
      .map((edit) => ({ ...edit, body: `${item.code}: ${describeFieldChange(edit.change, item)}` }))
  })
  return sortByTime<QaHistoryEntry>([...record.events, ...revisedEdits])
}
