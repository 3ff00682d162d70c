import { useIsFocused } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { useEffect, useSyncExternalStore } from "react"
import { AppState } from "react-native"

import type { Schemas } from "../../api/types"
import { useApi, useIsOnline } from "../sync/use-sync-engine"

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener)
  return () => subscription.remove()
}

/**
 * Clears the unread mark, which the whole team shares, while the thread is in front of the user.
 * After a failure the mark stays, and the next visit or reconnection clears it.
 */
export function useMarkThreadRead({ id, texts, unreadTextCount }: Schemas["LeadDetail"]): void {
  const api = useApi()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === "background",
  )
  const { mutate: markRead } = useMutation({
    mutationFn: (textId: string) =>
      api.POST("/api/leads/{id}/texts/read", { params: { path: { id } }, body: { textId } }),
  })

  const lastTextId = texts.at(-1)?.id
  const isReading = unreadTextCount > 0 && isOnline && isFocused && !isInBackground
  useEffect(() => {
    if (isReading && lastTextId) markRead(lastTextId)
  }, [isReading, lastTextId, markRead])
}
