import type { OptOutSource } from "@wythe/domain/texting"
import { eq } from "drizzle-orm"

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { addActivity } from "../leads/activity-service"
import { findLeadByPhone } from "../leads/read-service"
import type { OptOut } from "./schemas"
import { textOptOuts } from "./tables"

const ACTIVITY_BODY_BY_SOURCE: Record<OptOutSource, string> = {
  reply: "Opted out of texts by reply",
  member: "Opted out of texts in person or by phone",
  gateway: "Opted out of texts at the gateway",
}

export async function findOptOut(
  { transaction }: CompanyContext,
  phoneE164: string | null,
): Promise<OptOut | null> {
  if (phoneE164 === null) return null
  const [optOut] = await transaction
    .select()
    .from(textOptOuts)
    .where(eq(textOptOuts.phoneE164, phoneE164))
  return optOut ?? null
}

async function addConsentActivity(
  context: CompanyContext,
  phoneE164: string,
  body: string,
): Promise<void> {
  const lead = await findLeadByPhone(context, phoneE164)
  if (lead) await addActivity(context, lead.id, { kind: "status", body })
}

export async function addOptOut(
  context: CompanyContext,
  phoneE164: string,
  source: OptOutSource,
): Promise<void> {
  const { rowCount } = await context.transaction
    .insert(textOptOuts)
    .values({ phoneE164, source, ...getAuthorship(context) })
    .onConflictDoNothing()
  if (rowCount) await addConsentActivity(context, phoneE164, ACTIVITY_BODY_BY_SOURCE[source])
}

/** Only the number's own START may call this. */
export async function removeOptOut(context: CompanyContext, phoneE164: string): Promise<void> {
  const { rowCount } = await context.transaction
    .delete(textOptOuts)
    .where(eq(textOptOuts.phoneE164, phoneE164))
  if (rowCount) await addConsentActivity(context, phoneE164, "Opted back in to texts")
}
