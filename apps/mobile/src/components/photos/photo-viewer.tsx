import { StatusBar } from "expo-status-bar"
import { type ReactElement, useRef, useState } from "react"
import { View } from "react-native"
import type { ResumableZoomRefType } from "react-native-zoom-toolkit"
import { ScopedTheme } from "uniwind"

import { useSyncState } from "../../hooks/sync/use-outbox"
import {
  Banner,
  IconButton,
  type IconButtonProps,
  Overlay,
  SwitchRow,
  Text,
  useConfirm,
} from "../ui"
import { useWindowInsets } from "../ui/window-insets"
import type { Photo } from "./photo"
import { ZoomablePhoto } from "./zoomable-photo"

const ZOOM_STEP = 2

export type PhotoViewerProps = {
  photos: readonly Photo[]
  initialIndex: number
  onClose: () => void
  /** Adds a Remove button. The viewer asks for confirmation, closes, and then calls this. */
  onRemove?: (attachmentId: string) => void
}

/** The full-resolution viewer. It is open while mounted, and dark in both themes. */
export function PhotoViewer({
  photos,
  initialIndex,
  onClose,
  onRemove,
}: PhotoViewerProps): ReactElement | null {
  const insets = useWindowInsets()
  const confirm = useConfirm()
  const zoomRef = useRef<ResumableZoomRefType>(null)
  const [requestedIndex, setRequestedIndex] = useState(initialIndex)
  const [areOutlinesShown, setAreOutlinesShown] = useState(true)

  // Another device can remove photos while the viewer is open.
  const index = Math.min(requestedIndex, photos.length - 1)
  const photo = photos[index]
  if (!photo) return null

  function moveIndex(step: number): void {
    if (photos[index + step]) setRequestedIndex(index + step)
  }

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor)
  }

  async function confirmRemoval(attachmentId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: "Remove this photo?",
      message: "This can’t be undone.",
      confirmLabel: "Remove",
      isDestructive: true,
    })
    if (!isConfirmed) return
    onClose()
    onRemove?.(attachmentId)
  }

  return (
    <Overlay accessibilityLabel="Photo viewer" onRequestClose={onClose}>
      <StatusBar style="light" />
      <ScopedTheme theme="dark">
        <View
          className="bg-background flex-1"
          style={{
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <View className="min-h-16 flex-row items-center px-1.5">
            <IconButton icon="x" accessibilityLabel="Close photo" onPress={onClose} />
            <Text
              variant="title"
              headingLevel={1}
              aria-live="polite"
              className="flex-1 text-center"
            >
              {`Photo ${index + 1} of ${photos.length}`}
            </Text>
            {onRemove ? (
              <IconButton
                icon="trash-2"
                accessibilityLabel="Remove photo"
                onPress={() => void confirmRemoval(photo.attachmentId)}
              />
            ) : (
              <View className="size-12" />
            )}
          </View>
          <ZoomablePhoto
            key={photo.attachmentId}
            photo={photo}
            areOutlinesShown={areOutlinesShown}
            zoomRef={zoomRef}
            onSwipe={moveIndex}
          />
          <View className="w-full max-w-md gap-3 self-center p-4">
            <UploadRejection attachmentId={photo.attachmentId} />
            {photo.caption ? (
              <Text numberOfLines={2} className="text-center">
                {photo.caption}
              </Text>
            ) : null}
            {photo.outlines?.length ? (
              <SwitchRow
                label="Show outline"
                value={areOutlinesShown}
                onChange={setAreOutlinesShown}
                className="px-0"
              />
            ) : null}
            <View className="flex-row items-center gap-3">
              <ViewerButton
                icon="chevron-left"
                accessibilityLabel="Previous photo"
                disabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <View className="flex-1 flex-row justify-center gap-3">
                <ViewerButton
                  icon="zoom-out"
                  accessibilityLabel="Zoom out"
                  onPress={() => multiplyScale(1 / ZOOM_STEP)}
                />
                <ViewerButton
                  icon="zoom-in"
                  accessibilityLabel="Zoom in"
                  onPress={() => multiplyScale(ZOOM_STEP)}
                />
              </View>
              <ViewerButton
                icon="chevron-right"
                accessibilityLabel="Next photo"
                disabled={index === photos.length - 1}
                onPress={() => moveIndex(1)}
              />
            </View>
          </View>
        </View>
      </ScopedTheme>
    </Overlay>
  )
}

function ViewerButton(props: IconButtonProps): ReactElement {
  return <IconButton variant="secondary" className="size-14" {...props} />
}

function UploadRejection({ attachmentId }: { attachmentId: string }): ReactElement | null {
  const syncState = useSyncState(attachmentId)
  if (syncState.status !== "rejected") return null
  return (
    <Banner tone="destructive" title="This photo wasn’t uploaded" message={syncState.message} />
  )
}
