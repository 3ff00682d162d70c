const POLL_INTERVAL_MS = 5
const TIMEOUT_MS = 30_000

/** For tests that render nothing. Resolves once `isMet` returns a truthy value. */
export async function waitUntil(isMet: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS
  while (!isMet()) {
    if (performance.now() > deadline) throw new Error(`Condition was not met: ${isMet.toString()}`)
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
  }
}

/** A promise for a stub handler to await, so that a test decides when the response is sent. */
export function createDeferred() {
  let resolve = () => {}
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise))
  return { promise, resolve }
}
