import { isAPIError } from "better-auth/api"

import type { Dependencies } from "../dependencies"
import { ApiError } from "../errors/api-error"
import { consumeRateLimits, limitFailedAttempts } from "../http/rate-limit"
import type { Account } from "./authenticate"
import { deleteResetLinks } from "./reset-links"
import { createAddressGuessLimit, createPasswordGuessLimit } from "./service"

const HOUR_SECONDS = 60 * 60

/** A signed-in account, with the headers that identify its session to Better Auth. */
export type AccountSession = { account: Account; headers: Headers }

/** Mails a reset link if `email` has an account. The result is the same if it has none. */
export async function requestPasswordReset(
  { auth, database, mailer }: Dependencies,
  email: string,
  clientAddress = "",
): Promise<void> {
  if (!mailer) throw new ApiError("mail_not_configured")
  await consumeRateLimits(database, [
    { name: "reset-address", subject: clientAddress, maxCount: 30, windowSeconds: HOUR_SECONDS },
    { name: "reset-email", subject: email, maxCount: 5, windowSeconds: HOUR_SECONDS },
  ])
  await auth.api.requestPasswordReset({ body: { email } })
}

export async function resetPassword(
  { auth, database }: Dependencies,
  { token, password }: { token: string; password: string },
  clientAddress: string | undefined,
): Promise<void> {
  try {
    await limitFailedAttempts(database, [createAddressGuessLimit(clientAddress)], () =>
      auth.api.resetPassword({ body: { token, newPassword: password } }),
    )
  } catch (error) {
    throw isAPIError(error) && error.statusCode === 400 ? new ApiError("reset_link_invalid") : error
  }
}

/** Refuses with `wrong_password`. Guesses count against the same limit as sign-in. */
export async function verifyCurrentPassword(
  { auth, database }: Dependencies,
  { account, headers }: AccountSession,
  password: string,
): Promise<void> {
  try {
    await limitFailedAttempts(database, [createPasswordGuessLimit(account.email)], () =>
      auth.api.verifyPassword({ body: { password }, headers }),
    )
  } catch (error) {
    throw isAPIError(error) && error.statusCode === 400 ? new ApiError("wrong_password") : error
  }
}

/** Keeps the current session, and ends the account's other sessions and reset links. */
export async function changePassword(
  dependencies: Dependencies,
  session: AccountSession,
  passwords: { currentPassword: string; newPassword: string },
): Promise<void> {
  const { auth, database } = dependencies
  await verifyCurrentPassword(dependencies, session, passwords.currentPassword)
  await auth.api.changePassword({ body: passwords, headers: session.headers })
  await auth.api.revokeOtherSessions({ headers: session.headers })
  await deleteResetLinks(database, session.account.id)
}
