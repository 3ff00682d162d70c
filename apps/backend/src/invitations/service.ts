import { randomBytes } from "node:crypto"

import type { Role } from "@wythe/domain/accounts"
import { addDays } from "date-fns"
import { eq, sql } from "drizzle-orm"

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { hashSha256 } from "../hash"
import { invitations } from "./tables"

const INVITATION_LIFETIME_DAYS = 14

/** Returns the invitation's link. Inviting an address again replaces its earlier link. */
export async function createInvitation(
  context: CompanyContext,
  invitee: { email: string; role: Role },
  publicUrl: string,
): Promise<string> {
  const token = randomBytes(32).toString("base64url")
  const values = {
    ...invitee,
    ...getAuthorship(context),
    tokenHash: hashSha256(token),
    expiresAt: addDays(Date.now(), INVITATION_LIFETIME_DAYS).toISOString(),
  }
  await context.transaction
    .insert(invitations)
    .values(values)
    .onConflictDoUpdate({ target: [invitations.companyId, invitations.email], set: values })
  return `${publicUrl}/invitation?token=${token}`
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
