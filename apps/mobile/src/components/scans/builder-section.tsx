import { listSectionPhotoIds, type ScanSection } from "@wythe/domain/scans"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useDraftActions } from "../../hooks/scans/use-draft-actions"
import { useScanBlocker } from "../../hooks/scans/use-scan-blocker"
import type { Scan } from "../../sync/entities/scan"
import { AddPhotoButtons } from "../photos/add-photo-buttons"
import { PhotoStrip } from "../photos/photo-strip"
import { ActionSheet, formatCount, IconButton, Sheet, Text, useConfirm } from "../ui"
import { MovePhotosForm } from "./move-photos-form"
import { ScanSectionHeading } from "./section-heading"

type BuilderSectionProps = {
  scan: Scan
  section: ScanSection
  remainingCount: number
  onRename: () => void
}

export function BuilderSection({
  scan,
  section,
  remainingCount,
  onRename,
}: BuilderSectionProps): ReactElement {
  const confirm = useConfirm()
  const showError = useErrorToast()
  const blocker = useScanBlocker()
  const { addPhotos, movePhotos, removePhoto, removeSection } = useDraftActions(scan)
  const [openSheet, setOpenSheet] = useState<"actions" | "move" | null>(null)
  const photoIds = listSectionPhotoIds(scan, section.id)
  const otherSections = scan.sections.filter(({ id }) => id !== section.id)

  function getMoveBlocker(): string | undefined {
    if (photoIds.length === 0) return "This section has no photos"
    return otherSections.length === 0 ? "Add another section first" : undefined
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      photoIds.length === 0 ||
      (await confirm({
        title: `Remove ${section.name}?`,
        message: `This also removes ${formatCount(photoIds.length, "photo")}, and can’t be undone.`,
        confirmLabel: "Remove",
        isDestructive: true,
      }))
    if (isConfirmed) await removeSection(section)
  }

  return (
    <View className="gap-2 border-b border-border pt-2 pb-4">
      <ScanSectionHeading
        name={section.name}
        photoCount={photoIds.length}
        action={
          <IconButton
            icon="more-vertical"
            accessibilityLabel={`Options for ${section.name}`}
            onPress={() => setOpenSheet("actions")}
          />
        }
      />
      <PhotoStrip
        photos={photoIds.map((attachmentId) => ({ attachmentId, caption: section.name }))}
        subject={section.name}
        onRemove={(photoId) => void removePhoto(photoId).catch(showError)}
      />
      {photoIds.length === 0 && (
        <Text variant="secondary" className="px-4">
          Stand a few feet away, face the masonry, and fill the frame with it.
        </Text>
      )}
      <AddPhotoButtons
        targetId={section.id}
        remainingCount={remainingCount}
        disabledReason={blocker}
        onAdd={(files) => addPhotos(section, files)}
        className="px-4 pt-1"
      />
      <ActionSheet
        isOpen={openSheet === "actions"}
        onClose={() => setOpenSheet(null)}
        title={section.name}
        actions={[
          {
            label: "Move photos",
            icon: "corner-down-right",
            disabledReason: getMoveBlocker(),
            onPress: () => setOpenSheet("move"),
          },
          { label: "Rename", icon: "edit-2", onPress: onRename },
          {
            label: "Remove section",
            icon: "trash-2",
            isDestructive: true,
            onPress: () => void confirmRemoval().catch(showError),
          },
        ]}
      />
      <Sheet
        isOpen={openSheet === "move"}
        onClose={() => setOpenSheet(null)}
        title="Move photos"
        subtitle={`From ${section.name}`}
      >
        <MovePhotosForm
          photoIds={photoIds}
          targetSections={otherSections}
          onMove={(movedIds, targetSection) => {
            setOpenSheet(null)
            void movePhotos(movedIds, targetSection).catch(showError)
          }}
        />
      </Sheet>
    </View>
  )
}
