import { randomBytes } from "node:crypto"
import { Writable } from "node:stream"

import { unzipSync } from "fflate"
import Papa from "papaparse"
import { expect, test } from "vitest"

import {
  createLeadOwner,
  createWavFile,
  fetchSignedUrl,
  uploadAttachment,
} from "../../test/attachments"
import { createTestCompany, requireSuccess, type TestClient } from "../../test/client"
import { completeInspection, createDraft, downloadReportPdf } from "../../test/inspections"
import { addNote, createLead } from "../../test/records"
import { writeCompanyArchive } from "./archive"
import { exportTables } from "./export-tables"

async function getExportUrl(admin: TestClient): Promise<string> {
  return (await requireSuccess(admin.get("/export/url"))).url
}

async function downloadExport(admin: TestClient) {
  const files = unzipSync((await fetchSignedUrl(admin, await getExportUrl(admin))).bytes)
  const readFile = (path: string) => Buffer.from(files[path] ?? [])
  const readRows = (path: string) =>
    Papa.parse<Record<string, string>>(readFile(path).toString(), {
      header: true,
      skipEmptyLines: true,
    }).data
  return { paths: Object.keys(files), readFile, readRows }
}

test("holds every table of the sample company, and every file", async () => {
  const { admin } = await createTestCompany({ seed: "sample" })

  const { paths, readRows } = await downloadExport(admin)

  const filePaths = [...readRows("reports.csv"), ...readRows("attachments.csv")].map(
    ({ file }) => file,
  )
  expect(new Set(paths)).toEqual(
    new Set([...exportTables.map(({ fileName }) => fileName), ...filePaths]),
  )
})

test("holds only the company's own records", async () => {
  const { admin } = await createTestCompany()
  await createLead(admin, { name: "José Muñoz" })
  await createLead((await createTestCompany()).admin)

  expect((await downloadExport(admin)).readRows("leads.csv")).toMatchObject([
    { name: "José Muñoz" },
  ])
})

test("starts a CSV file with the byte order mark that Excel needs", async () => {
  const { admin } = await createTestCompany()

  expect([...(await downloadExport(admin)).readFile("members.csv").subarray(0, 3)]).toEqual([
    0xef, 0xbb, 0xbf,
  ])
})

test.each(["=SUM(A1:A9)", "+1 more", "-2 courses", "@home", "=1+1\nsecond line"])(
  "keeps the cell %j as text",
  async (body) => {
    const { admin } = await createTestCompany()
    await addNote(admin, (await createLead(admin)).id, body)

    const rows = (await downloadExport(admin)).readRows("activities.csv")

    expect(rows).toContainEqual(expect.objectContaining({ body: `'${body}` }))
  },
)

test("holds two attachments of one name, each unchanged", async () => {
  const { admin, owner } = await createLeadOwner()
  const contents = [createWavFile(1000), createWavFile(2000)]
  for (const content of contents)
    await uploadAttachment(admin, { ...owner, fileName: "voicemail.wav", content })

  const { readFile, readRows } = await downloadExport(admin)

  expect(readRows("attachments.csv").map(({ file }) => readFile(file))).toEqual(contents)
})

test("holds the PDF of a report", async () => {
  const { admin, inspection } = await createDraft()
  const report = await completeInspection(admin, inspection.id)

  const { readFile, readRows } = await downloadExport(admin)

  const { bytes } = await downloadReportPdf(admin, report.id)
  expect(readFile(readRows("reports.csv")[0].file).equals(bytes)).toBe(true)
})

test("lists a file that storage has lost, and exports the rest", async () => {
  const { admin, owner, server } = await createLeadOwner()
  const { id, storageKey } = await uploadAttachment(admin, owner)
  await server.dependencies.storage.disk.delete(storageKey)

  const { readFile, readRows } = await downloadExport(admin)

  expect(readFile("missing-files.txt").toString()).toContain(id)
  expect(readRows("leads.csv")).toHaveLength(1)
})

test("stops when the download is canceled inside a file", async () => {
  const { admin, owner, server, companyId } = await createLeadOwner()
  const content = Buffer.concat([createWavFile(), randomBytes(2_000_000)])
  await uploadAttachment(admin, { ...owner, fileName: "voicemail.wav", content })
  let byteCount = 0
  const download = new Writable({
    write(chunk, _encoding, callback) {
      byteCount += chunk.length
      if (byteCount > 100_000) download.destroy()
      else callback()
    },
  })

  await writeCompanyArchive(server.dependencies, companyId, download)

  expect(byteCount).toBeLessThan(content.length)
})

test("refuses a link whose company was changed", async () => {
  const { admin, companyId } = await createTestCompany()
  const url = (await getExportUrl(admin)).replace(companyId, (await createTestCompany()).companyId)

  expect((await fetchSignedUrl(admin, url)).status).toBe(403)
})

test("refuses the link of someone who is no longer an admin", async () => {
  const { admin, field } = await createTestCompany()
  await admin.patch(`/members/${field.userId}`, { role: "admin" })
  const url = await getExportUrl(field)

  await admin.patch(`/members/${field.userId}`, { role: "field" })

  expect((await fetchSignedUrl(field, url)).status).toBe(403)
})
