import { attachmentJobs } from "../attachments/jobs"
import { reportJobs } from "../reports/jobs"
import type { Job } from "./define-job"
import { deleteExpiredRowsJob } from "./delete-expired-rows"

export const allJobs: Job[] = [deleteExpiredRowsJob, ...attachmentJobs, ...reportJobs]
