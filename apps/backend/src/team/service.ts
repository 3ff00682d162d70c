import { and, eq, ne, sql } from "drizzle-orm"

import { users } from "../auth/tables"
import { lockCompany } from "../companies/service"
import { currentTime } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError, requireRow } from "../errors/api-error"
import { expireInvitationsFrom } from "../invitations/service"
import { leads } from "../leads/tables"
import { runWithoutTenantRole } from "./run-without-tenant-role"
import type { MemberChanges, TeamMember } from "./schemas"

export function listMembers({ transaction }: CompanyContext): Promise<TeamMember[]> {
  const { id, name, email, role, canSendTexts } = users
  return transaction
    .select({ id, name, email, role, canSendTexts })
    .from(users)
    .orderBy(sql`lower(${users.name})`, users.email)
}

/** Locks the team first, so that two admins cannot remove or demote each other at once. */
export async function lockMember(context: CompanyContext, id: string): Promise<TeamMember> {
  await lockCompany(context)
  const rows = await context.transaction.select().from(users).where(eq(users.id, id))
  return requireRow(rows, "team member")
}

export async function isLastAdmin(context: CompanyContext, member: TeamMember): Promise<boolean> {
  const isOtherAdmin = and(eq(users.role, "admin"), ne(users.id, member.id))
  return member.role === "admin" && (await context.transaction.$count(users, isOtherAdmin)) === 0
}

async function revokeAdminRole(context: CompanyContext, member: TeamMember): Promise<void> {
  if (await isLastAdmin(context, member)) throw new ApiError("last_admin")
  // The former admin has seen these links, and could use one to get the role back.
  await expireInvitationsFrom(context, member.id)
}

async function unassignLeads(context: CompanyContext, member: TeamMember): Promise<void> {
  const assignedLeads = await context.transaction
    .update(leads)
    .set({ assignedToId: null, updatedAt: currentTime })
    .where(eq(leads.assignedToId, member.id))
    .returning({ id: leads.id })
  for (const { id } of assignedLeads) context.markChanged("lead", id)
}

export async function updateMember(
  context: CompanyContext,
  id: string,
  changes: MemberChanges,
): Promise<TeamMember> {
  const member = await lockMember(context, id)
  const role = changes.role ?? member.role
  if (role !== "admin") await revokeAdminRole(context, member)
  if (role === "reviewer") await unassignLeads(context, member)
  const canSendTexts = role !== "reviewer" && (changes.canSendTexts ?? member.canSendTexts)

  context.markChanged("company", context.companyId)
  return getOnlyRow(
    await context.transaction
      .update(users)
      .set({ role, canSendTexts })
      .where(eq(users.id, id))
      .returning(),
  )
}

/** Ends the membership. The account and its history stay, and its leads become unassigned. */
export async function removeMember(context: CompanyContext, id: string): Promise<void> {
  const member = await lockMember(context, id)
  await revokeAdminRole(context, member)
  await unassignLeads(context, member)
  await runWithoutTenantRole(context, (transaction) =>
    transaction
      .update(users)
      .set({ companyId: null, role: "field", canSendTexts: false })
      .where(eq(users.id, member.id)),
  )
  // This also wakes the member's waiting change feed, which then answers no_company.
  context.markChanged("company", context.companyId)
}
