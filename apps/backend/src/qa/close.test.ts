import { randomUUID } from "node:crypto"

import { describe, expect, test } from "vitest"

import { sendUpload, uploadAttachment } from "../../test/attachments"
import { createTestCompany, requireSuccess } from "../../test/client"
import { readReportText } from "../../test/inspections"
import {
  buildAnswer,
  createClosedRecord,
  createOpenRecord,
  createQaRecord,
  prepareToClose,
} from "../../test/qa"

const RACE_COUNT = 100
const discrepancyId = randomUUID()

async function createRecordWithExhibits() {
  const record = await createOpenRecord()
  await record.saveDiscrepancy(discrepancyId)
  await record.resolve(discrepancyId)
  const photo = await uploadAttachment(record.field, {
    ownerType: "qaRecord",
    ownerId: record.id,
    groupId: discrepancyId,
  })
  return { ...(await prepareToClose(record)), photo }
}

describe("approvals", () => {
  test("refuses a field user's approval", async () => {
    const record = await createOpenRecord()

    expect((await record.approve("qc", {}, record.field)).status).toBe(403)
  })

  test("refuses an unassigned reviewer's approval", async () => {
    const record = await createOpenRecord()

    expect((await record.approve("qc", {}, record.reviewer)).status).toBe(404)
  })

  test("records an assigned reviewer's approval at server time", async () => {
    const record = await createOpenRecord()
    await record.assignReviewer()
    const earliestTimeMs = Date.now()
    const headers = { "x-edited-at": "2020-01-01T00:00:00Z", "x-sent-at": "2027-01-01T00:00:00Z" }

    await record.approve("owner", {}, record.reviewer, headers)

    const [approval] = (await record.getDetail()).approvals
    expect(Date.parse(approval.createdAt)).toBeGreaterThanOrEqual(earliestTimeMs)
  })

  test("refuses an approval of a revision that is no longer current", async () => {
    const record = await createOpenRecord()
    await record.sendEdits([buildAnswer("I-1", "fail")])

    expect((await record.approve("qc", { revision: 0 })).body.code).toBe("qa_revision_stale")
  })

  test.each([{ signature: "" }, { signerName: "" }])(
    "refuses an approval with %j",
    async (changes) => {
      const record = await createOpenRecord()

      expect((await record.approve("qc", changes)).status).toBe(422)
    },
  )
})

describe("close", () => {
  test("lists every blocker when it refuses", async () => {
    const record = await createOpenRecord()
    await record.sendEdits([buildAnswer("I-1", "fail")])

    const { body } = await record.close()

    expect(body.errors.map((error: { message: string }) => error.message)).toEqual([
      "218 items are unanswered",
      "I-1 needs an Exhibit A entry",
      "QC approval is missing",
      "Owner approval is missing",
    ])
  })

  test("refuses a revision that is no longer current", async () => {
    const record = await prepareToClose(await createOpenRecord())

    expect((await record.close({ revision: 0 })).body.code).toBe("qa_revision_stale")
  })

  test("refuses an item that failed again after its resolution", async () => {
    const record = await createRecordWithExhibits()
    await record.sendEdits([buildAnswer("II-36", "fail")])

    expect((await record.close({ areChangesConfirmed: true })).body.detail).toContain(
      "needs a new resolution",
    )
  })

  test("creates a report of the property", async () => {
    const { field, summary, id } = await createClosedRecord()

    expect((await field.get(`/reports/${summary.reportId}`)).body).toMatchObject({
      sourceType: "qa",
      sourceId: id,
      propertyId: summary.propertyId,
    })
  })

  test("refuses every kind of edit afterward", async () => {
    const record = await createRecordWithExhibits()
    await requireSuccess(record.close())

    const responses = await Promise.all([
      record.sendEdits([buildAnswer("I-1", "fail")]),
      record.saveDiscrepancy(randomUUID()),
      record.resolve(discrepancyId),
      record.approve("qc"),
      record.field.patch(record.path, { projectName: "Other" }),
      sendUpload(record.field, {
        ownerType: "qaRecord",
        ownerId: record.id,
        groupId: discrepancyId,
      }),
      record.field.delete(`/attachments/${record.photo.id}`),
    ])

    expect(responses.map(({ body }) => body.code)).toEqual(Array(7).fill("qa_record_closed"))
  })

  test("never closes with an unresolved Fail that races it", { timeout: 600_000 }, async () => {
    const record = await prepareToClose(await createQaRecord(await createTestCompany()))
    const outcomes = new Set<string>()

    for (let attempt = 0; attempt < RACE_COUNT; attempt++) {
      const { revision } = await record.getDetail()
      const requests = [
        () => record.sendEdits([buildAnswer("I-1", "fail")]),
        () => record.field.post(`${record.path}/close`, { revision, areChangesConfirmed: true }),
      ]
      await Promise.all((attempt % 5 === 0 ? requests.reverse() : requests).map((send) => send()))
      const { status, unresolvedCount } = await record.getDetail()
      outcomes.add(`${status} with ${unresolvedCount} unresolved`)
      await (status === "closed" ? record.reopen() : record.sendEdits([buildAnswer("I-1", "pass")]))
    }

    expect(["closed with 0 unresolved", "open with 1 unresolved"]).toEqual(
      expect.arrayContaining([...outcomes]),
    )
  })
})

