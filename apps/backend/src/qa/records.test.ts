import { randomUUID } from "node:crypto"

import { describe, expect, test } from "vitest"

import { sendUpload, uploadAttachment } from "../../test/attachments"
import { createTestCompany } from "../../test/client"
import { buildAnswer, createOpenRecord } from "../../test/qa"
import { readChanges } from "../../test/records"
import { runInCompany } from "../db/company-context"
import { qaExportTables } from "./export-tables"

describe("records", () => {
  test("serves the 219 items of the template to a reviewer", async () => {
    const { reviewer } = await createTestCompany()

    expect((await reviewer.get("/qa-template")).body.items).toHaveLength(219)
  })

  test("starts open, with its template version and the property's address", async () => {
    const { summary } = await createOpenRecord()

    expect(summary).toMatchObject({
      status: "open",
      answeredCount: 0,
      templateVersion: 1,
      address: "418 Orchard Lane, Media, PA 19063",
    })
  })

  test("marks the sections outside the job type N/A", async () => {
    const record = await createOpenRecord({ jobType: "chimney" })

    expect(await record.listResponses()).toEqual(
      Array(53).fill(expect.objectContaining({ result: "na" })),
    )
  })

  test("adds nothing when a create is repeated", async () => {
    const record = await createOpenRecord({ jobType: "chimney" })
    const expectedDetail = await record.getDetail()

    await record.field.post("/qa-records", record.newRecord)

    expect(await record.getDetail()).toEqual(expectedDetail)
  })

  test.each([
    [{ projectName: " " }, 422],
    [{ templateVersion: 99 }, 422],
    [{ propertyId: randomUUID() }, 404],
  ])("refuses to create with %j", async (changes, expectedStatus) => {
    const { field, newRecord } = await createOpenRecord()

    const response = await field.post("/qa-records", { ...newRecord, id: randomUUID(), ...changes })

    expect(response.status).toBe(expectedStatus)
  })

  test("renames a record", async () => {
    const { field, path } = await createOpenRecord()

    expect((await field.patch(path, { projectName: "East wall" })).body.projectName).toBe(
      "East wall",
    )
  })

  test("deletes a record that has no evidence", async () => {
    const { field, path } = await createOpenRecord({ jobType: "veneer" })

    await field.delete(path)

    expect((await field.get(path)).status).toBe(404)
  })

  test("refuses to delete a record that has a discrepancy", async () => {
    const record = await createOpenRecord()
    await record.saveDiscrepancy(randomUUID())

    expect((await record.field.delete(record.path)).body.code).toBe("qa_evidence_locked")
  })

  test("exports each response with the wording of its item", async () => {
    const record = await createOpenRecord()
    await record.sendEdits([buildAnswer("II-40", "pass")])
    const table = qaExportTables.find(({ fileName }) => fileName === "qa-responses.csv")

    const rows = await runInCompany(
      record.server.dependencies.database,
      record.companyId,
      async (context) => table?.listRows(context),
    )

    expect(rows).toMatchObject([{ itemText: "The wall is plumb", result: "pass" }])
  })

  test("seeds a closed record and an open one with 218 answers", async () => {
    const { reviewer } = await createTestCompany({ seed: "sample" })

    const { summaries } = await readChanges(reviewer)

    expect(summaries.qaRecord).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ status: "closed" }),
        expect.objectContaining({ status: "open", answeredCount: 218 }),
      ]),
    )
  })
})

