import type {
  CacheStore,
  FileStore,
  KeyValueStore,
  TokenStore,
} from "../../src/services/sync-types"

// The limits of AsyncStorage on Android.
const MAX_TOTAL_LENGTH = 6 * 1024 * 1024
const MAX_READABLE_LENGTH = 2 * 1024 * 1024

export class InMemoryTokenStore implements TokenStore {
  token: string | null = null

  read = async () => this.token
  write = async (token: string) => void (this.token = token)
  remove = async () => void (this.token = null)
}

export class InMemoryKeyValueStore implements KeyValueStore {
  isFull = false
  readonly listeners = new Set<(keys: string[]) => void>()

  constructor(
    readonly values = new Map<string, string>(),
    private readonly tabs: InMemoryKeyValueStore[] = [],
  ) {
    tabs.push(this)
  }

  /** Returns the same storage, as a second browser tab sees it. */
  openTab = () => new InMemoryKeyValueStore(this.values, this.tabs)

  read: KeyValueStore["read"] = async (key) => {
    const value = this.values.get(key) ?? null
    if (value && value.length > MAX_READABLE_LENGTH) throw new Error("Row too big for CursorWindow")
    return value
  }

  write: KeyValueStore["write"] = async (entries) => {
    const values = [...new Map([...this.values, ...entries]).values()]
    const totalLength = values.reduce((sum, value) => sum + value.length, 0)
    if (this.isFull || totalLength > MAX_TOTAL_LENGTH) throw new Error("SQLITE_FULL")
    for (const [key, value] of entries) this.values.set(key, value)
    this.notifyOtherTabs(entries.map(([key]) => key))
  }

  remove: KeyValueStore["remove"] = async (keys) => {
    for (const key of keys) this.values.delete(key)
    this.notifyOtherTabs(keys)
  }

  listKeys: KeyValueStore["listKeys"] = async (prefix) =>
    [...this.values.keys()].filter((key) => key.startsWith(prefix))

  subscribe: KeyValueStore["subscribe"] = (listener) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  private notifyOtherTabs(keys: string[]) {
    for (const tab of this.tabs.filter((other) => other !== this)) {
      for (const listener of tab.listeners) listener(keys)
    }
  }
}

function removeByPrefix(entries: Map<string, unknown>, prefix: string) {
  for (const key of entries.keys()) if (key.startsWith(prefix)) entries.delete(key)
}

export class InMemoryCacheStore implements CacheStore {
  readonly values = new Map<string, string>()

  read: CacheStore["read"] = async (namespace, collection, key) =>
    this.values.get(`${namespace}/${collection}/${key}`) ?? null

  readAll: CacheStore["readAll"] = async (namespace, collection) =>
    [...this.values]
      .filter(([key]) => key.startsWith(`${namespace}/${collection}/`))
      .map(([, value]) => value)

  write: CacheStore["write"] = async (namespace, changes) => {
    for (const { collection, key, value } of changes) {
      if (value === null) this.values.delete(`${namespace}/${collection}/${key}`)
      else this.values.set(`${namespace}/${collection}/${key}`, value)
    }
  }

  clear: CacheStore["clear"] = async (namespace) => removeByPrefix(this.values, `${namespace}/`)
}

/** A file's content is a string. */
export class InMemoryFileStore implements FileStore {
  readonly files = new Map<string, string>()

  constructor(
    public baseUri: string,
    private readonly readSource: (uri: string) => string,
  ) {}

  readUri = (uri: string) =>
    uri.startsWith(this.baseUri) ? this.files.get(uri.slice(this.baseUri.length)) : undefined

  copyFrom: FileStore["copyFrom"] = async (sourceUri, path) => {
    const content = this.readSource(sourceUri)
    this.files.set(path, content)
    return { byteCount: content.length }
  }

  write: FileStore["write"] = async (path, bytes) =>
    void this.files.set(path, Buffer.from(bytes).toString())

  getUri: FileStore["getUri"] = async (path) => (this.files.has(path) ? this.baseUri + path : null)

  removeDirectory: FileStore["removeDirectory"] = async (path) =>
    removeByPrefix(this.files, `${path}/`)
}
