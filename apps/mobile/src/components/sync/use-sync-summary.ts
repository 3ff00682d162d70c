import { isToday } from "date-fns"

import { useOutboxCounts } from "../../hooks/sync/use-outbox"
import { useIsOnline, useStore, useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { formatCount, formatDateTime, formatTime, type IconName, type Tone } from "../ui"

export type SyncSummary = { title: string; detail: string; icon: IconName; tone: Tone }

export function describeUnsentCount(unsentCount: number): string {
  return `${formatCount(unsentCount, "change")} to send`
}

export function describeRejectedCount(rejectedCount: number): string {
  return `${formatCount(rejectedCount, "change")} ${rejectedCount === 1 ? "needs" : "need"} attention`
}

export function useLastSyncedLabel(): string {
  const { lastSyncedAt } = useStore(useSyncEngine().feedState)
  if (lastSyncedAt === null) return "Not synced yet"
  return `Last synced ${isToday(lastSyncedAt) ? formatTime(lastSyncedAt) : formatDateTime(lastSyncedAt)}`
}

/** The state of syncing in two lines, with the most urgent fact first. */
export function useSyncSummary(): SyncSummary {
  const { feedError, feedState } = useSyncEngine()
  const isOnline = useIsOnline()
  const hasFeedError = useStore(feedError) !== null
  const isFirstSync = useStore(feedState).lastSyncedAt === null
  const { unsentCount, rejectedCount } = useOutboxCounts()
  const detail = useLastSyncedLabel()

  if (rejectedCount > 0) {
    return {
      title: describeRejectedCount(rejectedCount),
      detail,
      icon: "alert-circle",
      tone: "destructive",
    }
  }
  if (!isOnline) {
    const offlineDetail = unsentCount > 0 ? describeUnsentCount(unsentCount) : detail
    return { title: "Offline", detail: offlineDetail, icon: "cloud-off", tone: "warning" }
  }
  if (unsentCount > 0) {
    return {
      title: describeUnsentCount(unsentCount),
      detail,
      icon: "upload-cloud",
      tone: "neutral",
    }
  }
  if (hasFeedError)
    return { title: "Not up to date", detail, icon: "alert-triangle", tone: "warning" }
  if (isFirstSync)
    return { title: "Loading your data", detail, icon: "download-cloud", tone: "neutral" }
  return { title: "All changes synced", detail, icon: "check-circle", tone: "success" }
}
