import { listPhotoIds } from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useExhibitActions } from "../../hooks/qa/use-exhibit-actions"
import type { QaEntry, QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { PhotoStrip } from "../photos/photo-strip"

type EntryPhotosProps = {
  workspace: QaWorkspace
  entry: QaEntry
  /** The id of `entry`, or of one of its resolutions. */
  groupId: string
  className?: string
}

export function EntryPhotos({
  workspace: { record, canEdit },
  entry,
  groupId,
  className,
}: EntryPhotosProps): ReactElement | null {
  const { removePhoto } = useExhibitActions(record.id, entry.itemCode)
  const showError = useErrorToast()
  const subject = `Exhibit ${entry.label} · ${entry.itemCode}`
  const photoIds = listPhotoIds(record, groupId)
  if (photoIds.length === 0) return null
  return (
    <View className={className}>
      <PhotoStrip
        subject={subject}
        photos={photoIds.map((attachmentId) => ({
          attachmentId,
          caption: subject,
        }))}
        onRemove={canEdit ? (photoId) => void removePhoto(photoId).catch(showError) : undefined}
      />
    </View>
  )
}
