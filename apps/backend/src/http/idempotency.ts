import { eq } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError } from "../errors/api-error"
import { hashSha256 } from "../hash"
import { idempotencyRecords } from "./tables"

/** Runs `work` unless `key` has a stored result. The result commits with the work's own writes. */
export async function runIdempotently<Result>(
  { transaction }: CompanyContext,
  key: string | undefined,
  payload: unknown,
  work: () => Promise<Result>,
): Promise<Result> {
  if (key === undefined) return work()
  const payloadHash = hashSha256(JSON.stringify(payload))
  const hasKey = eq(idempotencyRecords.key, key)

  // A concurrent request with the same key waits on this insert until the first one ends.
  const claim = await transaction
    .insert(idempotencyRecords)
    .values({ key, payloadHash })
    .onConflictDoNothing()
  if (claim.rowCount === 0) {
    const record = getOnlyRow(await transaction.select().from(idempotencyRecords).where(hasKey))
    if (record.payloadHash !== payloadHash) throw new ApiError("idempotency_key_reused")
    return record.result as Result
  }

  const result = await work()
  await transaction.update(idempotencyRecords).set({ result }).where(hasKey)
  return result
}
