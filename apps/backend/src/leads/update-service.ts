import { LEAD_TYPE_LABELS, NAME_OR_PHONE_MESSAGE } from "@wythe/domain/leads"
import { formatPhoneNumber, normalizePhoneNumber } from "@wythe/domain/phone"
import { format, parseISO } from "date-fns"
import { and, eq, ne } from "drizzle-orm"

import { users } from "../auth/tables"
import { currentTime } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { getOnlyRow, isConstraintViolation } from "../db/database"
import { ApiError, requireRow } from "../errors/api-error"
import { getProperty } from "../properties/service"
import { addActivity } from "./activity-service"
import { getLead, lockLead } from "./read-service"
import type { LeadChanges, LeadSummary } from "./schemas"
import { leads, UNIQUE_PHONE_CONSTRAINT } from "./tables"

type LinkLabels = { address: string | undefined; assigneeName: string | undefined }

function describeEdit(label: string, before: string | null, after: string | null): string {
  if (!after) return `${label} removed (was ${before})`
  return before ? `${label} changed to ${after} (was ${before})` : `${label} added: ${after}`
}

function describeFollowUp(followUpOn: string | null): string {
  return followUpOn
    ? `Follow-up set for ${format(parseISO(followUpOn), "EEE, MMM d, yyyy")}`
    : "Follow-up done"
}

/** One history line for each field that differs. An overwritten value stays readable in its line. */
function describeChanges(
  before: LeadSummary,
  after: LeadSummary,
  { address, assigneeName }: LinkLabels,
): string[] {
  const formatPhone = (lead: LeadSummary): string | null =>
    lead.phoneE164 && formatPhoneNumber(lead.phoneE164)
  const lineByField: [keyof LeadSummary, string][] = [
    ["name", describeEdit("Name", before.name, after.name)],
    ["phoneE164", describeEdit("Phone", formatPhone(before), formatPhone(after))],
    ["email", describeEdit("Email", before.email, after.email)],
    ["workRequest", describeEdit("Work request", before.workRequest, after.workRequest)],
    ["type", `Marked as ${LEAD_TYPE_LABELS[after.type].toLowerCase()}`],
    ["qualified", after.qualified ? "Marked as qualified" : "Marked as not qualified"],
    ["propertyId", address ? `Linked to ${address}` : "Property unlinked"],
    ["assignedToId", assigneeName ? `Assigned to ${assigneeName}` : "Unassigned"],
    ["followUpOn", describeFollowUp(after.followUpOn)],
    ["isArchived", after.isArchived ? "Archived" : "Restored from the archive"],
  ]
  return lineByField.filter(([field]) => before[field] !== after[field]).map(([, line]) => line)
}

async function getAssigneeName({ transaction }: CompanyContext, userId: string): Promise<string> {
  const rows = await transaction
    .select({ name: users.name })
    .from(users)
    .where(and(eq(users.id, userId), ne(users.role, "reviewer")))
  return requireRow(rows, "team member").name
}

async function writeLead(
  { transaction }: CompanyContext,
  id: string,
  values: Partial<LeadSummary>,
): Promise<LeadSummary> {
  try {
    return getOnlyRow(
      await transaction
        .update(leads)
        .set({ ...values, updatedAt: currentTime })
        .where(eq(leads.id, id))
        .returning(),
    )
  } catch (error) {
    throw isConstraintViolation(error, UNIQUE_PHONE_CONSTRAINT)
      ? new ApiError("phone_taken")
      : error
  }
}

/** Changes only the fields in `changes`, so that edits of different fields from two devices both hold. */
export async function updateLead(
  context: CompanyContext,
  id: string,
  changes: LeadChanges,
): Promise<LeadSummary> {
  const before = await lockLead(context, id)
  const { phone, email, ...plainChanges } = changes
  const property = changes.propertyId ? await getProperty(context, changes.propertyId) : undefined
  const assigneeName = changes.assignedToId
    ? await getAssigneeName(context, changes.assignedToId)
    : undefined

  const after = await writeLead(context, before.id, {
    ...plainChanges,
    ...(phone !== undefined && { phoneE164: normalizePhoneNumber(phone) }),
    ...(email !== undefined && { email: email || null }),
    ...(property && { propertyId: property.id }),
  })
  if (!after.name && !after.phoneE164)
    throw new ApiError("validation_failed", NAME_OR_PHONE_MESSAGE)
  context.markChanged("lead", after.id)

  const lines = describeChanges(before, after, { address: property?.address, assigneeName })
  if (lines.length > 0)
    await addActivity(context, after.id, { kind: "status", body: lines.join("\n") })
  return getLead(context, after.id)
}
