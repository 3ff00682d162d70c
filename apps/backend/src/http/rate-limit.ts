import { getTableName } from "drizzle-orm"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"

import type { Database } from "../db/database"
import { ApiError } from "../errors/api-error"
import { hashSha256 } from "../hash"
import { rateLimits } from "./tables"

export type RateLimit = {
  name: string
  /** What is counted: an email address, a link or a client address. */
  subject: string
  maxCount: number
  windowSeconds: number
}

function createLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  })
}

/** Counts one request against each of `limits`, across all instances, and refuses it past any of them. */
export async function consumeRateLimits(database: Database, limits: RateLimit[]): Promise<void> {
  for (const limit of limits) {
    try {
      await createLimiter(database, limit).consume(hashSha256(limit.subject))
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection
      const minuteCount = Math.ceil(rejection.msBeforeNext / 60_000)
      throw new ApiError("rate_limited", `Too many attempts. Try again in ${minuteCount} min.`)
    }
  }
}

/** Runs `attempt` under `limits`. Only an attempt that throws stays counted. */
export async function limitFailedAttempts<Result>(
  database: Database,
  limits: RateLimit[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimits(database, limits)
  const result = await attempt()
  for (const limit of limits) await createLimiter(database, limit).reward(hashSha256(limit.subject))
  return result
}

export async function clearRateLimit(database: Database, limit: RateLimit): Promise<void> {
  await createLimiter(database, limit).delete(hashSha256(limit.subject))
}
