import { listSectionPhotoIds, type ScanSection } from "@wythe/domain/scans"

import { createId } from "../../services/ids"
import type { PickedFile } from "../../services/picked-file"
import type { Scan } from "../../sync/entities/scan"
import {
  deleteScanPhoto,
  deleteScanSection,
  moveScanPhoto,
  saveScanSection,
  submitScan,
  uploadScanPhoto,
} from "../../sync/operations/scan-draft"
import { useSyncEngine } from "../sync/use-sync-engine"

/** Each action resolves once the outbox has stored it, and rejects when it could not. */
export type DraftActions = {
  saveSection: (section: ScanSection) => Promise<unknown>
  removeSection: (section: ScanSection) => Promise<unknown>
  addPhotos: (section: ScanSection, files: PickedFile[]) => Promise<unknown>
  movePhotos: (photoIds: string[], section: ScanSection) => Promise<unknown>
  removePhoto: (photoId: string) => Promise<unknown>
  submitDraft: () => Promise<unknown>
}

export function useDraftActions(scan: Scan): DraftActions {
  const { outbox } = useSyncEngine()
  const scanId = scan.id

  async function removePhoto(id: string): Promise<void> {
    if (await outbox.discardUnsent(id)) return
    await outbox.enqueue([deleteScanPhoto.build({ scanId, id })])
  }

  return {
    saveSection: (section) => outbox.enqueue([saveScanSection.build({ scanId, section })]),

    async removeSection(section) {
      for (const photoId of listSectionPhotoIds(scan, section.id)) await removePhoto(photoId)
      await outbox.enqueue([deleteScanSection.build({ scanId, section })])
    },

    addPhotos: (section, files) =>
      outbox.enqueue(
        files.map((file) => uploadScanPhoto.build({ scanId, section, id: createId() }, file)),
      ),

    movePhotos: (photoIds, section) =>
      outbox.enqueue(photoIds.map((id) => moveScanPhoto.build({ scanId, section, id }))),

    removePhoto,

    async submitDraft() {
      // A rejected submit would hold this one back.
      for (const { id, type, record } of outbox.operations.get()) {
        if (record.id === scanId && type === submitScan.type) await outbox.discard(id)
      }
      await outbox.enqueue([submitScan.build({ scanId, previousSubmittedAt: scan.submittedAt })])
    },
  }
}
