import { formatConversationActivity } from "@wythe/domain/extraction"

import { users } from "../auth/tables"
import { companies } from "../companies/tables"
import type { CompanyContext } from "../db/company-context"
import { requireRow } from "../errors/api-error"
import { addActivity } from "../leads/activity-service"
import { getLead } from "../leads/read-service"
import type { Activity } from "../leads/schemas"
import { textingLines } from "../texting/tables"
import type { NewConversation } from "./schemas"
import type { CompanyIdentity } from "./types"

export async function getCompanyIdentity({
  transaction,
}: CompanyContext): Promise<CompanyIdentity> {
  const company = requireRow(await transaction.select().from(companies), "company")
  const members = await transaction.select({ name: users.name, email: users.email }).from(users)
  const lines = await transaction.select({ phone: textingLines.phoneE164 }).from(textingLines)
  return {
    name: company.name,
    phones: [company, ...lines].flatMap(({ phone }) => phone ?? []),
    emails: [company, ...members].flatMap(({ email }) => email ?? []),
    address: company.address,
    memberNames: members.map((member) => member.name),
  }
}

export async function addConversation(
  context: CompanyContext,
  leadId: string,
  { id, text }: NewConversation,
): Promise<Activity> {
  const lead = await getLead(context, leadId)
  const body = formatConversationActivity(text)
  return addActivity(context, lead.id, { id, kind: "intake", body })
}
