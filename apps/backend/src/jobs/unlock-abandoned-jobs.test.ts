import { expect, test } from "vitest"

import { startTestServer } from "../../test/server"
import { unlockAbandonedJobsJob } from "./unlock-abandoned-jobs"

test.each([
  { lockAge: "11 minutes", expectedOwner: null },
  { lockAge: "1 minute", expectedOwner: "killed-instance" },
])(
  "leaves a job that was locked $lockAge ago with the owner $expectedOwner",
  async ({ lockAge, expectedOwner }) => {
    const { dependencies } = await startTestServer()
    const pool = dependencies.database.$client
    await pool.query("select graphile_worker.add_job('sample_job')")
    await pool.query(
      "update graphile_worker._private_jobs set locked_by = 'killed-instance', locked_at = now() - $1::interval",
      [lockAge],
    )

    await unlockAbandonedJobsJob.run({}, dependencies, { number: 1, isLast: true })

    const { rows } = await pool.query(
      "select locked_by from graphile_worker.jobs where task_identifier = 'sample_job'",
    )
    expect(rows).toEqual([{ locked_by: expectedOwner }])
  },
)
