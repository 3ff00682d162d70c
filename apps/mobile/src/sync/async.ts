const FIRST_RETRY_DELAY_MS = 1000

export function calculateBackoffMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs)
  // The jitter keeps devices from returning at the same moment after an outage.
  return delayMs * (0.75 + Math.random() / 4)
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs)
    signal.addEventListener("abort", finishWaiting)
    function finishWaiting(): void {
      clearTimeout(timer)
      signal.removeEventListener("abort", finishWaiting)
      resolve()
    }
  })
}

export async function runWithConcurrency<Item>(
  items: readonly Item[],
  concurrency: number,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const queue = [...items].reverse()
  async function runWorker(): Promise<void> {
    for (let item = queue.pop(); item !== undefined; item = queue.pop()) await task(item)
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker))
}

type BackgroundTaskOptions = {
  delayMs: number
  signal: AbortSignal
  onError: (error: unknown) => void
}

const MAX_TASK_RETRY_DELAY_MS = 30_000

/**
 * Returns a function that schedules `task` to run after `delayMs`. Calls made meanwhile share
 * one run, runs never overlap, and a failed run is retried with backoff.
 */
export function createBackgroundTask(
  task: () => Promise<void>,
  { delayMs, signal, onError }: BackgroundTaskOptions,
): () => void {
  let isRequested = false
  let isRunning = false

  async function runWhileRequested(): Promise<void> {
    isRunning = true
    let failureCount = 0
    while (isRequested) {
      const waitMs =
        failureCount === 0 ? delayMs : calculateBackoffMs(failureCount, MAX_TASK_RETRY_DELAY_MS)
      await waitForDelay(waitMs, signal)
      if (signal.aborted) return
      isRequested = false
      try {
        await task()
        failureCount = 0
      } catch (error) {
        onError(error)
        failureCount += 1
        isRequested = true
      }
    }
    isRunning = false
  }

  return () => {
    isRequested = true
    if (!isRunning) void runWhileRequested()
  }
}
