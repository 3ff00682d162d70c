import type { ReactElement } from "react"
import { View } from "react-native"
import { ScopedTheme } from "uniwind"

import { Text } from "../ui"
import { PhotoThumbnail } from "./photo-thumbnail"

const PREVIEW_COUNT = 3

/** The first photos of a record and the number of others, for use inside a pressable row. */
export function PhotoPreviewRow({
  photoIds,
}: {
  photoIds: readonly string[]
}): ReactElement | null {
  if (photoIds.length === 0) return null
  const hiddenCount = photoIds.length - PREVIEW_COUNT
  return (
    <View className="flex-row gap-2">
      {photoIds.slice(0, PREVIEW_COUNT).map((attachmentId, index) => (
        <View key={attachmentId} className="max-w-22 flex-1">
          <PhotoThumbnail photo={{ attachmentId }} className="aspect-square w-full" />
          {hiddenCount > 0 && index === PREVIEW_COUNT - 1 && (
            <ScopedTheme theme="dark">
              <View className="bg-scrim absolute inset-0 items-center justify-center rounded-md">
                <Text variant="title">+{hiddenCount + 1}</Text>
              </View>
            </ScopedTheme>
          )}
        </View>
      ))}
    </View>
  )
}
