import { useMutation } from "@tanstack/react-query"
import { countSeverities } from "@wythe/domain/conditions"
import { inspectionSummarySchema } from "@wythe/domain/inspections"
import { filterByReviewStatus, getFinishBlocker } from "@wythe/domain/scans"
import type { ReactElement } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useDraft } from "../../hooks/sync/use-stored-value"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { playSuccessHaptic } from "../../services/haptics"
import { createId } from "../../services/ids"
import type { Scan } from "../../sync/entities/scan"
import { finishScan } from "../../sync/operations/scan-review"
import { SeverityCountBadges } from "../reports/severity-badges"
import { Banner, Button, formatCount, Sheet, Text, TextField } from "../ui"

type FinishSheetProps = { scan: Scan; isOpen: boolean; onClose: () => void }

export function FinishSheet({ scan, ...sheetProps }: FinishSheetProps): ReactElement {
  const { outbox } = useSyncEngine()
  const [summary, setSummary, clearSummary] = useDraft(`scan-summary:${scan.id}`, "")
  const finish = useMutation({
    networkMode: "always",
    mutationFn: () =>
      outbox.enqueue([
        finishScan.build({ scanId: scan.id, reportId: createId(), summary: summary.trim() }),
      ]),
    onSuccess() {
      clearSummary()
      playSuccessHaptic()
    },
  })
  const confirmedFindings = filterByReviewStatus(scan.findings, "confirmed")
  const unreviewedCount = filterByReviewStatus(scan.findings, "suggested").length
  const blocker = getFinishBlocker(scan)
  const summaryError = inspectionSummarySchema.safeParse(summary).error?.issues[0]?.message
  const problem = blocker ?? (finish.error && getErrorMessage(finish.error))

  return (
    <Sheet
      {...sheetProps}
      title="Finish this report?"
      subtitle="It is saved with the property, and can’t be changed."
      contentClassName="gap-4 px-4 pt-2"
      footer={
        <Button
          label="Finish and view report"
          icon="check"
          isBusy={finish.isPending}
          disabled={Boolean(blocker ?? summaryError)}
          onPress={() => finish.mutate()}
        />
      }
    >
      <View className="gap-2">
        <Text variant="strong">{formatCount(confirmedFindings.length, "confirmed finding")}</Text>
        <SeverityCountBadges severityCounts={countSeverities(confirmedFindings)} />
      </View>
      {unreviewedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreviewedCount, "suggestion")} not reviewed`}
          message="Only the findings you confirm go in the report."
          actionLabel="Review"
          onPress={sheetProps.onClose}
        />
      )}
      {problem ? <Banner tone="destructive" title={problem} /> : null}
      <TextField
        multiline
        label="Summary for the customer"
        placeholder="Optional. It opens the report."
        value={summary}
        onChangeText={setSummary}
        error={summaryError}
      />
    </Sheet>
  )
}
