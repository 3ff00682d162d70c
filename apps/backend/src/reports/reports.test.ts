import { addDays } from "date-fns"
import { expect, test, vi } from "vitest"

import { fetchSignedUrl, listStoredKeys, uploadAttachment } from "../../test/attachments"
import { createTestCompany } from "../../test/client"
import {
  addFinding,
  completeInspection,
  createDraft,
  downloadReportPdf,
  readReportText,
} from "../../test/inspections"
import { readChanges } from "../../test/records"
import { waitUntil } from "../../test/server"
import { createReportLink } from "./pdf-service"

test("stores the PDF in a job, before anyone asks for it", async () => {
  const { client, server, companyId, inspection } = await createDraft()

  await completeInspection(client, inspection.id)

  await waitUntil(async () =>
    expect(await listStoredKeys(server, companyId)).toEqual([expect.stringContaining("/reports/")]),
  )
})

test("serves the PDF as a named download straight after Complete", async () => {
  const { client, inspection } = await createDraft()
  const report = await completeInspection(client, inspection.id)

  const { headers } = await downloadReportPdf(client, report.id)

  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "application/pdf",
    "content-disposition":
      'attachment; filename="Masonry Inspection Report - 418 Orchard Lane.pdf"',
  })
})

test("prints the company, the property and each finding with its photo", async () => {
  const { client, admin, inspection, photoOwner } = await createDraft({
    notes: "Open at the flue.",
  })
  await admin.patch("/company", { name: "Peña Masonry", email: "office@pena.example" })
  await addFinding(client, inspection.id, { assembly: "Front Steps", title: "Loose railing" })
  await uploadAttachment(client, photoOwner)
  const report = await completeInspection(client, inspection.id)

  const text = await readReportText(client, report.id)

  expect(text).toMatch(
    /Peña Masonry.*office@pena.example.*418 Orchard Lane.*Chimney A.*Broken crown.*North face · 1 each.*Open at the flue.*Recast the crown.*Photo 1.*Front Steps.*Loose railing.*visual survey/,
  )
})

test("builds the PDF again after a failed write", async () => {
  const { client, server, inspection } = await createDraft()
  const write = vi
    .spyOn(server.dependencies.storage, "write")
    .mockRejectedValue(new Error("store is unreachable"))
  const report = await completeInspection(client, inspection.id)
  const failedDownload = await downloadReportPdf(client, report.id)
  write.mockRestore()

  await waitUntil(async () => expect((await downloadReportPdf(client, report.id)).status).toBe(200))

  expect(failedDownload.status).toBe(500)
})

test("keeps a PDF unchanged when the company is renamed", async () => {
  const { client, admin, inspection } = await createDraft()
  const report = await completeInspection(client, inspection.id)
  const { bytes: expectedBytes } = await downloadReportPdf(client, report.id)

  await admin.patch("/company", { name: "Renamed Masonry" })

  expect((await downloadReportPdf(client, report.id)).bytes.equals(expectedBytes)).toBe(true)
})

test("answers 403 to a PDF link whose report id was altered", async () => {
  const { client, server, companyId, inspection } = await createDraft()
  const report = await completeInspection(client, inspection.id)
  const link = createReportLink(server.dependencies.config, {
    companyId,
    reportId: inspection.id,
    expiresAt: addDays(Date.now(), 1),
  })

  expect((await fetchSignedUrl(client, link.replace(inspection.id, report.id))).status).toBe(403)
})

test("seeds a sample company with a report whose PDF shows its photos", async () => {
  const { field } = await createTestCompany({ seed: "sample" })
  const { invalidations } = await readChanges(field, "")
  const report = invalidations.find((change) => change.entityType === "report")

  expect(await readReportText(field, report.id)).toContain("Photo 1")
})
