import {
  formatMeasurement,
  parseMeasurement,
  proposeResult,
  type QaFieldChange,
  type QaItem,
  type QaResult,
} from "@wythe/domain/qa"
import { useState } from "react"

import { useDraft } from "../sync/use-stored-value"
import { createEditRequest, useSaveEdits } from "./use-qa-edits"
import type { QaWorkspace } from "./use-qa-workspace"

type ItemEditor = {
  note: string
  setNote: (note: string) => void
  measurementText: string
  setMeasurementText: (text: string) => void
  isMeasurementInvalid: boolean
  /** What a newly entered measurement calls for, or null when that is already the answer. */
  proposedResult: QaResult | null
  /** Stores the fields that the user changed, and `result` when it is given. */
  save: (result?: QaResult | null) => Promise<void>
}

export function useItemEditor(
  { record, responses, canEdit }: QaWorkspace,
  item: QaItem,
): ItemEditor {
  const saveEdits = useSaveEdits(record.id)
  // Each is null until the user types, so that an untouched field never overwrites another device's.
  const [typedNote, setNote, clearNote] = useDraft<string | null>(
    `qa-note:${record.id}:${item.code}`,
    null,
  )
  const [typedMeasurement, setMeasurementText] = useState<string | null>(null)
  const { result = null, note = "", measurement = null } = responses.get(item.code) ?? {}
  const { measure } = item

  const parsed =
    measure && typedMeasurement?.trim() ? parseMeasurement(typedMeasurement, measure) : undefined
  const proposedResult = measure && parsed?.isValid ? proposeResult(parsed.value, measure) : null

  function listChanges(newResult: QaResult | null | undefined): QaFieldChange[] {
    const changes: QaFieldChange[] = []
    if (typedNote !== null && typedNote.trim() !== note)
      changes.push({ field: "note", value: typedNote.trim() })
    if (typedMeasurement !== null && parsed?.isValid !== false) {
      const value = parsed?.value ?? null
      if (value !== measurement) changes.push({ field: "measurement", value })
    }
    if (newResult !== undefined && newResult !== result)
      changes.push({ field: "result", value: newResult })
    return changes
  }

  return {
    note: typedNote ?? note,
    setNote,
    measurementText:
      typedMeasurement ??
      (measure && measurement !== null ? formatMeasurement(measurement, measure) : ""),
    setMeasurementText,
    isMeasurementInvalid: parsed?.isValid === false,
    proposedResult: proposedResult === result ? null : proposedResult,
    async save(newResult) {
      if (!canEdit) return
      await saveEdits(
        listChanges(newResult).map((change) => createEditRequest(responses, item.code, change)),
      )
      clearNote()
    },
  }
}
