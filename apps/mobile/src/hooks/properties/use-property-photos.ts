import { createId } from "../../services/ids"
import type { PickedFile } from "../../services/picked-file"
import { deletePropertyPhoto, uploadPropertyPhoto } from "../../sync/operations/property-photo"
import { useSyncEngine } from "../sync/use-sync-engine"

type PropertyPhotoMutations = {
  addPhotos: (files: PickedFile[]) => Promise<void>
  removePhoto: (attachmentId: string) => Promise<void>
}

export function usePropertyPhotos(propertyId: string): PropertyPhotoMutations {
  const { outbox } = useSyncEngine()
  return {
    async addPhotos(files) {
      await outbox.enqueue(
        files.map((file) => uploadPropertyPhoto.build({ id: createId(), propertyId }, file)),
      )
    },
    async removePhoto(id) {
      if (!(await outbox.discardUnsent(id)))
        await outbox.enqueue([deletePropertyPhoto.build({ id, propertyId })])
    },
  }
}
