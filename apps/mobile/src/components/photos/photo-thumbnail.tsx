import { Image } from "expo-image"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"

import { useAttachmentImage } from "../../hooks/sync/use-attachment-image"
import { useSyncState, useUploadProgress } from "../../hooks/sync/use-outbox"
import { cn, Icon, PressableScale, ProgressBar } from "../ui"
import type { Photo, Size } from "./photo"
import { PhotoOutlines } from "./photo-outlines"

type PhotoThumbnailProps = {
  photo: Photo
  /** Without it the thumbnail is decorative, for use inside a pressable row. */
  action?: { accessibilityLabel: string; onPress: () => void }
  /** "display" is for a photo as wide as the screen. */
  variant?: "thumbnail" | "display"
  /** Sets the size. */
  className?: string
}

export function PhotoThumbnail({
  photo,
  action,
  variant = "thumbnail",
  className = "size-22",
}: PhotoThumbnailProps): ReactElement {
  const { uri, error } = useAttachmentImage(photo.attachmentId, variant)
  const [imageSize, setImageSize] = useState<Size>()
  const [unreadableUri, setUnreadableUri] = useState<string>()
  const isUnavailable = uri ? uri === unreadableUri : Boolean(error)

  const frame = (
    <View
      className={cn("bg-muted items-center justify-center overflow-hidden rounded-md", className)}
    >
      {uri && !isUnavailable && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit="cover"
          // useAttachmentImage caches the bytes per account.
          cachePolicy="memory"
          recyclingKey={photo.attachmentId}
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setImageSize(source)}
          onError={() => setUnreadableUri(uri)}
        />
      )}
      {isUnavailable && (
        <View role="img" accessible aria-label="Photo not available">
          <Icon name={{ material: "image-off-outline" }} size={24} color="muted-foreground" />
        </View>
      )}
      {imageSize && photo.outlines && (
        <PhotoOutlines outlines={photo.outlines} imageSize={imageSize} />
      )}
      <UploadStatus attachmentId={photo.attachmentId} />
    </View>
  )
  if (!action) return frame
  return (
    <PressableScale aria-label={action.accessibilityLabel} onPress={() => action.onPress()}>
      {frame}
    </PressableScale>
  )
}

function UploadStatus({ attachmentId }: { attachmentId: string }): ReactElement | null {
  const { status } = useSyncState(attachmentId)
  const progress = useUploadProgress(attachmentId)
  if (status === "synced") return null
  if (progress !== null) {
    return (
      <ProgressBar
        fraction={progress}
        accessibilityLabel="Uploading photo"
        className="absolute inset-x-2 bottom-2"
      />
    )
  }
  const isRejected = status === "rejected"
  return (
    <View
      role="img"
      accessible
      aria-label={isRejected ? "Photo rejected" : "Photo pending sync"}
      className={cn(
        "absolute right-1 bottom-1 size-6 items-center justify-center rounded-full",
        isRejected ? "bg-destructive" : "bg-background",
      )}
    >
      <Icon
        name={isRejected ? "alert-circle" : "upload-cloud"}
        size={14}
        color={isRejected ? "primary-foreground" : "foreground"}
      />
    </View>
  )
}
