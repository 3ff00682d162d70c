import { z } from "zod"

import { defineJob, type Job } from "../jobs/define-job"
import { attemptSchema } from "../outbound/attempts"
import { dispatchText, settleInterruptedTexts } from "./dispatch-service"

export const sendTextJob = defineJob({
  name: "send_text",
  maxAttempts: 1,
  payload: attemptSchema,
  run: (attempt, dependencies) => dispatchText(dependencies, attempt),
})

const settleInterruptedTextsJob = defineJob({
  name: "settle_interrupted_texts",
  maxAttempts: 1,
  schedule: "* * * * *",
  payload: z.unknown(),
  run: (_payload, dependencies) => settleInterruptedTexts(dependencies),
})

export const textingJobs: Job[] = [sendTextJob, settleInterruptedTextsJob]
