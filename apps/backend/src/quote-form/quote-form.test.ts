import { randomUUID } from "node:crypto"

import { expect, test } from "vitest"

import {
  createImage,
  createWavFile,
  listStoredKeys,
  uploadAttachment,
} from "../../test/attachments"
import { createTestCompany, requireSuccess } from "../../test/client"
import { createLead, getLead, listActivityBodies, listLeads, readChanges } from "../../test/records"
import { consumeRateLimits } from "../http/rate-limit"
import { MAX_ATTEMPTS_PER_CLIENT, MAX_REQUESTS_PER_LINK } from "./page-router"

const REQUEST = {
  name: "Nadia Brooks",
  phone: "610 555 0142",
  email: "nadia@example.com",
  address: "9 Elm St, Media, PA 19063",
  workRequest: "Front steps",
  textConsent: "on",
}

async function createCompanyWithLink() {
  const company = await createTestCompany()
  const { url } = await requireSuccess(company.field.get("/quote-link"))
  return { ...company, url }
}

async function readPage(request: Promise<Response>) {
  const response = await request
  return { status: response.status, url: response.url, html: await response.text() }
}

function submitForm(url: string, fields: object = {}, photos: Uint8Array[] = []) {
  const body = new FormData()
  for (const [name, value] of Object.entries({ submissionId: randomUUID(), ...REQUEST, ...fields }))
    body.set(name, value)
  for (const photo of photos) body.append("photos", new Blob([photo]), "steps.jpg")
  return readPage(fetch(url, { method: "POST", body }))
}

test("gives every member the same link", async () => {
  const { admin, url } = await createCompanyWithLink()

  expect((await admin.get("/quote-link")).body.url).toBe(url)
})

test("shows the company's name as text", async () => {
  const { admin, url } = await createCompanyWithLink()
  await admin.patch("/company", { name: "Stone & <b>Sons</b>" })

  const { html } = await readPage(fetch(url))

  expect(html).toContain("Stone &amp; &lt;b&gt;Sons&lt;/b&gt;")
  expect(html).not.toContain("<b>")
})

test("serves the company's logo", async () => {
  const { admin, companyId, url } = await createCompanyWithLink()
  await uploadAttachment(admin, { ownerType: "company", ownerId: companyId })

  const [, logoPath = ""] = /<img [^>]*src="([^"]+)"/.exec((await readPage(fetch(url))).html) ?? []

  expect((await fetch(new URL(logoPath, url))).headers.get("content-type")).toBe("image/jpeg")
})

test("creates a prospect with its property", async () => {
  const { field, url } = await createCompanyWithLink()

  await submitForm(url)

  const { lead, property } = (await readChanges(field)).summaries
  expect(property).toMatchObject([{ address: REQUEST.address }])
  expect(lead).toMatchObject([
    {
      name: "Nadia Brooks",
      source: "link",
      type: "prospect",
      workRequest: "Front steps",
      propertyId: property[0].id,
    },
  ])
})

test("attaches the photos", async () => {
  const { field, url } = await createCompanyWithLink()

  await submitForm(url, {}, [await createImage().jpeg().toBuffer()])

  const [lead] = await listLeads(field)
  expect((await getLead(field, lead.id)).attachments).toMatchObject([
    { kind: "photo", fileName: "steps.jpg" },
  ])
})

test("leaves the details of a known phone's lead unchanged", async () => {
  const { field, url } = await createCompanyWithLink()
  const { lastActivityAt: _lastActivityAt, ...lead } = await createLead(field, {
    name: "Rachel Whitcomb",
    phone: REQUEST.phone,
  })

  await submitForm(url)

  expect(await listLeads(field)).toMatchObject([lead])
})

test("appends every submitted value to a known phone's history", async () => {
  const { field, url } = await createCompanyWithLink()
  const lead = await createLead(field, { phone: REQUEST.phone })

  await submitForm(url)

  expect(await listActivityBodies(field, lead.id, "intake")).toEqual([
    "Quote request from the web form\nName: Nadia Brooks\nPhone: 610 555 0142\nEmail: nadia@example.com\nAddress: 9 Elm St, Media, PA 19063\nAgreed to be texted: Yes\nRequest: Front steps",
  ])
})

