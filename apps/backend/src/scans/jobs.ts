import type { Job } from "../jobs/define-job"

export const scanJobs: Job[] = []
