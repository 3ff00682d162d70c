import type { DiscrepancyFields, ResolutionFields } from "@wythe/domain/qa"

import { createId } from "../../services/ids"
import type { PickedFile } from "../../services/picked-file"
import type { OperationInput } from "../../sync/operations/define"
import {
  addDiscrepancy,
  addResolution,
  deleteQaPhoto,
  editDiscrepancy,
  uploadQaPhoto,
} from "../../sync/operations/qa"
import { useSyncEngine } from "../sync/use-sync-engine"
import type { QaEntry } from "./use-qa-workspace"

/** Each action resolves once the outbox has stored it, and rejects when it could not. */
type ExhibitActions = {
  saveDiscrepancy: (
    editedEntry: QaEntry | undefined,
    fields: DiscrepancyFields,
    files: PickedFile[],
  ) => Promise<unknown>
  logResolution: (
    discrepancyId: string,
    fields: ResolutionFields,
    files: PickedFile[],
  ) => Promise<unknown>
  addPhotos: (entryId: string, files: PickedFile[]) => Promise<unknown>
  removePhoto: (photoId: string) => Promise<void>
}

export function useExhibitActions(recordId: string, itemCode: string): ExhibitActions {
  const { outbox } = useSyncEngine()
  const target = { recordId, itemCode }

  function buildUploads(groupId: string, files: PickedFile[]): OperationInput[] {
    return files.map((file) => uploadQaPhoto.build({ ...target, id: createId(), groupId }, file))
  }

  return {
    saveDiscrepancy(editedEntry, fields, files) {
      const id = editedEntry?.id ?? createId()
      const payload = { ...target, ...fields, id, replacedVersion: editedEntry?.version ?? 0 }
      const operation = editedEntry ? editDiscrepancy : addDiscrepancy
      return outbox.enqueue([operation.build(payload), ...buildUploads(id, files)])
    },
    logResolution(discrepancyId, fields, files) {
      const id = createId()
      const resolution = addResolution.build({ ...target, ...fields, id, discrepancyId })
      return outbox.enqueue([resolution, ...buildUploads(id, files)])
    },
    addPhotos: (entryId, files) => outbox.enqueue(buildUploads(entryId, files)),
    async removePhoto(id) {
      if (await outbox.discardUnsent(id)) return
      await outbox.enqueue([deleteQaPhoto.build({ ...target, id })])
    },
  }
}
