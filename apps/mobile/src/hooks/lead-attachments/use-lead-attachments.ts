import {
  ACCEPTED_MIME_TYPES,
  getAttachmentKind,
  getAttachmentRefusal,
} from "@wythe/domain/attachments"
import { useState } from "react"

import { getErrorMessage } from "../../api/errors"
import type { Schemas } from "../../api/types"
import { useServices } from "../../services/context"
import { createId } from "../../services/ids"
import type { PickedFile } from "../../services/picked-file"
import { deleteLeadAttachment, uploadLeadAttachment } from "../../sync/operations/lead-attachment"
import { type AddPhotosControls, useAddPhotos } from "../photos/use-add-photos"
import { useSyncEngine } from "../sync/use-sync-engine"

export type Attachment = Schemas["Attachment"]

export type AddAttachmentControls = Omit<AddPhotosControls, "busySource"> & {
  pickFiles: () => void
  busySource: AddPhotosControls["busySource"] | "files"
}

const PICKABLE_MIME_TYPES = Object.values(ACCEPTED_MIME_TYPES).flat()

/** Queues what the user picks. A file of the wrong type or size is named in `problem` instead. */
export function useAddAttachments(leadId: string): AddAttachmentControls {
  const { outbox } = useSyncEngine()
  const { documentPicker } = useServices()
  const [isPickingFiles, setIsPickingFiles] = useState(false)
  const [fileMessages, setFileMessages] = useState<string[]>([])
  const photoControls = useAddPhotos({ targetId: leadId, onAdd: enqueueUploads })

  function enqueueUploads(files: PickedFile[]): Promise<unknown> {
    const uploads = files.map((file) => {
      const { fileName, mimeType, byteCount } = file
      const kind = getAttachmentKind(fileName) ?? "document"
      return uploadLeadAttachment.build(
        { id: createId(), leadId, kind, fileName, mimeType, byteCount },
        file,
      )
    })
    return outbox.enqueue(uploads)
  }

  async function addFiles(): Promise<void> {
    const files = await documentPicker.pickDocuments({
      mimeTypes: PICKABLE_MIME_TYPES,
      allowsMultiple: true,
    })
    setFileMessages(files.flatMap((file) => getAttachmentRefusal(file) ?? []))
    const acceptedFiles = files.filter((file) => getAttachmentRefusal(file) === null)
    if (acceptedFiles.length > 0) await enqueueUploads(acceptedFiles)
  }

  return {
    takePhoto() {
      setFileMessages([])
      photoControls.takePhoto()
    },
    pickPhotos() {
      setFileMessages([])
      photoControls.pickPhotos()
    },
    pickFiles() {
      setIsPickingFiles(true)
      void addFiles()
        .catch((error: unknown) => setFileMessages([getErrorMessage(error)]))
        .finally(() => setIsPickingFiles(false))
    },
    busySource: isPickingFiles ? "files" : photoControls.busySource,
    problem:
      fileMessages.length > 0
        ? { kind: "notAdded", messages: fileMessages }
        : photoControls.problem,
  }
}

export function useRemoveAttachment(): (attachment: Attachment) => Promise<void> {
  const { outbox } = useSyncEngine()
  return async ({ id, ownerId, fileName }) => {
    if (await outbox.discardUnsent(id)) return
    await outbox.enqueue([deleteLeadAttachment.build({ id, leadId: ownerId, fileName })])
  }
}

export function useRetryUpload(): (attachmentId: string) => Promise<void> {
  const { outbox } = useSyncEngine()
  return (attachmentId) => {
    const operations = outbox.operations.get().filter(({ subjectId }) => subjectId === attachmentId)
    return outbox.retry(operations.map(({ id }) => id))
  }
}
