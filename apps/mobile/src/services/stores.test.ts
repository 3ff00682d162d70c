import "fake-indexeddb/auto"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { IDBFactory } from "fake-indexeddb"

import { InMemoryCacheStore, InMemoryKeyValueStore } from "../../test/fakes/in-memory-stores"
import { createCacheStore } from "./cache-store"
import { createCacheStore as createWebCacheStore } from "./cache-store.web"
import { createKeyValueStore } from "./key-value-store"
import { createKeyValueStore as createWebKeyValueStore } from "./key-value-store.web"

// Runs the store's real SQL on SQLite compiled to WebAssembly.
jest.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const { Database } = await require("sql.js/dist/sql-wasm-inline.js")()
    const database = new Database()
    const getAllAsync = async (sql, parameters) =>
      (database.exec(sql, parameters)[0]?.values ?? []).map(([value]) => ({ value }))
    return {
      execAsync: async (sql) => database.exec(sql),
      runAsync: async (sql, parameters) => database.run(sql, parameters),
      getAllAsync,
      getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    }
  },
}))

beforeEach(async () => {
  globalThis.indexedDB = new IDBFactory()
  // An open BroadcastChannel would keep the test process alive.
  globalThis.BroadcastChannel = jest.fn(() => ({ postMessage: jest.fn() }))
  await AsyncStorage.clear()
})

describe.each([
  ["in-memory", () => new InMemoryKeyValueStore()],
  ["AsyncStorage", createKeyValueStore],
  ["IndexedDB", createWebKeyValueStore],
])("the %s key-value store", (_name, createStore) => {
  test("reads the last value written, and null for an unknown key", async () => {
    const store = createStore()

    await store.write([["a", "old"]])
    await store.write([["a", "Nguyễn ⅜"]])

    expect([await store.read("a"), await store.read("b")]).toEqual(["Nguyễn ⅜", null])
  })

  test("lists the keys under a prefix that have not been removed", async () => {
    const store = createStore()
    await store.write([
      ["a/1", "x"],
      ["a/2", "x"],
      ["ab/1", "x"],
    ])

    await store.remove(["a/1", "unknown"])

    expect(await store.listKeys("a/")).toEqual(["a/2"])
  })

  test("accepts empty batches", async () => {
    const store = createStore()

    await store.write([])
    await store.remove([])

    expect(await store.listKeys("")).toEqual([])
  })
})

describe.each([
  ["in-memory", () => new InMemoryCacheStore()],
  ["SQLite", createCacheStore],
  ["IndexedDB", createWebCacheStore],
])("the %s cache store", (_name, createStore) => {
  const buildChange = (key, value, collection = "lead") => ({ collection, key, value })

  test("returns a JSON value exactly as written", async () => {
    const store = createStore()
    const value = JSON.stringify({ name: `O'Neil "Bud" 🧱\n\\`, count: 1 })

    await store.write("account", [buildChange("1", value)])

    expect(await store.read("account", "lead", "1")).toBe(value)
  })

  test("reads the current values of one collection", async () => {
    const store = createStore()
    await store.write("account", [buildChange("1", "old"), buildChange("2", "other", "leads")])

    await store.write("account", [buildChange("1", "new")])

    expect(await store.readAll("account", "lead")).toEqual(["new"])
  })

  test("removes an entry whose value is null", async () => {
    const store = createStore()
    await store.write("account", [buildChange("1", "value")])

    await store.write("account", [buildChange("1", null)])

    expect(await store.readAll("account", "lead")).toEqual([])
    expect(await store.read("account", "lead", "1")).toBeNull()
  })

  test("clears one namespace only", async () => {
    const store = createStore()
    await store.write("account", [buildChange("1", "cleared")])
    await store.write("account2", [buildChange("1", "kept")])

    await store.clear("account")

    expect(await store.readAll("account", "lead")).toEqual([])
    expect(await store.readAll("account2", "lead")).toEqual(["kept"])
  })
})
