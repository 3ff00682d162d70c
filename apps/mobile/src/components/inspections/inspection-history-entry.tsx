import { countSeverities } from "@wythe/domain/conditions"
import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { useDetail } from "../../hooks/sync/use-records"
import { useAppNavigation } from "../../navigation/hooks"
import type { Inspection } from "../../sync/entities/inspection"
import { PhotoPreviewRow } from "../photos/photo-preview-row"
import type { HistoryEntry } from "../properties/history-entry"
import { SeverityCountBadges } from "../reports/severity-badges"
import { SyncState } from "../sync/sync-state"
import { formatCount, formatDay, joinDetails, TimelineEntry } from "../ui"

type InspectionSummary = Schemas["PropertyDetail"]["inspections"][number]

function summarizeInspection({ findings, photos, ...inspection }: Inspection): InspectionSummary {
  return {
    ...inspection,
    findingCount: findings.length,
    severityCounts: countSeverities(findings),
    photoIds: photos.map((photo) => photo.id),
  }
}

export function listInspectionHistory(property: Schemas["PropertyDetail"]): HistoryEntry[] {
  return property.inspections.map((inspection) => ({
    id: inspection.id,
    occurredAt: inspection.completedAt ?? inspection.createdAt,
    render: (isLast) => <InspectionHistoryEntry inspection={inspection} isLast={isLast} />,
  }))
}

function InspectionHistoryEntry({
  inspection,
  isLast,
}: {
  inspection: InspectionSummary
  isLast?: boolean
}): ReactElement {
  const navigation = useAppNavigation()
  // A draft's own record includes the edits that the server has not received.
  const { data: draft } = useDetail(
    "inspection",
    inspection.status === "draft" ? inspection.id : null,
  )
  const summary = draft ? summarizeInspection(draft) : inspection
  const isDraft = summary.status === "draft"
  return (
    <TimelineEntry
      icon={isDraft ? "clipboard" : "file-text"}
      title={isDraft ? "Inspection draft" : "Inspection report"}
      subtitle={joinDetails(
        formatDay(summary.completedAt ?? summary.createdAt),
        formatCount(summary.findingCount, "finding"),
        summary.createdByName,
      )}
      isLast={isLast}
      onPress={() => navigation.navigate("Inspection", { inspectionId: inspection.id })}
    >
      <SeverityCountBadges severityCounts={summary.severityCounts} />
      <PhotoPreviewRow photoIds={summary.photoIds} />
      <SyncState id={inspection.id} />
    </TimelineEntry>
  )
}
