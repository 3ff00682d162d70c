import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@wythe/domain/accounts"
import { drizzleAdapter } from "better-auth/adapters/drizzle"
import { betterAuth } from "better-auth/minimal"
import { bearer } from "better-auth/plugins/bearer"
import type { Logger } from "pino"

import type { Config } from "../config"
import type { Database } from "../db/database"
import { clearRateLimit } from "../http/rate-limit"
import { attemptDelivery } from "../mail/attempt-delivery"
import type { Mailer } from "../mail/mailer"
import { deleteResetLinks } from "./reset-links"
import { renderResetMail, RESET_LINK_LIFETIME_MINUTES } from "./reset-mail"
import { createPasswordGuessLimit } from "./service"
import { credentials, sessions, users, verifications } from "./tables"

export const SESSION_RENEWAL_SECONDS = 24 * 60 * 60
const SESSION_LIFETIME_SECONDS = 90 * 24 * 60 * 60

type AuthOptions = { config: Config; database: Database; logger: Logger; mailer: Mailer | null }

/** Only our own routes call this. Its HTTP handler is not mounted, since the API accepts no cookies. */
export function createAuth({ config, database, logger, mailer }: AuthOptions) {
  return betterAuth({
    baseURL: config.PUBLIC_URL,
    secret: config.APP_SECRET,
    database: drizzleAdapter(database, {
      provider: "pg",
      schema: { user: users, session: sessions, account: credentials, verification: verifications },
    }),
    emailAndPassword: {
      enabled: true,
      disableSignUp: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      resetPasswordTokenExpiresIn: RESET_LINK_LIFETIME_MINUTES * 60,
      revokeSessionsOnPasswordReset: true,
      async sendResetPassword({ user, token }) {
        // Not awaited, because the time that SMTP takes would reveal that the account exists.
        void attemptDelivery(
          { mailer, logger },
          renderResetMail(config.PUBLIC_URL, user.email, token),
        )
      },
      async onPasswordReset({ user }) {
        await deleteResetLinks(database, user.id)
        // Someone who was locked out by their own guesses can sign in at once.
        await clearRateLimit(database, createPasswordGuessLimit(user.email))
      },
    },
    verification: { storeIdentifier: "hashed" },
    session: { expiresIn: SESSION_LIFETIME_SECONDS, updateAge: SESSION_RENEWAL_SECONDS },
    // The database holds the unsigned token, so a copy of the database opens no session.
    plugins: [bearer({ requireSignature: true })],
    logger: { log: (_level, message) => logger.debug(message) },
    telemetry: { enabled: false },
  })
}

export type Auth = ReturnType<typeof createAuth>
