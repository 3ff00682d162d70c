import { type ReactElement, type ReactNode, useCallback, useState } from "react"

import { useSessionState } from "../../session/hooks"
import { SyncSheet } from "./sync-sheet"
import { OpenSyncSheetContext } from "./sync-sheet-context"

export function SyncSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const isSignedIn = useSessionState().status === "signedIn"
  const [isOpen, setIsOpen] = useState(false)
  const openSyncSheet = useCallback(() => setIsOpen(true), [])
  if (isOpen && !isSignedIn) setIsOpen(false)

  return (
    <OpenSyncSheetContext value={openSyncSheet}>
      {children}
      {isSignedIn && <SyncSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />}
    </OpenSyncSheetContext>
  )
}
