import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { EmptyState, ErrorState, Screen, SkeletonRows } from "../ui"

type DetailFallbackProps = {
  title: "Inspection" | "Report"
  detail: { isLoading: boolean; error: unknown; refetch: () => unknown }
}

/** The screen of an inspection or a report that is not in the cache. */
export function DetailFallback({
  title,
  detail: { isLoading, error, refetch },
}: DetailFallbackProps): ReactElement {
  const isOnline = useIsOnline()
  const noun = title.toLowerCase()

  function renderBody(): ReactElement {
    if (isLoading) return <SkeletonRows hasAvatar hasBadges />
    if (!isOnline)
      return (
        <EmptyState
          icon="wifi-off"
          title="Needs connection"
          message={`This ${noun} isn’t saved on this device yet.`}
        />
      )
    if (!error) return <EmptyState icon="file-minus" title={`This ${noun} was deleted`} />
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
  }

  return <Screen title={title}>{renderBody()}</Screen>
}
