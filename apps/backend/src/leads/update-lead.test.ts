import { randomUUID } from "node:crypto"

import { expect, test } from "vitest"

import { createAuthenticatedClient, createTestCompany } from "../../test/client"
import { createLead, createProperty, getLead, listActivityBodies } from "../../test/records"

test("keeps edits that two devices made to different fields", async () => {
  const { admin, field } = await createTestCompany()
  const lead = await createLead(field)

  await Promise.all([
    field.patch(`/leads/${lead.id}`, { qualified: true }),
    admin.patch(`/leads/${lead.id}`, { name: "Rachel Stone" }),
  ])

  expect(await getLead(field, lead.id)).toMatchObject({ qualified: true, name: "Rachel Stone" })
})

test("keeps an overwritten value in the lead's history", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client, { phone: "6105550142" })

  await client.patch(`/leads/${lead.id}`, { phone: "610 555 0199" })

  expect(await listActivityBodies(client, lead.id, "status")).toContain(
    "Phone changed to (610) 555-0199 (was (610) 555-0142)",
  )
})

test("adds no history for an edit that changes nothing", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)

  await client.patch(`/leads/${lead.id}`, { type: "prospect" })

  expect((await getLead(client, lead.id)).activities).toHaveLength(1)
})

test("stores an emptied phone as null", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client, { name: "Rachel", phone: "6105550142" })

  const response = await client.patch(`/leads/${lead.id}`, { phone: "" })

  expect(response.body.phoneE164).toBeNull()
})

test("refuses the phone of another lead", async () => {
  const client = await createAuthenticatedClient("field")
  await createLead(client, { phone: "6105550142" })
  const lead = await createLead(client)

  const response = await client.patch(`/leads/${lead.id}`, { phone: "6105550142" })

  expect(response.body).toMatchObject({ status: 409, code: "phone_taken" })
})

test("refuses to leave a lead without both name and phone", async () => {
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client, { name: "Rachel" })

  const response = await client.patch(`/leads/${lead.id}`, { name: "" })

  expect(response.body).toMatchObject({ status: 422, detail: "Enter a name or a phone number" })
})

test("links the existing property when given the id of a merged one", async () => {
  const client = await createAuthenticatedClient("field")
  const property = await createProperty(client)
  const aliasId = randomUUID()
  await createProperty(client, { id: aliasId })
  const lead = await createLead(client)

  const response = await client.patch(`/leads/${lead.id}`, { propertyId: aliasId })

  expect(response.body.propertyId).toBe(property.id)
})

test("refuses an assignee from another company", async () => {
  const outsider = await createAuthenticatedClient("field")
  const client = await createAuthenticatedClient("field")
  const lead = await createLead(client)

  const response = await client.patch(`/leads/${lead.id}`, { assignedToId: outsider.userId })

  expect(response.status).toBe(404)
})
