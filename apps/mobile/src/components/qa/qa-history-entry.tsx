import type { ReactElement } from "react"

import { useSummaries } from "../../hooks/sync/use-records"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { useAppNavigation } from "../../navigation/hooks"
import type { QaSummary } from "../../sync/entities/qa-record"
import type { HistoryEntry } from "../properties/history-entry"
import { SyncState } from "../sync/sync-state"
import { BadgeRow, formatDay, joinDetails, TimelineEntry } from "../ui"
import { QaProgressLine, QaStatusBadge, useQaCounts } from "./qa-record-status"

/** The property's QA records. They come from the QA list, so they are complete offline too. */
export function useQaHistory(propertyId: string): HistoryEntry[] {
  const { records } = useSyncEngine()
  return useSummaries("qaRecord")
    .filter((summary) => records.resolveId(summary.propertyId) === propertyId)
    .map((summary) => ({
      id: summary.id,
      occurredAt: summary.closedAt ?? summary.createdAt,
      render: (isLast) => <QaHistoryEntry summary={summary} isLast={isLast} />,
    }))
}

function QaHistoryEntry({
  summary,
  isLast,
}: {
  summary: QaSummary
  isLast: boolean
}): ReactElement {
  const navigation = useAppNavigation()
  const counts = useQaCounts(summary)
  return (
    <TimelineEntry
      icon="check-square"
      title={`QA · ${summary.projectName}`}
      subtitle={joinDetails(
        formatDay(summary.closedAt ?? summary.createdAt),
        summary.createdByName,
      )}
      isLast={isLast}
      onPress={() => navigation.navigate("QaRecord", { recordId: summary.id })}
    >
      <BadgeRow>
        <QaStatusBadge summary={summary} counts={counts} />
      </BadgeRow>
      {summary.status === "open" && <QaProgressLine counts={counts} />}
      <SyncState id={summary.id} />
    </TimelineEntry>
  )
}
