import { sql } from "drizzle-orm"
import { z } from "zod"

import { defineJob } from "./define-job"

/**
 * graphile-worker keeps the jobs of a killed instance locked for four hours. Only deletions
 * run for more than a few minutes, so an older lock on any other job means that its instance is gone.
 */
export const unlockAbandonedJobsJob = defineJob({
  name: "unlock_abandoned_jobs",
  maxAttempts: 1,
  schedule: "* * * * *",
  payload: z.unknown(),
  async run(_payload, { database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - interval '10 minutes' and task_identifier not like 'delete%'))`)
  },
})
