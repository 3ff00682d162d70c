import { buildLeadSummary } from "../../../test/builders"
import { createPickedPhoto } from "../../../test/fakes/fake-photo-picker"
import { buildNote, buildUpload, startClient } from "../../../test/sync/client"
import { UPLOAD_ROUTE } from "../../../test/sync/lead-server"

const WEEK_MS = 7 * 24 * 60 * 60 * 1000

afterEach(() => jest.restoreAllMocks())

test("reads 5,000 leads and 219 queued changes after a week offline", async () => {
  const client = await startClient()
  client.server.publish({
    summaries: { lead: Array.from({ length: 4998 }, () => buildLeadSummary()) },
  })
  await client.engine.syncNow()
  client.setOnline(false)
  await client.enqueue(
    ...Array.from({ length: 219 }, (_, index) => buildNote("a", `Item ${index}`)),
  )
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + WEEK_MS)

  await client.restart()

  expect(client.engine.getSummaries("lead")).toHaveLength(5000)
  expect(await client.listVisibleNotes("a")).toHaveLength(219)
})

test.each([
  ["is corrupt", (json) => json.slice(0, 20)],
  ["has a later format version", (json) => json.replace('"formatVersion":1', '"formatVersion":2')],
  ["has an unknown type", (json) => json.replace("test.addNote", "test.unknown")],
  ["is too large to read", (json) => json.padEnd(3_000_000)],
])("quarantines a key that %s, and sends the others", async (_name, damage) => {
  const client = await startClient({ isOnline: false })
  const [damagedId] = await client.enqueue(buildNote("a", "Damaged"), buildNote("a", "Intact"))
  const { values } = client.device.keyValueStore
  const key = `${client.engine.namespace}/outbox/${damagedId}`
  values.set(key, damage(values.get(key)))

  await client.restart()
  client.setOnline(true)
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["Intact"])
  expect(client.engine.outbox.quarantinedIds.get()).toEqual([damagedId])
  expect(values.has(key)).toBe(true)
})

test("uploads a photo after the picker's file is purged and the app's directory moves", async () => {
  const client = await startClient({ isOnline: false })
  client.device.addFile(createPickedPhoto().uri, "jpeg bytes")
  await client.enqueue(buildUpload("a"))
  client.device.pickedFiles.clear()
  client.device.outboxFileStore.baseUri = "file:///new-container/documents/"

  await client.restart()
  client.setOnline(true)
  await client.waitUntilEmpty()

  expect(client.server.uploads).toEqual([{ id: "photo", content: "jpeg bytes" }])
})

test("makes one attachment from an upload whose response is lost", async () => {
  const client = await startClient()
  client.server.lostResponseCount = 1

  await client.enqueue(buildUpload("a"))
  await client.waitUntilEmpty()

  expect(client.server.listRequests(UPLOAD_ROUTE)).toHaveLength(2)
  expect(client.server.uploads).toHaveLength(1)
})

test("keeps the file when the server acknowledges another byte count", async () => {
  const client = await startClient()
  client.server.handle(UPLOAD_ROUTE, ({ body }) => ({ id: body.id, byteCount: 1 }))

  await client.enqueue(buildUpload("a"))
  const { rejection } = await client.waitForRejection()

  expect(rejection?.code).toBe("upload_incomplete")
  expect(client.device.outboxFileStore.files.size).toBe(1)
})

test("rejects an upload whose file is missing", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(buildUpload("a"))
  client.device.outboxFileStore.files.clear()

  client.setOnline(true)
  const { rejection } = await client.waitForRejection()

  expect(rejection?.message).toMatch(/no longer on this device/)
})

test("drops an unsent upload and its file when the user removes the photo", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(buildUpload("a"))

  expect(await client.engine.outbox.discardUnsent("photo")).toBe(true)
  expect(client.device.outboxFileStore.files.size).toBe(0)
})

test("restores a draft after a restart", async () => {
  const client = await startClient({ isOnline: false })
  client.engine.drafts.set("note", { body: "Half a thought" })

  await client.restart()

  expect(client.engine.drafts.get("note")).toEqual({ body: "Half a thought" })
})
