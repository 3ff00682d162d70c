import { randomUUID } from "node:crypto"

import { type ActivityKind, LEAD_SOURCE_LABELS } from "@wythe/domain/leads"
import { formatPhoneNumber } from "@wythe/domain/phone"
import { sql } from "drizzle-orm"

import type { MemberContext } from "../db/company-context"
import { enqueueJob } from "../jobs/define-job"
import { linkLeadAddressesJob } from "./jobs"
import type { RowLead } from "./read-lead"

type ImportedLead = RowLead & { id: string }
type ImportedActivity = { leadId: string; kind: ActivityKind; body: string }

/** One array parameter per column keeps the statement small, however many rows it writes. */
function bindColumn<Row>(rows: Row[], key: keyof Row): ReturnType<typeof sql.param> {
  return sql.param(rows.map((row) => row[key]))
}

/** The first history line keeps what the lead has no field for. */
function listActivities(lead: ImportedLead): ImportedActivity[] {
  const lines = [
    `Lead created · ${LEAD_SOURCE_LABELS.csv}`,
    lead.address && `Address: ${lead.address}`,
    ...lead.otherPhoneNumbers.map((number) => `Other phone: ${formatPhoneNumber(number)}`),
    lead.otherEmailText && `Email in the file: ${lead.otherEmailText}`,
  ]
  const creation: ImportedActivity = {
    leadId: lead.id,
    kind: "status",
    body: lines.filter(Boolean).join("\n"),
  }
  return lead.notes ? [creation, { leadId: lead.id, kind: "note", body: lead.notes }] : [creation]
}

async function insertActivities(
  { transaction, companyId, user, occurredAt }: MemberContext,
  activities: ImportedActivity[],
): Promise<void> {
  await transaction.execute(sql`
    insert into activities (company_id, created_by, created_by_name, created_at, lead_id, kind, body)
    select ${companyId}, ${user.id}, ${user.name}, ${occurredAt}, activity.*
    from unnest(
      ${bindColumn(activities, "leadId")}::uuid[],
      ${bindColumn(activities, "kind")}::text[],
      ${bindColumn(activities, "body")}::text[]
    ) as activity`)
}

/** Writes the leads whose phone is new, with their history. Returns those phone numbers. */
export async function insertLeads(
  context: MemberContext,
  rowLeads: RowLead[],
): Promise<Set<string>> {
  const { transaction, companyId, occurredAt } = context
  const leads = rowLeads.map((lead) => ({ ...lead, id: randomUUID() }))
  // Concurrent imports lock shared phone numbers in the same order, so they cannot deadlock.
  const { rows } = await transaction.execute<{ phone_e164: string }>(sql`
    insert into leads (company_id, source, created_at, last_activity_at, id, name, phone_e164, email, work_request)
    select ${companyId}, 'csv', ${occurredAt}, ${occurredAt}, lead.*
    from unnest(
      ${bindColumn(leads, "id")}::uuid[],
      ${bindColumn(leads, "name")}::text[],
      ${bindColumn(leads, "phoneE164")}::text[],
      ${bindColumn(leads, "email")}::text[],
      ${bindColumn(leads, "workRequest")}::text[]
    ) as lead (id, name, phone_e164, email, work_request)
    order by phone_e164 collate "C"
    on conflict (company_id, phone_e164) do nothing
    returning phone_e164`)

  const createdPhoneNumbers = new Set(rows.map((row) => row.phone_e164))
  const createdLeads = leads.filter((lead) => createdPhoneNumbers.has(lead.phoneE164))
  await insertActivities(context, createdLeads.flatMap(listActivities))
  for (const { id } of createdLeads) context.markChanged("lead", id)

  const leadAddresses = createdLeads
    .filter(({ address }) => address !== "")
    .map(({ id, address }) => ({ leadId: id, address }))
  if (leadAddresses.length > 0)
    await enqueueJob(context, linkLeadAddressesJob, { companyId, leadAddresses })
  return createdPhoneNumbers
}
