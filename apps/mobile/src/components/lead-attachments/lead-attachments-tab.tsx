import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import {
  type Attachment,
  useAddAttachments,
  useRemoveAttachment,
  useRetryUpload,
} from "../../hooks/lead-attachments/use-lead-attachments"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useSyncState } from "../../hooks/sync/use-outbox"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import type { LeadTabProps } from "../leads/lead-tab-props"
import { AddPhotosProblemBanner } from "../photos/add-photo-buttons"
import { PhotoStrip } from "../photos/photo-strip"
import { PartialDetailNotice } from "../records/partial-detail-notice"
import { ActionTile, Banner, EmptyState, formatCount, ListSection, PullToRefresh } from "../ui"
import { FileRow } from "./file-row"

export function LeadAttachmentsTab({ lead, status }: LeadTabProps): ReactElement {
  const engine = useSyncEngine()
  const attachments = [...lead.attachments].reverse()
  const listOfKind = (kind: Attachment["kind"]): Attachment[] =>
    attachments.filter((attachment) => attachment.kind === kind)
  return (
    <>
      <ScrollView
        contentContainerClassName="grow pb-4"
        refreshControl={<PullToRefresh onRefresh={() => engine.syncNow()} />}
      >
        {attachments.map((attachment) => (
          <RejectedUploadBanner key={attachment.id} attachment={attachment} />
        ))}
        <PhotoSection photos={listOfKind("photo")} />
        <FileSection title="Audio" files={listOfKind("audio")} />
        <FileSection title="Documents" files={listOfKind("document")} />
        {attachments.length === 0 && !status.isPartial && (
          <EmptyState
            icon="paperclip"
            title="No attachments yet"
            message="Keep photos, documents and voicemails with this lead."
          />
        )}
        <PartialDetailNotice status={status} />
      </ScrollView>
      <AddAttachmentBar leadId={lead.id} />
    </>
  )
}

function PhotoSection({ photos }: { photos: Attachment[] }): ReactElement | null {
  const removeAttachment = useRemoveAttachment()
  const showError = useErrorToast()
  if (photos.length === 0) return null

  function removePhoto(attachmentId: string): void {
    const photo = photos.find(({ id }) => id === attachmentId)
    if (photo) removeAttachment(photo).catch(showError)
  }

  return (
    <ListSection title={formatCount(photos.length, "photo")}>
      <PhotoStrip
        photos={photos.map(({ id }) => ({ attachmentId: id }))}
        subject="lead"
        onRemove={removePhoto}
      />
    </ListSection>
  )
}

function FileSection({
  title,
  files,
}: {
  title: string
  files: Attachment[]
}): ReactElement | null {
  if (files.length === 0) return null
  return (
    <ListSection title={title} className="pb-0">
      {files.map((file) => (
        <FileRow key={file.id} attachment={file} />
      ))}
    </ListSection>
  )
}

function RejectedUploadBanner({ attachment }: { attachment: Attachment }): ReactElement | null {
  const state = useSyncState(attachment.id)
  const retryUpload = useRetryUpload()
  const showError = useErrorToast()
  if (state.status !== "rejected") return null
  return (
    <Banner
      tone="destructive"
      title={`${attachment.fileName} wasn’t uploaded`}
      message={attachment.kind === "photo" ? state.message : undefined}
      actionLabel="Retry"
      onPress={() => void retryUpload(attachment.id).catch(showError)}
      className="mx-4 mt-3"
    />
  )
}

function AddAttachmentBar({ leadId }: { leadId: string }): ReactElement {
  const { takePhoto, pickPhotos, pickFiles, busySource, problem } = useAddAttachments(leadId)
  return (
    <View className="border-border gap-2 border-t px-4 py-3">
      {problem && (
        <ScrollView className="max-h-40">
          <AddPhotosProblemBanner problem={problem} />
        </ScrollView>
      )}
      <View className="flex-row gap-2">
        <ActionTile
          label="Take photo"
          icon="camera"
          isBusy={busySource === "camera"}
          onPress={takePhoto}
        />
        <ActionTile
          label="From library"
          icon="image"
          isBusy={busySource === "library"}
          onPress={pickPhotos}
        />
        <ActionTile
          label="File or audio"
          icon="paperclip"
          isBusy={busySource === "files"}
          onPress={pickFiles}
        />
      </View>
    </View>
  )
}
