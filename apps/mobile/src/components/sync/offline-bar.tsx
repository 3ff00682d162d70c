import type { ReactElement } from "react"

import { useOutboxCounts } from "../../hooks/sync/use-outbox"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { useSessionState } from "../../session/hooks"
import { Banner, joinDetails } from "../ui"
import { useOpenSyncSheet } from "./sync-sheet-context"
import { describeRejectedCount, describeUnsentCount } from "./use-sync-summary"

/** Shows under each header while the app is offline or a change is rejected. */
export function OfflineBar(): ReactElement | null {
  return useSessionState().status === "signedIn" ? <SignedInOfflineBar /> : null
}

function SignedInOfflineBar(): ReactElement | null {
  const isOnline = useIsOnline()
  const { unsentCount, rejectedCount } = useOutboxCounts()
  const openSyncSheet = useOpenSyncSheet()
  if (isOnline && rejectedCount === 0) return null

  const unsentLabel = unsentCount > 0 ? describeUnsentCount(unsentCount) : undefined
  return (
    <Banner
      tone={rejectedCount > 0 ? "destructive" : "warning"}
      icon={isOnline ? "alert-circle" : "cloud-off"}
      title={joinDetails(
        isOnline ? undefined : "Offline",
        rejectedCount > 0 ? describeRejectedCount(rejectedCount) : unsentLabel,
      )}
      onPress={openSyncSheet}
      className="mx-4 mb-2"
    />
  )
}
