import { Fragment, type ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { useQaHistory } from "../qa/qa-history-entry"
import { type DetailStatus, PartialDetailNotice } from "../records/partial-detail-notice"
import { formatDateTime, ListSection, TimelineEntry } from "../ui"
import { PROPERTY_HISTORY_SOURCES } from "./property-history-sources"

type PropertyHistoryProps = { property: Schemas["PropertyDetail"]; status: DetailStatus }

export function PropertyHistory({ property, status }: PropertyHistoryProps): ReactElement {
  const qaEntries = useQaHistory(property.id)
  const entries = [
    ...PROPERTY_HISTORY_SOURCES.flatMap((listEntries) => listEntries(property)),
    ...qaEntries,
  ].sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt))
  return (
    <ListSection title="History" className="pb-3">
      {entries.map((entry) => (
        <Fragment key={entry.id}>{entry.render(false)}</Fragment>
      ))}
      <TimelineEntry
        icon="home"
        title="Property added"
        subtitle={formatDateTime(property.createdAt)}
        isLast
      />
      <PartialDetailNotice status={status} />
    </ListSection>
  )
}
