import { formatMeasurement } from "./measure"
import {
  compareByTime,
  QA_RESULT_LABELS,
  type QaEdit,
  type QaFieldChange,
  type QaResult,
  sortByTime,
} from "./record"
import type { QaItem } from "./template"

export type QaResponse = {
  itemCode: string
  result: QaResult | null
  note: string
  measurement: number | null
  /** The edit that set each field. */
  winningEdits: Partial<Record<QaFieldChange["field"], QaEdit>>
  latestEdit: QaEdit
}

/** By item code. An item that was never edited is absent. */
export type QaResponses = ReadonlyMap<string, QaResponse>

/** The latest edit of each field wins, whatever the order of `edits`. */
export function mergeEdits(edits: readonly QaEdit[]): QaResponses {
  const responses = new Map<string, QaResponse>()
  for (const edit of sortByTime(edits)) {
    const { itemCode, change } = edit
    const response = responses.get(itemCode) ?? {
      itemCode,
      result: null,
      note: "",
      measurement: null,
      winningEdits: {},
      latestEdit: edit,
    }
    if (change.field === "result") response.result = change.value
    else if (change.field === "note") response.note = change.value
    else response.measurement = change.value
    response.winningEdits[change.field] = edit
    response.latestEdit = edit
    responses.set(itemCode, response)
  }
  return responses
}

/** Lists the edits that lost to a different value from an author who had not seen them. */
export function listOverriddenEdits(
  edits: readonly QaEdit[],
  responses: QaResponses = mergeEdits(edits),
): QaEdit[] {
  const seenEditIds = new Set(edits.map((edit) => edit.replacedEditId))
  return edits
    .filter(({ id, itemCode, change }) => {
      const winner = responses.get(itemCode)?.winningEdits[change.field]
      return !seenEditIds.has(id) && winner?.change.value !== change.value
    })
    .sort(compareByTime)
}

/** Returns, for example, "Fail" or "Measured ⅞ in.". */
export function describeFieldChange(change: QaFieldChange, item: QaItem): string {
  if (change.field === "result")
    return change.value === null ? "Answer cleared" : QA_RESULT_LABELS[change.value]
  if (change.field === "note") return change.value === "" ? "Note removed" : `Note: ${change.value}`
  return change.value === null || !item.measure
    ? "Measurement removed"
    : `Measured ${formatMeasurement(change.value, item.measure)}`
}
