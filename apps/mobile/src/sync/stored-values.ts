import type { AccountContext } from "./account"
import { createStore } from "./store"

/** Small JSON values of one account, readable synchronously once loaded. */
export type StoredValues = {
  load: () => Promise<void>
  subscribe: (listener: () => void) => () => void
  get: (name: string) => unknown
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

  async function loadValue(key: string): Promise<void> {
    const json = await keyValueStore.read(key)
    if (json !== null) valuesByKey.set(key, JSON.parse(json))
  }

  return {
    subscribe: revision.subscribe,
    get: (name) => valuesByKey.get(keyPrefix + name),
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
      // The value stays in memory, and saving the form reports a full disk to the user.
      write.catch(logError)
    },
  }
}
