import { createProblem } from "../../../test/stub-server"
import { buildNote, buildUpload, startClient } from "../../../test/sync/client"
import { NOTE_ROUTE, UPLOAD_ROUTE } from "../../../test/sync/lead-server"
import {
  addCommutativeNote,
  addFinalNote,
  createLead,
  editLead,
} from "../../../test/sync/operations"
import { createDeferred, waitUntil } from "../../../test/wait"

const refuse = () => createProblem(422, "validation_failed", "The reason.")

async function startWithRejectedLead() {
  const client = await startClient()
  client.server.handle("POST /api/leads", refuse)
  await client.enqueue(
    createLead.build({ leadId: "new", name: "Ana Silva" }),
    buildNote("new", "Held"),
    buildUpload("new"),
    buildNote("a", "Unrelated"),
  )
  await client.waitForRejection()
  await waitUntil(() => client.operations.length === 3)
  return client
}

function holdUploads(server) {
  const deferred = createDeferred()
  server.handle(UPLOAD_ROUTE, (request) => deferred.promise.then(() => server.saveUpload(request)))
  return deferred
}

test("sends a record's changes one at a time, in order", async () => {
  const client = await startClient()
  const deferred = createDeferred()
  client.server.handle("POST /api/leads/a/activities", () => deferred.promise)

  await client.enqueue(buildNote("a", "First"), buildNote("a", "Second"), buildNote("b", "Other"))
  await waitUntil(() => client.server.notes.length === 1)

  expect(client.server.listRequests(NOTE_ROUTE).map(({ body }) => body.body)).toEqual([
    "First",
    "Other",
  ])
})

test("sends commutative changes of one record in parallel", async () => {
  const client = await startClient()
  client.server.handle(NOTE_ROUTE, () => createDeferred().promise)

  await client.enqueue(
    buildNote("a", "First", addCommutativeNote),
    buildNote("a", "Second", addCommutativeNote),
  )
  await waitUntil(() => client.server.listRequests(NOTE_ROUTE).length === 2)

  expect(client.operations.map(({ status }) => status)).toEqual(["attempted", "attempted"])
})

test("holds only the dependants of a rejected create", async () => {
  const { server } = await startWithRejectedLead()

  expect(server.listNoteBodies()).toEqual(["Unrelated"])
  expect(server.uploads).toEqual([])
})

test("keeps a rejected lead and its note visible after a refetch", async () => {
  const client = await startWithRejectedLead()

  await client.engine.syncNow()

  expect(client.engine.getSummary("lead", "new")?.name).toBe("Ana Silva")
  expect(await client.listVisibleNotes("new")).toEqual(["Held"])
})

test("sends the dependants after a retry of their create succeeds", async () => {
  const client = await startWithRejectedLead()
  client.server.handle("POST /api/leads", ({ body }) => client.server.saveLead(body.id))

  await client.engine.outbox.retry([client.operations[0].id])
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["Unrelated", "Held"])
  expect(client.server.uploads).toHaveLength(1)
})

test("discards a rejected create with its changes and their files", async () => {
  const client = await startWithRejectedLead()

  await client.engine.outbox.discard(client.operations[0].id)

  expect(client.operations).toEqual([])
  expect(client.engine.getSummary("lead", "new")).toBeUndefined()
  expect(client.device.outboxFileStore.files.size).toBe(0)
})

test("does not hold a note behind a rejected edit of its lead", async () => {
  const client = await startClient()
  client.server.handle("PATCH /api/leads/:id", refuse)

  await client.enqueue(editLead.build({ leadId: "a", name: "" }), buildNote("a", "Still sent"))
  await waitUntil(() => client.server.notes.length === 1)

  expect(client.operations[0].status).toBe("rejected")
})

test("does not hold a note behind an upload", async () => {
  const client = await startClient()
  holdUploads(client.server)

  await client.enqueue(buildUpload("a"), buildNote("a", "Text first"))
  await waitUntil(() => client.server.notes.length === 1)

  expect(client.server.uploads).toEqual([])
})

test("sends a waitsForRecord change only after the record's photos", async () => {
  const client = await startClient()
  const uploads = holdUploads(client.server)
  await client.enqueue(
    buildUpload("a"),
    buildNote("a", "Complete", addFinalNote),
    buildNote("b", "Other"),
  )
  await waitUntil(() => client.operations.length === 2)
  expect(client.server.listNoteBodies()).toEqual(["Other"])

  uploads.resolve()
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["Other", "Complete"])
})

test("retries every change rejected alike after a recovery action", async () => {
  const client = await startClient()
  client.server.handle(NOTE_ROUTE, () => createProblem(422, "locked", "Locked."))
  client.server.handle("GET /api/health", () =>
    client.server.handle(NOTE_ROUTE, client.server.saveNote),
  )
  await client.enqueue(buildNote("a", "First"), buildNote("a", "Second"))
  await waitUntil(() => client.operations.every(({ rejection }) => rejection))

  await client.engine.outbox.recover(client.operations[1])
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["First", "Second"])
})

test("waitUntilSent resolves when the record's queue is empty", async () => {
  const client = await startClient()
  await client.enqueue(buildNote("a", "First"), buildNote("a", "Second"))

  await client.engine.outbox.waitUntilSent("a")

  expect(client.server.notes).toHaveLength(2)
})

test("waitUntilSent rejects with the server's message for a rejected change", async () => {
  const client = await startWithRejectedLead()

  await expect(client.engine.outbox.waitUntilSent("new")).rejects.toThrow("The reason.")
})

test("waitUntilSent rejects while offline", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(buildNote("a", "First"))

  await expect(client.engine.outbox.waitUntilSent("a")).rejects.toMatchObject({ kind: "network" })
})
