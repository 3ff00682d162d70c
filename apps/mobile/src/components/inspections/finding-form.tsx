import { type Finding, MAX_INSPECTION_PHOTO_COUNT } from "@wythe/domain/inspections"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useFindingEditor } from "../../hooks/inspections/use-finding-editor"
import {
  listPhotoIdsOfFinding,
  useInspectionActions,
} from "../../hooks/inspections/use-inspection-actions"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import type { Inspection } from "../../sync/entities/inspection"
import { AddPhotoButtons } from "../photos/add-photo-buttons"
import { PhotoStrip } from "../photos/photo-strip"
import { Banner, Button, FormScreen, IconButton, Text, useConfirm, useDiscardGuard } from "../ui"
import { FindingFields } from "./finding-fields"
import { RejectionNotice } from "./rejection-notice"

type FindingFormProps = { inspection: Inspection; finding: Finding; onClose: () => void }

export function FindingForm({ inspection, finding, onClose }: FindingFormProps): ReactElement {
  const confirm = useConfirm()
  const showError = useErrorToast()
  const { saveFindings, removeFinding, addPhotos, removePhoto } = useInspectionActions(inspection)
  const { saveError, ...editor } = useFindingEditor(finding, saveFindings)
  const hasUnsavedEdits = saveError !== null || Object.keys(editor.fieldErrors).length > 0
  const { allowLeaving } = useDiscardGuard(hasUnsavedEdits)
  const photos = listPhotoIdsOfFinding(inspection, finding.id).map((attachmentId) => ({
    attachmentId,
  }))

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Remove this condition?",
      message: "Its notes and photos are removed too. This can’t be undone.",
      confirmLabel: "Remove",
      isDestructive: true,
    })
    if (!isConfirmed) return
    allowLeaving()
    onClose()
    await removeFinding(finding)
  }

  return (
    <FormScreen
      title={finding.assembly}
      subtitle={hasUnsavedEdits ? "Not saved" : "Saves as you go"}
      contentClassName="gap-5"
      actions={
        <IconButton
          icon="trash-2"
          accessibilityLabel="Remove condition"
          onPress={() => void confirmRemoval().catch(showError)}
        />
      }
      footer={
        <>
          {saveError ? (
            <Banner
              tone="destructive"
              title={saveError}
              actionLabel="Retry"
              onPress={() => editor.editFields({})}
            />
          ) : null}
          <RejectionNotice id={finding.id} />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <FindingFields
        {...editor}
        photoField={
          <View className="-mx-4 gap-2">
            <Text variant="label" className="px-4">
              Photos
            </Text>
            <PhotoStrip
              photos={photos}
              subject={finding.assembly}
              onRemove={(photoId) => void removePhoto(finding, photoId).catch(showError)}
            />
            <AddPhotoButtons
              targetId={finding.id}
              remainingCount={MAX_INSPECTION_PHOTO_COUNT - inspection.photos.length}
              onAdd={(files) => addPhotos(finding, files)}
              className="px-4"
            />
          </View>
        }
      />
    </FormScreen>
  )
}
