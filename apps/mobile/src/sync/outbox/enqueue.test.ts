import { createProblem } from "../../../test/stub-server"
import { buildNote, buildUpload, startClient } from "../../../test/sync/client"
import { NOTE_ROUTE } from "../../../test/sync/lead-server"
import { editLead } from "../../../test/sync/operations"
import { createDeferred, waitUntil } from "../../../test/wait"

const EDIT_ROUTE = "PATCH /api/leads/:id"

const listEditBodies = (server) => server.listRequests(EDIT_ROUTE).map(({ body }) => body)

test("merges unsent edits of one record into one request", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(editLead.build({ leadId: "a", name: "Priya R." }))
  await client.enqueue(editLead.build({ leadId: "a", name: undefined, qualified: true }))

  client.setOnline(true)
  await client.waitUntilEmpty()

  expect(listEditBodies(client.server)).toEqual([{ name: "Priya R.", qualified: true }])
})

test("never changes an operation that has been attempted, also after a restart", async () => {
  const client = await startClient()
  client.server.handle(EDIT_ROUTE, () => createDeferred().promise)
  await client.enqueue(editLead.build({ leadId: "a", name: "Priya R." }))
  await waitUntil(() => listEditBodies(client.server).length === 1)
  client.setOnline(false)
  await client.restart()

  await client.enqueue(editLead.build({ leadId: "a", qualified: true }))

  expect(client.operations.map(({ payload }) => payload)).toEqual([
    { leadId: "a", name: "Priya R." },
    { leadId: "a", qualified: true },
  ])
})

test("replaces a rejected edit with its correction, under a new idempotency key", async () => {
  const client = await startClient()
  client.server.handle(EDIT_ROUTE, ({ body }) =>
    body.name
      ? client.server.saveLead("a", body)
      : createProblem(422, "validation_failed", "Enter a name."),
  )
  await client.enqueue(editLead.build({ leadId: "a", name: "", qualified: true }))
  await client.waitForRejection()

  await client.enqueue(editLead.build({ leadId: "a", name: "Priya R." }))
  await client.waitUntilEmpty()

  const [first, second] = client.server.listRequests(EDIT_ROUTE)
  expect(second.body).toEqual({ name: "Priya R.", qualified: true })
  expect(second.headers["idempotency-key"]).not.toBe(first.headers["idempotency-key"])
})

test("keeps both an offline edit and another user's edit of a different field", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(editLead.build({ leadId: "a", qualified: true }))
  client.server.saveLead("a", { name: "Renamed on the web" })

  client.setOnline(true)
  await client.waitUntilEmpty()

  expect(client.engine.getSummary("lead", "a")).toMatchObject({
    name: "Renamed on the web",
    qualified: true,
  })
})

test("undoes a change within its undo window, while online", async () => {
  const client = await startClient()
  const ids = await client.engine.outbox.enqueue([buildNote("a", "Mistake")], {
    undoWindowMs: 600_000,
  })
  await client.engine.syncNow()

  expect(await client.engine.outbox.undo(ids)).toBe(true)
  expect(client.operations).toEqual([])
  expect(client.server.notes).toEqual([])
})

test("sends a change when its undo window ends", async () => {
  const client = await startClient()

  await client.engine.outbox.enqueue([buildNote("a", "Intended")], { undoWindowMs: 10 })
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["Intended"])
})

test("refuses to undo a change that has been attempted", async () => {
  const client = await startClient()
  client.server.handle(NOTE_ROUTE, () => createDeferred().promise)
  const ids = await client.enqueue(buildNote("a", "Sent"))
  await waitUntil(() => client.server.listRequests(NOTE_ROUTE).length === 1)

  expect(await client.engine.outbox.undo(ids)).toBe(false)
  expect(client.operations).toHaveLength(1)
})

test('reports "Not saved" and shows nothing as saved when storage is full', async () => {
  const client = await startClient({ isOnline: false })
  client.device.keyValueStore.isFull = true

  await expect(client.enqueue(buildNote("a", "Lost?"), buildUpload("a"))).rejects.toThrow(
    /^Not saved/,
  )

  expect(await client.listVisibleNotes("a")).toEqual([])
  expect(client.device.outboxFileStore.files.size).toBe(0)
})
