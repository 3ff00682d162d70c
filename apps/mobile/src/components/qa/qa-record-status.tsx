import {
  calculatePercent,
  calculateQaCounts,
  calculateQaProgress,
  QA_STATUS_LABELS,
  type QaCounts,
} from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useDetail } from "../../hooks/sync/use-records"
import type { QaSummary } from "../../sync/entities/qa-record"
import { Badge, joinDetails, ProgressBar, Text } from "../ui"

/** The summary's counts, or those of the record itself while it has changes that are not synced. */
export function useQaCounts(summary: QaSummary): QaCounts {
  const { data, isPartial } = useDetail("qaRecord", summary.hasLocalChanges ? summary.id : null)
  return data && !isPartial ? calculateQaCounts(data) : summary
}

/** Returns, for example, "Open · 85 of 219 · 39%". */
export function describeQaStatus({ record, template, responses }: QaWorkspace): string {
  const progress = calculateQaProgress(template.items, responses)
  return joinDetails(
    QA_STATUS_LABELS[record.status],
    `${progress.answeredCount} of ${progress.itemCount}`,
    `${calculatePercent(progress)}%`,
  )
}

export function QaStatusBadge({
  summary,
  counts,
}: {
  summary: QaSummary
  counts: QaCounts
}): ReactElement {
  if (summary.status === "closed")
    return <Badge label={QA_STATUS_LABELS.closed} tone="success" icon="lock" />
  if (counts.unresolvedCount === 0) return <Badge label={QA_STATUS_LABELS.open} tone="info" />
  return <Badge label={`${counts.unresolvedCount} to resolve`} tone="destructive" />
}

export function QaProgressLine({ counts }: { counts: QaCounts }): ReactElement {
  const percent = calculatePercent(counts)
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar
        fraction={percent / 100}
        accessibilityLabel="Items answered"
        className="flex-1"
      />
      <Text variant="caption" className="min-w-10 text-right">
        {percent}%
      </Text>
    </View>
  )
}
