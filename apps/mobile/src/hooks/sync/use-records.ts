import { replaceEqualDeep, useQuery } from "@tanstack/react-query"
import { useMemo, useState, useSyncExternalStore } from "react"

import { applyOverlays } from "../../sync/cache/overlay-index"
import {
  createCompanyQuery,
  createDetailQuery,
  getQueryKey,
  type PersistedQuery,
} from "../../sync/cache/queries"
import type { CompanyQuery } from "../../sync/entities/define"
import {
  type DetailOf,
  type EntityType,
  listEntitiesByType,
  type ListEntityType,
  type SummaryOf,
} from "../../sync/entities/registry"
import { findCreate } from "../../sync/outbox/operation"
import { useStore, useSyncEngine } from "./use-sync-engine"

export type ListStatus = {
  /** Rows may still arrive, so an empty list does not mean that there are none. */
  isLoading: boolean
  /** The share of the first sync that is done, or null outside the first sync. */
  progress: number | null
  /** Why the first sync has not finished, or null. */
  error: unknown
}

export type QueryResult<Data> = {
  data: Data | undefined
  /** There is no data yet, and no error. */
  isLoading: boolean
  /** `data` was built from the summary alone, because the detail is not on this device. */
  isPartial: boolean
  /** Why `data` is missing or partial. A failed refetch of complete data sets no error. */
  error: Error | null
  refetch: () => Promise<void>
}

export function useSummaries<Type extends ListEntityType>(
  entityType: Type,
): readonly SummaryOf<Type>[] {
  const { records, getSummaries } = useSyncEngine()
  return useSyncExternalStore(records.subscribe, () => getSummaries(entityType))
}

export function useSummary<Type extends ListEntityType>(
  entityType: Type,
  id: string | null | undefined,
): SummaryOf<Type> | undefined {
  const { records, getSummary } = useSyncEngine()
  return useSyncExternalStore(records.subscribe, () => getSummary(entityType, id))
}

export function useListStatus(): ListStatus {
  const { feedState, feedError } = useSyncEngine()
  const hasSynced = useSyncExternalStore(
    feedState.subscribe,
    () => feedState.get().lastSyncedAt !== null,
  )
  const progress = useSyncExternalStore(feedState.subscribe, () => feedState.get().firstSyncRatio)
  const error = useStore(feedError)
  return { isLoading: !hasSynced && error === null, progress, error: hasSynced ? null : error }
}

/** Shows the stored response while the query is fetched. */
function usePersistedQuery(query: PersistedQuery, isEnabled: boolean): QueryResult<unknown> {
  const { queries } = useSyncEngine()
  const fetched = useQuery({
    queryKey: getQueryKey(query.key),
    queryFn: () => queries.refresh(query),
    enabled: isEnabled,
  })
  const stored = useQuery({
    queryKey: ["stored", query.key],
    queryFn: () => queries.readStored(query.key),
    enabled: fetched.data === undefined,
    gcTime: 0,
  })

  const data = (fetched.data === undefined ? stored.data : fetched.data) ?? undefined
  const error = data === undefined && !stored.isFetching ? fetched.error : null
  // `fetched` is a new object in every render, and its `refetch` is not.
  const { refetch } = fetched
  return {
    data,
    error,
    isLoading: data === undefined && error === null,
    isPartial: false,
    async refetch() {
      if (isEnabled) await refetch()
    },
  }
}

export function useCompanyQuery<Data>(query: CompanyQuery<Data>): QueryResult<Data> {
  return usePersistedQuery(createCompanyQuery(query), true) as QueryResult<Data>
}

/** Returns a function that reuses every unchanged part of its previous result. */
function createStructuralSharing(): (value: unknown) => unknown {
  let previousValue: unknown
  return (value) => (previousValue = replaceEqualDeep(previousValue, value))
}

export function useDetail<Type extends EntityType>(
  entityType: Type,
  requestedId: string | null,
): QueryResult<DetailOf<Type>> {
  const { records, outbox } = useSyncEngine()
  const id = useSyncExternalStore(records.subscribe, () => records.resolveId(requestedId ?? ""))
  const summary = useSyncExternalStore(records.subscribe, () => records.getSummary(entityType, id))
  const overlays = useSyncExternalStore(records.subscribe, () =>
    records.getOverlays({ layer: "detail", entityType, id }),
  )
  const createStatus = useSyncExternalStore(
    records.subscribe,
    () => findCreate(outbox.operations.get(), id)?.status,
  )
  const isOnServer =
    requestedId !== null && (createStatus === undefined || createStatus === "acknowledged")
  const query = usePersistedQuery(createDetailQuery({ entityType, id }), isOnServer)
  const fetched = query.data

  const [shareStructure] = useState(createStructuralSharing)
  const data = useMemo(() => {
    const detail = summary
      ? listEntitiesByType.get(entityType)?.buildDetail(summary, fetched)
      : fetched
    return shareStructure(applyOverlays(overlays, detail)) as DetailOf<Type> | undefined
  }, [entityType, summary, fetched, overlays, shareStructure])

  const isPartial = data !== undefined && fetched === undefined && createStatus === undefined
  return {
    data,
    isLoading: requestedId !== null && data === undefined && query.isLoading,
    isPartial,
    error: data === undefined || isPartial ? query.error : null,
    refetch: query.refetch,
  }
}
