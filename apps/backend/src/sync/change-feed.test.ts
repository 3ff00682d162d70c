import { randomUUID } from "node:crypto"

import { sql } from "drizzle-orm"
import { expect, test, vi } from "vitest"

import {
  createAuthenticatedClient,
  createClient,
  createTestCompany,
  type TestClient,
} from "../../test/client"
import { createLead, createProperty, readChanges } from "../../test/records"
import { startTestServer, waitUntil } from "../../test/server"
import { runInCompany } from "../db/company-context"

const listLeadNames = (page: { summaries: { lead: { name: string }[] } }) =>
  page.summaries.lead.map((lead) => lead.name)

async function startLongPoll(client: TestClient) {
  const { cursor } = await readChanges(client)
  const waitForChange = vi
    .spyOn(client.server.dependencies.changeListener, "waitForChange")
    .mockClear()
  const response = client.get(`/sync/changes?cursor=${cursor}`)
  await waitUntil(() => expect(waitForChange).toHaveBeenCalled())
  return { response }
}

test("returns only what changed after the cursor", async () => {
  const client = await createAuthenticatedClient("field")
  await createLead(client, { name: "Rachel" })
  const { cursor } = await readChanges(client)
  await createLead(client, { name: "Tom" })

  expect(listLeadNames(await readChanges(client, cursor))).toEqual(["Tom"])
})

test("answers a waiting device when another instance commits a change", async () => {
  const client = await createAuthenticatedClient("field")
  const otherServer = await startTestServer({
    environment: { DATABASE_URL: client.server.dependencies.config.DATABASE_URL },
  })
  const { response } = await startLongPoll(client)

  await createLead({ ...client, ...createClient(otherServer, client.token) }, { name: "Tom" })

  expect(listLeadNames((await response).body)).toEqual(["Tom"])
})

test("answers a waiting device after the listener lost its connection", async () => {
  const { field } = await createTestCompany({ server: await startTestServer() })
  const { response } = await startLongPoll(field)
  await field.server.dependencies.database.execute(
    sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = current_database() and query = 'listen wythe_changes'`,
  )

  await createLead(field, { name: "Tom" })

  // The reconnection itself may end the wait before the lead exists, so the device reads on from its cursor.
  const firstPage = (await response).body
  const secondPage = await readChanges(field, firstPage.cursor)
  expect([...listLeadNames(firstPage), ...listLeadNames(secondPage)]).toEqual(["Tom"])
})

test("skips no change while many writers commit", async () => {
  const client = await createAuthenticatedClient("field")
  const receivedNames = new Set<string>()
  let cursor = ""

  const writes = Promise.all(
    Array.from({ length: 40 }, (_, index) => createLead(client, { name: `Lead ${index}` })),
  )

  await waitUntil(async () => {
    const page = await readChanges(client, cursor)
    cursor = page.cursor
    for (const name of listLeadNames(page)) receivedNames.add(name)
    expect(receivedNames.size).toBe(40)
  })
  await writes
})

test("splits a long backlog into pages and counts what remains", async () => {
  const { field, companyId, server } = await createTestCompany()
  const { cursor } = await readChanges(field)
  await runInCompany(server.dependencies.database, companyId, async ({ markChanged }) => {
    for (let index = 0; index < 2005; index += 1) markChanged("inspection", randomUUID())
  })

  const firstPage = await readChanges(field, cursor)
  const secondPage = await readChanges(field, firstPage.cursor)

  expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 5 })
  expect(secondPage.invalidations).toHaveLength(5)
})

async function createLeadBehindFirstPage() {
  const company = await createTestCompany()
  await runInCompany(company.server.dependencies.database, company.companyId, async (context) => {
    for (let index = 0; index < 2001; index += 1) context.markChanged("qaRecord", randomUUID())
  })
  await createLead(company.field, { name: "Tom" })
  return company
}

test("adds the most recent leads to the first of several pages", async () => {
  const { field } = await createLeadBehindFirstPage()

  expect(listLeadNames(await readChanges(field))).toEqual(["Tom"])
})

test("adds no recent lead to a reviewer's first page", async () => {
  const { reviewer } = await createLeadBehindFirstPage()

  expect(await readChanges(reviewer)).toMatchObject({ hasMore: true, summaries: { lead: [] } })
})

test("gives a reviewer no lead or property, not even an id", async () => {
  const { field, reviewer } = await createTestCompany()
  await createLead(field)
  await createProperty(field)

  expect(await readChanges(reviewer)).toMatchObject({
    summaries: { lead: [], property: [] },
    tombstones: [],
  })
})

test("refuses the cursor of another company", async () => {
  const { cursor } = await readChanges(await createAuthenticatedClient("field"))
  const client = await createAuthenticatedClient("field")

  const response = await client.get(`/sync/changes?cursor=${cursor}`)

  expect(response.body).toMatchObject({ status: 410, code: "cursor_unknown" })
})
