import { randomUUID } from "node:crypto"

import { buildInspectionReportContent } from "@wythe/domain/inspections"
import { expect, test } from "vitest"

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

test("locks the inspection and links its report", async () => {
  const { client, inspection } = await createDraft()

  const report = await completeInspection(client, inspection.id)

  expect(await getInspection(client, inspection.id)).toMatchObject({
    status: "complete",
    reportId: report.id,
    completedAt: report.generatedAt,
  })
})

test("stores the content that the app builds offline", async () => {
  const { client, inspection, photoOwner } = await createDraft()
  await addFinding(client, inspection.id, { assembly: "Back Steps", severity: "low" })
  await uploadAttachment(client, photoOwner)
  await uploadAttachment(client, { ...photoOwner, groupId: randomUUID() })
  const draft = await getInspection(client, inspection.id)

  const report = await completeInspection(client, inspection.id, { summary: "Sound overall." })

  expect((await client.get(`/reports/${report.id}`)).body.content).toEqual(
    buildInspectionReportContent({ ...draft, summary: "Sound overall." }),
  )
})

test("refuses an inspection with no finding", async () => {
  const client = await createAuthenticatedClient("field")
  const inspection = await createInspection(client)

  const response = await client.post(`/inspections/${inspection.id}/complete`, {
    reportId: randomUUID(),
  })

  expect(response.body).toMatchObject({ status: 422, code: "inspection_incomplete" })
})

test("refuses a reportId that another inspection used", async () => {
  const { client, inspection } = await createDraft()
  const report = await completeInspection(client, inspection.id)
  const otherInspection = await createInspection(client, inspection.propertyId)
  await addFinding(client, otherInspection.id)

  const response = await client.post(`/inspections/${otherInspection.id}/complete`, {
    reportId: report.id,
  })

  expect(response.body.code).toBe("report_id_taken")
})

test("answers parallel replays of Complete with one report", async () => {
  const { client, inspection } = await createDraft()
  const body = { reportId: randomUUID() }
  const headers = { "idempotency-key": randomUUID() }
  const sendComplete = () => client.post(`/inspections/${inspection.id}/complete`, body, headers)
  const { body: report } = await sendComplete()

  const replays = await Promise.all([sendComplete(), sendComplete()])

  expect(replays).toMatchObject([
    { status: 200, body: report },
    { status: 200, body: report },
  ])
})

test("gives two devices that complete at once the same report", async () => {
  const { client, admin, inspection } = await createDraft()

  const [first, second] = await Promise.all([
    completeInspection(client, inspection.id),
    completeInspection(admin, inspection.id),
  ])

  expect(second).toEqual(first)
})

test("acknowledges a replayed edit that was applied before Complete", async () => {
  const { client, inspection, finding } = await createDraft()
  const headers = { "idempotency-key": randomUUID() }
  const sendEdit = () =>
    client.put(`/inspections/${inspection.id}/findings/${finding.id}`, FINDING_FIELDS, headers)
  await sendEdit()
  await completeInspection(client, inspection.id)

  expect((await sendEdit()).status).toBe(200)
})

test("acknowledges a repeated upload that was stored before Complete", async () => {
  const { client, inspection, photoOwner } = await createDraft()
  const photo = await uploadAttachment(client, photoOwner)
  await completeInspection(client, inspection.id)

  expect(await uploadAttachment(client, { ...photoOwner, id: photo.id })).toEqual(photo)
})

test.each([
  [
    "editing a finding",
    ({ client, inspection, finding }) =>
      client.put(`/inspections/${inspection.id}/findings/${finding.id}`, {
        ...FINDING_FIELDS,
        title: "Changed",
      }),
  ],
  [
    "deleting a finding",
    ({ client, inspection, finding }) =>
      client.delete(`/inspections/${inspection.id}/findings/${finding.id}`),
  ],
  ["adding a photo", ({ client, photoOwner }) => sendUpload(client, photoOwner)],
  ["deleting a photo", ({ client, photo }) => client.delete(`/attachments/${photo.id}`)],
  [
    "deleting the inspection",
    ({ client, inspection }) => client.delete(`/inspections/${inspection.id}`),
  ],
])("refuses %s after Complete, and changes nothing", async (_description, sendEdit) => {
  const draft = await createDraft()
  const { client, inspection } = draft
  const photo = await uploadAttachment(client, draft.photoOwner)
  const report = await completeInspection(client, inspection.id)
  const expectedInspection = await getInspection(client, inspection.id)

  const response = await sendEdit({ ...draft, photo })

  expect(response.body).toMatchObject({ status: 422, code: "inspection_locked" })
  expect(await getInspection(client, inspection.id)).toEqual(expectedInspection)
  expect((await client.get(`/reports/${report.id}`)).body).toEqual(report)
})

test("puts a finding that races Complete in the report, or refuses it", async () => {
  const {
    client,
    inspection: { propertyId },
  } = await createDraft()

  for (let attempt = 0; attempt < 10; attempt++) {
    const inspection = await createInspection(client, propertyId)
    await addFinding(client, inspection.id)

    const [edit, report] = await Promise.all([
      client.put(`/inspections/${inspection.id}/findings/${randomUUID()}`, FINDING_FIELDS),
      completeInspection(client, inspection.id),
    ])

    expect([
      [200, 2],
      [422, 1],
    ]).toContainEqual([edit.status, report.content.sections[0].findings.length])
  }
})

test("keeps a report's address when the property changes", async () => {
  const { client, inspection } = await createDraft()
  const report = await completeInspection(client, inspection.id)

  await client.patch(`/properties/${inspection.propertyId}`, {
    address: "9 Quarry Road, Media, PA 19063",
  })

  expect((await client.get(`/reports/${report.id}`)).body.address).toBe(
    "418 Orchard Lane, Media, PA 19063",
  )
})
