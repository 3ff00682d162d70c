import { z } from "zod"

import { defineJob, type Job } from "../jobs/define-job"
import { deleteOrphanedFiles } from "../storage/orphaned-files"
import { ensureReportPdf } from "./pdf-service"
import { reports } from "./tables"

export const buildReportPdfJob = defineJob({
  name: "build_report_pdf",
  maxAttempts: 5,
  payload: z.object({ companyId: z.string(), reportId: z.string() }),
  async run({ companyId, reportId }, dependencies) {
    await ensureReportPdf(dependencies, companyId, reportId)
  },
})

export const deleteOrphanedReportFilesJob = defineJob({
  name: "delete_orphaned_report_files",
  maxAttempts: 1,
  schedule: "43 7 * * *",
  payload: z.unknown(),
  run: (_payload, dependencies) =>
    deleteOrphanedFiles(dependencies, "reports", ({ transaction }) =>
      transaction.select({ storageKey: reports.pdfStorageKey }).from(reports),
    ),
})

export const reportJobs: Job[] = [buildReportPdfJob, deleteOrphanedReportFilesJob]
