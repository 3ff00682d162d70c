import type { CacheChange } from "../../services/sync-types"
import type { AccountContext } from "../account"
import type { RecordReference } from "../entities/define"
import { listEntitiesByType } from "../entities/registry"
import { createStore, type ReadonlyStore } from "../store"
import type { Queries } from "./queries"
import type { RecordChanges, Records, Tombstone } from "./records"
import { createStoredLists } from "./stored-lists"

/** Increment when a release cannot read the summaries or details that an earlier one stored. */
const CACHE_VERSION = 2

const STATE_COLLECTION = "state"
const MERGE_COLLECTION = "merge"

export type FeedPage = RecordChanges & {
  invalidations: RecordReference[]
  cursor: string
  hasMore: boolean
  remainingCount: number
}

type StoredPosition = { cursor: string | undefined; lastSyncedAt: string | null }

export type FeedState = StoredPosition & {
  isCacheLoaded: boolean
  /** The share of the first sync that is done, or null outside the first sync. */
  firstSyncRatio: number | null
}

/** Applies and stores the pages of the change feed, and restores the lists at launch. */
export type FeedCache = {
  state: ReadonlyStore<FeedState>
  load: () => Promise<void>
  commitPage: (page: FeedPage) => Promise<void>
  clear: () => Promise<void>
}

function listMergeChanges({ tombstones }: RecordChanges): CacheChange[] {
  return tombstones
    .filter(({ mergedIntoId }) => mergedIntoId !== null)
    .map((tombstone) => ({
      collection: MERGE_COLLECTION,
      key: tombstone.id,
      value: JSON.stringify(tombstone),
    }))
}

function listChangedRecords({ summaries, tombstones, invalidations }: FeedPage): RecordReference[] {
  const listedRecords = Object.entries(summaries).flatMap(([entityType, rows]) =>
    rows.map(({ id }) => ({ entityType, id })),
  )
  return [...listedRecords, ...tombstones, ...invalidations]
}

export function createFeedCache(
  context: AccountContext,
  records: Records,
  queries: Queries,
): FeedCache {
  const { account, namespace, services, signal, logError } = context
  const { cacheStore } = services
  const storedLists = createStoredLists(context)
  // A cursor is valid only for the role and the lists that it was read with.
  const version = [CACHE_VERSION, account.role, ...listEntitiesByType.keys()].join()
  const emptyState = { cursor: undefined, lastSyncedAt: null, firstSyncRatio: null }
  const state = createStore<FeedState>({ ...emptyState, isCacheLoaded: false })
  let firstSyncCount = 0

  async function readCollection<Value>(collection: string): Promise<Value[]> {
    const values = await cacheStore.readAll(namespace, collection)
    return JSON.parse(`[${values.join()}]`)
  }

  async function clearCache(): Promise<void> {
    await cacheStore.clear(namespace)
    storedLists.clear()
    firstSyncCount = 0
    state.set({ ...emptyState, isCacheLoaded: true })
    records.clearServerData()
    queries.invalidateAll()
  }

  async function restoreLists(): Promise<void> {
    // The cursor is read first: rows that another tab writes meanwhile are then delivered again.
    const [position] = await readCollection<StoredPosition & { version: string }>(STATE_COLLECTION)
    if (position?.version !== version) return clearCache()

    records.applyChanges({
      summaries: {},
      tombstones: await readCollection<Tombstone>(MERGE_COLLECTION),
    })
    for (const entityType of listEntitiesByType.keys()) {
      const rows = await storedLists.load(entityType)
      records.applyChanges({ summaries: { [entityType]: rows }, tombstones: [] })
    }
    await queries.load()
    const { cursor, lastSyncedAt } = position
    state.set({ cursor, lastSyncedAt, firstSyncRatio: null, isCacheLoaded: true })
  }

  // The cursor is written last: after an interruption, the changes are delivered again.
  async function storeLists(position: StoredPosition): Promise<void> {
    await storedLists.flush()
    if (signal.aborted) return
    const value = JSON.stringify({ ...position, version })
    await cacheStore.write(namespace, [{ collection: STATE_COLLECTION, key: "position", value }])
  }

  return {
    state,
    clear: clearCache,

    async load() {
      try {
        await restoreLists()
      } catch (error) {
        logError(error)
        await clearCache()
      }
    },

    async commitPage(page) {
      const changedRecords = listChangedRecords(page)
      const lastSyncedAt = page.hasMore ? state.get().lastSyncedAt : new Date().toISOString()
      const position = { cursor: page.cursor, lastSyncedAt }
      const changes = [...listMergeChanges(page), ...queries.invalidate(changedRecords)]
      if (changes.length > 0) await cacheStore.write(namespace, changes)
      if (signal.aborted) return

      storedLists.applyChanges(page)
      // A full page touches nearly every bucket, so a backlog is stored once, after its last page.
      if (!page.hasMore) await storeLists(position)
      if (signal.aborted) return

      if (changedRecords.length > 0) records.applyChanges(page)
      firstSyncCount += changedRecords.length
      const firstSyncRatio =
        lastSyncedAt === null
          ? firstSyncCount / Math.max(firstSyncCount + page.remainingCount, 1)
          : null
      state.set({ ...position, firstSyncRatio, isCacheLoaded: true })
    },
  }
}
