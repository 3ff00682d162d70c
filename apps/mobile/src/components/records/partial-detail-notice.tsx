import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import type { QueryResult } from "../../hooks/sync/use-records"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { Banner, SkeletonRows } from "../ui"

/** The load state that `useDetail` returns. */
export type DetailStatus = Omit<QueryResult<unknown>, "data">

/** Says why a record's history is missing while only its summary is on the device. */
export function PartialDetailNotice({ status }: { status: DetailStatus }): ReactElement | null {
  const isOnline = useIsOnline()
  if (!status.isPartial) return null
  if (!isOnline) {
    return (
      <Banner icon="cloud-off" title="Earlier history needs a connection" className="mx-4 my-2" />
    )
  }
  if (status.error) {
    return (
      <Banner
        tone="destructive"
        title="The history didn’t load"
        message={getErrorMessage(status.error)}
        actionLabel="Retry"
        onPress={() => void status.refetch()}
        className="mx-4 my-2"
      />
    )
  }
  return <SkeletonRows hasAvatar rowCount={2} />
}
