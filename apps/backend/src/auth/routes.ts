import { passwordChangeSchema, resetRequestSchema, signInSchema } from "@wythe/domain/accounts"

import { getCompany } from "../companies/service"
import { runInCompany } from "../db/company-context"
import { defineAccountRoute, definePublicRoute } from "../http/define-route"
import { limitFailedAttempts } from "../http/rate-limit"
import { emptySchema } from "../http/schemas"
import { getSessionHeaders } from "./authenticate"
import { deleteAccount } from "./deletion-service"
import {
  changePassword,
  requestPasswordReset,
  resetPassword,
  verifyCurrentPassword,
} from "./password-service"
import { accountDeletionSchema, meSchema, passwordResetSchema, sessionTokenSchema } from "./schemas"
import { createAddressGuessLimit, createPasswordGuessLimit, signIn } from "./service"

export const authRoutes = [
  definePublicRoute({
    method: "post",
    path: "/auth/sign-in",
    summary: "Exchange an email and password for a session token",
    body: signInSchema,
    response: sessionTokenSchema,
    async handle({ body, request, dependencies: { auth, database } }) {
      const limits = [createAddressGuessLimit(request.ip), createPasswordGuessLimit(body.email)]
      return {
        token: await limitFailedAttempts(database, limits, () =>
          signIn(auth, body.email, body.password),
        ),
      }
    },
  }),
  defineAccountRoute({
    method: "post",
    path: "/auth/sign-out",
    summary: "End the current session",
    response: emptySchema,
    async handle(_account, { request, dependencies }) {
      await dependencies.auth.api.signOut({ headers: getSessionHeaders(request) })
      return {}
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/request-reset",
    summary: "Mail a password reset link, if the address has an account",
    body: resetRequestSchema,
    response: emptySchema,
    async handle({ body, request, dependencies }) {
      await requestPasswordReset(dependencies, body.email, request.ip)
      return {}
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/reset-password",
    summary: "Set a password with a reset link's token, and end every session",
    body: passwordResetSchema,
    response: emptySchema,
    async handle({ body, request, dependencies }) {
      await resetPassword(dependencies, body, request.ip)
      return {}
    },
  }),
  defineAccountRoute({
    method: "post",
    path: "/auth/change-password",
    summary: "Change the password, and end the other sessions",
    body: passwordChangeSchema,
    response: emptySchema,
    async handle(account, { body, request, dependencies }) {
      await changePassword(dependencies, { account, headers: getSessionHeaders(request) }, body)
      return {}
    },
  }),
  defineAccountRoute({
    method: "post",
    path: "/auth/delete-account",
    summary: "Delete the signed-in account",
    body: accountDeletionSchema,
    response: emptySchema,
    async handle(account, { body, request, dependencies }) {
      const session = { account, headers: getSessionHeaders(request) }
      await verifyCurrentPassword(dependencies, session, body.password)
      await deleteAccount(dependencies.database, account, body.companyName)
      return {}
    },
  }),
  defineAccountRoute({
    method: "get",
    path: "/me",
    summary: "Get the signed-in user and their company",
    response: meSchema,
    handle: async (user, { dependencies }) => ({
      user,
      company: user.companyId
        ? await runInCompany(dependencies.database, user.companyId, getCompany)
        : null,
    }),
  }),
]