describe("reopen", () => {
  test("keeps the approvals and adds a reopened note", async () => {
    const record = await createClosedRecord()

    await record.reopen("Leak at the sill")

    expect(await record.getDetail()).toMatchObject({
      status: "open",
      approvals: [expect.anything(), expect.anything()],
      events: expect.arrayContaining([
        expect.objectContaining({ body: "Reopened: Leak at the sill" }),
      ]),
    })
  })

  test("closes again without confirmation when nothing changed", async () => {
    const record = await createClosedRecord()
    await record.reopen()

    expect((await record.close()).body.status).toBe("closed")
  })

  test.each([
    [false, 422],
    [true, 200],
  ])(
    "answers a close after an edit, with areChangesConfirmed %s, with %d",
    async (areChangesConfirmed, expectedStatus) => {
      const record = await createClosedRecord()
      await record.reopen()
      await record.sendEdits([buildAnswer("I-1", "na")])

      expect((await record.close({ areChangesConfirmed })).status).toBe(expectedStatus)
    },
  )

  test("refuses to delete a photo that an earlier report shows", async () => {
    const record = await createRecordWithExhibits()
    await record.close()
    await record.reopen()

    expect((await record.field.delete(`/attachments/${record.photo.id}`)).body.code).toBe(
      "qa_evidence_locked",
    )
  })
})

describe("PDF", () => {
  test("holds the summary, answers, exhibits, photos, signers and history", async () => {
    const record = await createRecordWithExhibits()
    await record.close()

    const text = await record.readPdfText()

    const expectedTexts = [
      "All 219 items 219",
      "IV-30",
      "Head joints are ⅞ in.",
      "Relaid both courses",
      "Photo 1",
      "Signer of owner",
      "Record created",
    ]
    expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([])
  })

  test("marks an open record as a draft", async () => {
    const record = await createOpenRecord()

    expect(await record.readPdfText()).toContain("Open: draft, not final")
  })

  test("marks both approvals after an edit", async () => {
    const record = await createClosedRecord()
    await record.reopen()
    await record.sendEdits([buildAnswer("I-1", "na")])

    expect((await record.readPdfText()).match(/Changed since approval/g)).toHaveLength(2)
  })

  test("leaves an earlier report as it was after a reopen and an edit", async () => {
    const record = await createClosedRecord()
    await record.reopen()
    await record.field.patch(record.path, { projectName: "Renamed project" })

    expect(await readReportText(record.field, record.summary.reportId)).not.toContain(
      "Renamed project",
    )
  })
})
