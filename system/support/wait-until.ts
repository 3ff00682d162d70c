import { vi } from "vitest"

/** Retries `assertion` until it stops throwing. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>, timeoutMs = 120_000) {
  return vi.waitFor(assertion, { timeout: timeoutMs, interval: 100 })
}
