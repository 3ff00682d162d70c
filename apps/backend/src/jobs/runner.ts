import { Logger, parseCronItems, run, type Runner, type Task } from "graphile-worker"

import type { Dependencies } from "../dependencies"
import { allJobs } from "./all-jobs"
import type { Job } from "./define-job"

const CONCURRENT_JOB_COUNT = 6

function createTask(job: Job, dependencies: Dependencies): Task {
  return async (payload, { job: { attempts, max_attempts: maxAttempts } }) => {
    try {
      await job.run(job.payload.parse(payload), dependencies, {
        number: attempts,
        isLast: attempts >= maxAttempts,
      })
    } catch (error) {
      dependencies.logger.error({ error, job: job.name, attempts }, "job failed")
      // graphile-worker stores and logs the message, and the original can hold query parameters.
      throw new Error(`job ${job.name} failed on attempt ${attempts}`, { cause: error })
    }
  }
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const { database, logger } = dependencies
  const cronItems = allJobs.flatMap(({ name, schedule, maxAttempts }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts, backfillPeriod: 0 } }] : [],
  )
  return run({
    pgPool: database.$client,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => logger[level === "error" ? "warn" : "debug"](message),
    ),
    taskList: Object.fromEntries(allJobs.map((job) => [job.name, createTask(job, dependencies)])),
    parsedCronItems: parseCronItems(cronItems),
  })
}
