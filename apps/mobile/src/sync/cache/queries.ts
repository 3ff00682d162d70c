import { QueryClient } from "@tanstack/query-core"

import { isRefusal } from "../../api/errors"
import type { ApiClient } from "../../api/types"
import type { CacheChange } from "../../services/sync-types"
import type { AccountContext } from "../account"
import type { CompanyQuery, RecordReference } from "../entities/define"
import { getEntity, getRecordKey } from "../entities/registry"

const DATA_COLLECTION = "query"
// Holds the key of each stored query that the change feed has not invalidated since its fetch.
const FRESH_COLLECTION = "freshQuery"
const COMPANY_KEY_PREFIX = "company:"

export type PersistedQuery = { key: string; fetch: (api: ApiClient) => Promise<unknown> }

export function createDetailQuery(record: RecordReference): PersistedQuery {
  return {
    key: getRecordKey(record),
    fetch: (api) => getEntity(record.entityType).fetchDetail(api, record.id),
  }
}

export function createCompanyQuery({ name, fetch }: CompanyQuery<unknown>): PersistedQuery {
  return { key: COMPANY_KEY_PREFIX + name, fetch }
}

export function getQueryKey(key: string): readonly [scope: string, key: string] {
  return ["persisted", key]
}

/** Server responses that are stored per query. Data is null for a record that the server refuses. */
export type Queries = {
  load: () => Promise<void>
  /** Returns the data in memory, or undefined. */
  getLoaded: (key: string) => unknown
  readStored: (key: string) => Promise<unknown>
  /** Always starts a request, and resolves once the response is stored. */
  refresh: (query: PersistedQuery) => Promise<unknown>
  isFresh: (key: string) => boolean
  /** Refetches the visible queries of `records`, and returns what to commit with the feed page. */
  invalidate: (records: RecordReference[]) => CacheChange[]
  invalidateAll: () => void
}

type QueryState = {
  isFresh: boolean
  invalidationCount: number
  requestCount: number
  appliedRequestNumber: number
}

export function createQueryClient(): QueryClient {
  // The engine tracks the connection itself, and refetches when it returns.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always" },
    },
  })
}

/** Empties `queryClient` now and when the engine stops, so that no account sees another's data. */
export function createQueries(
  { namespace, services, signal }: AccountContext,
  api: ApiClient,
  queryClient: QueryClient,
): Queries {
  const { cacheStore } = services
  const statesByKey = new Map<string, QueryState>()
  queryClient.clear()
  signal.addEventListener("abort", () => queryClient.clear())

  function getState(key: string): QueryState {
    const state = statesByKey.get(key) ?? {
      isFresh: false,
      invalidationCount: 0,
      requestCount: 0,
      appliedRequestNumber: 0,
    }
    statesByKey.set(key, state)
    return state
  }

  // A request in flight is left to finish, so that frequent changes cannot starve a slow connection.
  function refetchVisible(key: string): void {
    void queryClient.invalidateQueries({ queryKey: getQueryKey(key) }, { cancelRefetch: false })
  }

  async function refreshQuery({ key, fetch }: PersistedQuery): Promise<unknown> {
    const state = getState(key)
    const { invalidationCount } = state
    const requestNumber = ++state.requestCount

    async function storeResponse(data: unknown): Promise<void> {
      if (requestNumber < state.appliedRequestNumber) return
      state.appliedRequestNumber = requestNumber
      state.isFresh = state.invalidationCount === invalidationCount
      queryClient.setQueryData(getQueryKey(key), data)
      await cacheStore.write(namespace, [
        { collection: DATA_COLLECTION, key, value: data === null ? null : JSON.stringify(data) },
        { collection: FRESH_COLLECTION, key, value: state.isFresh ? key : null },
      ])
    }

    try {
      await storeResponse(await fetch(api))
      return queryClient.getQueryData(getQueryKey(key)) ?? null
    } catch (error) {
      if (isRefusal(error)) await storeResponse(null)
      throw error
    } finally {
      // The timeout lets react-query finish the current fetch, which a refetch would only join.
      if (state.invalidationCount !== invalidationCount) setTimeout(() => refetchVisible(key))
    }
  }

  function invalidateKey(key: string): CacheChange[] {
    const state = statesByKey.get(key)
    if (!state) return []
    state.isFresh = false
    state.invalidationCount += 1
    refetchVisible(key)
    return [{ collection: FRESH_COLLECTION, key, value: null }]
  }

  function listKeys(record: RecordReference): string[] {
    if (record.entityType !== "company") return [getRecordKey(record)]
    return [...statesByKey.keys()].filter((key) => key.startsWith(COMPANY_KEY_PREFIX))
  }

  return {
    refresh: refreshQuery,
    getLoaded: (key) => queryClient.getQueryData(getQueryKey(key)),
    isFresh: (key) => statesByKey.get(key)?.isFresh ?? false,
    invalidate: (records) => records.flatMap(listKeys).flatMap(invalidateKey),
    invalidateAll() {
      for (const key of statesByKey.keys()) invalidateKey(key)
    },
    async load() {
      for (const key of await cacheStore.readAll(namespace, FRESH_COLLECTION)) {
        getState(key).isFresh = true
      }
    },
    async readStored(key) {
      const json = await cacheStore.read(namespace, DATA_COLLECTION, key)
      return json === null ? null : JSON.parse(json)
    },
  }
}
