import { useIsOnline } from "../sync/use-sync-engine"

/** The `disabledReason` of a control that needs a connection. */
export function useOfflineReason(): string | undefined {
  return useIsOnline() ? undefined : "Needs connection"
}
