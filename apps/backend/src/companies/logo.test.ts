import { expect, test } from "vitest"

import {
  createWavFile,
  downloadAttachment,
  sendUpload,
  uploadAttachment,
} from "../../test/attachments"
import { createTestCompany, type TestClient } from "../../test/client"
import { completeInspection, createDraft, downloadReportPdf } from "../../test/inspections"

function uploadLogo(client: TestClient) {
  return uploadAttachment(client, { ownerType: "company", ownerId: client.member.companyId })
}

async function getLogoId(client: TestClient) {
  return (await client.get("/me")).body.company.logoAttachmentId
}

test("an upload becomes the logo that every member can read", async () => {
  const { admin, reviewer } = await createTestCompany()

  await uploadLogo(admin)

  expect((await downloadAttachment(reviewer, await getLogoId(reviewer))).status).toBe(200)
})

test("a second upload replaces and deletes the first", async () => {
  const { admin } = await createTestCompany()
  const firstLogo = await uploadLogo(admin)

  const secondLogo = await uploadLogo(admin)

  expect(await getLogoId(admin)).toBe(secondLogo.id)
  expect((await admin.get(`/attachments/${firstLogo.id}/url`)).status).toBe(404)
})

test("deleting the attachment clears the logo", async () => {
  const { admin } = await createTestCompany()
  const logo = await uploadLogo(admin)

  await admin.delete(`/attachments/${logo.id}`)

  expect(await getLogoId(admin)).toBeNull()
})

test("the logo is embedded in a report that has no photos", async () => {
  const { admin, client, inspection } = await createDraft()
  await uploadLogo(admin)

  const report = await completeInspection(client, inspection.id)

  expect((await downloadReportPdf(client, report.id)).bytes.includes("/DCTDecode")).toBe(true)
})

test("a field user cannot set the logo", async () => {
  const { field, companyId } = await createTestCompany()

  expect((await sendUpload(field, { ownerType: "company", ownerId: companyId })).status).toBe(403)
})

test("an admin cannot set another company's logo", async () => {
  const { admin } = await createTestCompany()
  const { companyId } = await createTestCompany()

  expect((await sendUpload(admin, { ownerType: "company", ownerId: companyId })).status).toBe(404)
})

test("an audio file is refused", async () => {
  const { admin, companyId } = await createTestCompany()

  const { status } = await sendUpload(admin, {
    ownerType: "company",
    ownerId: companyId,
    fileName: "logo.wav",
    content: createWavFile(),
  })

  expect(status).toBe(415)
})
