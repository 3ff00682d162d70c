import { getAttachmentKind, getAttachmentRefusal } from "@wythe/domain/attachments"
import { useEffect, useEffectEvent, useState } from "react"

import { getErrorMessage } from "../../api/errors"
import { useServices } from "../../services/context"
import { playSuccessHaptic } from "../../services/haptics"
import type { PickedFile } from "../../services/picked-file"

export type AddPhotosOptions = {
  /** The id of the record that receives the photos. */
  targetId: string
  /** How many more photos the record accepts. Unlimited when absent. */
  remainingCount?: number
  /** Receives only accepted files. A rejection is shown to the user. */
  onAdd: (files: PickedFile[]) => Promise<unknown>
}

export type AddPhotosProblem = { kind: "cameraDenied" } | { kind: "notAdded"; messages: string[] }

export type AddPhotosControls = {
  takePhoto: () => void
  pickPhotos: () => void
  busySource: "camera" | "library" | null
  problem: AddPhotosProblem | null
}

const PICKER_FAILURE_MESSAGE =
  "The camera or photo library couldn’t give Wythe that photo. Try again."

function getPhotoRefusal(file: PickedFile): string | null {
  const isImage =
    getAttachmentKind(file.fileName) === "photo" || /^image\/hei[cf]/.test(file.mimeType)
  return isImage
    ? getAttachmentRefusal(file)
    : `"${file.fileName}" isn't a photo. Use a JPEG, PNG or WebP.`
}

export function useAddPhotos({
  targetId,
  remainingCount,
  onAdd,
}: AddPhotosOptions): AddPhotosControls {
  const { photoPicker } = useServices()
  const [busySource, setBusySource] = useState<AddPhotosControls["busySource"]>(null)
  const [problem, setProblem] = useState<AddPhotosProblem | null>(null)

  async function addFiles(files: PickedFile[]): Promise<void> {
    const photos = files.filter((file) => getPhotoRefusal(file) === null)
    const acceptedPhotos = photos.slice(0, remainingCount)
    const messages = files.flatMap((file) => getPhotoRefusal(file) ?? [])
    if (acceptedPhotos.length < photos.length) {
      messages.push(
        `Only ${acceptedPhotos.length} of these ${photos.length} photos fit under the photo limit.`,
      )
    }
    if (acceptedPhotos.length > 0) {
      await onAdd(acceptedPhotos).then(playSuccessHaptic, (error: unknown) =>
        messages.push(getErrorMessage(error)),
      )
    }
    if (messages.length > 0) setProblem({ kind: "notAdded", messages })
  }

  function showPickerFailure(): void {
    setProblem({ kind: "notAdded", messages: [PICKER_FAILURE_MESSAGE] })
  }

  async function readCamera(): Promise<PickedFile[]> {
    const result = await photoPicker.takePhoto({ targetId })
    if (result.status === "granted") return result.files
    setProblem({ kind: "cameraDenied" })
    return []
  }

  function addFrom(source: "camera" | "library", selection: Promise<PickedFile[]>): void {
    setProblem(null)
    setBusySource(source)
    void selection.then(addFiles, showPickerFailure).finally(() => setBusySource(null))
  }

  const recoverPhotos = useEffectEvent((recoveredTargetId: string) => {
    void photoPicker.recoverPhotos(recoveredTargetId).then(addFiles, showPickerFailure)
  })
  useEffect(() => recoverPhotos(targetId), [targetId])

  return {
    takePhoto: () => addFrom("camera", readCamera()),
    pickPhotos: () =>
      addFrom("library", photoPicker.pickPhotos({ targetId, selectionLimit: remainingCount })),
    busySource,
    problem,
  }
}
