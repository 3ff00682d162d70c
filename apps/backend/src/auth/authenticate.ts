import { createHmac } from "node:crypto"

import type { Role } from "@wythe/domain/accounts"
import { constantTimeEqual } from "better-auth/crypto"
import { differenceInSeconds } from "date-fns"
import { and, eq, gt } from "drizzle-orm"
import type { Request } from "express"

import { currentTime } from "../db/columns"
import type { Member } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import { ApiError } from "../errors/api-error"
import { SESSION_RENEWAL_SECONDS } from "./better-auth"
import { sessions, users } from "./tables"

/** A signed-in user. `companyId` is null once they are removed from their company. */
export type Account = Omit<Member, "companyId"> & { companyId: string | null }

const BEARER_PATTERN = /^Bearer (\w+)\.(\S+)$/i

/** The signature that Better Auth appends to a session token. */
export function signSessionToken(sessionToken: string, secret: string): string {
  return createHmac("sha256", secret).update(sessionToken).digest("base64")
}

/** The headers that identify the request's session to Better Auth. Cookies are left out. */
export function getSessionHeaders(request: Request): Headers {
  return new Headers({ authorization: request.get("authorization") ?? "" })
}

/**
 * Reads the user, role and company from the database, so that a change applies to the next request.
 * One join replaces Better Auth's `getSession`, which costs more CPU than the rest of a list request.
 */
export async function authenticateRequest(
  request: Request,
  { auth, config, database }: Dependencies,
): Promise<Account> {
  const [, sessionToken, signature] = BEARER_PATTERN.exec(request.get("authorization") ?? "") ?? []
  if (
    !sessionToken ||
    !signature ||
    !constantTimeEqual(signature, signSessionToken(sessionToken, config.APP_SECRET))
  ) {
    throw new ApiError("unauthenticated")
  }

  const { id, name, email, role, canSendTexts, companyId } = users
  const [session] = await database
    .select({
      renewedAt: sessions.updatedAt,
      account: { id, name, email, role, canSendTexts, companyId },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.token, sessionToken), gt(sessions.expiresAt, currentTime)))
  if (!session) throw new ApiError("unauthenticated")

  if (differenceInSeconds(Date.now(), session.renewedAt) > SESSION_RENEWAL_SECONDS) {
    // getSession extends the expiry.
    await auth.api.getSession({ headers: getSessionHeaders(request) })
  }
  return session.account
}

export function requireMember(account: Account, roles: readonly Role[]): Member {
  if (account.companyId === null) throw new ApiError("no_company")
  if (!roles.includes(account.role)) throw new ApiError("forbidden")
  return { ...account, companyId: account.companyId }
}
