import { attachmentJobs } from "../attachments/jobs"
import { deleteCompanyFilesJob } from "../companies/jobs"
import { handoffJobs } from "../handoff/jobs"
import { leadImportJobs } from "../lead-imports/jobs"
import { reportJobs } from "../reports/jobs"
import { scanJobs } from "../scans/jobs"
import { textingJobs } from "../texting/jobs"
import type { Job } from "./define-job"
import { deleteExpiredRowsJob } from "./delete-expired-rows"
import { unlockAbandonedJobsJob } from "./unlock-abandoned-jobs"

export const allJobs: Job[] = [
  deleteExpiredRowsJob,
  unlockAbandonedJobsJob,
  deleteCompanyFilesJob,
  ...attachmentJobs,
  ...leadImportJobs,
  ...reportJobs,
  ...scanJobs,
  ...handoffJobs,
  ...textingJobs,
]
