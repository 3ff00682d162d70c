import { randomUUID } from "node:crypto"

import { isAPIError } from "better-auth/api"

import type { Member } from "../db/company-context"
import type { Transaction } from "../db/database"
import { ApiError } from "../errors/api-error"
import type { RateLimit } from "../http/rate-limit"
import type { Auth } from "./better-auth"
import { credentials, users } from "./tables"

const GUESS_WINDOW_SECONDS = 15 * 60

/** Limits guesses of any password or token from one client address. */
export function createAddressGuessLimit(clientAddress: string | undefined): RateLimit {
  return {
    name: "guess-address",
    subject: clientAddress ?? "",
    maxCount: 50,
    windowSeconds: GUESS_WINDOW_SECONDS,
  }
}

/** Limits guesses of one account's password from anywhere. */
export function createPasswordGuessLimit(email: string): RateLimit {
  return {
    name: "guess-password",
    subject: email,
    maxCount: 10,
    windowSeconds: GUESS_WINDOW_SECONDS,
  }
}

/** Returns a new signed session token, or refuses with `invalid_credentials`. */
export async function signIn(auth: Auth, email: string, password: string): Promise<string> {
  try {
    const { headers } = await auth.api.signInEmail({
      body: { email, password },
      returnHeaders: true,
    })
    const token = headers.get("set-auth-token")
    if (!token) throw new Error("signInEmail returned no set-auth-token header")
    return token
  } catch (error) {
    if (isAPIError(error) && error.statusCode === 401) throw new ApiError("invalid_credentials")
    throw error
  }
}

/** Inserts the rows of a password account. Better Auth's sign-up cannot join the caller's transaction. */
export async function insertUser(
  transaction: Transaction,
  user: Omit<Member, "id">,
  passwordHash: string,
): Promise<Member> {
  const id = randomUUID()
  const { rowCount } = await transaction
    .insert(users)
    .values({ ...user, id, emailVerified: true })
    .onConflictDoNothing()
  // Another company's invitation to the same address was accepted at the same moment.
  if (rowCount === 0) throw new ApiError("already_in_company")
  await transaction
    .insert(credentials)
    .values({ id, userId: id, accountId: id, providerId: "credential", password: passwordHash })
  return { ...user, id }
}
