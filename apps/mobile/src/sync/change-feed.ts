import { readData } from "../api/client"
import { hasErrorCode } from "../api/errors"
import type { AccountContext } from "./account"
import { calculateBackoffMs, waitForDelay } from "./async"
import type { FeedCache, FeedPage } from "./cache/feed-cache"
import type { Connection } from "./connection"
import { createStore, type ReadonlyStore } from "./store"

// The server holds a long poll for 25 s.
const POLL_TIMEOUT_MS = 40_000
// Collects a burst of changes into one page.
const POLL_INTERVAL_MS = 200
const MAX_RETRY_DELAY_MS = 15_000

export type ChangeFeed = {
  /** The failure of the last poll, or null. */
  error: ReadonlyStore<unknown>
  /** Loads the cache, and then polls until the engine stops. */
  run: () => Promise<void>
  /** Resolves once the cache includes every change that was committed before the call. */
  catchUp: () => Promise<void>
}

type Waiter = { resolve: () => void; reject: (error: unknown) => void }

export function createChangeFeed(
  { signal, logError }: AccountContext,
  connection: Connection,
  cache: FeedCache,
  onPage: (page: FeedPage) => void,
): ChangeFeed {
  const api = connection.createClient({ timeoutMs: POLL_TIMEOUT_MS })
  const error = createStore<unknown>(null)
  const waiters: Waiter[] = []
  // Aborts the current long poll or delay. A request that is transferring pages is left to finish.
  let idleController = new AbortController()
  let failureCount = 0

  async function pullPage(longPollSignal?: AbortSignal): Promise<FeedPage> {
    const query = {
      cursor: cache.state.get().cursor,
      wait: longPollSignal ? "true" : "false",
    } as const
    const page = await readData(
      api.GET("/api/sync/changes", { params: { query }, signal: longPollSignal }),
    )
    await cache.commitPage(page)
    onPage(page)
    return page
  }

  async function pullAllPages(longPollSignal?: AbortSignal): Promise<void> {
    if (!cache.state.get().isCacheLoaded) await cache.load()
    try {
      let page = await pullPage(longPollSignal)
      while (page.hasMore) page = await pullPage()
    } catch (pullError) {
      if (!hasErrorCode(pullError, "cursor_unknown") || cache.state.get().cursor === undefined)
        throw pullError
      await cache.clear()
      await pullAllPages()
    }
  }

  async function pollChanges(isLongPoll: boolean): Promise<void> {
    const currentWaiters = waiters.splice(0)
    const idleSignal = idleController.signal
    try {
      await pullAllPages(isLongPoll ? idleSignal : undefined)
      failureCount = 0
      error.set(null)
      for (const waiter of currentWaiters) waiter.resolve()
    } catch (pollError) {
      if (isLongPoll && idleSignal.aborted) return
      logError(pollError)
      failureCount += 1
      error.set(pollError)
      for (const waiter of currentWaiters) waiter.reject(pollError)
    }
  }

  async function runFeed(): Promise<void> {
    signal.addEventListener("abort", () => idleController.abort())
    // Only an immediate answer shows that the server is reachable again, so a long poll is ended.
    connection.isOnline.subscribe(() => {
      if (!connection.isOnline.get() && failureCount === 0) idleController.abort()
    })

    let isCaughtUp = false
    while (!signal.aborted) {
      idleController = new AbortController()
      await pollChanges(isCaughtUp && waiters.length === 0 && connection.isOnline.get())
      isCaughtUp = failureCount === 0
      if (waiters.length > 0 || signal.aborted) continue

      idleController = new AbortController()
      const delayMs = isCaughtUp
        ? POLL_INTERVAL_MS
        : calculateBackoffMs(failureCount, MAX_RETRY_DELAY_MS)
      await waitForDelay(delayMs, idleController.signal)
    }
    for (const waiter of waiters.splice(0)) waiter.reject(new Error("Sync engine stopped"))
  }

  return {
    error,
    run: runFeed,
    catchUp: () =>
      new Promise((resolve, reject) => {
        if (signal.aborted) return reject(new Error("Sync engine stopped"))
        waiters.push({ resolve, reject })
        idleController.abort()
      }),
  }
}
