import { describeMeasurement, QA_RESULT_LABELS, type QaItem, type QaResult } from "@wythe/domain/qa"
import { memo, type ReactElement } from "react"
import { Pressable, View } from "react-native"

import type { EditRequest } from "../../hooks/qa/use-qa-edits"
import type { QaEntry } from "../../hooks/qa/use-qa-workspace"
import { useAppNavigation } from "../../navigation/hooks"
import { Banner, Icon, SegmentedControl, Text } from "../ui"
import { describeEntries, ENTRY_TONES } from "./entry-status"

const RESULT_OPTIONS = [
  { value: "pass", label: QA_RESULT_LABELS.pass, icon: "check", tone: "success" },
  { value: "fail", label: QA_RESULT_LABELS.fail, icon: "x", tone: "destructive" },
  { value: "na", label: QA_RESULT_LABELS.na, icon: "minus", tone: "neutral" },
] as const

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
  onAnswer: (request: EditRequest) => void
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

  function answerItem(value: QaResult): void {
    if (value === result) return
    onAnswer({
      itemCode: item.code,
      change: { field: "result", value },
      replacedEditId: resultEditId,
    })
  }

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
        <View className="min-w-14 items-end gap-1.5 pt-0.5">
          <Text variant="caption">{item.code}</Text>
          <View className="flex-row items-center gap-1.5">
            {isPending && (
              <View role="img" accessible aria-label="pending sync">
                <Icon name="upload-cloud" size={16} color="muted-foreground" />
              </View>
            )}
            {canEdit && (
              <Icon
                name={item.measure ? { material: "ruler" } : "edit-3"}
                size={16}
                color="muted-foreground"
              />
            )}
          </View>
        </View>
      </Pressable>
      <SegmentedControl
        variant="buttons"
        accessibilityLabel={`${item.code} ${item.text}`}
        options={RESULT_OPTIONS}
        value={result}
        disabled={!canEdit}
        onChange={answerItem}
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
