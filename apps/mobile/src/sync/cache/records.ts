import type { Account } from "../account"
import type { RecordReference, Summary } from "../entities/define"
import { listEntitiesByType } from "../entities/registry"
import type { Operation } from "../outbox/operation"
import { createStore, type ReadonlyStore } from "../store"
import { applyOverlays, createOverlayIndex, type OverlayIndex } from "./overlay-index"
import { createSummaryList, type SummaryList } from "./summary-list"

export type Tombstone = RecordReference & { mergedIntoId: string | null }

export type RecordChanges = { summaries: Record<string, Summary[]>; tombstones: Tombstone[] }

/** The lists in memory, with the outbox applied on top. */
export type Records = Pick<OverlayIndex, "getOverlays" | "getOperationOverlays"> & {
  subscribe: (listener: () => void) => () => void
  /** Returns the id of the record that `id` was merged into, or else `id`. */
  resolveId: (id: string) => string
  getSummary: (entityType: string, id: string) => Summary | undefined
  getSummaries: (entityType: string) => readonly Summary[]
  applyChanges: (changes: RecordChanges) => void
  clearServerData: () => void
}

export function createRecords(
  account: Account,
  operations: ReadonlyStore<readonly Operation[]>,
): Records {
  const revision = createStore(0)
  const mergedIntoIds = new Map<string, string>()
  const overlayIndex = createOverlayIndex(account, resolveId)
  const lists = new Map<string, SummaryList>()

  for (const [entityType, entity] of listEntitiesByType) {
    const list = createSummaryList(
      (first, second) => entity.compareSummaries(first, second),
      (id, summary) => {
        const overlays = overlayIndex.getOverlays({ layer: "summary", entityType, id })
        const row = applyOverlays(overlays, summary) as Summary | undefined
        // The overlay of a merged create still carries the id that the device chose.
        return row && row.id !== id ? { ...row, id } : row
      },
    )
    lists.set(entityType, list)
  }

  function resolveId(id: string): string {
    const mergedIntoId = mergedIntoIds.get(id)
    return mergedIntoId === undefined ? id : resolveId(mergedIntoId)
  }

  function refreshOverlays(): void {
    for (const { layer, entityType, id } of overlayIndex.update(operations.get())) {
      if (layer === "summary") lists.get(entityType)?.refreshRow(id)
    }
    revision.set(revision.get() + 1)
  }

  operations.subscribe(refreshOverlays)

  return {
    subscribe: revision.subscribe,
    resolveId,
    getOverlays: overlayIndex.getOverlays,
    getOperationOverlays: overlayIndex.getOperationOverlays,
    getSummary: (entityType, id) => lists.get(entityType)?.getRow(resolveId(id)),
    getSummaries(entityType) {
      const list = lists.get(entityType)
      if (!list) throw new Error(`entityType "${entityType}" has no list`)
      return list.getRows()
    },
    applyChanges({ summaries, tombstones }) {
      for (const [entityType, rows] of Object.entries(summaries)) {
        for (const row of rows) lists.get(entityType)?.setServerRow(row.id, row)
      }
      for (const { entityType, id, mergedIntoId } of tombstones) {
        lists.get(entityType)?.setServerRow(id, undefined)
        if (mergedIntoId !== null) mergedIntoIds.set(id, mergedIntoId)
      }
      refreshOverlays()
    },
    clearServerData() {
      for (const list of lists.values()) list.clearServerRows()
      refreshOverlays()
    },
  }
}
