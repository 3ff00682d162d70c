import { desc, eq, type SQL, sql } from "drizzle-orm"
import { z } from "zod"

import { matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import { idSchema } from "../http/schemas"
import { resolveAlias } from "../sync/aliases"
import type { LeadPage, LeadSummary } from "./schemas"
import { leads } from "./tables"

const cursorSchema = z.tuple([
  z
    .string()
    .regex(/^\d{1,13}$/)
    .transform((timeMs) => new Date(Number(timeMs))),
  idSchema,
])

/** `id` may be an alias: use the id of the returned lead. */
export async function getLead({ transaction }: CompanyContext, id: string): Promise<LeadSummary> {
  return requireRow(
    await transaction
      .select()
      .from(leads)
      .where(eq(leads.id, resolveAlias(id))),
    "lead",
  )
}

/** Like `getLead`, and holds the row until the transaction ends. */
export async function lockLead({ transaction }: CompanyContext, id: string): Promise<LeadSummary> {
  return requireRow(
    await transaction
      .select()
      .from(leads)
      .where(eq(leads.id, resolveAlias(id)))
      .for("no key update"),
    "lead",
  )
}

export async function findLeadByPhone(
  { transaction }: CompanyContext,
  phoneE164: string,
): Promise<LeadSummary | undefined> {
  const [lead] = await transaction.select().from(leads).where(eq(leads.phoneE164, phoneE164))
  return lead
}

export function listLeadsById(
  { transaction }: CompanyContext,
  ids: string[],
): Promise<LeadSummary[]> {
  return transaction.select().from(leads).where(matchesAny(leads.id, ids))
}

function isAfterCursor(cursor: string): SQL {
  const position = cursorSchema.safeParse(cursor.split("_"))
  if (!position.success)
    throw new ApiError("validation_failed", "cursor is not the nextCursor of an earlier page.")
  const [createdAt, id] = position.data
  return sql`(${leads.createdAt}, ${leads.id}) < (${createdAt}, ${id})`
}

/** Lists leads newest first. */
export async function listLeadPage(
  { transaction }: CompanyContext,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<LeadPage> {
  const rows = await transaction
    .select()
    .from(leads)
    .where(cursor ? isAfterCursor(cursor) : undefined)
    .orderBy(desc(leads.createdAt), desc(leads.id))
    .limit(limit + 1)
  const lastItem = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit),
    nextCursor: lastItem ? `${Date.parse(lastItem.createdAt)}_${lastItem.id}` : null,
  }
}
