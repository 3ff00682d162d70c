import type { QaFieldChange, QaResponses } from "@wythe/domain/qa"
import { useCallback } from "react"

import { createId } from "../../services/ids"
import { addQaEdits, type NewQaEdit } from "../../sync/operations/qa"
import { useSyncEngine } from "../sync/use-sync-engine"

export type EditRequest = Omit<NewQaEdit, "id" | "editedAt">

export function createEditRequest(
  responses: QaResponses,
  itemCode: string,
  change: QaFieldChange,
): EditRequest {
  const replacedEditId = responses.get(itemCode)?.winningEdits[change.field]?.id ?? null
  return { itemCode, change, replacedEditId }
}

/** Returns a function of stable identity that stores edits in the outbox, and resolves to them. */
export function useSaveEdits(recordId: string): (requests: EditRequest[]) => Promise<NewQaEdit[]> {
  const { outbox } = useSyncEngine()
  return useCallback(
    async (requests) => {
      const editedAt = new Date().toISOString()
      const edits = requests.map((request) => ({ ...request, id: createId(), editedAt }))
      if (edits.length > 0) await outbox.enqueue([addQaEdits.build({ recordId, edits })])
      return edits
    },
    [outbox, recordId],
  )
}
