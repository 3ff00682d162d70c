import { randomUUID } from "node:crypto"

import { MAX_NOTE_LENGTH } from "@wythe/domain/leads"
import { expect, test } from "vitest"

import { createAuthenticatedClient } from "../../test/client"
import { addNote, createLead, getLead, listActivityBodies } from "../../test/records"

test("records the author of a note", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)

  const note = await addNote(client, lead.id, "Gate code 4410")

  expect(note).toMatchObject({ createdBy: client.userId, createdByName: client.member.name })
})

test("moves the lead's last activity to the time of a call", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)

  const call = await client.post(`/leads/${lead.id}/activities`, { id: randomUUID(), kind: "call" })

  expect((await getLead(client, lead.id)).lastActivityAt).toBe(call.body.createdAt)
})

test("adds a note once when its id is sent again without an Idempotency-Key", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)
  const note = { id: randomUUID(), kind: "note", body: "Gate code 4410" }
  await client.post(`/leads/${lead.id}/activities`, note)

  await client.post(`/leads/${lead.id}/activities`, note)

  expect(await listActivityBodies(client, lead.id, "note")).toEqual(["Gate code 4410"])
})

test("stores a note without the characters that PostgreSQL cannot hold", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)

  const note = await addNote(client, lead.id, "a\0b\ud800")

  expect(note.body).toBe("ab\ufffd")
})

test.each([
  [MAX_NOTE_LENGTH, 200],
  [MAX_NOTE_LENGTH + 1, 422],
])("answers a note of %i characters with status %i", async (length, status) => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)

  const response = await client.post(`/leads/${lead.id}/activities`, {
    id: randomUUID(),
    kind: "note",
    body: "x".repeat(length),
  })

  expect(response.status).toBe(status)
})
