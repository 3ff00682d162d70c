import { File, Paths } from "expo-file-system"

import { FakeDevice } from "../../test/fakes/fake-device"
import { createFileStore } from "./file-store"

function createFakeFixture() {
  const device = new FakeDevice()
  device.addFile("file:///picked.jpg", "bytes")
  return {
    store: device.outboxFileStore,
    pickedUri: "file:///picked.jpg",
    purgePickedFile: () => device.pickedFiles.clear(),
    readText: async (uri) => device.readFile(uri),
  }
}

function createNativeFixture() {
  const pickedFile = new File(Paths.cache, "picked.jpg")
  pickedFile.write("bytes")
  return {
    store: createFileStore("document"),
    pickedUri: pickedFile.uri,
    purgePickedFile: () => pickedFile.delete(),
    readText: (uri) => new File(uri).text(),
  }
}

describe.each([
  ["in-memory", createFakeFixture],
  ["expo-file-system", createNativeFixture],
])("the %s file store", (_name, createFixture) => {
  test("keeps a copy after the picked file is purged", async () => {
    const { store, pickedUri, purgePickedFile, readText } = createFixture()

    const { byteCount } = await store.copyFrom(pickedUri, "account/outbox/1/photo.jpg")
    purgePickedFile()

    expect(byteCount).toBe(5)
    expect(await readText(await store.getUri("account/outbox/1/photo.jpg"))).toBe("bytes")
  })

  test("writes bytes into a new directory", async () => {
    const { store, readText } = createFixture()

    await store.write("new/images/1", new TextEncoder().encode("image"))

    expect(await readText(await store.getUri("new/images/1"))).toBe("image")
  })

  test("removes one directory only", async () => {
    const { store, pickedUri } = createFixture()
    await store.copyFrom(pickedUri, "first/photo.jpg")
    await store.copyFrom(pickedUri, "first2/photo.jpg")

    await store.removeDirectory("first")
    await store.removeDirectory("unknown")

    expect(await store.getUri("first/photo.jpg")).toBeNull()
    expect(await store.getUri("first2/photo.jpg")).not.toBeNull()
  })
})
