import { zipSync } from "fflate"
import { expect, test } from "vitest"

import { createAuthenticatedClient } from "../../test/client"
import { createCsv, importFile, sendImport } from "../../test/lead-imports"
import {
  createLead,
  createProperty,
  getLead,
  listActivityBodies,
  listLeads,
  readChanges,
} from "../../test/records"
import { waitForJobs } from "../../test/server"

const THREE_ROWS = "Name,Phone\nAna Peña,610-555-0101\nRachel W,(610) 555-0142\nBo Li,"

async function createAdminWithLead() {
  const admin = await createAuthenticatedClient("admin")
  const lead = await createLead(admin, { name: "Rachel Whitcomb", phone: "6105550142" })
  return { admin, lead }
}

test("reports each row with its number and cause", async () => {
  const { admin } = await createAdminWithLead()

  expect(await importFile(admin, THREE_ROWS)).toMatchObject({
    createdCount: 1,
    duplicateCount: 1,
    rejectedCount: 1,
    rowResults: [
      { rowNumber: 2, status: "created", cause: null },
      { rowNumber: 3, status: "duplicate", cause: "phone_exists" },
      { rowNumber: 4, status: "rejected", cause: "phone_missing" },
    ],
  })
})

test("leaves the lead of a duplicate row unchanged", async () => {
  const { admin, lead } = await createAdminWithLead()
  const before = await getLead(admin, lead.id)

  await importFile(admin, THREE_ROWS)

  expect(await getLead(admin, lead.id)).toEqual(before)
})

test("sends imported prospects to devices", async () => {
  const admin = await createAuthenticatedClient("admin")

  await importFile(
    admin,
    'Name,Phone,Email,Job\n"Ana ""NULL"" {Peña}\\",6105550101,Ana@Example.com,Steps',
  )

  expect((await readChanges(admin)).summaries.lead).toMatchObject([
    {
      name: 'Ana "NULL" {Peña}\\',
      email: "ana@example.com",
      workRequest: "Steps",
      source: "csv",
      type: "prospect",
    },
  ])
})

test("keeps a row's notes as a note", async () => {
  const admin = await createAuthenticatedClient("admin")

  await importFile(admin, 'Name,Phone,Notes\nAna,6105550101,"Steps:\nloose tread"')

  const [lead] = await listLeads(admin)
  expect(await listActivityBodies(admin, lead.id, "note")).toEqual(["Steps:\nloose tread"])
})

test("keeps a second phone and an unusable email in the history", async () => {
  const admin = await createAuthenticatedClient("admin")

  await importFile(admin, "Name,Phone,Cell,Email\nAna,6105550101,6105550102,ana at home")

  const [lead] = await listLeads(admin)
  expect(await listActivityBodies(admin, lead.id, "status")).toEqual([
    "Lead created · CSV import\nOther phone: (610) 555-0102\nEmail in the file: ana at home",
  ])
})

test("links a lead to the property that has its address", async () => {
  const admin = await createAuthenticatedClient("admin")
  const property = await createProperty(admin)

  await importFile(admin, "Name,Phone,Address,City\nAna,6105550101,418 Orchard Ln,Media")
  await waitForJobs(admin.server)

  expect(await listLeads(admin)).toMatchObject([{ propertyId: property.id }])
})

test("creates no property for a PO box", async () => {
  const admin = await createAuthenticatedClient("admin")

  await importFile(admin, "Name,Phone,Address\nAna,6105550101,PO Box 12")
  await waitForJobs(admin.server)

  expect((await readChanges(admin)).summaries.property).toEqual([])
})

test("writes nothing in a dry run", async () => {
  const { admin } = await createAdminWithLead()

  await importFile(admin, THREE_ROWS, { dryRun: "true" })

  expect(await listLeads(admin)).toHaveLength(1)
})

test("gives a dry run the report of the import", async () => {
  const { admin } = await createAdminWithLead()

  const preview = await importFile(admin, THREE_ROWS, { dryRun: "true" })

  expect(await importFile(admin, THREE_ROWS)).toEqual(preview)
})

test("returns the first report for a replay", async () => {
  const admin = await createAuthenticatedClient("admin")
  const headers = { "Idempotency-Key": "import-1" }
  const firstReport = await importFile(admin, THREE_ROWS, {}, headers)

  expect(await importFile(admin, THREE_ROWS, {}, headers)).toEqual(firstReport)
})

test("creates each lead once when two imports overlap in opposite orders", async () => {
  const admin = await createAuthenticatedClient("admin")
  const [header, ...rows] = createCsv(1000).split("\n")

  const [first, second] = await Promise.all([
    importFile(admin, [header, ...rows].join("\n")),
    importFile(admin, [header, ...rows.toReversed()].join("\n")),
  ])

  expect(first.createdCount + second.createdCount).toBe(1000)
})

test("imports a phone number that another company has", async () => {
  await createAdminWithLead()
  const otherAdmin = await createAuthenticatedClient("admin")

  expect((await importFile(otherAdmin, THREE_ROWS)).duplicateCount).toBe(0)
})

test("uses columnMapping in place of the suggestion", async () => {
  const admin = await createAuthenticatedClient("admin")
  const columnMapping = JSON.stringify(["ignore", "phone", "name"])

  await importFile(admin, "Name,Phone,Tenant\nAna,6105550101,Bo Li", { columnMapping })

  expect(await listLeads(admin)).toMatchObject([{ name: "Bo Li" }])
})

test("writes rejected rows as a CSV whose formulas are text", async () => {
  const admin = await createAuthenticatedClient("admin")

  const report = await importFile(admin, "Name,Phone\nAna,6105550101\n=1+1,")

  expect(report.rejectedRowsCsv).toBe(
    `\uFEFFName,Phone,Original row,Problem\r\n"'=1+1",,3,No phone number\r\n`,
  )
})

test("imports the rejected rows once they are corrected", async () => {
  const admin = await createAuthenticatedClient("admin")
  const { rejectedRowsCsv } = await importFile(admin, "Name,Phone\nAna,555-0101")

  await importFile(admin, rejectedRowsCsv.replace("555-0101", "610-555-0101"))

  expect(await listLeads(admin)).toMatchObject([{ name: "Ana", phoneE164: "+16105550101" }])
})

test("tells how to save an Excel workbook as CSV", async () => {
  const admin = await createAuthenticatedClient("admin")

  const response = await sendImport(
    admin,
    zipSync({ "xl/workbook.xml": Buffer.from("<workbook/>") }),
  )

  expect(response.body).toMatchObject({
    status: 415,
    detail: expect.stringContaining("Save As, CSV"),
  })
})

test("refuses a file over 20 MB", async () => {
  const admin = await createAuthenticatedClient("admin")

  expect((await sendImport(admin, Buffer.alloc(20 * 1024 * 1024 + 1, "a"))).body.code).toBe(
    "import_too_large",
  )
})

test("refuses to import without a phone column", async () => {
  const admin = await createAuthenticatedClient("admin")

  const response = await sendImport(admin, "Name,Email\nAna,ana@example.com")

  expect(response.body.detail).toBe("Choose the column that holds the phone number.")
})

test.each(["not JSON", '["name"]', '["name","fax"]'])(
  "refuses the columnMapping %s",
  async (columnMapping) => {
    const admin = await createAuthenticatedClient("admin")

    expect((await sendImport(admin, THREE_ROWS, { columnMapping })).status).toBe(422)
  },
)

test("refuses a field user", async () => {
  const field = await createAuthenticatedClient("field")

  expect((await sendImport(field, THREE_ROWS)).status).toBe(403)
})
