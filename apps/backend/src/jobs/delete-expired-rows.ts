import { subDays } from "date-fns"
import { lt } from "drizzle-orm"
import { z } from "zod"

import { sessions, verifications } from "../auth/tables"
import { idempotencyRecords, rateLimits } from "../http/tables"
import { invitations } from "../invitations/tables"
import { defineJob } from "./define-job"

const IDEMPOTENCY_RETENTION_DAYS = 90
// An expired invitation stays listed for a while, so that an admin can resend it.
const EXPIRED_INVITATION_RETENTION_DAYS = 30

export const deleteExpiredRowsJob = defineJob({
  name: "delete_expired_rows",
  maxAttempts: 1,
  schedule: "17 * * * *",
  payload: z.unknown(),
  async run(_payload, { database }) {
    const now = new Date()
    await database.delete(sessions).where(lt(sessions.expiresAt, now))
    await database.delete(verifications).where(lt(verifications.expiresAt, now))
    await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()))
    await database
      .delete(invitations)
      .where(
        lt(invitations.expiresAt, subDays(now, EXPIRED_INVITATION_RETENTION_DAYS).toISOString()),
      )
    await database
      .delete(idempotencyRecords)
      .where(
        lt(idempotencyRecords.createdAt, subDays(now, IDEMPOTENCY_RETENTION_DAYS).toISOString()),
      )
  },
})
