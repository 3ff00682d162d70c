import type { AccountContext } from "../account"
import type { Summary } from "../entities/define"
import type { RecordChanges } from "./records"

/** The last two digits of a UUID spread a list over 256 buckets. */
const BUCKET_KEY_LENGTH = 2
/** Limits how long one write occupies the JavaScript thread. */
const BUCKETS_PER_WRITE = 16

type Bucket = { collection: string; key: string; rowsById: Map<string, Summary> }

/**
 * The server's lists in the cache store. Rows are stored in buckets, because the store's cost is
 * per entry: a list of 50,000 rows is read as 256 entries, and a change rewrites one of them.
 */
export type StoredLists = {
  load: (entityType: string) => Promise<Summary[]>
  /** Takes effect in the store at the next `flush`. */
  applyChanges: (changes: RecordChanges) => void
  flush: () => Promise<void>
  /** Forgets every row, after the cache store has been cleared. */
  clear: () => void
}

const getCollection = (entityType: string): string => `summary:${entityType}`

export function createStoredLists({ namespace, services, signal }: AccountContext): StoredLists {
  const { cacheStore } = services
  const bucketsByPath = new Map<string, Bucket>()
  const changedBuckets = new Set<Bucket>()

  function getBucket(entityType: string, id: string): Bucket {
    const key = id.slice(-BUCKET_KEY_LENGTH)
    const path = `${entityType}/${key}`
    const bucket = bucketsByPath.get(path) ?? {
      collection: getCollection(entityType),
      key,
      rowsById: new Map<string, Summary>(),
    }
    bucketsByPath.set(path, bucket)
    return bucket
  }

  function setRow(entityType: string, id: string, row: Summary | undefined): void {
    const bucket = getBucket(entityType, id)
    if (row) bucket.rowsById.set(id, row)
    else bucket.rowsById.delete(id)
    changedBuckets.add(bucket)
  }

  return {
    async load(entityType) {
      const values = await cacheStore.readAll(namespace, getCollection(entityType))
      return values.flatMap((value) => {
        const rows: Summary[] = JSON.parse(value)
        if (!rows[0]) return []
        const { rowsById } = getBucket(entityType, rows[0].id)
        for (const row of rows) rowsById.set(row.id, row)
        return rows
      })
    },
    applyChanges({ summaries, tombstones }) {
      for (const [entityType, rows] of Object.entries(summaries)) {
        for (const row of rows) setRow(entityType, row.id, row)
      }
      for (const { entityType, id } of tombstones) setRow(entityType, id, undefined)
    },
    async flush() {
      while (changedBuckets.size > 0 && !signal.aborted) {
        const buckets = [...changedBuckets].slice(0, BUCKETS_PER_WRITE)
        await cacheStore.write(
          namespace,
          buckets.map(({ collection, key, rowsById }) => ({
            collection,
            key,
            value: JSON.stringify([...rowsById.values()]),
          })),
        )
        for (const bucket of buckets) changedBuckets.delete(bucket)
      }
    },
    clear() {
      bucketsByPath.clear()
      changedBuckets.clear()
    },
  }
}
