import type { Job } from "../jobs/define-job"

export const attachmentJobs: Job[] = []
