import { setTimeout as sleep } from "node:timers/promises"

const RETRY_INTERVAL_MS = 100

/** Retries `assertion` until it stops throwing. Unlike vi.waitFor, it also works outside a test. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = 120_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs
  for (;;) {
    try {
      return await assertion()
    } catch (error) {
      if (Date.now() > deadline) throw error
      await sleep(RETRY_INTERVAL_MS)
    }
  }
}
