import type { ReactElement } from "react"
import { View } from "react-native"

import type { QaEntry, QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { SyncState } from "../sync/sync-state"
import { formatDateTime, joinDetails, Text, TimelineEntry } from "../ui"
import { EntryPhotos } from "./entry-photos"

/** The Exhibit B entries of one discrepancy, oldest first. */
export function ResolutionLog({
  workspace,
  entry,
}: {
  workspace: QaWorkspace
  entry: QaEntry
}): ReactElement {
  if (entry.resolutions.length === 0) {
    return (
      <Text variant="secondary" className="px-4 pb-4">
        No action logged yet.
      </Text>
    )
  }
  return (
    <View>
      {entry.resolutions.map((resolution, index) => (
        <TimelineEntry
          key={resolution.id}
          icon={resolution.resolved ? "check" : "tool"}
          title={resolution.resolved ? "Resolved" : "Not resolved"}
          subtitle={joinDetails(resolution.createdByName, formatDateTime(resolution.createdAt))}
          isLast={index === entry.resolutions.length - 1}
        >
          <Text>{resolution.action}</Text>
          <EntryPhotos
            workspace={workspace}
            entry={entry}
            groupId={resolution.id}
            className="-mx-4"
          />
          <SyncState id={resolution.id} />
        </TimelineEntry>
      ))}
    </View>
  )
}
