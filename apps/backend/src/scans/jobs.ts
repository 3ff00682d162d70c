import pLimit from "p-limit"
import { z } from "zod"

import { runInCompany } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import { defineJob, type Job } from "../jobs/define-job"
import { readStoredFile } from "../storage/file-storage"
import {
  endSubmission,
  listUnanalyzedPhotos,
  recordPhotoAnalysis,
  type Submission,
} from "./analysis-service"

/** One more than the analyzer's threads, so that the next photo is read while they work. */
const CONCURRENT_PHOTO_COUNT = 3

const payloadSchema = z.object({
  companyId: z.string(),
  scanId: z.string(),
  submittedAt: z.string(),
})

/** Commits each photo's result by itself, which gives progress and lets a second attempt resume. */
async function analyzePhotos(
  { database, storage, scanAnalyzer }: Dependencies,
  companyId: string,
  submission: Submission,
): Promise<void> {
  const photos = await runInCompany(database, companyId, (context) =>
    listUnanalyzedPhotos(context, submission),
  )
  const limit = pLimit(CONCURRENT_PHOTO_COUNT)
  try {
    await limit.map(photos, async (photo) => {
      const analysis = await scanAnalyzer.analyzePhoto(
        await readStoredFile(storage, photo.storageKey),
      )
      await runInCompany(database, companyId, (context) =>
        recordPhotoAnalysis(context, submission, photo, analysis),
      )
    })
  } finally {
    limit.clearQueue()
  }
}

/** An error fails the scan at once. Later attempts are for a killed instance or a lost database. */
export const analyzeScanJob = defineJob({
  name: "analyze_scan",
  maxAttempts: 3,
  payload: payloadSchema,
  async run({ companyId, ...submission }, dependencies) {
    let status: "done" | "failed" = "done"
    try {
      await analyzePhotos(dependencies, companyId, submission)
    } catch (error) {
      dependencies.logger.error({ error, scanId: submission.scanId }, "scan analysis failed")
      status = "failed"
    }
    await runInCompany(dependencies.database, companyId, (context) =>
      endSubmission(context, submission, status),
    )
  },
})

/** Runs at a submission's deadline, so that a scan ends even when its analysis job never does. */
export const failOverdueScanJob = defineJob({
  name: "fail_overdue_scan",
  maxAttempts: 25,
  payload: payloadSchema,
  run: ({ companyId, ...submission }, { database }) =>
    runInCompany(database, companyId, (context) => endSubmission(context, submission, "failed")),
})

export const scanJobs: Job[] = [analyzeScanJob, failOverdueScanJob]
