import { LEAD_SOURCE_LABELS } from "@wythe/domain/leads"
import { normalizePhoneNumber } from "@wythe/domain/phone"
import { eq } from "drizzle-orm"

import { currentTime } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { getProperty } from "../properties/service"
import { createAlias, resolveAlias } from "../sync/aliases"
import { addActivity } from "./activity-service"
import { findLeadByPhone, getLead, lockLead } from "./read-service"
import type { LeadSummary, NewLead } from "./schemas"
import { leads } from "./tables"

type LeadValues = Pick<
  LeadSummary,
  "id" | "source" | "name" | "phoneE164" | "email" | "workRequest" | "propertyId"
>

export type LeadMatch = { lead: LeadSummary; isCreated: boolean }

async function resolveLeadValues(context: CompanyContext, newLead: NewLead): Promise<LeadValues> {
  return {
    id: newLead.id,
    source: newLead.source,
    name: newLead.name ?? "",
    phoneE164: normalizePhoneNumber(newLead.phone ?? ""),
    email: newLead.email || null,
    workRequest: newLead.workRequest ?? "",
    propertyId: newLead.propertyId ? (await getProperty(context, newLead.propertyId)).id : null,
  }
}

async function insertOrMatchLead(context: CompanyContext, values: LeadValues): Promise<LeadMatch> {
  const { transaction, occurredAt } = context
  // The unique index decides between concurrent requests; a check before the insert could not.
  const [lead] = await transaction
    .insert(leads)
    .values({ ...values, createdAt: occurredAt, lastActivityAt: occurredAt })
    .onConflictDoNothing()
    .returning()
  if (lead) {
    await addActivity(context, lead.id, {
      kind: "status",
      body: `Lead created · ${LEAD_SOURCE_LABELS[lead.source]}`,
    })
    return { lead, isCreated: true }
  }
  const match = values.phoneE164 ? await findLeadByPhone(context, values.phoneE164) : undefined
  return { lead: await lockLead(context, match?.id ?? values.id), isCreated: false }
}

/** Creates the lead, or returns the one with its phone unchanged. For input from outside the company. */
export async function findOrCreateLead(
  context: CompanyContext,
  newLead: NewLead,
): Promise<LeadMatch> {
  return insertOrMatchLead(context, await resolveLeadValues(context, newLead))
}

async function listDifferences(
  context: CompanyContext,
  lead: LeadSummary,
  values: LeadValues,
): Promise<string[]> {
  const isDifferent = (field: keyof LeadValues): boolean =>
    Boolean(lead[field] && values[field] && lead[field] !== values[field])
  const differences: string[] = []
  if (isDifferent("name")) differences.push(`Name: ${values.name}`)
  if (isDifferent("email")) differences.push(`Email: ${values.email}`)
  if (isDifferent("workRequest")) differences.push(`Work request: ${values.workRequest}`)
  if (isDifferent("propertyId") && values.propertyId)
    differences.push(`Property: ${(await getProperty(context, values.propertyId)).address}`)
  return differences
}

/** Fills the lead's blank fields from `values`, and keeps the values that differ in its history. */
async function mergeIntoLead(
  context: CompanyContext,
  lead: LeadSummary,
  values: LeadValues,
): Promise<void> {
  await context.transaction
    .update(leads)
    .set({
      name: lead.name || values.name,
      email: lead.email ?? values.email,
      workRequest: lead.workRequest || values.workRequest,
      propertyId: lead.propertyId ?? values.propertyId,
      isArchived: false,
      updatedAt: currentTime,
    })
    .where(eq(leads.id, lead.id))
  await createAlias(context, "lead", values.id, lead.id)

  const differences = await listDifferences(context, lead, values)
  if (differences.length > 0) {
    await addActivity(context, lead.id, {
      kind: "intake",
      body: ["Entered again with other details", ...differences].join("\n"),
    })
  }
}

/** Creates the lead, or merges it into the one with its phone and makes the new id an alias of that one. */
export async function createLead(context: CompanyContext, newLead: NewLead): Promise<LeadSummary> {
  const [replayedLead] = await context.transaction
    .select()
    .from(leads)
    .where(eq(leads.id, resolveAlias(newLead.id)))
  if (replayedLead) return replayedLead

  const values = await resolveLeadValues(context, newLead)
  const { lead } = await insertOrMatchLead(context, values)
  if (lead.id === values.id) return lead
  await mergeIntoLead(context, lead, values)
  return getLead(context, lead.id)
}
