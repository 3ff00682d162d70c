import type { ReactElement } from "react"
import { View } from "react-native"

import { getErrorMessage, isRefusal } from "../../api/errors"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { EmptyState, ErrorState, Screen, Skeleton, SkeletonGroup } from "../ui"

type DetailFallbackProps = {
  title: "Inspection" | "Scan" | "Report"
  detail: { isLoading: boolean; error: unknown; refetch: () => unknown }
}

/** The screen of an inspection, a scan or a report that is not in the cache. */
export function DetailFallback({
  title,
  detail: { isLoading, error, refetch },
}: DetailFallbackProps): ReactElement {
  const isOnline = useIsOnline()
  const noun = title.toLowerCase()

  function renderBody(): ReactElement {
    if (isLoading) return <FindingSkeletons />
    if (!isOnline)
      return (
        <EmptyState
          icon="wifi-off"
          title="Needs connection"
          message={`This ${noun} isn’t saved on this device yet.`}
        />
      )
    if (isRefusal(error) && error.status === 404)
      return (
        <EmptyState
          icon="search"
          title={`${title} not found`}
          message="It may have been deleted on another device, or it belongs to another company."
        />
      )
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
  }

  return <Screen title={title}>{renderBody()}</Screen>
}

function FindingSkeletons(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="mx-4 mt-4 h-6 w-40" />
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="flex-row gap-3 border-b border-border px-4 py-3.5">
          <Skeleton className="size-18" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3.5 w-1/2" />
            <Skeleton className="h-5 w-20 rounded-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  )
}
