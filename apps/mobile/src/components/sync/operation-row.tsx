import { formatByteCount } from "@wythe/domain/attachments"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useAttachmentImage } from "../../hooks/sync/use-attachment-image"
import { useStore, useSyncEngine } from "../../hooks/sync/use-sync-engine"
import type { Operation } from "../../sync/outbox/operation"
import type { Transfer } from "../../sync/outbox/sender"
import { Icon, type IconName, IconTile, ProgressBar, Text } from "../ui"
import { FailureActions } from "./failure-actions"
import { RejectionActions } from "./rejection-actions"

const THUMBNAIL_STYLE = { width: "100%", height: "100%" } as const

function describeProgress({ file }: Operation, { sentRatio, failureMessage }: Transfer): string {
  if (failureMessage) return `Trying again soon. ${failureMessage}`
  if (!file || sentRatio === undefined) return "pending sync"
  return `${formatByteCount(Math.round(file.byteCount * sentRatio))} of ${formatByteCount(file.byteCount)}`
}

export function OperationRow({ operation }: { operation: Operation }): ReactElement {
  const engine = useSyncEngine()
  const transfer = useStore(engine.transfers)[operation.id] ?? {}
  const { definition, payload, rejection, file } = operation
  const description = definition.describe(payload, engine)

  if (rejection) {
    return (
      <View className="border-border flex-row gap-3 border-b px-4 py-3">
        <IconTile icon="alert-circle" tone="destructive" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{description.title}</Text>
          <Text variant="secondary" color="destructive">
            Rejected: {rejection.message}
          </Text>
          {description.text ? (
            <Text variant="secondary" numberOfLines={3}>
              {description.text}
            </Text>
          ) : null}
          <RejectionActions operation={operation} description={description} />
        </View>
      </View>
    )
  }

  return (
    <View className="border-border flex-row items-center gap-3 border-b px-4 py-3">
      {file?.mimeType.startsWith("image/") ? (
        <Thumbnail attachmentId={operation.subjectId} />
      ) : (
        <IconTile icon={description.icon as IconName} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {description.title}
        </Text>
        <Text variant="secondary">{describeProgress(operation, transfer)}</Text>
        {transfer.sentRatio !== undefined && (
          <ProgressBar
            fraction={transfer.sentRatio}
            accessibilityLabel={`Uploading ${description.title}`}
            className="mt-1"
          />
        )}
        {transfer.failureMessage ? (
          <FailureActions operation={operation} text={description.text} />
        ) : null}
      </View>
      {transfer.sentRatio === undefined && <Icon name="clock" color="muted-foreground" />}
    </View>
  )
}

function Thumbnail({ attachmentId }: { attachmentId: string }): ReactElement {
  const { uri } = useAttachmentImage(attachmentId, "thumbnail")
  return (
    <View className="bg-muted size-11 overflow-hidden rounded-md">
      <Image source={uri} alt="" style={THUMBNAIL_STYLE} />
    </View>
  )
}
