const cleanups: (() => Promise<unknown>)[] = []

/** Runs `cleanup` after the test file's last test, in reverse order of registration. */
export function addCleanup(cleanup: () => Promise<unknown>) {
  cleanups.unshift(cleanup)
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0)) await cleanup()
}
