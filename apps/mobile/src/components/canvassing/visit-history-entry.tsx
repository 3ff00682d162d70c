import { VISIT_OUTCOME_LABELS } from "@wythe/domain/canvassing"

import type { Schemas } from "../../api/types"
import type { HistoryEntry } from "../properties/history-entry"
import { SyncState } from "../sync/sync-state"
import { formatDateTime, joinDetails, Text, TimelineEntry } from "../ui"

export function listVisitHistory({ visits }: Schemas["PropertyDetail"]): HistoryEntry[] {
  return visits.map((visit) => ({
    id: visit.id,
    occurredAt: visit.createdAt,
    render: (isLast) => (
      <TimelineEntry
        icon="map-pin"
        title={`Canvass visit · ${VISIT_OUTCOME_LABELS[visit.outcome]}`}
        subtitle={joinDetails(formatDateTime(visit.createdAt), visit.createdByName)}
        isLast={isLast}
      >
        {visit.note ? <Text>{visit.note}</Text> : null}
        <SyncState id={visit.id} />
      </TimelineEntry>
    ),
  }))
}
