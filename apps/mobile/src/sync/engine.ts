import type { QueryClient } from "@tanstack/query-core"

import { ApiError } from "../api/errors"
import type { ApiClient } from "../api/types"
import type { SyncServices } from "../services/sync-types"
import { type Account, type AccountContext, getAccountNamespace } from "./account"
import { createBackgroundTask } from "./async"
import { createFeedCache, type FeedState } from "./cache/feed-cache"
import { createImages, type Images } from "./cache/images"
import { createPrefetch } from "./cache/prefetch"
import { createDetailQuery, createQueries, type Queries } from "./cache/queries"
import { createRecords, type Records } from "./cache/records"
import { createChangeFeed } from "./change-feed"
import { type Connection, createConnection } from "./connection"
import type { EntityType, ListEntityType, SummaryOf } from "./entities/registry"
import { operationDefinitions } from "./operations"
import type { OperationDefinition, SummaryReader } from "./operations/define"
import { removeAcknowledgedOperations } from "./outbox/cleanup"
import { findCreate } from "./outbox/operation"
import { createOutbox, type Outbox } from "./outbox/outbox"
import { createSender, type Sender } from "./outbox/sender"
import { createOutboxStorage } from "./outbox/storage"
import type { ReadonlyStore } from "./store"
import { createStoredValues, type StoredValues } from "./stored-values"

const CLEANUP_DELAY_MS = 250
const PREFETCH_DELAY_MS = 500

export type SyncEngineOptions = {
  services: SyncServices
  account: Account
  token: string
  queryClient: QueryClient
  definitions?: readonly OperationDefinition[]
  /** Called with each problem response, so that the session can react to a 401 or 403. */
  onProblem: (error: ApiError) => void
  onCompanyChange: () => void
}

export type SyncEngine = SummaryReader & {
  namespace: string
  api: ApiClient
  isOnline: ReadonlyStore<boolean>
  feedState: ReadonlyStore<FeedState>
  feedError: ReadonlyStore<unknown>
  outbox: Outbox
  transfers: Sender["transfers"]
  records: Records
  queries: Queries
  images: Images
  drafts: StoredValues
  preferences: StoredValues
  getSummaries: <Type extends ListEntityType>(entityType: Type) => readonly SummaryOf<Type>[]
  uploadFile: Connection["uploadFile"]
  refreshRecord: (entityType: EntityType, id: string) => Promise<void>
  /** Retries the outbox and pulls the feed. A failure is reported through `feedError`. */
  syncNow: () => Promise<void>
  /** Aborts every request and drops late responses. Stored data is kept. */
  stop: () => void
}

/** Starts syncing one account. Resolves when its outbox is loaded; the lists follow. */
export async function startSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { services, account, token, queryClient, definitions = operationDefinitions } = options
  const controller = new AbortController()
  const { signal } = controller
  const namespace = getAccountNamespace(services.serverUrl, account)
  function logError(error: unknown): void {
    if (!signal.aborted && !(error instanceof ApiError)) console.error(error)
  }
  const context: AccountContext = { account, namespace, services, signal, logError }

  const connection = createConnection(context, token, options.onProblem)
  const storage = createOutboxStorage(context, definitions)
  const records = createRecords(account, storage.operations)
  const queries = createQueries(context, connection.api, queryClient)
  const images = createImages(context, connection, storage.operations)
  const drafts = createStoredValues(context, "draft")
  const preferences = createStoredValues(context, "preference")
  const { resolveId } = records
  const outbox = createOutbox(context, { storage, connection, definitions, resolveId })
  const sender = createSender(context, storage, connection, resolveId)
  const feedCache = createFeedCache(context, records, queries)

  const isUncreated = (id: string): boolean =>
    findCreate(storage.operations.get(), id) !== undefined
  const requestPrefetch = createBackgroundTask(createPrefetch(records, queries, isUncreated), {
    delayMs: PREFETCH_DELAY_MS,
    signal,
    onError: logError,
  })
  const feed = createChangeFeed(context, connection, feedCache, ({ invalidations, hasMore }) => {
    if (invalidations.some(({ entityType }) => entityType === "company")) options.onCompanyChange()
    if (!hasMore) requestPrefetch()
  })
  const requestCleanup = createBackgroundTask(
    () => removeAcknowledgedOperations(context, { storage, feed, records, queries, images }),
    { delayMs: CLEANUP_DELAY_MS, signal, onError: logError },
  )

  function refetchFailedQueries(): void {
    void queryClient.invalidateQueries({
      predicate: (query) => query.state.status === "error",
    })
  }

  async function syncNow(): Promise<void> {
    sender.retryNow()
    refetchFailedQueries()
    await feed.catchUp().catch(logError)
  }

  storage.operations.subscribe(() => {
    if (storage.operations.get().some(({ status }) => status === "acknowledged")) requestCleanup()
  })
  connection.isOnline.subscribe(() => {
    if (connection.isOnline.get()) refetchFailedQueries()
  })

  try {
    await Promise.all([storage.load(), drafts.load(), preferences.load()])
  } catch (error) {
    controller.abort()
    throw error
  }

  const subscriptions = [
    services.network.subscribe((isConnected) => {
      if (isConnected) void syncNow()
      else connection.isOnline.set(false)
    }),
    services.appState.subscribeToForeground(() => void syncNow()),
  ]
  for (const unsubscribe of subscriptions) signal.addEventListener("abort", unsubscribe)
  void feed.run()
  sender.start()

  return {
    namespace,
    api: connection.api,
    isOnline: connection.isOnline,
    feedState: feedCache.state,
    feedError: feed.error,
    outbox,
    transfers: sender.transfers,
    records,
    queries,
    images,
    drafts,
    preferences,
    getSummary: <Type extends ListEntityType>(entityType: Type, id: string | null | undefined) =>
      id ? (records.getSummary(entityType, id) as SummaryOf<Type> | undefined) : undefined,
    getSummaries: <Type extends ListEntityType>(entityType: Type) =>
      records.getSummaries(entityType) as readonly SummaryOf<Type>[],
    uploadFile: connection.uploadFile,
    async refreshRecord(entityType, id) {
      await Promise.all([
        feed.catchUp(),
        queries.refresh(createDetailQuery({ entityType, id: resolveId(id) })),
      ])
    },
    syncNow,
    stop: () => controller.abort(),
  }
}
