import type { Locks } from "./sync-types"

export function createLocks(): Locks {
  if (!window.isSecureContext) {
    throw new Error(`Web Locks require HTTPS or localhost; the origin is ${window.location.origin}`)
  }
  return { runExclusive: async (name, task) => navigator.locks.request(name, task) }
}
