export type TokenStore = {
  read: () => Promise<string | null>
  write: (token: string) => Promise<void>
  remove: () => Promise<void>
}

/** Durable storage for small values that cannot be fetched again: the outbox and drafts. */
export type KeyValueStore = {
  read: (key: string) => Promise<string | null>
  write: (entries: [key: string, value: string][]) => Promise<void>
  remove: (keys: string[]) => Promise<void>
  listKeys: (prefix: string) => Promise<string[]>
  /** Reports the keys that another browser tab wrote or removed. */
  subscribe: (listener: (keys: string[]) => void) => () => void
}

/** A null `value` removes the entry. */
export type CacheChange = { collection: string; key: string; value: string | null }

/** Disposable storage for server data, with no small size limit. */
export type CacheStore = {
  read: (namespace: string, collection: string, key: string) => Promise<string | null>
  readAll: (namespace: string, collection: string) => Promise<string[]>
  /** Applies all of `changes` or none. */
  write: (namespace: string, changes: CacheChange[]) => Promise<void>
  clear: (namespace: string) => Promise<void>
}

/** Paths are relative, because the absolute path of an iOS app changes between installs. */
export type FileStore = {
  copyFrom: (sourceUri: string, path: string) => Promise<{ byteCount: number }>
  write: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>
  /** Resolves to null when no file exists at `path`. */
  getUri: (path: string) => Promise<string | null>
  removeDirectory: (path: string) => Promise<void>
}

export type UploadRequest = {
  url: string
  headers: Record<string, string>
  fields: Record<string, string>
  file: { uri: string; fileName: string; mimeType: string }
  signal: AbortSignal
  onProgress: (sentRatio: number) => void
}

export type HttpResponse = { status: number; headers: Headers; body: string }

/** Posts a multipart form. Rejects only when no response arrives. */
export type Uploader = { upload: (request: UploadRequest) => Promise<HttpResponse> }

export type Locks = {
  /** Runs `task` after every earlier task of the same `name` has settled, in any browser tab. */
  runExclusive: <Result>(name: string, task: () => Promise<Result>) => Promise<Result>
}

export type NetworkMonitor = {
  /** Reports the current state, and then each change. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void
}

export type AppStateMonitor = { subscribeToForeground: (listener: () => void) => () => void }

/** What the session and the sync engine need from the device. */
export type SyncServices = {
  /** Origin of the API, without a trailing slash. */
  serverUrl: string
  tokenStore: TokenStore
  keyValueStore: KeyValueStore
  cacheStore: CacheStore
  outboxFileStore: FileStore
  imageFileStore: FileStore
  uploader: Uploader
  locks: Locks
  network: NetworkMonitor
  appState: AppStateMonitor
  createIdempotencyKey: () => string
}
