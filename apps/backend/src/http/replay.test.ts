import { randomUUID } from "node:crypto"

import { expect, test } from "vitest"

import { createAuthenticatedClient, createTestCompany } from "../../test/client"
import { createLead, getLead } from "../../test/records"
import { correctEditTime } from "./replay-headers"

const createReplayHeaders = () => ({ "Idempotency-Key": randomUUID() })

test("echoes the Idempotency-Key", async () => {
  const client = await createAuthenticatedClient("field")
  const headers = createReplayHeaders()

  const response = await client.post(
    "/leads",
    { id: randomUUID(), source: "phone", name: "Rachel" },
    headers,
  )

  expect(response.headers.get("Idempotency-Key")).toBe(headers["Idempotency-Key"])
})

test.each([
  {
    name: "lead",
    method: "POST",
    createPath: () => "/leads",
    body: { id: randomUUID(), source: "phone", name: "Tom" },
  },
  {
    name: "edit",
    method: "PATCH",
    createPath: (id: string) => `/leads/${id}`,
    body: { qualified: true },
  },
  {
    name: "note",
    method: "POST",
    createPath: (id: string) => `/leads/${id}/activities`,
    body: { id: randomUUID(), kind: "note", body: "Hi" },
  },
  {
    name: "property",
    method: "POST",
    createPath: () => "/properties",
    body: { id: randomUUID(), address: "1 Elm Street" },
  },
])(
  "returns the first result when a $name is resent twice in parallel",
  async ({ method, createPath, body }) => {
    const client = await createAuthenticatedClient("field")
    const lead = await createLead(client)
    const headers = createReplayHeaders()
    const sendOperation = () => client.sendRequest(method, createPath(lead.id), body, headers)
    const first = await sendOperation()

    const replays = await Promise.all([sendOperation(), sendOperation()])

    expect(first.status).toBe(200)
    expect(replays.map((replay) => replay.body)).toEqual([first.body, first.body])
  },
)

test("does not undo a later edit when an earlier one is replayed", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)
  const headers = createReplayHeaders()
  await client.patch(`/leads/${lead.id}`, { name: "First" }, headers)
  await client.patch(`/leads/${lead.id}`, { name: "Second" })

  await client.patch(`/leads/${lead.id}`, { name: "First" }, headers)

  expect((await getLead(client, lead.id)).name).toBe("Second")
})

test("refuses a key that was used for another payload", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)
  const headers = createReplayHeaders()
  await client.patch(`/leads/${lead.id}`, { name: "First" }, headers)

  const response = await client.patch(`/leads/${lead.id}`, { name: "Second" }, headers)

  expect(response.body).toMatchObject({ status: 422, code: "idempotency_key_reused" })
})

test("lets a refused operation succeed later under the same key", async () => {
  const client = await createAuthenticatedClient("field")
  const leadId = randomUUID()
  const headers = createReplayHeaders()
  await client.patch(`/leads/${leadId}`, { qualified: true }, headers)
  await createLead(client, { id: leadId, name: "Rachel" })

  const response = await client.patch(`/leads/${leadId}`, { qualified: true }, headers)

  expect(response.status).toBe(200)
})

test("refuses an operation sent with another user's token, without consuming it", async () => {
  const { admin, field } = await createTestCompany()
  const body = { id: randomUUID(), source: "phone", name: "Rachel" }
  const headers = { ...createReplayHeaders(), "X-Author-Id": field.userId }

  const refusal = await admin.post("/leads", body, headers)
  const retry = await field.post("/leads", body, headers)

  expect([refusal.body.code, retry.status]).toEqual(["author_mismatch", 200])
})

test.each([
  [
    "a clock one day fast",
    "2027-01-12T11:00:00Z",
    "2027-01-12T12:00:00Z",
    "2027-01-11T11:00:00.000Z",
  ],
  [
    "a clock one hour slow",
    "2027-01-11T10:00:00Z",
    "2027-01-11T11:00:00Z",
    "2027-01-11T11:00:00.000Z",
  ],
  [
    "a clock set back after the edit",
    "2027-01-11T13:00:00Z",
    "2027-01-11T12:00:00Z",
    "2027-01-11T12:00:00.000Z",
  ],
  ["no replay headers", undefined, undefined, "2027-01-11T12:00:00.000Z"],
])("corrects the edit time of %s", (_name, editedAt, sentAt, expected) => {
  expect(correctEditTime(editedAt, sentAt, Date.parse("2027-01-11T12:00:00Z"))).toBe(expected)
})

test("keeps a key usable when the body of its first request could not be read", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)
  const headers = createReplayHeaders()
  await client.patch(
    `/leads/${lead.id}`,
    { qualified: true },
    { ...headers, "content-type": "text/plain" },
  )

  const response = await client.patch(`/leads/${lead.id}`, { qualified: true }, headers)

  expect(response.body.qualified).toBe(true)
})
