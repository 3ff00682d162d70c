import { type SQL, sql } from "drizzle-orm"
import { integer, type PgColumn, text } from "drizzle-orm/pg-core"
import { z } from "zod"

import { currentTime, isoTimestamp } from "../db/columns"
import type { RateLimit } from "../http/rate-limit"

// Far above the outbound timeout, so that a running attempt is never taken for an interrupted one.
const INTERRUPTION_THRESHOLD = sql`interval '3 minutes'`

/** The columns of a row that is sent to an outside service at most once per attempt. */
export function createAttemptColumns() {
  return {
    attemptNumber: integer().notNull().default(1),
    queuedAt: isoTimestamp().notNull().default(currentTime),
    /** Committed before the request leaves. A job that finds it set sends nothing. */
    dispatchedAt: isoTimestamp(),
    failureReason: text(),
  }
}

type AttemptTable = Record<"attemptNumber" | "queuedAt" | "dispatchedAt", PgColumn>

/** The values that start a row's next attempt. */
export function getNextAttemptValues(table: AttemptTable): {
  attemptNumber: SQL
  queuedAt: SQL
  dispatchedAt: null
  failureReason: null
} {
  return {
    attemptNumber: sql`${table.attemptNumber} + 1`,
    queuedAt: currentTime,
    dispatchedAt: null,
    failureReason: null,
  }
}

/** Matches an attempt so old that the instance which ran it must have stopped. */
export function isOverdue(table: AttemptTable): SQL {
  return sql`coalesce(${table.dispatchedAt}, ${table.queuedAt}) < now() - ${INTERRUPTION_THRESHOLD}`
}

export const attemptNumberSchema = z.int32().min(1)

export const attemptSchema = z.object({
  companyId: z.string(),
  id: z.string(),
  attemptNumber: attemptNumberSchema,
})
export type Attempt = z.infer<typeof attemptSchema>

/** Limits the test requests that a company's admins can make the server send. */
export function createTestRateLimit(companyId: string): RateLimit {
  return { name: "outbound-test", subject: companyId, maxCount: 20, windowSeconds: 600 }
}
