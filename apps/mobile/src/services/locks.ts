import type { Locks } from "./sync-types"

export function createLocks(): Locks {
  const lastTasksByName = new Map<string, Promise<unknown>>()
  return {
    runExclusive(name, task) {
      const result = (lastTasksByName.get(name) ?? Promise.resolve()).then(task, task)
      lastTasksByName.set(name, result)
      return result
    },
  }
}
