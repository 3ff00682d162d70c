import type { Job } from "../jobs/define-job"

export const textingJobs: Job[] = []
