import { isRefusal } from "../../api/errors"
import { runWithConcurrency } from "../async"
import { prefetchedCompanyQueries } from "../entities"
import type { RecordReference } from "../entities/define"
import { getEntity, listEntitiesByType } from "../entities/registry"
import { createCompanyQuery, createDetailQuery, type PersistedQuery, type Queries } from "./queries"
import type { Records } from "./records"

const PREFETCH_CONCURRENCY = 2

/** Like `queries.refresh`, but resolves to null when the server refuses the query. */
export async function refreshUnlessRefused(
  queries: Queries,
  query: PersistedQuery,
): Promise<unknown> {
  try {
    return await queries.refresh(query)
  } catch (error) {
    if (!isRefusal(error)) throw error
    return null
  }
}

/** Returns a task that fetches whatever must be readable offline and is missing or stale. */
export function createPrefetch(
  records: Records,
  queries: Queries,
  isUncreated: (id: string) => boolean,
): () => Promise<void> {
  const relatedRecordsByKey = new Map<string, RecordReference[]>()

  async function prefetchQuery(query: PersistedQuery): Promise<void> {
    if (!queries.isFresh(query.key)) await refreshUnlessRefused(queries, query)
  }

  async function prefetchRecord(record: RecordReference): Promise<void> {
    const entity = getEntity(record.entityType)
    const query = createDetailQuery(record)
    await prefetchQuery(query)
    if (!entity.listRelatedRecords) return

    // A screen may have refreshed the detail, so the copy in memory comes before the last result.
    const detail =
      queries.getLoaded(query.key) ??
      (relatedRecordsByKey.has(query.key) ? null : await queries.readStored(query.key))
    const relatedRecords =
      detail === null
        ? (relatedRecordsByKey.get(query.key) ?? [])
        : entity.listRelatedRecords(detail)
    relatedRecordsByKey.set(query.key, relatedRecords)
    for (const relatedRecord of relatedRecords)
      await prefetchQuery(createDetailQuery(relatedRecord))
  }

  return async () => {
    for (const query of prefetchedCompanyQueries) await prefetchQuery(createCompanyQuery(query))
    const selectedRecords = [...listEntitiesByType].flatMap(([entityType, entity]) =>
      entity
        .selectPrefetched(records.getSummaries(entityType))
        .map(({ id }, rank) => ({ entityType, id, rank })),
    )
    // Interleaves the lists, so that a short time online covers the top of each.
    selectedRecords.sort((first, second) => first.rank - second.rank)
    await runWithConcurrency(
      selectedRecords.filter(({ id }) => !isUncreated(id)),
      PREFETCH_CONCURRENCY,
      prefetchRecord,
    )
  }
}
