import { randomBytes } from "node:crypto"

import type { Invitee } from "@wythe/domain/accounts"
import { addDays, isPast } from "date-fns"
import { desc, eq, sql } from "drizzle-orm"

import { users } from "../auth/tables"
import { getCompany } from "../companies/service"
import { type CompanyContext, getAuthorship } from "../db/company-context"
import { getOnlyRow } from "../db/database"
import { ApiError, requireRow } from "../errors/api-error"
import { hashSha256 } from "../hash"
import type { Invitation } from "./schemas"
import { invitations } from "./tables"

export const INVITATION_LIFETIME_DAYS = 14

/** `token` exists only here: the database holds its hash. */
export type IssuedInvitation = { invitation: Invitation; companyName: string; token: string }

function convertToInvitation(row: typeof invitations.$inferSelect): Invitation {
  return { ...row, isExpired: isPast(row.expiresAt) }
}

export async function listInvitations({ transaction }: CompanyContext): Promise<Invitation[]> {
  const rows = await transaction.select().from(invitations).orderBy(desc(invitations.createdAt))
  return rows.map(convertToInvitation)
}

/** Inviting an address again replaces its earlier link. */
export async function createInvitation(
  context: CompanyContext,
  { email, role }: Invitee,
): Promise<IssuedInvitation> {
  const { transaction } = context
  if ((await transaction.$count(users, eq(users.email, email))) > 0) {
    throw new ApiError("already_member")
  }
  const token = randomBytes(32).toString("base64url")
  const values = {
    ...getAuthorship(context),
    email,
    role,
    tokenHash: hashSha256(token),
    expiresAt: addDays(Date.now(), INVITATION_LIFETIME_DAYS).toISOString(),
  }
  const rows = await transaction
    .insert(invitations)
    .values(values)
    .onConflictDoUpdate({ target: [invitations.companyId, invitations.email], set: values })
    .returning()
  context.markChanged("company", context.companyId)
  const { name: companyName } = await getCompany(context)
  return { invitation: convertToInvitation(getOnlyRow(rows)), companyName, token }
}

export async function renewInvitation(
  context: CompanyContext,
  id: string,
): Promise<IssuedInvitation> {
  const rows = await context.transaction
    .select()
    .from(invitations)
    .where(eq(invitations.id, id))
    .for("update")
  return createInvitation(context, requireRow(rows, "invitation"))
}

export async function revokeInvitation(context: CompanyContext, id: string): Promise<void> {
  context.markChanged("company", context.companyId)
  const rows = await context.transaction
    .delete(invitations)
    .where(eq(invitations.id, id))
    .returning()
  requireRow(rows, "invitation")
}

/** Ends the links that `userId` created. They stay listed, so that another admin can resend them. */
export async function expireInvitationsFrom(
  { transaction }: CompanyContext,
  userId: string,
): Promise<void> {
  await transaction
    .update(invitations)
    .set({ expiresAt: sql`least(${invitations.expiresAt}, now() - interval '1 second')` })
    .where(eq(invitations.createdBy, userId))
}
