import { type ReactElement, useState } from "react"
import { FlatList } from "react-native"

import type { Photo } from "./photo"
import { PhotoThumbnail } from "./photo-thumbnail"
import { PhotoViewer, type PhotoViewerProps } from "./photo-viewer"

type PhotoStripProps = Pick<PhotoViewerProps, "photos" | "onRemove"> & {
  /** What the photos show, for screen readers: "Photo 2 of 3, <subject>". */
  subject: string
}

/** A row of thumbnails that scrolls edge to edge, with its own gutter. A tap opens the viewer. */
export function PhotoStrip({ photos, subject, onRemove }: PhotoStripProps): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number | null>(null)
  if (photos.length === 0) {
    if (openIndex !== null) setOpenIndex(null)
    return null
  }
  return (
    <>
      <FlatList<Photo>
        horizontal
        data={photos}
        keyExtractor={(photo) => photo.attachmentId}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        className="grow-0"
        contentContainerClassName="gap-2 px-4"
        renderItem={({ item, index }) => (
          <PhotoThumbnail
            photo={item}
            action={{
              accessibilityLabel: `Photo ${index + 1} of ${photos.length}, ${subject}`,
              onPress: () => setOpenIndex(index),
            }}
          />
        )}
      />
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onRemove={onRemove}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  )
}