describe("exhibits", () => {
  const discrepancyId = randomUUID()

  test("keeps a discrepancy when the answer changes to Pass", async () => {
    const record = await createOpenRecord()
    await record.saveDiscrepancy(discrepancyId)

    const response = await record.sendEdits([buildAnswer("II-36", "pass")])

    expect(response.body.unresolvedCount).toBe(1)
  })

  test("keeps the earlier text of an edited discrepancy in the history", async () => {
    const record = await createOpenRecord()
    await record.saveDiscrepancy(discrepancyId)

    await record.saveDiscrepancy(discrepancyId, { location: "South wall", replacedVersion: 1 })

    expect((await record.getDetail()).events).toContainEqual(
      expect.objectContaining({
        body: 'II-36: Exhibit A entry edited. It read Location: "North wall"',
      }),
    )
  })

  test("keeps the later of two concurrent discrepancy edits when the earlier arrives last", async () => {
    const record = await createOpenRecord()
    await record.saveDiscrepancy(discrepancyId)
    await record.saveDiscrepancy(discrepancyId, { location: "Later", replacedVersion: 1 })
    const headers = { "x-edited-at": "2027-01-04T08:00:00Z", "x-sent-at": "2027-01-04T09:00:00Z" }

    await record.saveDiscrepancy(
      discrepancyId,
      { location: "Earlier", replacedVersion: 1 },
      headers,
    )

    expect((await record.getDetail()).discrepancies).toMatchObject([{ location: "Later" }])
  })

  test.each([{ description: "" }, { itemCode: "V-1" }])(
    "refuses a discrepancy with %j",
    async (changes) => {
      const record = await createOpenRecord()

      expect((await record.saveDiscrepancy(discrepancyId, changes)).status).toBe(422)
    },
  )

  test("records who resolved a discrepancy", async () => {
    const record = await createOpenRecord()
    await record.saveDiscrepancy(discrepancyId)

    await record.resolve(discrepancyId)

    expect(await record.getDetail()).toMatchObject({
      unresolvedCount: 0,
      resolutions: [{ createdBy: record.field.userId, resolved: true }],
    })
  })

  test("refuses a resolution of an unknown discrepancy", async () => {
    const record = await createOpenRecord()

    expect((await record.resolve(discrepancyId)).status).toBe(404)
  })

  test("refuses a photo of an unknown entry", async () => {
    const { field, id } = await createOpenRecord()

    const response = await sendUpload(field, {
      ownerType: "qaRecord",
      ownerId: id,
      groupId: discrepancyId,
    })

    expect(response.status).toBe(404)
  })
})

describe("reviewers", () => {
  async function createRecordWithPhoto() {
    const record = await createOpenRecord()
    const groupId = randomUUID()
    await record.saveDiscrepancy(groupId)
    const photo = await uploadAttachment(record.field, {
      ownerType: "qaRecord",
      ownerId: record.id,
      groupId,
    })
    const paths = [
      record.path,
      `${record.path}/responses`,
      `${record.path}/pdf-url`,
      `/attachments/${photo.id}/url?variant=thumbnail`,
    ]
    const listReviewerStatuses = () =>
      Promise.all(paths.map(async (path) => (await record.reviewer.get(path)).status))
    return { ...record, listReviewerStatuses }
  }

  test("hides a record, its PDF and its photos from an unassigned reviewer", async () => {
    const record = await createRecordWithPhoto()

    expect(await record.listReviewerStatuses()).toEqual([404, 404, 404, 404])
  })

  test("shows a record, its PDF and its photos to an assigned reviewer", async () => {
    const record = await createRecordWithPhoto()

    await record.assignReviewer()

    expect(await record.listReviewerStatuses()).toEqual([200, 200, 200, 200])
  })

  test("sends a record through the change feed once it is assigned", async () => {
    const record = await createOpenRecord()
    const firstPage = await readChanges(record.reviewer)

    await record.assignReviewer()

    const secondPage = await readChanges(record.reviewer, firstPage.cursor)
    expect([firstPage, secondPage].map((page) => page.summaries.qaRecord.length)).toEqual([0, 1])
  })

  test("sends a tombstone when the assignment is removed", async () => {
    const record = await createOpenRecord()
    await record.assignReviewer()
    const { cursor } = await readChanges(record.reviewer)

    await record.assignReviewer(false)

    expect((await readChanges(record.reviewer, cursor)).tombstones).toMatchObject([
      { id: record.id },
    ])
  })

  test("refuses to assign a member who is not a reviewer", async () => {
    const { field, path } = await createOpenRecord()

    expect(
      (await field.put(`${path}/reviewers/${field.userId}`, { isAssigned: true })).status,
    ).toBe(422)
  })
})
