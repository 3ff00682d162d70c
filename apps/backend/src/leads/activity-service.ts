import type { ActivityKind } from "@wythe/domain/leads"
import { and, desc, eq, type SQL, sql } from "drizzle-orm"

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { requireRow } from "../errors/api-error"
import type { Activity } from "./schemas"
import { activities, leads } from "./tables"

type NewActivity = { id?: string; kind: ActivityKind; body: string; followUpOn?: string | null }

/** Appends to the history of the lead `leadId`, which must not be an alias. A known `id` adds nothing. */
export async function addActivity(
  context: CompanyContext,
  leadId: string,
  newActivity: NewActivity,
): Promise<Activity> {
  const { transaction, occurredAt } = context
  const [activity] = await transaction
    .insert(activities)
    .values({ ...newActivity, ...getAuthorship(context), leadId })
    .onConflictDoNothing()
    .returning()
  if (!activity) {
    const isSameActivity = and(
      eq(activities.leadId, leadId),
      sql`${activities.id} = ${newActivity.id}`,
    )
    return requireRow(await transaction.select().from(activities).where(isSameActivity), "note")
  }

  await transaction
    .update(leads)
    .set({
      lastActivityAt: sql`greatest(${leads.lastActivityAt}, ${occurredAt})`,
      followUpOn: activity.followUpOn ?? undefined,
    })
    .where(eq(leads.id, leadId))
  context.markChanged("lead", leadId)
  return activity
}

/** Lists a lead's history, newest first. */
export function listActivities(
  { transaction }: CompanyContext,
  leadId: string,
  condition?: SQL,
): Promise<Activity[]> {
  return transaction
    .select()
    .from(activities)
    .where(and(eq(activities.leadId, leadId), condition))
    .orderBy(desc(activities.createdAt))
}
