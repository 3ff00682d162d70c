import { formatByteCount } from "@wythe/domain/attachments"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useAttachmentFile } from "../../hooks/lead-attachments/use-attachment-file"
import {
  type Attachment,
  useRemoveAttachment,
} from "../../hooks/lead-attachments/use-lead-attachments"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useSyncState, useUploadProgress } from "../../hooks/sync/use-outbox"
import { SyncState } from "../sync/sync-state"
import {
  Banner,
  Button,
  formatDay,
  IconTile,
  joinDetails,
  ListRow,
  ProgressBar,
  Sheet,
  useConfirm,
} from "../ui"
import { AudioPlayer } from "./audio-player"

type AttachmentProps = { attachment: Attachment }

/** A document or recording. A tap opens its sheet. */
export function FileRow({ attachment }: AttachmentProps): ReactElement {
  const { id, kind, fileName, byteCount, createdAt, createdByName } = attachment
  const isSynced = useSyncState(id).status === "synced"
  const [isOpen, setIsOpen] = useState(false)
  const subtitle = joinDetails(formatByteCount(byteCount), formatDay(createdAt), createdByName)
  return (
    <>
      <ListRow
        leading={<IconTile icon={kind === "audio" ? "play" : "file-text"} />}
        title={fileName}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      >
        {isSynced ? null : <UploadStatus attachment={attachment} />}
      </ListRow>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fileName}
        subtitle={subtitle}
        contentClassName="gap-2 px-4"
      >
        {kind === "audio" && <AudioPlayer attachmentId={id} />}
        <FileActions attachment={attachment} />
      </Sheet>
    </>
  )
}

function UploadStatus({ attachment: { id, fileName } }: AttachmentProps): ReactElement {
  const progress = useUploadProgress(id)
  if (progress === null) return <SyncState id={id} />
  return (
    <ProgressBar
      fraction={progress}
      accessibilityLabel={`Uploading ${fileName}`}
      className="py-2"
    />
  )
}

function FileActions({ attachment }: AttachmentProps): ReactElement {
  const { unavailableReason, openFile, shareFile } = useAttachmentFile(attachment)
  const removeAttachment = useRemoveAttachment()
  const confirm = useConfirm()
  const showError = useErrorToast()
  const error = openFile.error ?? shareFile.error

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Remove this file?",
      message: `${attachment.fileName} is removed from the lead for everyone.`,
      confirmLabel: "Remove file",
      isDestructive: true,
    })
    if (isConfirmed) await removeAttachment(attachment)
  }

  return (
    <>
      {error && <Banner tone="destructive" title={getErrorMessage(error)} />}
      {attachment.kind === "document" && (
        <Button
          label="Open"
          icon="external-link"
          isBusy={openFile.isPending}
          disabledReason={unavailableReason}
          onPress={openFile.mutate}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label="Share"
          icon="share"
          variant="secondary"
          className="flex-1"
          isBusy={shareFile.isPending}
          disabledReason={unavailableReason}
          onPress={shareFile.mutate}
        />
        <Button
          label="Remove"
          icon="trash-2"
          variant="secondary"
          className="flex-1"
          onPress={() => void confirmRemoval().catch(showError)}
        />
      </View>
    </>
  )
}
