import type { Job } from "../jobs/define-job"

export const reportJobs: Job[] = []
