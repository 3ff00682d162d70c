import { useSyncExternalStore } from "react"

import type { SyncEngine } from "../../sync/engine"
import { isUnsent, type Operation } from "../../sync/outbox/operation"
import { findUnsentOperation } from "../../sync/outbox/status-index"
import { useStore, useSyncEngine } from "./use-sync-engine"

export type SyncState =
  | { status: "synced" }
  | { status: "pending" }
  | { status: "rejected"; message: string }

export type OutboxCounts = {
  /** Includes `rejectedCount`. */
  unsentCount: number
  /** Rejected and unreadable operations, which wait for the user. */
  rejectedCount: number
}

function findOperation({ outbox, records }: SyncEngine, id: string): Operation | undefined {
  return findUnsentOperation(outbox.operations.get(), id, records.resolveId)
}

/** Returns the state of the operations whose subject or record is `id`. */
export function useSyncState(id: string): SyncState {
  const engine = useSyncEngine()
  const { subscribe } = engine.records
  const isPending = useSyncExternalStore(subscribe, () => findOperation(engine, id) !== undefined)
  const message = useSyncExternalStore(
    subscribe,
    () => findOperation(engine, id)?.rejection?.message,
  )
  if (message !== undefined) return { status: "rejected", message }
  return { status: isPending ? "pending" : "synced" }
}

/** Returns the share of the file that is sent, or null when it is not being uploaded. */
export function useUploadProgress(attachmentId: string): number | null {
  const engine = useSyncEngine()
  return useSyncExternalStore(engine.transfers.subscribe, () => {
    const operation = findOperation(engine, attachmentId)
    return (operation && engine.transfers.get()[operation.id]?.sentRatio) ?? null
  })
}

export function useOutboxCounts(): OutboxCounts {
  const { operations, quarantinedIds } = useSyncEngine().outbox
  const quarantinedCount = useStore(quarantinedIds).length
  const unsentCount = useSyncExternalStore(
    operations.subscribe,
    () => operations.get().filter(isUnsent).length,
  )
  const rejectedCount = useSyncExternalStore(
    operations.subscribe,
    () => operations.get().filter(({ status }) => status === "rejected").length,
  )
  return {
    unsentCount: unsentCount + quarantinedCount,
    rejectedCount: rejectedCount + quarantinedCount,
  }
}
