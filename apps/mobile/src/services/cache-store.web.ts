import { createPrefixRange, ENTRIES, openEntryDatabase, writeEntries } from "./indexed-db"
import type { CacheStore } from "./sync-types"

export function createCacheStore(): CacheStore {
  const database = openEntryDatabase<string>("wythe-cache")
  return {
    async read(namespace, collection, key) {
      return (await (await database).get(ENTRIES, `${namespace}/${collection}/${key}`)) ?? null
    },
    async readAll(namespace, collection) {
      return (await database).getAll(ENTRIES, createPrefixRange(`${namespace}/${collection}/`))
    },
    async write(namespace, changes) {
      await writeEntries(
        await database,
        changes.map(({ collection, key, value }) => [`${namespace}/${collection}/${key}`, value]),
      )
    },
    async clear(namespace) {
      await (await database).delete(ENTRIES, createPrefixRange(`${namespace}/`))
    },
  }
}
