import { createPrefixRange, ENTRIES, openEntryDatabase, writeEntries } from "./indexed-db"
import type { KeyValueStore } from "./sync-types"

const DATABASE_NAME = "wythe-values"

// AsyncStorage is localStorage on the web, where a tab can read a stale value even under a Web Lock.
export function createKeyValueStore(): KeyValueStore {
  const database = openEntryDatabase<string>(DATABASE_NAME)
  const channel = new BroadcastChannel(DATABASE_NAME)

  async function writeAndAnnounce(entries: [key: string, value: string | null][]): Promise<void> {
    await writeEntries(await database, entries)
    channel.postMessage(entries.map(([key]) => key))
  }

  return {
    read: async (key) => (await (await database).get(ENTRIES, key)) ?? null,
    write: writeAndAnnounce,
    remove: (keys) => writeAndAnnounce(keys.map((key) => [key, null])),
    listKeys: async (prefix) => (await database).getAllKeys(ENTRIES, createPrefixRange(prefix)),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string[]>): void => listener(event.data)
      channel.addEventListener("message", handleMessage)
      return () => channel.removeEventListener("message", handleMessage)
    },
  }
}
