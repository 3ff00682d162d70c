import { and, desc, eq, gt, inArray, lt, ne, or, type SQL, sql } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import { requireRow } from "../errors/api-error"
import { addActivity } from "../leads/activity-service"
import { lockLead } from "../leads/read-service"
import type { LeadSummary } from "../leads/schemas"
import { activities, leads } from "../leads/tables"
import { findOptOut } from "./opt-out-service"
import type { LeadThread, TextPage } from "./schemas"
import { type TextRow, texts } from "./tables"

export const TEXT_PAGE_SIZE = 100
const TEXT_ACTIVITY_COUNT = 20

export async function getText({ transaction }: CompanyContext, id: string): Promise<TextRow> {
  return requireRow(await transaction.select().from(texts).where(eq(texts.id, id)), "text")
}

/** Lists the lead's latest texts, or those that precede the text `beforeId`. */
export async function listTextPage(
  context: CompanyContext,
  leadId: string,
  beforeId?: string,
): Promise<TextPage> {
  const isEarlier = beforeId
    ? lt(texts.sortOrder, (await getText(context, beforeId)).sortOrder)
    : undefined
  const rows = await context.transaction
    .select()
    .from(texts)
    .where(and(eq(texts.leadId, leadId), isEarlier))
    .orderBy(desc(texts.sortOrder))
    .limit(TEXT_PAGE_SIZE + 1)
  return {
    texts: rows.slice(0, TEXT_PAGE_SIZE).toReversed(),
    hasEarlierTexts: rows.length > TEXT_PAGE_SIZE,
  }
}

export async function getLeadThread(
  context: CompanyContext,
  lead: LeadSummary,
): Promise<LeadThread> {
  return {
    ...(await listTextPage(context, lead.id)),
    textOptOut: await findOptOut(context, lead.phoneE164),
  }
}

/** Adds the text to its lead's history. The activity shares the text's id. */
export async function addTextActivity(context: CompanyContext, text: TextRow): Promise<void> {
  const content = text.body || "a picture or file"
  await addActivity(context, text.leadId, {
    id: text.id,
    kind: "text",
    body: `${text.direction === "in" ? "They wrote" : "We wrote"}: ${content}`,
  })
}

/** Matches every activity but those of a lead's earlier texts, which would make its detail grow with its thread. */
export function isNotEarlierTextActivity(
  { transaction }: CompanyContext,
  leadId: string,
): SQL | undefined {
  const latestTextIds = transaction
    .select({ id: texts.id })
    .from(texts)
    .where(eq(texts.leadId, leadId))
    .orderBy(desc(texts.sortOrder))
    .limit(TEXT_ACTIVITY_COUNT)
  return or(ne(activities.kind, "text"), inArray(activities.id, latestTextIds))
}

/** Marks the thread read up to `lastTextId`. A text that arrived after it stays unread. */
export async function markThreadRead(
  context: CompanyContext,
  leadId: string,
  lastTextId: string,
): Promise<number> {
  const { transaction } = context
  const lead = await lockLead(context, leadId)
  const { sortOrder } = await getText(context, lastTextId)
  const laterTextCount = await transaction.$count(
    texts,
    and(eq(texts.leadId, lead.id), eq(texts.direction, "in"), gt(texts.sortOrder, sortOrder)),
  )
  if (laterTextCount >= lead.unreadTextCount) return lead.unreadTextCount
  await transaction
    .update(leads)
    .set({ unreadTextCount: laterTextCount })
    .where(eq(leads.id, lead.id))
  context.markChanged("lead", lead.id)
  return laterTextCount
}

/** Counts one more unread text, and brings an archived lead back into the list. */
export async function markThreadUnread(context: CompanyContext, leadId: string): Promise<void> {
  await context.transaction
    .update(leads)
    .set({ unreadTextCount: sql`${leads.unreadTextCount} + 1`, isArchived: false })
    .where(eq(leads.id, leadId))
  context.markChanged("lead", leadId)
}
