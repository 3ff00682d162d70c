import type { ScanSection } from "@wythe/domain/scans"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { ListRow, ListSection } from "../ui"
import { SelectablePhoto } from "./selectable-photo"

type MovePhotosFormProps = {
  photoIds: string[]
  targetSections: ScanSection[]
  onMove: (photoIds: string[], section: ScanSection) => void
}

export function MovePhotosForm({
  photoIds,
  targetSections,
  onMove,
}: MovePhotosFormProps): ReactElement {
  const [selectedIds, setSelectedIds] = useState(photoIds.length === 1 ? photoIds : [])

  function togglePhoto(photoId: string): void {
    setSelectedIds(
      selectedIds.includes(photoId)
        ? selectedIds.filter((id) => id !== photoId)
        : [...selectedIds, photoId],
    )
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2 px-4 pt-1">
        {photoIds.map((photoId, index) => (
          <SelectablePhoto
            key={photoId}
            selectionMode="multiple"
            attachmentId={photoId}
            index={index}
            isSelected={selectedIds.includes(photoId)}
            onPress={() => togglePhoto(photoId)}
          />
        ))}
      </View>
      <ListSection title="Move to">
        {targetSections.map((section) => (
          <ListRow
            key={section.id}
            icon="corner-down-right"
            title={section.name}
            accessibilityLabel={`Move to ${section.name}`}
            disabledReason={selectedIds.length === 0 ? "Select photos first" : undefined}
            onPress={() => onMove(selectedIds, section)}
          />
        ))}
      </ListSection>
    </>
  )
}
