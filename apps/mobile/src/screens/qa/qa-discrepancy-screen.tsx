import { getEntryTitle, MAX_QA_PHOTO_COUNT } from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { View } from "react-native"

import { AddPhotoButtons } from "../../components/photos/add-photo-buttons"
import { EntryPhotos } from "../../components/qa/entry-photos"
import { EntryStatusBadge } from "../../components/qa/entry-status"
import { QaRecordLoader } from "../../components/qa/qa-record-loader"
import { ResolutionLog } from "../../components/qa/resolution-log"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { SyncState } from "../../components/sync/sync-state"
import {
  BadgeRow,
  Button,
  formatDateTime,
  IconButton,
  joinDetails,
  ListSection,
  ScrollScreen,
  Text,
} from "../../components/ui"
import { useExhibitActions } from "../../hooks/qa/use-exhibit-actions"
import type { QaEntry, QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useAppNavigation } from "../../navigation/hooks"
import type { ScreenProps } from "../../navigation/types"

export function QaDiscrepancyScreen({ route }: ScreenProps<"QaDiscrepancy">): ReactElement {
  const { recordId, discrepancyId } = route.params
  return (
    <QaRecordLoader recordId={recordId}>
      {(workspace) => {
        const entry = workspace.entries.find(({ id }) => id === discrepancyId)
        return entry ? (
          <Discrepancy workspace={workspace} entry={entry} />
        ) : (
          <MissingRecordScreen title="Exhibit A entry" />
        )
      }}
    </QaRecordLoader>
  )
}

function Discrepancy({
  workspace,
  entry,
}: {
  workspace: QaWorkspace
  entry: QaEntry
}): ReactElement {
  const { record, template, canEdit } = workspace
  const { id: discrepancyId, itemCode } = entry
  const navigation = useAppNavigation()
  const { addPhotos } = useExhibitActions(record.id, itemCode)
  const params = { recordId: record.id, discrepancyId }

  return (
    <ScrollScreen
      title="Exhibit A"
      subtitle={record.projectName}
      contentClassName="gap-4 pt-2"
      actions={
        canEdit && (
          <IconButton
            icon="edit-3"
            accessibilityLabel="Edit entry"
            onPress={() => navigation.navigate("QaDiscrepancyForm", { ...params, itemCode })}
          />
        )
      }
      footer={
        canEdit && (
          <Button
            label="Log action"
            icon="plus"
            onPress={() => navigation.navigate("QaResolutionForm", params)}
          />
        )
      }
    >
      <View className="gap-1.5 px-4">
        <Text variant="heading" headingLevel={2}>
          {getEntryTitle(template, entry)}
        </Text>
        <Text variant="secondary">
          {joinDetails(entry.createdByName, formatDateTime(entry.createdAt))}
        </Text>
        <BadgeRow>
          <EntryStatusBadge status={entry.status} />
          <SyncState id={discrepancyId} />
        </BadgeRow>
      </View>
      <Field label={`Item ${itemCode}`} text={template.itemsByCode.get(itemCode)?.text ?? ""} />
      <Field label="Description" text={entry.description} />
      <Field label="Location" text={entry.location} />
      <Field label="Corrective action" text={entry.correctiveAction} />
      <EntryPhotos workspace={workspace} entry={entry} groupId={discrepancyId} />
      {canEdit && (
        <AddPhotoButtons
          targetId={discrepancyId}
          remainingCount={MAX_QA_PHOTO_COUNT - record.photos.length}
          onAdd={(files) => addPhotos(discrepancyId, files)}
          className="px-4"
        />
      )}
      <ListSection title="Exhibit B · Resolution log" className="pt-2 pb-3">
        <ResolutionLog workspace={workspace} entry={entry} />
      </ListSection>
    </ScrollScreen>
  )
}

function Field({ label, text }: { label: string; text: string }): ReactElement | null {
  if (text === "") return null
  return (
    <View className="gap-0.5 px-4">
      <Text variant="label" color="muted-foreground">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  )
}
