import { type IDBPDatabase, openDB } from "idb"

export const ENTRIES = "entries"

export type EntryDatabase<Value> = IDBPDatabase<{ [ENTRIES]: { key: string; value: Value } }>

export function openEntryDatabase<Value>(name: string): Promise<EntryDatabase<Value>> {
  return openDB(name, 1, { upgrade: (database) => void database.createObjectStore(ENTRIES) })
}

export function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`)
}

/** Writes `entries` in one transaction. A null value removes its key. */
export async function writeEntries(
  database: EntryDatabase<string>,
  entries: [key: string, value: string | null][],
): Promise<void> {
  const { store, done } = database.transaction(ENTRIES, "readwrite")
  const requests = entries.map(([key, value]) =>
    value === null ? store.delete(key) : store.put(value, key),
  )
  await Promise.all([...requests, done])
}
