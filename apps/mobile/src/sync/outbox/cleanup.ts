import type { AccountContext } from "../account"
import { runWithConcurrency } from "../async"
import type { Images } from "../cache/images"
import { refreshUnlessRefused } from "../cache/prefetch"
import { createDetailQuery, type Queries } from "../cache/queries"
import type { Records } from "../cache/records"
import type { ChangeFeed } from "../change-feed"
import type { OutboxStorage } from "./storage"

const REFRESH_CONCURRENCY = 3

type CleanupDependencies = {
  storage: OutboxStorage
  feed: ChangeFeed
  records: Records
  queries: Queries
  images: Images
}

/**
 * Removes the acknowledged operations, after storing server data that was requested later than
 * their acknowledgement. Removing them sooner would hide a saved change until the next refetch.
 */
export async function removeAcknowledgedOperations(
  { signal, logError }: AccountContext,
  { storage, feed, records, queries, images }: CleanupDependencies,
): Promise<void> {
  const acknowledged = storage.operations.get().filter(({ status }) => status === "acknowledged")
  if (acknowledged.length === 0) return

  await feed.catchUp()
  const detailQueries = acknowledged
    .flatMap(records.getOperationOverlays)
    .filter(({ layer }) => layer === "detail")
    .map(({ entityType, id }) => createDetailQuery({ entityType, id: records.resolveId(id) }))
  const distinctQueries = [...new Map(detailQueries.map((query) => [query.key, query])).values()]
  await runWithConcurrency(distinctQueries, REFRESH_CONCURRENCY, async (query) => {
    await refreshUnlessRefused(queries, query)
  })

  // The server has the file, so a failed copy costs only a download.
  for (const operation of acknowledged) await images.cacheUpload(operation).catch(logError)
  if (signal.aborted) return
  await storage.runExclusive(() => storage.remove(acknowledged.map(({ id }) => id)))
}
