import type { Finding } from "@wythe/domain/inspections"

import { createId } from "../../services/ids"
import type { PickedFile } from "../../services/picked-file"
import type { Inspection } from "../../sync/entities/inspection"
import {
  completeInspection,
  createInspection,
  deleteFinding,
  deleteInspection,
  deleteInspectionPhoto,
  saveFinding,
  uploadInspectionPhoto,
} from "../../sync/operations/inspection"
import { useSyncEngine } from "../sync/use-sync-engine"

/** Each action resolves once the outbox has stored it, and rejects when it could not. */
export type InspectionActions = {
  saveFindings: (findings: readonly Finding[]) => Promise<unknown>
  removeFinding: (finding: Finding) => Promise<unknown>
  addPhotos: (finding: Finding, files: PickedFile[]) => Promise<unknown>
  removePhoto: (finding: Finding, photoId: string) => Promise<unknown>
  completeDraft: (summary: string) => Promise<unknown>
  deleteDraft: () => Promise<unknown>
}

export function listPhotoIdsOfFinding(inspection: Inspection, findingId: string): string[] {
  return inspection.photos.filter((photo) => photo.groupId === findingId).map((photo) => photo.id)
}

/** Returns a function that starts a draft and resolves to its id. */
export function useCreateInspection(): (propertyId: string) => Promise<string> {
  const { outbox } = useSyncEngine()
  return async (propertyId) => {
    const inspectionId = createId()
    await outbox.enqueue([createInspection.build({ inspectionId, propertyId })])
    return inspectionId
  }
}

export function useInspectionActions(inspection: Inspection): InspectionActions {
  const { outbox } = useSyncEngine()
  const target = { inspectionId: inspection.id, propertyId: inspection.propertyId }

  async function removePhoto({ assembly }: Finding, photoId: string): Promise<void> {
    if (await outbox.discardUnsent(photoId)) return
    await outbox.enqueue([deleteInspectionPhoto.build({ ...target, id: photoId, assembly })])
  }

  return {
    saveFindings: (findings) =>
      outbox.enqueue(findings.map((finding) => saveFinding.build({ ...target, finding }))),

    async removeFinding(finding) {
      // The server deletes a finding's photos, but not one whose upload arrives afterwards.
      for (const photoId of listPhotoIdsOfFinding(inspection, finding.id))
        await removePhoto(finding, photoId)
      await outbox.enqueue([
        deleteFinding.build({ ...target, findingId: finding.id, assembly: finding.assembly }),
      ])
    },

    addPhotos: ({ id: findingId, assembly }, files) =>
      outbox.enqueue(
        files.map((file) =>
          uploadInspectionPhoto.build({ ...target, id: createId(), findingId, assembly }, file),
        ),
      ),

    removePhoto,

    completeDraft: (summary) =>
      outbox.enqueue([completeInspection.build({ ...target, reportId: createId(), summary })]),

    async deleteDraft() {
      if (await outbox.discardUnsent(inspection.id)) return
      for (const photo of inspection.photos) await outbox.discardUnsent(photo.id)
      await outbox.enqueue([deleteInspection.build(target)])
    },
  }
}
