import { buildCompany, buildUser } from "../../test/builders"
import { createProblem } from "../../test/stub-server"
import { buildNote, buildUpload, startClient, type TestClient } from "../../test/sync/client"
import { NOTE_ROUTE } from "../../test/sync/lead-server"
import { createDeferred, waitUntil } from "../../test/wait"

const listStoredKeys = ({ device }: TestClient) => [...device.keyValueStore.values.keys()]

test("sends all unsent work once, in order, after a 401 and a new sign-in", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(
    buildNote("a", "1"),
    buildNote("a", "2"),
    buildNote("a", "3"),
    buildUpload("a"),
  )
  client.server.revokeTokens()
  client.setOnline(true)
  await waitUntil(() => client.status === "signedOut" && client.device.tokenStore.token === null)

  await client.signIn()
  await client.waitUntilEmpty()

  expect(client.server.listNoteBodies()).toEqual(["1", "2", "3"])
  expect(client.server.uploads).toHaveLength(1)
})

test("ignores a late 401 for an earlier token", async () => {
  const client = await startClient()
  const lateResponse = createDeferred()
  client.server.handle("GET /api/me", () => {
    client.server.handle("GET /api/me", () => client.server.me)
    return lateResponse.promise.then(() => createProblem(401, "unauthenticated", "Sign in."))
  })
  const refresh = client.session.refreshProfile()
  await waitUntil(() => client.server.listRequests("GET /api/me").length === 2)
  await client.signIn()

  lateResponse.resolve()
  await expect(refresh).rejects.toMatchObject({ status: 401 })

  expect(client.status).toBe("signedIn")
  expect(client.device.tokenStore.token).toBe("token-2")
})

describe.each([
  ["the same company", (client) => client.server.me.company],
  ["another company", () => buildCompany()],
])("when a user of %s signs in on the same phone", (_name, getCompany) => {
  async function switchUser(client: TestClient) {
    const otherAccount = {
      user: buildUser({ email: "sam@other.example" }),
      company: getCompany(client),
    }
    client.server.otherAccounts.push(otherAccount)
    await client.session.signOut()
    client.setOnline(true)
    await client.signIn(otherAccount)
  }

  test("the second user sees and sends none of the first user's work", async () => {
    const client = await startClient({ isOnline: false })
    await client.enqueue(buildNote("a", "Private"))
    client.engine.drafts.set("note", "Private draft")

    await switchUser(client)

    expect(await client.listVisibleNotes("a")).toEqual([])
    expect(client.engine.drafts.get("note")).toBeUndefined()
    expect(client.server.listRequests(NOTE_ROUTE)).toEqual([])
  })

  test("the first user's work is sent under their name when they return", async () => {
    const client = await startClient({ isOnline: false })
    await client.enqueue(buildNote("a", "Private"))
    await switchUser(client)

    await client.signIn()
    await client.waitUntilEmpty()

    expect(client.server.notes).toMatchObject([{ authorId: client.server.me.user.id }])
  })

  test("a response that was in flight for the first user is dropped", async () => {
    const client = await startClient()
    const slowResponse = createDeferred()
    client.server.handle("GET /api/leads/slow", () =>
      slowResponse.promise.then(() => ({ name: "Private" })),
    )
    const refresh = client.engine.refreshRecord("lead", "slow").catch(() => "aborted")

    await switchUser(client)
    slowResponse.resolve()

    expect(await refresh).toBe("aborted")
    expect([...client.device.cacheStore.values.values()].join()).not.toContain("Private")
  })
})

test("signing out deletes cached reads and images", async () => {
  const client = await startClient()
  await client.enqueue(buildUpload("a"))
  await client.waitUntilEmpty()

  await client.session.signOut()

  expect(client.device.cacheStore.values.size).toBe(0)
  expect(client.device.imageFileStore.files.size).toBe(0)
})

test("signing out with discardsUnsent deletes the outbox and its files", async () => {
  const client = await startClient({ isOnline: false })
  await client.enqueue(buildNote("a", "Discarded"), buildUpload("a"))

  await client.session.signOut({ discardsUnsent: true })

  expect(listStoredKeys(client)).toEqual([])
  expect(client.device.outboxFileStore.files.size).toBe(0)
})

test("a removed member keeps the outbox and loses the company's data", async () => {
  const client = await startClient()
  client.server.me = { ...client.server.me, company: null }
  client.server.handle(NOTE_ROUTE, () => createProblem(403, "no_company", "Ask your admin."))

  await client.enqueue(buildNote("a", "Kept"))
  await waitUntil(() => client.status === "noCompany" && client.device.cacheStore.values.size === 0)

  expect(listStoredKeys(client).filter((key) => key.includes("/outbox/"))).toHaveLength(1)
})

test("a role change clears the cache", async () => {
  const client = await startClient()
  client.server.me = { ...client.server.me, user: { ...client.server.me.user, role: "reviewer" } }
  client.server.handle("GET /api/sync/changes", () => createDeferred().promise)

  await client.session.refreshProfile()
  await waitUntil(() => client.engine.feedState.get().isCacheLoaded)

  expect(client.engine.getSummaries("lead")).toEqual([])
})

test("a company invalidation refreshes the profile", async () => {
  const client = await startClient()
  const company = { ...buildCompany(), ...client.server.me.company, name: "Keystone & Sons" }
  client.server.me = { ...client.server.me, company }
  const previousState = client.session.state.get()

  client.server.publish({ invalidations: [{ entityType: "company", id: company.id }] })
  await waitUntil(() => client.session.state.get() !== previousState)

  expect(client.session.state.get()).toMatchObject({ company: { name: "Keystone & Sons" } })
})

test("signing out in one tab signs out the other", async () => {
  const firstTab = await startClient({ isOnline: false })
  const secondTab = await firstTab.openSecondTab()

  await firstTab.session.signOut()
  await waitUntil(() => secondTab.status !== "signedIn")

  expect(secondTab.status).toBe("signedOut")
})
