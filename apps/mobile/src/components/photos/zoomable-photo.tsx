import { Image } from "expo-image"
import { type ReactElement, type RefObject, useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import {
  fitContainer,
  type PanGestureEvent,
  ResumableZoom,
  type ResumableZoomRefType,
} from "react-native-zoom-toolkit"

import { getErrorMessage } from "../../api/errors"
import { useAttachmentImage } from "../../hooks/sync/use-attachment-image"
import { Banner, ErrorState, Spinner } from "../ui"
import type { Photo, Size } from "./photo"
import { PhotoOutlines } from "./photo-outlines"

const MAX_SCALE = 8
const MAX_SWIPE_SCALE = 1.05
const SWIPE_DISTANCE = 60

type ZoomablePhotoProps = {
  photo: Photo
  areOutlinesShown: boolean
  zoomRef: RefObject<ResumableZoomRefType | null>
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void
}

/** Shows the thumbnail, which is usually cached, until the original has arrived. */
export function ZoomablePhoto({
  photo,
  areOutlinesShown,
  zoomRef,
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const thumbnail = useAttachmentImage(photo.attachmentId, "thumbnail")
  const original = useAttachmentImage(photo.attachmentId, "original")
  const windowSize = useWindowDimensions()
  const [containerSize, setContainerSize] = useState<Size>(windowSize)
  const [imageSize, setImageSize] = useState<Size>()
  const uri = original.uri ?? thumbnail.uri

  function handlePanEnd({ translationX }: PanGestureEvent): void {
    const isZoomed = (zoomRef.current?.getState().scale ?? 1) > MAX_SWIPE_SCALE
    if (!isZoomed && Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(-Math.sign(translationX))
  }

  if (!uri && original.error) {
    return (
      <ErrorState
        title="This photo didn’t load"
        message={getErrorMessage(original.error)}
        onRetry={original.retry}
      />
    )
  }
  const { width, height } = imageSize
    ? fitContainer(imageSize.width / imageSize.height, containerSize)
    : containerSize
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setContainerSize(event.nativeEvent.layout)}
    >
      <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE} onPanEnd={handlePanEnd}>
        <View style={{ width, height }} className="pointer-events-none">
          {uri && (
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={original.uri ? "Full-resolution photo" : "Photo preview"}
              contentFit="contain"
              cachePolicy="none"
              // Downscaling to the unzoomed view would discard the detail that zooming reveals.
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
              onLoad={({ source }) => setImageSize(source)}
            />
          )}
          {areOutlinesShown && imageSize && photo.outlines && (
            <PhotoOutlines outlines={photo.outlines} imageSize={imageSize} />
          )}
        </View>
      </ResumableZoom>
      {!original.uri && (
        <View className="absolute inset-x-4 top-2 items-center">
          {original.error ? (
            <Banner
              tone="warning"
              title="Showing a small preview"
              message={getErrorMessage(original.error)}
              actionLabel="Retry"
              onPress={original.retry}
              className="w-full max-w-md"
            />
          ) : (
            <Spinner />
          )}
        </View>
      )}
    </View>
  )
}
