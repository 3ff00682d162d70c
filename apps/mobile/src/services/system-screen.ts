const listeners = new Set<() => void>()
let openCount = 0
let resolveAppTouch: (() => void) | undefined

function changeOpenCount(step: number): void {
  openCount += step
  for (const listener of listeners) listener()
}

/** Whether one of the system's screens, such as the camera or the share sheet, covers the app. */
export function isSystemScreenOpen(): boolean {
  return openCount > 0
}

export function subscribeToSystemScreen(listener: () => void): () => void {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

/** Counts a system screen as open until `presentScreen` settles. */
export async function trackSystemScreen<Result>(
  presentScreen: () => Promise<Result>,
): Promise<Result> {
  changeOpenCount(1)
  try {
    return await presentScreen()
  } finally {
    changeOpenCount(-1)
  }
}

/** Resolves on the next touch that reaches the app, which shows that no system screen covers it. */
export function waitForAppTouch(): Promise<void> {
  resolveAppTouch?.()
  return new Promise((resolve) => (resolveAppTouch = resolve))
}

export function reportAppTouch(): void {
  resolveAppTouch?.()
}
