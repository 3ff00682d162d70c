import { randomUUID } from "node:crypto"

import { expect, test } from "vitest"

import { createLeadOwner, listStoredKeys, uploadAttachment } from "../../test/attachments"
import { createTestCompany } from "../../test/client"
import { createLead, listLeads, readChanges } from "../../test/records"
import { waitForJobs } from "../../test/server"

test("sends devices a tombstone", async () => {
  const { admin, owner } = await createLeadOwner()
  const { cursor } = await readChanges(admin)

  await admin.delete(`/leads/${owner.ownerId}`)

  expect((await readChanges(admin, cursor)).tombstones).toEqual([
    { entityType: "lead", id: owner.ownerId, mergedIntoId: null },
  ])
})

test("deletes the lead's files", async () => {
  const { admin, owner, server, companyId } = await createLeadOwner()
  await uploadAttachment(admin, owner)

  await admin.delete(`/leads/${owner.ownerId}`)
  await waitForJobs(server)

  expect(await listStoredKeys(server, companyId)).toEqual([])
})

test("deletes a lead by the id that was merged into it", async () => {
  const { admin } = await createTestCompany()
  const aliasId = randomUUID()
  await createLead(admin, { phone: "6105550142" })
  await createLead(admin, { id: aliasId, phone: "6105550142" })

  await admin.delete(`/leads/${aliasId}`)

  expect(await listLeads(admin)).toEqual([])
})

test("deletes every sample lead, whatever refers to it", async () => {
  const { admin } = await createTestCompany({ seed: "sample" })

  for (const lead of await listLeads(admin)) await admin.delete(`/leads/${lead.id}`)

  expect(await listLeads(admin)).toEqual([])
})

test("refuses a field user", async () => {
  const { field, owner } = await createLeadOwner()

  expect((await field.delete(`/leads/${owner.ownerId}`)).status).toBe(403)
})

test("answers 404 for another company's lead", async () => {
  const { owner } = await createLeadOwner()
  const { admin } = await createTestCompany()

  expect((await admin.delete(`/leads/${owner.ownerId}`)).status).toBe(404)
})
