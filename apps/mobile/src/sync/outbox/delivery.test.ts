import { createProblem } from "../../../test/stub-server"
import { buildNote, startClient } from "../../../test/sync/client"
import { NOTE_ROUTE } from "../../../test/sync/lead-server"
import { createDeferred, waitUntil } from "../../../test/wait"

test("sends a change that was stored while offline, after a restart", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(buildNote("a", "Chimney leans"))
  await client.restart()

  client.setOnline(true)
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["Chimney leans"])
})

test("replays with the same idempotency key after a lost response", async () => {
  const client = await startClient()
  client.server.lostResponseCount = 1

  await client.enqueue(buildNote("a", "Chimney leans"))
  await client.waitUntilEmpty()

  const keys = client.server
    .listRequests(NOTE_ROUTE)
    .map(({ headers }) => headers["idempotency-key"])
  expect(keys).toEqual([keys[0], keys[0]])
  expect(client.server.notes).toHaveLength(1)
})

test("sends the author, the edit time and the send time with a replay", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(buildNote("a", "Chimney leans"))
  const [{ editedAt }] = client.operations

  client.setOnline(true)
  await client.waitUntilEmpty()

  expect(client.server.listRequests(NOTE_ROUTE)[0].headers).toMatchObject({
    "x-author-id": client.server.me.user.id,
    "x-edited-at": editedAt,
    "x-sent-at": expect.stringMatching(/^\d{4}-.*Z$/),
  })
})

test("sends a change again when the app is killed during its request", async () => {
  const client = await startClient()
  client.server.handle(NOTE_ROUTE, () => createDeferred().promise)
  await client.enqueue(buildNote("a", "Chimney leans"))
  await waitUntil(() => client.server.listRequests(NOTE_ROUTE).length === 1)
  client.server.handle(NOTE_ROUTE, client.server.saveNote)

  await client.restart()
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["Chimney leans"])
})

const createHtml = (status) =>
  new Response("<h1>Wi-Fi</h1>", { status, headers: { "Content-Type": "text/html" } })

test.each([
  ["a captive portal's 200", () => createHtml(200)],
  ["a captive portal's 401", () => createHtml(401)],
  ["a proxy's 502", () => createHtml(502)],
  [
    "JSON that does not echo the key",
    () => new Response("{}", { headers: { "Content-Type": "application/json" } }),
  ],
  ["408", () => createProblem(408, "request_timeout", "Too slow.")],
  ["429", () => createProblem(429, "rate_limited", "Wait.")],
  ["500", () => createProblem(500, "internal_error", "Try again.")],
  ["an author mismatch", () => createProblem(403, "author_mismatch", "Not yours.")],
])("keeps a change and retries it after %s", async (_name, createResponse) => {
  const client = await startClient()
  client.server.handle(NOTE_ROUTE, () => {
    client.server.handle(NOTE_ROUTE, client.server.saveNote)
    return createResponse()
  })

  await client.enqueue(buildNote("a", "Chimney leans"))
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["Chimney leans"])
})

test.each([403, 404, 409, 413, 422])(
  "keeps a change as rejected after a %i, and stops sending it",
  async (status) => {
    const client = await startClient()
    client.server.handle(NOTE_ROUTE, () => createProblem(status, "refused", "The reason."))
    await client.enqueue(buildNote("a", "Chimney leans"))
    await client.waitForRejection()

    await client.restart()
    await client.engine.syncNow()

    expect(client.operations).toMatchObject([
      { status: "rejected", rejection: { message: "The reason." } },
    ])
    expect(client.server.listRequests(NOTE_ROUTE)).toHaveLength(1)
  },
)

test("keeps an acknowledged change visible across a restart until the cache has it", async () => {
  const client = await startClient()
  client.server.handle("GET /api/leads/:id", () =>
    createProblem(500, "internal_error", "Try again."),
  )
  await client.enqueue(buildNote("a", "Chimney leans"))
  await waitUntil(() => client.operations[0].status === "acknowledged")

  client.setOnline(false)
  await client.restart()

  expect(await client.listVisibleNotes("a")).toEqual(["Chimney leans"])
})

test("has stored the server's copy of a change when it leaves the outbox", async () => {
  const client = await startClient()
  await client.enqueue(buildNote("a", "Chimney leans"))
  await client.waitUntilEmpty()

  client.setOnline(false)
  await client.restart()

  expect(await client.listVisibleNotes("a")).toEqual(["Chimney leans"])
})

test("goes offline when the network is up and the server is unreachable", async () => {
  const client = await startClient()
  client.server.isReachable = false

  await client.engine.syncNow()

  expect(client.engine.isOnline.get()).toBe(false)
})

test("sends the outbox when the server is reachable again, with no network event", async () => {
  const client = await startClient()
  client.server.isReachable = false
  await client.enqueue(buildNote("a", "Chimney leans"))
  await waitUntil(() => !client.engine.isOnline.get())

  client.server.isReachable = true
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["Chimney leans"])
})

test("sends each change once when two tabs share the outbox", async () => {
  const firstTab = await startClient({ isOnline: false })
  const secondTab = await firstTab.openSecondTab()
  await firstTab.enqueue(buildNote("a", "First"))
  await secondTab.enqueue(buildNote("a", "Second"))

  firstTab.setOnline(true)
  await Promise.all([firstTab.waitUntilEmpty(), secondTab.waitUntilEmpty()])

  expect(firstTab.server.listRequests(NOTE_ROUTE).map(({ body }) => body.body)).toEqual([
    "First",
    "Second",
  ])
})
