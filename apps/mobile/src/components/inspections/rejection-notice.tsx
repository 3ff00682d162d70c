import type { ReactElement } from "react"

import { useSyncState } from "../../hooks/sync/use-outbox"
import { SyncState } from "../sync/sync-state"

/** Shows a rejection only: "pending sync" would come and go with every edit and move the form. */
export function RejectionNotice({
  id,
  className,
}: {
  id: string
  className?: string
}): ReactElement | null {
  const { status } = useSyncState(id)
  return status === "rejected" ? <SyncState id={id} className={className} /> : null
}
