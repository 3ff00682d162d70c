import { randomUUID } from "node:crypto"

import { MAX_INSPECTION_FINDING_COUNT } from "@wythe/domain/inspections"
import { expect, test } from "vitest"

import { createWavFile, listStoredKeys, sendUpload, uploadAttachment } from "../../test/attachments"
import { createAuthenticatedClient } from "../../test/client"
import {
  addFinding,
  createDraft,
  createInspection,
  FINDING_FIELDS,
  getInspection,
} from "../../test/inspections"
import { createProperty, readChanges } from "../../test/records"
import { waitUntil } from "../../test/server"

test("starts a draft on the property that an alias was merged into", async () => {
  const client = await createAuthenticatedClient("field")
  const property = await createProperty(client)
  const aliasId = randomUUID()
  await createProperty(client, { id: aliasId })

  const inspection = await createInspection(client, aliasId)

  expect(inspection).toMatchObject({ propertyId: property.id, status: "draft", findings: [] })
})

test("returns the existing draft when its id is sent again", async () => {
  const { client, inspection, finding } = await createDraft()

  const response = await client.post("/inspections", {
    id: inspection.id,
    propertyId: inspection.propertyId,
  })

  expect(response.body.findings).toEqual([finding])
})

test("replaces a finding without moving it", async () => {
  const { client, inspection, finding } = await createDraft()
  await addFinding(client, inspection.id, { title: "Second" })

  await client.put(`/inspections/${inspection.id}/findings/${finding.id}`, {
    ...FINDING_FIELDS,
    title: "First",
  })

  expect((await getInspection(client, inspection.id)).findings).toMatchObject([
    { title: "First" },
    { title: "Second" },
  ])
})

test.each([
  ["assembly", "  "],
  ["severity", "urgent"],
  ["quantity", -4],
  ["notes", "x".repeat(10_001)],
])("refuses a finding with an invalid %s", async (path, value) => {
  const { client, inspection, finding } = await createDraft()

  const response = await client.put(`/inspections/${inspection.id}/findings/${finding.id}`, {
    ...FINDING_FIELDS,
    [path]: value,
  })

  expect(response.body).toMatchObject({ status: 422, errors: [{ path }] })
})

test("refuses a finding past the limit", async () => {
  const { client, inspection } = await createDraft()
  for (let count = 1; count < MAX_INSPECTION_FINDING_COUNT; count++)
    await addFinding(client, inspection.id)

  const response = await client.put(
    `/inspections/${inspection.id}/findings/${randomUUID()}`,
    FINDING_FIELDS,
  )

  expect(response.body).toMatchObject({
    code: "inspection_limit_reached",
    detail: expect.stringContaining("200 findings"),
  })
})

test("accepts a photo before its finding has arrived", async () => {
  const { client, inspection, photoOwner } = await createDraft()

  const photo = await uploadAttachment(client, { ...photoOwner, groupId: randomUUID() })

  expect((await getInspection(client, inspection.id)).photos).toEqual([photo])
})

test("refuses audio as an inspection photo", async () => {
  const { client, photoOwner } = await createDraft()

  const response = await sendUpload(client, {
    ...photoOwner,
    fileName: "call.wav",
    content: createWavFile(),
  })

  expect(response.body.detail).toBe(`"call.wav" can't be added here. Choose a photo.`)
})

test("deletes a finding with its own photos only", async () => {
  const { client, inspection, finding, photoOwner } = await createDraft()
  const otherFinding = await addFinding(client, inspection.id)
  await uploadAttachment(client, photoOwner)
  const otherPhoto = await uploadAttachment(client, { ...photoOwner, groupId: otherFinding.id })

  await client.delete(`/inspections/${inspection.id}/findings/${finding.id}`)

  expect(await getInspection(client, inspection.id)).toMatchObject({
    findings: [otherFinding],
    photos: [otherPhoto],
  })
})

test("acknowledges deleting a finding that never arrived", async () => {
  const { client, inspection } = await createDraft()

  const response = await client.delete(`/inspections/${inspection.id}/findings/${randomUUID()}`)

  expect(response.status).toBe(200)
})

test("deletes a draft with its files", async () => {
  const { client, server, companyId, inspection, photoOwner } = await createDraft()
  await uploadAttachment(client, photoOwner)

  await client.delete(`/inspections/${inspection.id}`)

  expect((await client.get(`/inspections/${inspection.id}`)).status).toBe(404)
  await waitUntil(async () => expect(await listStoredKeys(server, companyId)).toEqual([]))
})

test("lists an inspection in its property's history, with counts and photos", async () => {
  const { client, inspection, photoOwner } = await createDraft({ severity: "critical" })
  await addFinding(client, inspection.id, { severity: null })
  const photo = await uploadAttachment(client, photoOwner)

  const response = await client.get(`/properties/${inspection.propertyId}`)

  expect(response.body.inspections).toMatchObject([
    {
      id: inspection.id,
      status: "draft",
      findingCount: 2,
      severityCounts: { critical: 1, high: 0, moderate: 0, low: 0 },
      photoIds: [photo.id],
    },
  ])
})

test("puts an inspection and its property in the change feed when a photo arrives", async () => {
  const { client, inspection, photoOwner } = await createDraft()
  const { cursor } = await readChanges(client)

  await uploadAttachment(client, photoOwner)

  expect(await readChanges(client, cursor)).toMatchObject({
    invalidations: [{ entityType: "inspection", id: inspection.id }],
    summaries: { property: [{ id: inspection.propertyId }] },
  })
})
