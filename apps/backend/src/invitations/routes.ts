import { sessionTokenSchema } from "../auth/schemas"
import { createAddressGuessLimit } from "../auth/service"
import { definePublicRoute } from "../http/define-route"
import { limitFailedAttempts } from "../http/rate-limit"
import { acceptInvitation, previewInvitation } from "./acceptance-service"
import {
  invitationAcceptanceSchema,
  invitationPreviewSchema,
  invitationTokenSchema,
} from "./schemas"

export const invitationRoutes = [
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
