import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import { type QaWorkspace, useQaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useDetail } from "../../hooks/sync/use-records"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { MissingRecordScreen } from "../records/missing-record-screen"
import { EmptyState, ErrorState, Screen, SkeletonRows } from "../ui"

type QaRecordLoaderProps = {
  recordId: string
  children: (workspace: QaWorkspace) => ReactElement
}

/** Renders the loading, error and missing states of a record's screen, and otherwise `children`. */
export function QaRecordLoader({ recordId, children }: QaRecordLoaderProps): ReactElement {
  const { data: record, isPartial, error, refetch } = useDetail("qaRecord", recordId)
  const workspace = useQaWorkspace(record)
  const isOnline = useIsOnline()
  if (!record) return <MissingRecordScreen title="QA record" />
  // Without its edits a record would look unanswered, so the summary alone is never shown.
  if (workspace && !isPartial) return children(workspace)

  function renderBody(): ReactElement {
    if (!workspace) {
      return (
        <EmptyState
          icon="download"
          title="Update Wythe"
          message="This record uses a newer checklist than this app has."
        />
      )
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="wifi-off"
          title="Needs connection"
          message="This record’s answers aren’t saved on this device yet."
        />
      )
    }
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
    return <SkeletonRows hasBadges />
  }

  return <Screen title={record.projectName}>{renderBody()}</Screen>
}
