import { and, eq, exists, getTableColumns, type SQL } from "drizzle-orm"

import { matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { properties } from "../properties/tables"
import { type QaRecordRow, qaRecords, qaReviewers } from "./tables"

export { qaRecordSummarySchema } from "./schemas"

export type QaRecord = QaRecordRow & { address: string }

/** A reviewer sees only the records assigned to them. Every read of a record applies this. */
function isVisibleToUser({ transaction, user }: CompanyContext): SQL | undefined {
  if (user?.role !== "reviewer") return undefined
  return exists(
    transaction
      .select()
      .from(qaReviewers)
      .where(and(eq(qaReviewers.recordId, qaRecords.id), eq(qaReviewers.userId, user.id))),
  )
}

export function listQaRecordsById(context: CompanyContext, ids: string[]): Promise<QaRecord[]> {
  return context.transaction
    .select({ ...getTableColumns(qaRecords), address: properties.address })
    .from(qaRecords)
    .innerJoin(properties, eq(properties.id, qaRecords.propertyId))
    .where(and(matchesAny(qaRecords.id, ids), isVisibleToUser(context)))
}

/** Call when a property's address changes, because the summaries of its records carry it. */
export async function markPropertyQaRecordsChanged(
  context: CompanyContext,
  propertyId: string,
): Promise<void> {
  const records = await context.transaction
    .select({ id: qaRecords.id })
    .from(qaRecords)
    .where(eq(qaRecords.propertyId, propertyId))
  for (const { id } of records) context.markChanged("qaRecord", id)
}
