import { beforeAll, beforeEach, expect, test, vi } from "vitest"

import { sendUpload } from "../../test/attachments"
import { requireSuccess } from "../../test/client"
import {
  analyzeScan,
  CRACK_ANALYSIS,
  createDraftScan,
  getScan,
  sendSection,
  waitForStatus,
} from "../../test/scans"
import { getTestServer, waitForJobs } from "../../test/server"
import { runInCompany } from "../db/company-context"
import type { ScanAnalyzer } from "../scan-analysis/types"
import { listUnanalyzedPhotos, recordPhotoAnalysis, startSubmission } from "./analysis-service"
import { analyzeScanJob, failOverdueScanJob } from "./jobs"

const ATTEMPT = { number: 2, isLast: false }
const analyzePhoto = vi.fn<ScanAnalyzer["analyzePhoto"]>()

beforeAll(async () => {
  await getTestServer({
    environment: { LOG_LEVEL: "silent" },
    dependencies: { scanAnalyzer: { analyzePhoto, close: async () => {} } },
  })
})

beforeEach(() => {
  analyzePhoto.mockReset().mockResolvedValue(CRACK_ANALYSIS)
})

/** The state that a killed instance leaves: processing, one of two photos recorded, no job running. */
async function createInterruptedScan() {
  const draft = await createDraftScan(2)
  const { companyId, scanId, photos, server } = draft
  const submission = await runInCompany(
    server.dependencies.database,
    companyId,
    async (context) => {
      const startedSubmission = await startSubmission(context, scanId)
      await recordPhotoAnalysis(context, startedSubmission, photos[0], CRACK_ANALYSIS)
      return startedSubmission
    },
  )
  return { ...draft, dependencies: server.dependencies, payload: { ...submission, companyId } }
}

test("stores a suggestion as a finding to review in its photo's section", async () => {
  const { client, scanId, section, photos } = await createDraftScan()

  const { findings } = await analyzeScan(client, scanId)

  expect(findings).toMatchObject([
    { sectionId: section.id, reviewStatus: "suggested", photos: [{ attachmentId: photos[0].id }] },
  ])
})

test("drops a section without photos at submit", async () => {
  const { client, scanId } = await createDraftScan()
  await sendSection(client, scanId, "Porch")

  expect((await analyzeScan(client, scanId)).sections).toMatchObject([{ name: "Chimney A" }])
})

test("refuses a photo after submit", async () => {
  const { client, scanId, photoOwner } = await createDraftScan()
  await analyzeScan(client, scanId)

  expect((await sendUpload(client, photoOwner)).body.code).toBe("scan_submitted")
})

test("analyzes a scan once when it is submitted twice", async () => {
  const { client, scanId, server } = await createDraftScan()

  await Promise.all([1, 2].map(() => requireSuccess(client.post(`/scans/${scanId}/submit`))))
  await waitForJobs(server)

  expect(analyzePhoto).toHaveBeenCalledTimes(1)
})

test("fails the scan and keeps its photos when the analyzer rejects", async () => {
  const { client, scanId } = await createDraftScan(2)
  analyzePhoto.mockRejectedValueOnce(new Error("weights are missing"))

  await client.post(`/scans/${scanId}/submit`)

  expect(await waitForStatus(client, scanId, "failed")).toMatchObject({
    photos: [{ analysis: null }, { analysis: null }],
    findings: [],
  })
})

test("analyzes a failed scan on a second submit", async () => {
  const { client, scanId } = await createDraftScan(2)
  analyzePhoto.mockRejectedValueOnce(new Error("weights are missing"))
  await client.post(`/scans/${scanId}/submit`)
  await waitForStatus(client, scanId, "failed")

  expect((await analyzeScan(client, scanId)).findings).toHaveLength(2)
})

test("resumes an interrupted scan at its first unanalyzed photo", async () => {
  const { client, scanId, dependencies, payload } = await createInterruptedScan()

  await analyzeScanJob.run(payload, dependencies, ATTEMPT)

  expect(analyzePhoto).toHaveBeenCalledTimes(1)
  expect(await getScan(client, scanId)).toMatchObject({ status: "done", findings: [{}, {}] })
})

test("stores no duplicate when two attempts overlap", async () => {
  const { client, scanId, dependencies, payload } = await createInterruptedScan()

  await Promise.all([1, 2].map(() => analyzeScanJob.run(payload, dependencies, ATTEMPT)))

  expect((await getScan(client, scanId)).findings).toHaveLength(2)
})

test("schedules a deadline for each submission", async () => {
  const { client, scanId, server } = await createDraftScan()

  await analyzeScan(client, scanId)

  const { rows } = await server.dependencies.database.$client.query(
    "select run_at > now() as is_future from graphile_worker._private_jobs where payload->>'scanId' = $1 and max_attempts = $2",
    [scanId, failOverdueScanJob.maxAttempts],
  )
  expect(rows).toEqual([{ is_future: true }])
})

test("fails a scan that is still processing at its deadline", async () => {
  const { client, scanId, dependencies, payload } = await createInterruptedScan()

  await failOverdueScanJob.run(payload, dependencies, ATTEMPT)

  expect((await getScan(client, scanId)).status).toBe("failed")
})

test("leaves a later submission alone at an earlier one's deadline", async () => {
  const { client, scanId, dependencies, payload } = await createInterruptedScan()

  await failOverdueScanJob.run(
    { ...payload, submittedAt: "2020-01-01T00:00:00.000Z" },
    dependencies,
    ATTEMPT,
  )

  expect((await getScan(client, scanId)).status).toBe("processing")
})

test("has nothing to analyze for a scan that was deleted while processing", async () => {
  const { client, scanId, companyId, dependencies, payload } = await createInterruptedScan()

  await requireSuccess(client.delete(`/scans/${scanId}`))

  expect(
    await runInCompany(dependencies.database, companyId, (context) =>
      listUnanalyzedPhotos(context, payload),
    ),
  ).toEqual([])
})
