import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"

import type { CacheStore } from "./sync-types"

// A removed entry keeps its row with a NULL value. That makes each write a single statement,
// which is atomic and crosses to native code once for a whole page of the change feed.
const SCHEMA = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS entries (
    namespace TEXT NOT NULL,
    collection TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT,
    PRIMARY KEY (namespace, collection, key)
  );`

const WRITE_CHANGES = `
  INSERT OR REPLACE INTO entries (namespace, collection, key, value)
  SELECT ?, change.value ->> 'collection', change.value ->> 'key', change.value ->> 'value'
  FROM json_each(?) AS change`

const SELECT_COLLECTION = `
  SELECT value FROM entries WHERE namespace = ? AND collection = ? AND value IS NOT NULL`

type Row = { value: string }

async function openCacheDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync("cache.db")
  await database.execAsync(SCHEMA)
  return database
}

export function createCacheStore(): CacheStore {
  const database = openCacheDatabase()
  return {
    async read(namespace, collection, key) {
      const query = `${SELECT_COLLECTION} AND key = ?`
      const row = await (await database).getFirstAsync<Row>(query, [namespace, collection, key])
      return row?.value ?? null
    },
    async readAll(namespace, collection) {
      const rows = await (
        await database
      ).getAllAsync<Row>(SELECT_COLLECTION, [namespace, collection])
      return rows.map((row) => row.value)
    },
    async write(namespace, changes) {
      await (await database).runAsync(WRITE_CHANGES, [namespace, JSON.stringify(changes)])
    },
    async clear(namespace) {
      await (await database).runAsync("DELETE FROM entries WHERE namespace = ?", [namespace])
    },
  }
}
