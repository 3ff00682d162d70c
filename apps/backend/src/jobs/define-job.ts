import { sql } from "drizzle-orm"
import type { z } from "zod"

import type { CompanyContext } from "../db/company-context"
import type { Dependencies } from "../dependencies"

export type JobAttempt = { number: number; isLast: boolean }

export type Job<Payload = unknown> = {
  name: string
  maxAttempts: number
  /** A crontab pattern, for a job that runs on a schedule with an empty payload. */
  schedule?: string
  payload: z.ZodType<Payload>
  run(payload: Payload, dependencies: Dependencies, attempt: JobAttempt): Promise<void>
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job
}

/** Adds the job in the caller's transaction: it runs only if that commits. */
export async function enqueueJob<Payload>(
  { transaction }: CompanyContext,
  job: Job<Payload>,
  payload: Payload,
  runAt: Date | null = null,
): Promise<void> {
  await transaction.execute(
    sql`select enqueue_job(${job.name}, ${JSON.stringify(payload)}, ${job.maxAttempts}, ${runAt})`,
  )
}
