import { randomUUID } from "node:crypto"

import { MAX_CONVERSATION_LENGTH } from "@wythe/domain/extraction"
import { expect, test } from "vitest"

import { createAuthenticatedClient, createTestCompany } from "../../test/client"
import { createLead, listActivityBodies, listLeads } from "../../test/records"

const TEXT = "This is Rachel Whitcomb. Our chimney is leaning. Call me on 610-555-0142"

function addConversation(client, leadId, fields = {}) {
  return client.post(`/leads/${leadId}/conversations`, { id: randomUUID(), text: TEXT, ...fields })
}

test("returns the fields of a conversation, with null for those it lacks", async () => {
  const client = await createAuthenticatedClient("field")

  const response = await client.post("/extract", { text: TEXT })

  expect(response.body).toEqual({
    name: "Rachel Whitcomb",
    phoneE164: "+16105550142",
    email: null,
    address: null,
    workRequest: "Our chimney is leaning.",
    notes: null,
  })
})

test("creates no lead when it extracts", async () => {
  const client = await createAuthenticatedClient("field")

  await client.post("/extract", { text: TEXT })

  expect(await listLeads(client)).toEqual([])
})

test("leaves out the name and email of a member", async () => {
  const { admin, field } = await createTestCompany()

  const response = await field.post("/extract", {
    text: `Name: ${admin.member.name}\nEmail: ${admin.member.email}`,
  })

  expect(response.body).toMatchObject({ name: null, email: null })
})

test.each([
  ["blank", " \n"],
  ["over the limit", "a".repeat(MAX_CONVERSATION_LENGTH + 1)],
])("refuses to extract from text that is %s", async (_description, text) => {
  const client = await createAuthenticatedClient("field")

  expect((await client.post("/extract", { text })).status).toBe(422)
})

test("forbids a reviewer to extract", async () => {
  const client = await createAuthenticatedClient("reviewer")

  expect((await client.post("/extract", { text: TEXT })).status).toBe(403)
})

test("keeps a conversation of the maximum length whole", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)
  const text = "é".repeat(MAX_CONVERSATION_LENGTH)

  await addConversation(client, lead.id, { text })

  expect(await listActivityBodies(client, lead.id, "intake")).toEqual([
    `Pasted conversation\n${text}`,
  ])
})

test("keeps a conversation once when its id is sent again", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)
  const id = randomUUID()
  await addConversation(client, lead.id, { id })

  await addConversation(client, lead.id, { id })

  expect(await listActivityBodies(client, lead.id, "intake")).toHaveLength(1)
})

test("adds a conversation to the lead that its own was merged into", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client, { phone: "610 555 0142" })
  const aliasId = randomUUID()
  await createLead(client, { id: aliasId, phone: "610 555 0142" })

  await addConversation(client, aliasId)

  expect(await listActivityBodies(client, lead.id, "intake")).toHaveLength(1)
})

test("does not find another company's lead", async () => {
  const lead = await createLead(await createAuthenticatedClient("field"))

  const response = await addConversation(await createAuthenticatedClient("field"), lead.id)

  expect(response.status).toBe(404)
})

test("forbids a reviewer to add a conversation", async () => {
  const { field, reviewer } = await createTestCompany()
  const lead = await createLead(field)

  expect((await addConversation(reviewer, lead.id)).status).toBe(403)
})
