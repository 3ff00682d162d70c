import type { ReactElement } from "react"

import { useListStatus } from "../../hooks/sync/use-records"
import { useIsOnline, useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { EmptyState, ScrollScreen, SkeletonRows } from "../ui"

/** Stands in for a record's screen while the record is not in its list. `title` is "Lead". */
export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const engine = useSyncEngine()
  const isOnline = useIsOnline()
  const { isLoading } = useListStatus()
  return (
    <ScrollScreen title={title}>
      {isLoading ? (
        <SkeletonRows hasAvatar rowCount={4} />
      ) : (
        <EmptyState
          icon="search"
          title={`${title} not found`}
          message={
            isOnline
              ? "It may have been removed, or it belongs to another company."
              : "It isn’t on this device yet. Connect and try again."
          }
          action={{
            label: "Retry",
            variant: "outline",
            disabledReason: isOnline ? undefined : "Needs connection",
            onPress: () => void engine.syncNow(),
          }}
        />
      )}
    </ScrollScreen>
  )
}
