import { newPasswordSchema, personNameSchema } from "@wythe/domain/accounts"
import { hashPassword } from "better-auth/crypto"
import { and, eq, gt, isNull, type SQL } from "drizzle-orm"
import { z } from "zod"

import type { Auth } from "../auth/better-auth"
import { createPasswordGuessLimit, insertUser, signIn } from "../auth/service"
import { users } from "../auth/tables"
import { companies } from "../companies/tables"
import { currentTime } from "../db/columns"
import type { Member } from "../db/company-context"
import type { Database, Transaction } from "../db/database"
import { ApiError } from "../errors/api-error"
import { hashSha256 } from "../hash"
import { parseInput } from "../http/parse-input"
import { limitFailedAttempts } from "../http/rate-limit"
import { recordChanges } from "../sync/record-changes"
import type { InvitationAcceptance, InvitationPreview } from "./schemas"
import { invitations } from "./tables"

type Membership = Pick<Member, "companyId" | "email" | "role" | "canSendTexts">

const newAccountSchema = z.object({ name: personNameSchema, password: newPasswordSchema })

function matchesLiveToken(token: string): SQL | undefined {
  return and(eq(invitations.tokenHash, hashSha256(token)), gt(invitations.expiresAt, currentTime))
}

export async function previewInvitation(
  database: Database,
  token: string,
): Promise<InvitationPreview> {
  const [invitation] = await database
    .select({
      companyName: companies.name,
      email: invitations.email,
      role: invitations.role,
      userId: users.id,
    })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .leftJoin(users, eq(users.email, invitations.email))
    .where(matchesLiveToken(token))
  if (!invitation) throw new ApiError("invitation_invalid")
  return { ...invitation, hasAccount: invitation.userId !== null }
}

/** Deletes the invitation and calls `addMember` in one transaction, so that a link works once. */
function consumeInvitation(
  database: Database,
  token: string,
  addMember: (transaction: Transaction, membership: Membership) => Promise<unknown>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [invitation] = await transaction
      .delete(invitations)
      .where(matchesLiveToken(token))
      .returning()
    if (!invitation) throw new ApiError("invitation_invalid")
    const { companyId, email, role } = invitation
    await addMember(transaction, { companyId, email, role, canSendTexts: role === "admin" })
    await recordChanges(transaction, companyId, [{ entityType: "company", id: companyId }])
  })
}

async function joinCompany(transaction: Transaction, membership: Membership): Promise<void> {
  const { rowCount } = await transaction
    .update(users)
    .set(membership)
    .where(and(eq(users.email, membership.email), isNull(users.companyId)))
  if (rowCount === 0) throw new ApiError("already_in_company")
}

/** Returns a session token. An existing account must give its password, which is never replaced. */
export async function acceptInvitation(
  database: Database,
  auth: Auth,
  acceptance: InvitationAcceptance,
): Promise<string> {
  const { email, hasAccount } = await previewInvitation(database, acceptance.token)
  if (hasAccount) {
    const sessionToken = await limitFailedAttempts(
      database,
      [createPasswordGuessLimit(email)],
      () => signIn(auth, email, acceptance.password),
    )
    await consumeInvitation(database, acceptance.token, joinCompany)
    return sessionToken
  }

  const { name, password } = parseInput(newAccountSchema, {
    name: acceptance.name ?? "",
    password: acceptance.password,
  })
  const passwordHash = await hashPassword(password)
  await consumeInvitation(database, acceptance.token, (transaction, membership) =>
    insertUser(transaction, { ...membership, name }, passwordHash),
  )
  return signIn(auth, email, password)
}
