import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Icon, Text } from "../ui"
import type { Photo } from "./photo"
import { PhotoThumbnail } from "./photo-thumbnail"
import { PhotoViewer } from "./photo-viewer"

type PhotoStackProps = {
  photos: readonly Photo[]
  /** What the photos show, for screen readers: "Photo 1 of 3, <subject>". */
  subject: string
}

/** The first photo and the photo count, to lead a row. A tap opens all of them in the viewer. */
export function PhotoStack({ photos, subject }: PhotoStackProps): ReactElement | null {
  const [isViewerOpen, setIsViewerOpen] = useState(false)
  const [firstPhoto] = photos
  if (!firstPhoto) return null
  return (
    <View>
      <PhotoThumbnail
        photo={firstPhoto}
        action={{
          accessibilityLabel: `Photo 1 of ${photos.length}, ${subject}`,
          onPress: () => setIsViewerOpen(true),
        }}
      />
      {photos.length > 1 && (
        <View
          aria-hidden
          className="pointer-events-none absolute top-1 left-1 flex-row items-center gap-1 rounded-full bg-background px-1.5"
        >
          <Icon name="image" size={12} />
          <Text
            variant="caption"
            color="foreground"
            maxFontSizeMultiplier={1.3}
            className="font-semibold"
          >
            {photos.length}
          </Text>
        </View>
      )}
      {isViewerOpen && (
        <PhotoViewer photos={photos} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  )
}
