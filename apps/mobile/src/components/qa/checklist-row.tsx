import { describeMeasurement, type QaItem, type QaResult } from "@wythe/domain/qa"
import { memo, type ReactElement } from "react"
import { Pressable, View } from "react-native"

import type { EditRequest } from "../../hooks/qa/use-qa-edits"
import type { QaEntry } from "../../hooks/qa/use-qa-workspace"
import { useAppNavigation } from "../../navigation/hooks"
import { Banner, Icon, Text } from "../ui"
import { AnswerButtons } from "./answer-buttons"
import { describeEntries, ENTRY_TONES } from "./entry-status"

/** Every prop is a primitive or keeps its identity, so that an answer redraws only its own row. */
export type ChecklistRowProps = {
  recordId: string
  item: QaItem
  result: QaResult | null
  resultEditId: string | null
  note: string
  measurement: number | null
  /** The Exhibit A entry that most needs attention, of `entryCount` for this item. */
  entryId?: string
  entryLabel?: string
  entryStatus?: QaEntry["status"]
  entryCount: number
  isPending: boolean
  isTarget: boolean
  canEdit: boolean
  onAnswer: (request: EditRequest) => Promise<void>
  onOpen: (itemCode: string) => void
}

export const ChecklistRow = memo(function ChecklistRow(props: ChecklistRowProps): ReactElement {
  const {
    item,
    result,
    resultEditId,
    note,
    measurement,
    isPending,
    isTarget,
    canEdit,
    onAnswer,
    onOpen,
  } = props

  return (
    <View className="border-b border-border px-4 pb-3.5">
      {isTarget && <View className="absolute inset-y-3.5 left-0 w-1 rounded-r-full bg-primary" />}
      <Pressable
        role="button"
        accessibilityHint={item.measure ? "Opens the measurement and note" : "Opens the note"}
        onPress={() => onOpen(item.code)}
        className="flex-row gap-3 pt-3.5 pb-2.5 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{item.text}</Text>
          <Text variant="secondary">
            {measurement !== null && item.measure
              ? describeMeasurement(measurement, item.measure)
              : item.hint}
          </Text>
          {note ? (
            <Text variant="secondary" color="foreground" numberOfLines={2}>
              Note: {note}
            </Text>
          ) : null}
        </View>
        <View className="min-w-16 items-end gap-1.5 pt-0.5">
          <View className="flex-row items-center gap-1.5">
            {isPending && (
              <View role="img" accessible aria-label="pending sync">
                <Icon name="upload-cloud" size={16} color="muted-foreground" />
              </View>
            )}
            <Text variant="caption">{item.code}</Text>
          </View>
          {canEdit && (
            <Text variant="caption" color="foreground" className="font-medium underline">
              {item.measure ? "Measure" : "Note"}
            </Text>
          )}
        </View>
      </Pressable>
      <AnswerButtons
        item={item}
        result={result}
        resultEditId={resultEditId}
        disabled={!canEdit}
        onAnswer={onAnswer}
      />
      {(result === "fail" || props.entryCount > 0) && <ExhibitBanner {...props} />}
    </View>
  )
})

function ExhibitBanner({
  recordId,
  item,
  entryId,
  entryLabel,
  entryStatus,
  entryCount,
  canEdit,
}: ChecklistRowProps): ReactElement {
  const navigation = useAppNavigation()
  if (entryId && entryLabel && entryStatus) {
    return (
      <Banner
        tone={ENTRY_TONES[entryStatus]}
        title={describeEntries(entryLabel, entryStatus, entryCount)}
        className="mt-2"
        onPress={() => navigation.navigate("QaDiscrepancy", { recordId, discrepancyId: entryId })}
      />
    )
  }
  return (
    <Banner
      tone="destructive"
      title="Needs an Exhibit A entry"
      actionLabel="Add"
      className="mt-2"
      onPress={
        canEdit
          ? () => navigation.navigate("QaDiscrepancyForm", { recordId, itemCode: item.code })
          : undefined
      }
    />
  )
}
