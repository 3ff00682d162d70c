import { useSyncExternalStore } from "react"

import type { ApiClient } from "../../api/types"
import { useSession } from "../../session/hooks"
import type { SyncEngine } from "../../sync/engine"
import type { ReadonlyStore } from "../../sync/store"

export function useSyncEngine(): SyncEngine {
  return useSession().engine
}

export function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.get)
}

/** The client for calls that need a connection. Field writes go through the outbox instead. */
export function useApi(): ApiClient {
  return useSyncEngine().api
}

export function useIsOnline(): boolean {
  return useStore(useSyncEngine().isOnline)
}
