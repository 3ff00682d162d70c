import { createContext, useContext } from "react"

export const OpenSyncSheetContext = createContext<(() => void) | null>(null)

export function useOpenSyncSheet(): () => void {
  const openSyncSheet = useContext(OpenSyncSheetContext)
  if (!openSyncSheet) throw new Error("useOpenSyncSheet requires a SyncSheetProvider")
  return openSyncSheet
}
