import { describePhotoLimit, getSubmitBlocker } from "@wythe/domain/scans"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ProgressBar, Text } from "../ui"

type PhotoCounterProps = { photoCount: number; scanPhotoLimit: number }

export function PhotoCounter({ photoCount, scanPhotoLimit }: PhotoCounterProps): ReactElement {
  const isFull = photoCount >= scanPhotoLimit
  return (
    <View className="gap-2 border-b border-border px-4 pt-1 pb-3">
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" color={isFull ? "warning" : undefined} className="flex-1">
          {isFull
            ? (getSubmitBlocker(photoCount, scanPhotoLimit) ?? describePhotoLimit(scanPhotoLimit))
            : "Photos in this scan"}
        </Text>
        <Text variant="strong" aria-live="polite">{`${photoCount}/${scanPhotoLimit}`}</Text>
      </View>
      <ProgressBar
        fraction={photoCount / scanPhotoLimit}
        color={isFull ? "warning" : "primary"}
        accessibilityLabel="Photos used"
      />
    </View>
  )
}
