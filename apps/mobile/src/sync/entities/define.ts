import type { ApiClient } from "../../api/types"

export type RecordReference = { entityType: string; id: string }

export type Summary = { id: string }

// These members use method syntax, so that the engine can treat any entity as Entity<unknown>.
export type Entity<Detail> = {
  fetchDetail(api: ApiClient, id: string): Promise<Detail>
  /** Records to prefetch along with a prefetched `detail`. */
  listRelatedRecords?(detail: Detail): RecordReference[]
}

export type ListEntity<Row extends Summary, Detail> = Entity<Detail> & {
  compareSummaries(first: Row, second: Row): number
  /** Joins the current `summary` with the `fetched` detail, which may never have been fetched. */
  buildDetail(summary: Row, fetched: Detail | undefined): Detail
  /** Chooses the records whose detail is kept current on the device. */
  selectPrefetched(summaries: readonly Row[]): readonly Row[]
}

export type CompanyQuery<Data> = { name: string; fetch: (api: ApiClient) => Promise<Data> }

export function defineEntity<Detail>(entity: Entity<Detail>): Entity<Detail> {
  return entity
}

export function defineListEntity<Row extends Summary, Detail>(
  entity: ListEntity<Row, Detail>,
): ListEntity<Row, Detail> {
  return entity
}

export function defineCompanyQuery<Data>(query: CompanyQuery<Data>): CompanyQuery<Data> {
  return query
}

export const PREFETCHED_RECORD_COUNT = 200

type ActiveSummary = Summary & { lastActivityAt: string }

/** Sorts the most recently active record first. */
export function compareByLastActivity(first: ActiveSummary, second: ActiveSummary): number {
  if (first.lastActivityAt !== second.lastActivityAt) {
    return first.lastActivityAt > second.lastActivityAt ? -1 : 1
  }
  return first.id < second.id ? -1 : 1
}
