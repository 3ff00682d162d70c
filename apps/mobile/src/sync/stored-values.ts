import type { AccountContext } from "./account"
import { createStore, type ReadonlyStore } from "./store"

/** Small JSON values of one account, readable synchronously once loaded. */
export type StoredValues = {
  load: () => Promise<void>
  subscribe: (listener: () => void) => () => void
  get: (name: string) => unknown
  /** True from a failed write until a write succeeds. The values stay readable in memory. */
  hasWriteFailed: ReadonlyStore<boolean>
  /** Takes effect in memory at once. An undefined `value` removes the entry. */
  set: (name: string, value: unknown) => void
}

export function createStoredValues(
  { namespace, services, logError }: AccountContext,
  kind: "draft" | "preference",
): StoredValues {
  const { keyValueStore } = services
  const keyPrefix = `${namespace}/${kind}/`
  const valuesByKey = new Map<string, unknown>()
  const revision = createStore(0)
  const hasWriteFailed = createStore(false)

  async function loadValue(key: string): Promise<void> {
    const json = await keyValueStore.read(key)
    if (json !== null) valuesByKey.set(key, JSON.parse(json))
  }

  return {
    subscribe: revision.subscribe,
    get: (name) => valuesByKey.get(keyPrefix + name),
    hasWriteFailed,
    async load() {
      const keys = await keyValueStore.listKeys(keyPrefix)
      await Promise.all(keys.map((key) => loadValue(key).catch(logError)))
    },
    set(name, value) {
      const key = keyPrefix + name
      valuesByKey.set(key, value)
      revision.set(revision.get() + 1)
      const write =
        value === undefined
          ? keyValueStore.remove([key])
          : keyValueStore.write([[key, JSON.stringify(value)]])
      write.then(
        () => hasWriteFailed.set(false),
        (error: unknown) => {
          logError(error)
          hasWriteFailed.set(true)
        },
      )
    },
  }
}
