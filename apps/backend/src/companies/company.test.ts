import { expect, test } from "vitest"

import { createTestCompany } from "../../test/client"
import { completeInspection, createDraft, readReportText } from "../../test/inspections"
import { readChanges } from "../../test/records"

const DETAILS = {
  name: "Peña & Sons Masonry",
  phone: "(215) 555-0177",
  email: "office@pena.example",
  address: "12 Quarry Road, Media, PA 19063",
  licenseNumber: "PA-048213",
}

test("gives every member the saved details", async () => {
  const { admin, field } = await createTestCompany()

  await admin.patch("/company", { ...DETAILS, timeZone: "America/Chicago" })

  expect((await field.get("/me")).body.company).toMatchObject({
    ...DETAILS,
    timeZone: "America/Chicago",
  })
})

test("clears an empty field and keeps the omitted ones", async () => {
  const { admin } = await createTestCompany()
  await admin.patch("/company", DETAILS)

  const { body } = await admin.patch("/company", { phone: "" })

  expect(body).toMatchObject({ ...DETAILS, phone: null })
})

test("tells devices that the company changed", async () => {
  const { admin, field, companyId } = await createTestCompany()
  const { cursor } = await readChanges(field)

  await admin.patch("/company", DETAILS)

  expect((await readChanges(field, cursor)).invalidations).toEqual([
    { entityType: "company", id: companyId },
  ])
})

test("prints every detail on a report", async () => {
  const { admin, client, inspection } = await createDraft()
  await admin.patch("/company", DETAILS)

  const report = await completeInspection(client, inspection.id)

  const text = await readReportText(client, report.id)
  for (const detail of Object.values(DETAILS)) expect(text).toContain(detail)
})

test("takes no plan from the request", async () => {
  const { admin } = await createTestCompany()

  const { body } = await admin.patch("/company", { planCode: "pro", scanPhotoLimit: 50 })

  expect(body).toMatchObject({ planCode: null, scanPhotoLimit: 0 })
})

test.each([
  ["name", " "],
  ["phone", "555-0177"],
  ["email", "office"],
  ["timeZone", "Eastern"],
])("refuses the %s %j", async (path, value) => {
  const { admin } = await createTestCompany()

  const { body } = await admin.patch("/company", { [path]: value })

  expect(body).toMatchObject({ status: 422, errors: [{ path }] })
})
