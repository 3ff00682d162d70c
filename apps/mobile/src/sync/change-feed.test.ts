import { buildLeadSummary } from "../../test/builders"
import { createProblem } from "../../test/stub-server"
import { buildNote, startClient, TestClient } from "../../test/sync/client"
import { NOTE_ROUTE } from "../../test/sync/lead-server"
import { createLead } from "../../test/sync/operations"
import { createDeferred, waitUntil } from "../../test/wait"

const FEED_ROUTE = "GET /api/sync/changes"

const listLeadIds = (client: TestClient) => client.engine.getSummaries("lead").map(({ id }) => id)

test("shows another device's change without being asked", async () => {
  const client = await startClient()

  client.server.saveLead("b", { lastActivityAt: "2030-01-01T00:00:00.000Z" })
  await waitUntil(() => listLeadIds(client)[0] === "b")

  expect(listLeadIds(client)).toEqual(["b", "a"])
})

test("keeps the identity of rows that did not change", async () => {
  const client = await startClient()
  const unchangedLead = client.engine.getSummary("lead", "a")

  client.server.saveLead("a")
  client.server.saveLead("b", { name: "Renamed" })
  await client.engine.syncNow()

  expect(client.engine.getSummaries("lead")[0]).toBe(unchangedLead)
})

test("continues from the stored cursor after a restart", async () => {
  const client = await startClient()
  const requestCount = client.server.listRequests(FEED_ROUTE).length

  await client.restart()
  await client.engine.syncNow()

  const cursors = client.server
    .listRequests(FEED_ROUTE)
    .slice(requestCount)
    .map(({ query }) => query.cursor)
  expect(new Set(cursors)).toEqual(new Set(["2"]))
})

test("reports the progress of the first sync", async () => {
  const client = new TestClient()
  const page = { invalidations: [], tombstones: [], cursor: "1", hasMore: true, remainingCount: 3 }
  client.server.handle(FEED_ROUTE, ({ query }) =>
    query.cursor
      ? createDeferred().promise
      : { ...page, summaries: { lead: [buildLeadSummary()] } },
  )

  await client.session.signIn(client.server.issueToken())
  await waitUntil(() => listLeadIds(client).length === 1)

  expect(client.engine.feedState.get().firstSyncRatio).toBe(0.25)
})

test("restores every page of a backlog after a restart", async () => {
  const client = await startClient({ isOnline: false })
  // These ids share a bucket of the stored list.
  for (const id of ["1-ff", "2-ff"]) client.server.saveLead(id)
  client.setOnline(true)
  await client.engine.syncNow()

  client.setOnline(false)
  await client.restart()

  expect(listLeadIds(client).sort()).toEqual(["1-ff", "2-ff", "a", "b"])
})

test("fetches a change again when storing it failed before a restart", async () => {
  const client = await startClient()
  const logError = jest.spyOn(console, "error").mockImplementation(() => {})
  const { cacheStore } = client.device
  const { write } = cacheStore
  cacheStore.write = (namespace, changes) =>
    changes.some(({ collection }) => collection === "summary:lead")
      ? Promise.reject(new Error("Disk full"))
      : write(namespace, changes)
  client.server.saveLead("c")
  await client.engine.syncNow()

  await client.restart()
  cacheStore.write = write
  await client.engine.syncNow()
  logError.mockRestore()

  expect(listLeadIds(client)).toContain("c")
})

test("removes a deleted record, also from the stored list", async () => {
  const client = await startClient()
  client.server.publish({ tombstones: [{ entityType: "lead", id: "a", mergedIntoId: null }] })
  await client.engine.syncNow()

  client.setOnline(false)
  await client.restart()

  expect(listLeadIds(client)).toEqual(["b"])
})

test("moves a merged lead's pending note to the lead that it matched", async () => {
  const client = await startClient()
  client.server.handle(NOTE_ROUTE, () => createDeferred().promise)
  client.server.handle("POST /api/leads", () =>
    client.server.publish({ tombstones: [{ entityType: "lead", id: "new", mergedIntoId: "a" }] }),
  )
  await client.enqueue(
    createLead.build({ leadId: "new", name: "P. Raman" }),
    buildNote("new", "Call back"),
  )
  await waitUntil(() => client.operations.length === 1)

  await client.restart()

  expect(listLeadIds(client)).toEqual(["a", "b"])
  expect(client.engine.getSummary("lead", "new")?.name).toBe("Priya Raman")
  expect(await client.listVisibleNotes("a")).toEqual(["Call back"])
})

test("starts over after an unknown cursor, and keeps the outbox", async () => {
  const client = await startClient()
  client.server.handle(NOTE_ROUTE, () => createDeferred().promise)
  await client.enqueue(buildNote("a", "Kept"))
  const page = {
    invalidations: [],
    tombstones: [],
    cursor: "new",
    hasMore: false,
    remainingCount: 0,
  }
  client.server.handle(FEED_ROUTE, ({ query }) =>
    query.cursor === "2"
      ? createProblem(410, "cursor_unknown", "Start over.")
      : { ...page, summaries: { lead: [buildLeadSummary({ id: "c" })] } },
  )

  await client.engine.syncNow()

  expect(listLeadIds(client)).toEqual(["c"])
  expect(client.operations).toHaveLength(1)
})

test("prefetches a recent record again after it changes", async () => {
  const client = await startClient()
  await waitUntil(() => client.engine.queries.isFresh("lead:a"))
  client.server.notes.push({ id: "1", leadId: "a", body: "From the office", authorId: "other" })
  client.server.saveLead("a")
  await client.engine.syncNow()

  await waitUntil(() => client.engine.queries.isFresh("lead:a"))

  expect(await client.listVisibleNotes("a")).toEqual(["From the office"])
})

test("does not let a slow, older response replace a newer detail", async () => {
  const client = await startClient()
  const slowResponse = createDeferred()
  const query = (name, delay) => ({ key: "lead:c", fetch: async () => (await delay) ?? { name } })
  const olderRefresh = client.engine.queries.refresh(query("Older", slowResponse.promise))
  await client.engine.queries.refresh(query("Newer", undefined))

  slowResponse.resolve()

  expect(await olderRefresh).toEqual({ name: "Newer" })
  expect(await client.engine.queries.readStored("lead:c")).toEqual({ name: "Newer" })
})
