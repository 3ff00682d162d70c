import type { ReactElement } from "react"

import type { QueryResult } from "../../hooks/sync/use-records"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { DetailFallback } from "../reports/detail-fallback"

/** The screen of a scan whose detail is not on this device. Its summary alone would look empty. */
export function ScanFallback({ detail }: { detail: QueryResult<unknown> }): ReactElement {
  const isOnline = useIsOnline()
  return (
    <DetailFallback
      title="Scan"
      detail={{ ...detail, isLoading: isOnline && detail.error === null }}
    />
  )
}
