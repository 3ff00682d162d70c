import type { CacheChange } from "../../services/sync-types"
import type { AccountContext } from "../account"
import type { RecordReference, Summary } from "../entities/define"
import { listEntitiesByType } from "../entities/registry"
import { createStore, type ReadonlyStore } from "../store"
import type { Queries } from "./queries"
import type { RecordChanges, Records, Tombstone } from "./records"

/** Increment when a release cannot read the summaries or details that an earlier one stored. */
const CACHE_VERSION = 1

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

/** Commits each page of the change feed with its cursor, and restores the lists at launch. */
export type FeedCache = {
  state: ReadonlyStore<FeedState>
  load: () => Promise<void>
  commitPage: (page: FeedPage) => Promise<void>
  clear: () => Promise<void>
}

const getSummaryCollection = (entityType: string): string => `summary:${entityType}`

function listSummaryChanges({ summaries, tombstones }: RecordChanges): CacheChange[] {
  const upserts = Object.entries(summaries).flatMap(([entityType, rows]) =>
    rows.map((row) => ({
      collection: getSummaryCollection(entityType),
      key: row.id,
      value: JSON.stringify(row),
    })),
  )
  const removals = tombstones.map(({ entityType, id }) => ({
    collection: getSummaryCollection(entityType),
    key: id,
    value: null,
  }))
  const merges = tombstones
    .filter(({ mergedIntoId }) => mergedIntoId !== null)
    .map((tombstone) => ({
      collection: MERGE_COLLECTION,
      key: tombstone.id,
      value: JSON.stringify(tombstone),
    }))
  return [...upserts, ...removals, ...merges]
}

function listChangedRecords({ summaries, tombstones, invalidations }: FeedPage): RecordReference[] {
  const listedRecords = Object.entries(summaries).flatMap(([entityType, rows]) =>
    rows.map(({ id }) => ({ entityType, id })),
  )
  return [...listedRecords, ...tombstones, ...invalidations]
}

export function createFeedCache(
  { account, namespace, services, signal, logError }: AccountContext,
  records: Records,
  queries: Queries,
): FeedCache {
  const { cacheStore } = services
  // A cursor is valid only for the role and the lists that it was read with.
  const version = [CACHE_VERSION, account.role, ...listEntitiesByType.keys()].join()
  const emptyState = { cursor: undefined, lastSyncedAt: null, firstSyncRatio: null }
  const state = createStore<FeedState>({ ...emptyState, isCacheLoaded: false })
  let firstSyncCount = 0

  async function readCollection<Value>(collection: string): Promise<Value[]> {
    const values = await cacheStore.readAll(namespace, collection)
    return JSON.parse(`[${values.join()}]`)
  }

  async function clear(): Promise<void> {
    await cacheStore.clear(namespace)
    firstSyncCount = 0
    state.set({ ...emptyState, isCacheLoaded: true })
    records.clearServerData()
    queries.invalidateAll()
  }

  async function restore(): Promise<void> {
    // The cursor is read first: rows that another tab writes meanwhile are then delivered again.
    const [position] = await readCollection<StoredPosition & { version: string }>(STATE_COLLECTION)
    if (position?.version !== version) return clear()

    records.applyChanges({
      summaries: {},
      tombstones: await readCollection<Tombstone>(MERGE_COLLECTION),
    })
    for (const entityType of listEntitiesByType.keys()) {
      const rows = await readCollection<Summary>(getSummaryCollection(entityType))
      records.applyChanges({ summaries: { [entityType]: rows }, tombstones: [] })
    }
    await queries.load()
    const { cursor, lastSyncedAt } = position
    state.set({ cursor, lastSyncedAt, firstSyncRatio: null, isCacheLoaded: true })
  }

  return {
    state,
    clear,

    async load() {
      try {
        await restore()
      } catch (error) {
        logError(error)
        await clear()
      }
    },

    async commitPage(page) {
      const changedRecords = listChangedRecords(page)
      const lastSyncedAt = page.hasMore ? state.get().lastSyncedAt : new Date().toISOString()
      const position = { cursor: page.cursor, lastSyncedAt }
      await cacheStore.write(namespace, [
        ...listSummaryChanges(page),
        ...queries.invalidate(changedRecords),
        {
          collection: STATE_COLLECTION,
          key: "position",
          value: JSON.stringify({ ...position, version }),
        },
      ])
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
