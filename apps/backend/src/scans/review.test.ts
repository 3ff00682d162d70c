import { randomUUID } from "node:crypto"

import { beforeAll, expect, test } from "vitest"

import { requireSuccess } from "../../test/client"
import { readReportText } from "../../test/inspections"
import { analyzeScan, CRACK_ANALYSIS, createDraftScan } from "../../test/scans"
import { getTestServer } from "../../test/server"

beforeAll(async () => {
  const scanAnalyzer = { analyzePhoto: async () => CRACK_ANALYSIS, close: async () => {} }
  await getTestServer({ dependencies: { scanAnalyzer } })
})

/** A scan with one suggestion on each of its three photos. */
async function createAnalyzedScan() {
  const draft = await createDraftScan(3)
  const { client, scanId } = draft
  const { findings } = await analyzeScan(client, scanId)
  return {
    ...draft,
    findings,
    sendFinding: (finding: { id: string }, changes: object) =>
      client.put(`/scans/${scanId}/findings/${finding.id}`, { ...finding, ...changes }),
    sendFinish: () => client.post(`/scans/${scanId}/finish`, { reportId: randomUUID() }),
  }
}

test("puts only confirmed findings in the PDF", async () => {
  const { client, findings, sendFinding, sendFinish } = await createAnalyzedScan()
  await sendFinding(findings[0], { reviewStatus: "confirmed", title: "Stepped crack" })
  await sendFinding(findings[1], { reviewStatus: "dismissed", title: "Shadow of a wire" })

  const report = await requireSuccess(sendFinish())

  const text = await readReportText(client, report.id)
  expect(text).toContain("Stepped crack")
  expect(text).not.toMatch(/Shadow of a wire|Possible crack/)
})

test("adds the inspector's own finding with several views", async () => {
  const { findings, photos, sendFinding } = await createAnalyzedScan()
  const views = photos.map(({ id }) => ({ attachmentId: id, outline: null }))

  const { body } = await sendFinding({ ...findings[0], id: randomUUID() }, { photos: views })

  expect(body).toMatchObject({ isSuggestion: false, photos: views })
})

test("refuses a view from outside the finding's section", async () => {
  const { findings, sendFinding } = await createAnalyzedScan()

  const { body } = await sendFinding(findings[0], {
    photos: [{ attachmentId: randomUUID(), outline: null }],
  })

  expect(body.code).toBe("scan_photo_not_in_section")
})

test("refuses a finding without a photo", async () => {
  const { findings, sendFinding } = await createAnalyzedScan()

  expect((await sendFinding(findings[0], { photos: [] })).body.code).toBe("validation_failed")
})

test("refuses to finish a draft", async () => {
  const { client, scanId } = await createDraftScan()

  const { body } = await client.post(`/scans/${scanId}/finish`, { reportId: randomUUID() })

  expect(body.code).toBe("scan_not_analyzed")
})

test("refuses to finish with an untitled confirmed finding", async () => {
  const { findings, sendFinding, sendFinish } = await createAnalyzedScan()
  await sendFinding(findings[0], { reviewStatus: "confirmed", title: "" })

  expect((await sendFinish()).body.code).toBe("scan_incomplete")
})

test("finishes a submitted scan after the plan expired", async () => {
  const { changePlan, sendFinish } = await createAnalyzedScan()
  await changePlan({ state: "expired" })

  expect((await sendFinish()).status).toBe(200)
})

test("returns the first report when a scan is finished twice", async () => {
  const { sendFinish } = await createAnalyzedScan()
  const report = await requireSuccess(sendFinish())

  expect((await sendFinish()).body.id).toBe(report.id)
})

test("refuses an edit after the report is finished", async () => {
  const { findings, sendFinding, sendFinish } = await createAnalyzedScan()
  await sendFinish()

  expect((await sendFinding(findings[0], { title: "Late" })).body.code).toBe("scan_finished")
})

test("refuses to delete a finished scan", async () => {
  const { client, scanId, sendFinish } = await createAnalyzedScan()
  await sendFinish()

  expect((await client.delete(`/scans/${scanId}`)).body.code).toBe("scan_finished")
})