test("restores an archived lead that sends a request", async () => {
  const { field, url } = await createCompanyWithLink()
  const lead = await createLead(field, { phone: REQUEST.phone })
  await field.patch(`/leads/${lead.id}`, { isArchived: true })

  await submitForm(url)

  expect((await getLead(field, lead.id)).isArchived).toBe(false)
})

test("answers a new and a known phone with the same page", async () => {
  const { url } = await createCompanyWithLink()

  const newPhonePage = await submitForm(url)

  expect(await submitForm(url, { name: "Somebody Else" })).toEqual(newPhonePage)
})

test("saves a double submit once", async () => {
  const { field, companyId, server, url } = await createCompanyWithLink()
  const photos = [await createImage().jpeg().toBuffer()]

  await Promise.all([1, 2].map(() => submitForm(url, { submissionId: "same" }, photos)))

  const [lead] = await listLeads(field)
  expect(await listActivityBodies(field, lead.id, "intake")).toHaveLength(1)
  // The original and its three renditions.
  expect(await listStoredKeys(server, companyId)).toHaveLength(4)
})

test("saves a corrected request that has the same submissionId", async () => {
  const { field, url } = await createCompanyWithLink()
  await submitForm(url, { submissionId: "same" })

  await submitForm(url, { submissionId: "same", phone: "610 555 0143" })

  expect(await listLeads(field)).toHaveLength(2)
})

test("shows an incomplete phone's error and keeps what was typed as text", async () => {
  const { url } = await createCompanyWithLink()

  const page = await submitForm(url, {
    phone: "555 0142",
    name: '"><script>',
    workRequest: "</textarea><script>",
  })

  expect(page.status).toBe(422)
  expect(page.html).toContain("Enter a complete number")
  expect(page.html).toContain('value="&quot;&gt;&lt;script&gt;"')
  expect(page.html).not.toContain("<script")
})

test("refuses a file that is not a photo and saves nothing", async () => {
  const { field, url } = await createCompanyWithLink()

  const page = await submitForm(url, {}, [createWavFile()])

  expect(page.html).toContain("is not a photo")
  expect(await listLeads(field)).toEqual([])
})

test("refuses a seventh photo and keeps what was typed", async () => {
  const { url } = await createCompanyWithLink()

  const page = await submitForm(url, {}, Array(7).fill(await createImage().jpeg().toBuffer()))

  expect(page.html).toContain("Choose up to 6 photos.")
  expect(page.html).toContain("Nadia Brooks")
})

test("thanks a filled honeypot and saves nothing", async () => {
  const { field, url } = await createCompanyWithLink()

  const page = await submitForm(url, { referenceCode: "spam" })

  expect(page.html).toContain("Request sent")
  expect(await listLeads(field)).toEqual([])
})

test("ignores a posted companyId", async () => {
  const { url } = await createCompanyWithLink()
  const otherCompany = await createTestCompany()

  await submitForm(url, { companyId: otherCompany.companyId })

  expect(await listLeads(otherCompany.field)).toEqual([])
})

test("limits the attempts of one client address", async () => {
  const { url } = await createCompanyWithLink()
  for (let index = 0; index < MAX_ATTEMPTS_PER_CLIENT; index++) await submitForm(url, { phone: "" })

  expect((await submitForm(url)).status).toBe(429)
})

test("limits the requests of one link", async () => {
  const { server, url } = await createCompanyWithLink()
  const limit = {
    name: "quote-link",
    subject: new URL(url).pathname,
    maxCount: MAX_REQUESTS_PER_LINK,
    windowSeconds: 3600,
  }
  await consumeRateLimits(server.dependencies.database, Array(MAX_REQUESTS_PER_LINK).fill(limit))

  expect((await submitForm(url)).status).toBe(429)
})

test("ends the previous link on rotation", async () => {
  const { admin, url } = await createCompanyWithLink()

  const { url: newUrl } = await requireSuccess(admin.post("/quote-link/rotate"))

  expect(await submitForm(url)).toMatchObject({
    status: 404,
    html: expect.stringContaining("no longer active"),
  })
  expect((await submitForm(newUrl)).status).toBe(200)
})

test("refuses a field user's rotation", async () => {
  const { field } = await createCompanyWithLink()

  expect((await field.post("/quote-link/rotate")).status).toBe(403)
})
