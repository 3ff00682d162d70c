import { z } from "zod"

import { defineJob, type Job } from "../jobs/define-job"
import { attemptSchema } from "../outbound/attempts"
import { dispatchHandoff, failInterruptedHandoffs } from "./dispatch-service"

export const sendHandoffJob = defineJob({
  name: "send_handoff",
  maxAttempts: 1,
  payload: attemptSchema,
  run: (attempt, dependencies) => dispatchHandoff(dependencies, attempt),
})

const failInterruptedHandoffsJob = defineJob({
  name: "fail_interrupted_handoffs",
  maxAttempts: 1,
  schedule: "* * * * *",
  payload: z.unknown(),
  run: (_payload, dependencies) => failInterruptedHandoffs(dependencies),
})

export const handoffJobs: Job[] = [sendHandoffJob, failInterruptedHandoffsJob]
