import { MAX_QA_PHOTO_COUNT } from "@wythe/domain/qa"
import { Image } from "expo-image"
import { type ReactElement, type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useAppNavigation } from "../../navigation/hooks"
import { playSuccessHaptic } from "../../services/haptics"
import type { PickedFile } from "../../services/picked-file"
import type { QaRecord } from "../../sync/entities/qa-record"
import { AddPhotoButtons } from "../photos/add-photo-buttons"
import { Banner, Button, FormScreen, IconButton, Text, useDiscardGuard } from "../ui"

type ExhibitFormProps<Fields> = {
  record: QaRecord
  title: string
  subtitle: string
  /** Identifies this form to the camera, so that a photo survives the system ending the app. */
  photoTargetId: string
  isDirty: boolean
  /** react-hook-form's `handleSubmit`. */
  handleSubmit: (onValid: (fields: Fields) => Promise<void>) => () => Promise<unknown>
  onSave: (fields: Fields, files: PickedFile[]) => Promise<unknown>
  children: ReactNode
}

/** The screen of a new or edited exhibit entry: its fields, its photos and Save. */
export function ExhibitForm<Fields>({
  record,
  photoTargetId,
  isDirty,
  handleSubmit,
  onSave,
  children,
  ...headerProps
}: ExhibitFormProps<Fields>): ReactElement {
  const navigation = useAppNavigation()
  const [files, setFiles] = useState<PickedFile[]>([])
  const [isSaving, setIsSaving] = useState(false)
  const [error, setError] = useState<string>()
  const { allowLeaving } = useDiscardGuard(isDirty || files.length > 0)

  async function saveEntry(fields: Fields): Promise<void> {
    setIsSaving(true)
    try {
      await onSave(fields, files)
    } catch (saveError) {
      setError(getErrorMessage(saveError))
      setIsSaving(false)
      return
    }
    playSuccessHaptic()
    allowLeaving()
    navigation.goBack()
  }

  const footer = (
    <>
      {error ? <Banner tone="destructive" title={error} /> : null}
      <Button label="Save entry" isBusy={isSaving} onPress={() => void handleSubmit(saveEntry)()} />
    </>
  )
  return (
    <FormScreen {...headerProps} leading="close" footer={footer}>
      {children}
      <View className="gap-2">
        <Text variant="label">Photos</Text>
        {files.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {files.map((file, index) => (
              <View
                key={`${index}:${file.uri}`}
                className="size-28 items-end overflow-hidden rounded-md bg-muted"
              >
                <Image
                  source={{ uri: file.uri }}
                  accessibilityLabel={`Photo ${index + 1}`}
                  contentFit="cover"
                  style={StyleSheet.absoluteFill}
                />
                <IconButton
                  icon="x"
                  variant="secondary"
                  accessibilityLabel={`Remove photo ${index + 1}`}
                  onPress={() => setFiles(files.filter((other) => other !== file))}
                />
              </View>
            ))}
          </View>
        )}
        <AddPhotoButtons
          targetId={photoTargetId}
          remainingCount={MAX_QA_PHOTO_COUNT - record.photos.length - files.length}
          onAdd={async (newFiles) => setFiles((current) => [...current, ...newFiles])}
        />
      </View>
    </FormScreen>
  )
}
