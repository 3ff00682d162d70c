import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import type { Handoff } from "../../hooks/handoff/use-hand-off"
import { useAppNavigation } from "../../navigation/hooks"
import type { HistoryEntry } from "../properties/history-entry"
import { BadgeRow, formatDay, joinDetails, TimelineEntry } from "../ui"
import { HandoffBadge } from "./handoff-badge"

export function listHandoffHistory(property: Schemas["PropertyDetail"]): HistoryEntry[] {
  return property.reportHandoffs.map((handoff) => ({
    id: handoff.id,
    occurredAt: handoff.queuedAt,
    render: (isLast) => <HandoffHistoryEntry handoff={handoff} isLast={isLast} />,
  }))
}

function HandoffHistoryEntry({
  handoff,
  isLast,
}: {
  handoff: Handoff
  isLast: boolean
}): ReactElement {
  const navigation = useAppNavigation()
  const { reportId } = handoff
  return (
    <TimelineEntry
      icon="send"
      title="Report handoff"
      subtitle={joinDetails(formatDay(handoff.queuedAt), handoff.createdByName)}
      isLast={isLast}
      onPress={reportId ? () => navigation.navigate("Report", { reportId }) : undefined}
    >
      <BadgeRow>
        <HandoffBadge status={handoff.handoffStatus} />
      </BadgeRow>
    </TimelineEntry>
  )
}
