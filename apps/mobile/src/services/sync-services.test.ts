import { File, UploadType } from "expo-file-system"
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"
import { setItemAsync } from "expo-secure-store"
import { AppState } from "react-native"

import { createDeferred, waitUntil } from "../../test/wait"
import { appStateMonitor } from "./app-state"
import { createIdempotencyKey } from "./ids"
import { createLocks } from "./locks"
import { networkMonitor } from "./network"
import { tokenStore } from "./token-store"
import { uploader } from "./uploader"

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}))
jest.mock("expo-secure-store", () => ({
  ...jest.requireActual("expo-secure-store"),
  setItemAsync: jest.fn(),
}))

test("stores the token with expo-secure-store", async () => {
  await tokenStore.write("secret")

  expect(setItemAsync).toHaveBeenCalledWith("wythe.token", "secret", expect.any(Object))
})

test("uploads a file as multipart, with its progress and the response's headers", async () => {
  const upload = jest.spyOn(File.prototype, "upload").mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 1, totalBytes: 4 })
    return { status: 200, headers: { "idempotency-key": "key" }, body: "{}" }
  })
  const onProgress = jest.fn()

  const response = await uploader.upload({
    url: "https://wythe.invalid/api/attachments",
    headers: { "Idempotency-Key": "key" },
    fields: { id: "1" },
    file: { uri: "file:///photo.jpg", fileName: "photo.jpg", mimeType: "image/jpeg" },
    signal: new AbortController().signal,
    onProgress,
  })

  expect(upload.mock.calls[0][1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    parameters: { id: "1" },
  })
  expect(onProgress).toHaveBeenCalledWith(0.25)
  expect(response.headers.get("Idempotency-Key")).toBe("key")
})

test("reports the current network state, and a network with no internet as connected", async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false })
  const states = []
  networkMonitor.subscribe((isConnected) => states.push(isConnected))
  await waitUntil(() => states.length === 1)

  jest
    .mocked(addNetworkStateListener)
    .mock.calls[0][0]({ isConnected: true, isInternetReachable: false })

  expect(states).toEqual([false, true])
})

test("does not report a network state that repeats the last one", async () => {
  const state = { type: "CELLULAR", isConnected: true, isInternetReachable: true }
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state)
  const listener = jest.fn()
  networkMonitor.subscribe(listener)
  await waitUntil(() => listener.mock.calls.length === 1)

  jest.mocked(addNetworkStateListener).mock.lastCall[0](state)

  expect(listener).toHaveBeenCalledTimes(1)
})

test("reports only the move to the foreground", () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener")
  const listener = jest.fn()
  appStateMonitor.subscribeToForeground(listener)

  for (const state of ["inactive", "background", "active"])
    addEventListener.mock.calls.at(-1)[1](state)

  expect(listener).toHaveBeenCalledTimes(1)
})

test("runs a lock's next task only after the previous one has settled, even by failing", async () => {
  const locks = createLocks()
  const deferred = createDeferred()
  const events = []
  const first = locks.runExclusive("name", async () => {
    await deferred.promise
    events.push("first")
    throw new Error("first failed")
  })
  const second = locks.runExclusive("name", async () => events.push("second"))

  deferred.resolve()
  await Promise.allSettled([first, second])

  expect(events).toEqual(["first", "second"])
})

test("creates distinct idempotency keys that are safe in a path", () => {
  const keys = [createIdempotencyKey(), createIdempotencyKey()]

  expect(keys[0]).toMatch(/^[\w-]{21}$/)
  expect(keys[0]).not.toBe(keys[1])
})
