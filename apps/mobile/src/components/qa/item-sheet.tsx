import {
  describeFieldChange,
  MAX_QA_NOTE_LENGTH,
  QA_RESULT_LABELS,
  type QaItem,
  type QaResult,
  sortByTime,
} from "@wythe/domain/qa"
import { type ReactElement, useRef, useState } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useItemEditor } from "../../hooks/qa/use-item-editor"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { findArticle } from "../../library/catalog"
import { useAppNavigation } from "../../navigation/hooks"
import {
  Banner,
  Button,
  DISCARD_CONFIRMATION,
  formatDateTime,
  joinDetails,
  ListRow,
  SectionHeading,
  Sheet,
  Text,
  TextField,
  useConfirm,
} from "../ui"
import { MeasurementField } from "./measurement-field"

type ItemSheetProps = { workspace: QaWorkspace; item: QaItem }

/** An item's measurement, note and history. It opens when it mounts, and saves however it is closed. */
export function ItemSheet({ workspace, item }: ItemSheetProps): ReactElement {
  const { record, responses, canEdit } = workspace
  const navigation = useAppNavigation()
  const confirm = useConfirm()
  const editor = useItemEditor(workspace, item)
  const [isOpen, setIsOpen] = useState(true)
  const [error, setError] = useState<string>()
  const afterCloseRef = useRef<() => void>(undefined)
  const { proposedResult } = editor
  const article = findArticle(item.articleSlug)

  async function saveAndClose(result?: QaResult | null, afterClose?: () => void): Promise<void> {
    if (editor.isMeasurementInvalid && !(await confirm(DISCARD_CONFIRMATION))) return
    afterCloseRef.current = afterClose
    await editor.save(result).then(
      () => setIsOpen(false),
      (saveError: unknown) => setError(getErrorMessage(saveError)),
    )
  }

  function addDiscrepancy(): void {
    navigation.navigate("QaDiscrepancyForm", { recordId: record.id, itemCode: item.code })
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        label={proposedResult ? "Save only" : "Done"}
        variant={proposedResult ? "outline" : "primary"}
        disabled={editor.isMeasurementInvalid}
        className="flex-1"
        onPress={() => void saveAndClose()}
      />
      {proposedResult && (
        <Button
          label={`Save as ${QA_RESULT_LABELS[proposedResult]}`}
          variant={proposedResult === "fail" ? "destructive" : "primary"}
          className="flex-1"
          onPress={() => void saveAndClose(proposedResult)}
        />
      )}
    </View>
  )

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => void saveAndClose()}
      onClosed={() => afterCloseRef.current?.()}
      title={item.text}
      subtitle={item.code}
      footer={canEdit ? footer : undefined}
    >
      <View className="gap-4 px-4 pb-2">
        <View className="items-start">
          <Text color="muted-foreground">{item.hint}</Text>
          {article && (
            <Button
              variant="link"
              icon="book-open"
              label={`Read: ${article.title}`}
              className="-mb-3"
              onPress={() =>
                void saveAndClose(undefined, () =>
                  navigation.navigate("Article", { slug: article.slug }),
                )
              }
            />
          )}
        </View>
        {error ? <Banner tone="destructive" title={error} /> : null}
        {canEdit && item.measure && (
          <MeasurementField
            measure={item.measure}
            text={editor.measurementText}
            onChangeText={editor.setMeasurementText}
          />
        )}
        {canEdit && (
          <TextField
            label="Note"
            placeholder="Optional"
            multiline
            maxLength={MAX_QA_NOTE_LENGTH}
            value={editor.note}
            onChangeText={editor.setNote}
          />
        )}
      </View>
      {canEdit && (
        <ListRow
          icon="alert-triangle"
          title="Add an Exhibit A entry"
          hasChevron
          onPress={() => void saveAndClose(undefined, addDiscrepancy)}
        />
      )}
      {canEdit && responses.get(item.code)?.result && (
        <ListRow icon="rotate-ccw" title="Clear answer" onPress={() => void saveAndClose(null)} />
      )}
      <ItemHistory workspace={workspace} item={item} />
    </Sheet>
  )
}

function ItemHistory({ workspace: { record }, item }: ItemSheetProps): ReactElement | null {
  const edits = sortByTime(record.edits.filter(({ itemCode }) => itemCode === item.code)).reverse()
  if (edits.length === 0) return null
  return (
    <>
      <SectionHeading title="History" />
      <View className="gap-3 px-4">
        {edits.map(({ id, change, createdAt, createdByName, isPending }) => (
          <View key={id}>
            <Text>{describeFieldChange(change, item)}</Text>
            <Text variant="caption">
              {joinDetails(createdByName, formatDateTime(createdAt), isPending && "pending sync")}
            </Text>
          </View>
        ))}
      </View>
    </>
  )
}
