import type { ReactElement } from "react"
import { View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { PhotoThumbnail } from "../photos/photo-thumbnail"
import { cn, Icon, PressableScale } from "../ui"

type SelectablePhotoProps = {
  attachmentId: string
  index: number
  selectionMode: "single" | "multiple"
  isSelected: boolean
  onPress: () => void
}

export function SelectablePhoto({
  attachmentId,
  index,
  selectionMode,
  isSelected,
  onPress,
}: SelectablePhotoProps): ReactElement {
  return (
    <PressableScale
      role={selectionMode === "single" ? "radio" : "checkbox"}
      aria-checked={isSelected}
      aria-label={`Photo ${index + 1}`}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      className={cn(
        "rounded-lg border-2 p-0.5",
        isSelected ? "border-primary" : "border-transparent",
      )}
    >
      <PhotoThumbnail photo={{ attachmentId }} className="size-18" />
      <View
        className={cn(
          "absolute top-1.5 left-1.5 size-6 items-center justify-center rounded-full border-2 border-background",
          isSelected ? "bg-primary" : "bg-scrim",
        )}
      >
        {isSelected && <Icon name="check" size={14} color="primary-foreground" />}
      </View>
    </PressableScale>
  )
}
