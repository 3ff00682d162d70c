import { randomUUID } from "node:crypto"

import { createLocks } from "../../src/services/locks"
import type { SyncServices, Uploader } from "../../src/services/sync-types"
import { SERVER_URL } from "../server-url"
import {
  InMemoryCacheStore,
  InMemoryFileStore,
  InMemoryKeyValueStore,
  InMemoryTokenStore,
} from "./in-memory-stores"

/** The storage and connectivity of one phone. It outlives a restart of the app. */
export class FakeDevice {
  readonly pickedFiles = new Map<string, string>()
  readonly tokenStore = new InMemoryTokenStore()
  readonly keyValueStore = new InMemoryKeyValueStore()
  readonly cacheStore = new InMemoryCacheStore()
  readonly outboxFileStore = new InMemoryFileStore("file:///documents/", (uri) =>
    this.readFile(uri),
  )
  readonly imageFileStore = new InMemoryFileStore("file:///images/", (uri) => this.readFile(uri))
  private readonly locks = createLocks()
  private readonly networkListeners = new Set<(isConnected: boolean) => void>()
  private readonly foregroundListeners = new Set<() => void>()
  private isConnected = true

  addFile(uri: string, content: string) {
    this.pickedFiles.set(uri, content)
  }

  /** A picked file that no test has added holds its own URI. */
  readFile(uri: string): string {
    return (
      this.outboxFileStore.readUri(uri) ??
      this.imageFileStore.readUri(uri) ??
      this.pickedFiles.get(uri) ??
      uri
    )
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected
    for (const listener of this.networkListeners) listener(isConnected)
  }

  moveToForeground() {
    for (const listener of this.foregroundListeners) listener()
  }

  createServices(): SyncServices {
    return {
      serverUrl: SERVER_URL,
      tokenStore: this.tokenStore,
      keyValueStore: this.keyValueStore,
      cacheStore: this.cacheStore,
      outboxFileStore: this.outboxFileStore,
      imageFileStore: this.imageFileStore,
      uploader: { upload: this.upload },
      locks: this.locks,
      network: {
        subscribe: (listener) => {
          this.networkListeners.add(listener)
          listener(this.isConnected)
          return () => this.networkListeners.delete(listener)
        },
      },
      appState: {
        subscribeToForeground: (listener) => {
          this.foregroundListeners.add(listener)
          return () => this.foregroundListeners.delete(listener)
        },
      },
      createIdempotencyKey: randomUUID,
    }
  }

  /** Sends the form as JSON: its fields, `fileName`, and the file's content as `file`. */
  private readonly upload: Uploader["upload"] = async ({
    url,
    headers,
    fields,
    file,
    signal,
    onProgress,
  }) => {
    onProgress(0.5)
    const body = JSON.stringify({
      ...fields,
      fileName: file.fileName,
      file: this.readFile(file.uri),
    })
    const response = await fetch(url, { method: "POST", headers, body, signal })
    return { status: response.status, headers: response.headers, body: await response.text() }
  }
}
