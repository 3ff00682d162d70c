import { countSeverities } from "@wythe/domain/conditions"
import { getCompletionBlocker, inspectionSummarySchema } from "@wythe/domain/inspections"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useInspectionActions } from "../../hooks/inspections/use-inspection-actions"
import { useDraft } from "../../hooks/sync/use-stored-value"
import { playSuccessHaptic } from "../../services/haptics"
import type { Inspection } from "../../sync/entities/inspection"
import { SeverityCountBadges } from "../reports/severity-badges"
import { Banner, Button, formatCount, joinDetails, Sheet, Text, TextField } from "../ui"
import { groupFindings } from "./sections"

type CompleteSheetProps = { inspection: Inspection; isOpen: boolean; onClose: () => void }

export function CompleteSheet({ inspection, isOpen, onClose }: CompleteSheetProps): ReactElement {
  const { findings, photos } = inspection
  const { completeDraft } = useInspectionActions(inspection)
  const [summary, setSummary, clearSummary] = useDraft(`inspection-summary:${inspection.id}`, "")
  const [isSaving, setIsSaving] = useState(false)
  const [saveError, setSaveError] = useState<string>()
  const blocker = getCompletionBlocker(findings)
  const summaryError = inspectionSummarySchema.safeParse(summary).error?.issues[0]?.message
  const problem = blocker ?? saveError

  async function completeInspection(): Promise<void> {
    setIsSaving(true)
    try {
      await completeDraft(summary.trim())
      clearSummary()
      playSuccessHaptic()
    } catch (error) {
      setSaveError(getErrorMessage(error))
    }
    setIsSaving(false)
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Complete this inspection?"
      subtitle="It locks, and its report can’t be changed."
      contentClassName="gap-4 px-4 pt-2"
      footer={
        <Button
          label="Complete and view report"
          icon="check"
          isBusy={isSaving}
          disabled={Boolean(blocker ?? summaryError)}
          onPress={() => void completeInspection()}
        />
      }
    >
      <View className="gap-2">
        <Text variant="strong">
          {joinDetails(
            formatCount(groupFindings(findings).length, "section"),
            formatCount(findings.length, "condition"),
            formatCount(photos.length, "photo"),
          )}
        </Text>
        <SeverityCountBadges severityCounts={countSeverities(findings)} />
      </View>
      {problem ? <Banner tone="destructive" title={problem} /> : null}
      <TextField
        label="Summary for the customer"
        placeholder="Optional. It opens the report."
        multiline
        value={summary}
        error={summaryError}
        onChangeText={setSummary}
      />
    </Sheet>
  )
}
