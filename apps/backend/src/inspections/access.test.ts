import { randomUUID } from "node:crypto"

import { beforeAll, expect, test } from "vitest"

import { sendUpload, uploadAttachment } from "../../test/attachments"
import { createAuthenticatedClient } from "../../test/client"
import {
  addFinding,
  completeInspection,
  createDraft,
  createInspection,
  FINDING_FIELDS,
  getInspection,
} from "../../test/inspections"
import { createLead } from "../../test/records"

let draft, photo, lead, report, otherAdmin, expectedInspection

beforeAll(async () => {
  draft = await createDraft()
  const { client, inspection } = draft
  photo = await uploadAttachment(client, draft.photoOwner)
  lead = await createLead(client)
  const completedInspection = await createInspection(client, inspection.propertyId)
  await addFinding(client, completedInspection.id)
  report = await completeInspection(client, completedInspection.id)
  expectedInspection = await getInspection(client, inspection.id)
  otherAdmin = await createAuthenticatedClient("admin")
})

const requests = Object.entries({
  "starting an inspection": (client) =>
    client.post("/inspections", { id: randomUUID(), propertyId: draft.inspection.propertyId }),
  "reading an inspection": (client) => client.get(`/inspections/${draft.inspection.id}`),
  "deleting an inspection": (client) => client.delete(`/inspections/${draft.inspection.id}`),
  "saving a finding": (client) =>
    client.put(`/inspections/${draft.inspection.id}/findings/${draft.finding.id}`, {
      ...FINDING_FIELDS,
      title: "Changed",
    }),
  "deleting a finding": (client) =>
    client.delete(`/inspections/${draft.inspection.id}/findings/${draft.finding.id}`),
  "completing an inspection": (client) =>
    client.post(`/inspections/${draft.inspection.id}/complete`, { reportId: randomUUID() }),
  "reading a report": (client) => client.get(`/reports/${report.id}`),
  "signing a report's URL": (client) => client.get(`/reports/${report.id}/pdf-url`),
  "uploading to an inspection": (client) => sendUpload(client, draft.photoOwner),
  "uploading to a lead": (client) => sendUpload(client, { ownerType: "lead", ownerId: lead.id }),
  "uploading to a property": (client) =>
    sendUpload(client, { ownerType: "property", ownerId: draft.inspection.propertyId }),
  "signing a photo's URL": (client) => client.get(`/attachments/${photo.id}/url`),
  "deleting a photo": (client) => client.delete(`/attachments/${photo.id}`),
})

test.each(requests)("answers 404 to another company %s", async (_description, sendRequest) => {
  const response = await sendRequest(otherAdmin)

  expect(response.status).toBe(404)
  expect(await getInspection(draft.client, draft.inspection.id)).toEqual(expectedInspection)
})

test.each(requests)("answers 403 to a reviewer %s", async (_description, sendRequest) => {
  expect((await sendRequest(draft.reviewer)).body).toMatchObject({ status: 403, code: "forbidden" })
})

test("keeps two companies' findings apart when their ids are equal", async () => {
  const {
    client,
    inspection: { propertyId },
  } = await createDraft()
  await client.post("/inspections", { id: draft.inspection.id, propertyId })

  const response = await client.put(
    `/inspections/${draft.inspection.id}/findings/${draft.finding.id}`,
    { ...FINDING_FIELDS, title: "Changed" },
  )

  expect(response.status).toBe(200)
  expect(await getInspection(draft.client, draft.inspection.id)).toEqual(expectedInspection)
})
