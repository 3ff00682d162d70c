import { inviteeSchema } from "@wythe/domain/accounts"
import { z } from "zod"

import { sessionTokenSchema } from "../auth/schemas"
import { createAddressGuessLimit } from "../auth/service"
import { type Member, type MemberContext, runAsMember } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import {
  ADMIN_ROLES,
  definePublicRoute,
  defineRoute,
  defineStreamingRoute,
} from "../http/define-route"
import { consumeRateLimits, limitFailedAttempts } from "../http/rate-limit"
import { emptySchema, idParamsSchema } from "../http/schemas"
import { acceptInvitation, previewInvitation } from "./acceptance-service"
import { deliverInvitation } from "./delivery"
import {
  invitationAcceptanceSchema,
  invitationPreviewSchema,
  invitationSchema,
  invitationTokenSchema,
  type SentInvitation,
  sentInvitationSchema,
} from "./schemas"
import {
  createInvitation,
  type IssuedInvitation,
  listInvitations,
  renewInvitation,
  revokeInvitation,
} from "./service"

/** Stores no idempotency record, which would hold the token in plain text. A repeat replaces the link. */
async function sendInvitation(
  dependencies: Dependencies,
  user: Member,
  issueInvitation: (context: MemberContext) => Promise<IssuedInvitation>,
): Promise<SentInvitation> {
  const { config, database } = dependencies
  await consumeRateLimits(database, [
    { name: "invitation", subject: user.companyId, maxCount: 100, windowSeconds: 60 * 60 },
  ])
  const issuedInvitation = await runAsMember(database, user, issueInvitation)
  return deliverInvitation(dependencies, config.PUBLIC_URL, issuedInvitation)
}

export const invitationRoutes = [
  defineRoute({
    method: "get",
    path: "/invitations",
    summary: "List the invitations that have not been accepted",
    roles: ADMIN_ROLES,
    response: z.object({ items: z.array(invitationSchema) }),
    handle: async (context) => ({ items: await listInvitations(context) }),
  }),
  defineStreamingRoute({
    method: "post",
    path: "/invitations",
    summary: "Invite someone by email",
    roles: ADMIN_ROLES,
    body: inviteeSchema,
    response: sentInvitationSchema,
    handle: ({ user }, { body, dependencies }) =>
      sendInvitation(dependencies, user, (context) => createInvitation(context, body)),
  }),
  defineStreamingRoute({
    method: "post",
    path: "/invitations/:id/resend",
    summary: "Replace an invitation's link and mail it again",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: sentInvitationSchema,
    handle: ({ user }, { params, dependencies }) =>
      sendInvitation(dependencies, user, (context) => renewInvitation(context, params.id)),
  }),
  defineRoute({
    method: "delete",
    path: "/invitations/:id",
    summary: "Revoke an invitation",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: emptySchema,
    async handle(context, { params }) {
      await revokeInvitation(context, params.id)
      return {}
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/invitations/preview",
    summary: "Show whom an invitation is for",
    body: invitationTokenSchema,
    response: invitationPreviewSchema,
    handle: ({ body, request, dependencies: { database } }) =>
      limitFailedAttempts(database, [createAddressGuessLimit(request.ip)], () =>
        previewInvitation(database, body.token),
      ),
  }),
  definePublicRoute({
    method: "post",
    path: "/invitations/accept",
    summary: "Join a company and get a session token",
    body: invitationAcceptanceSchema,
    response: sessionTokenSchema,
    handle: async ({ body, request, dependencies: { auth, database } }) => ({
      token: await limitFailedAttempts(database, [createAddressGuessLimit(request.ip)], () =>
        acceptInvitation(database, auth, body),
      ),
    }),
  }),
]
