import { signInSchema } from "@wythe/domain/accounts"

import { getCompany } from "../companies/service"
import { runInCompany } from "../db/company-context"
import { defineAccountRoute, definePublicRoute } from "../http/define-route"
import { limitFailedAttempts } from "../http/rate-limit"
import { emptySchema } from "../http/schemas"
import { getSessionHeaders } from "./authenticate"
import { meSchema, sessionTokenSchema } from "./schemas"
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
