import { randomUUID } from "node:crypto"

import type { Schemas } from "../src/api/types"
import { TIMESTAMP } from "./builders"
import { createStubServer } from "./stub-server"

export const INVITATION_URL = "https://wythe.invalid/invitation?token=abc"

export function buildInvitation(
  overrides: Partial<Schemas["Invitation"]> = {},
): Schemas["Invitation"] {
  return {
    id: randomUUID(),
    email: "luis@crew.example",
    role: "field",
    isExpired: false,
    expiresAt: TIMESTAMP,
    createdByName: null,
    createdAt: TIMESTAMP,
    ...overrides,
  }
}

type Team = { teammates?: Schemas["User"][]; invitations?: Schemas["Invitation"][] }

/** A server whose signed-in user is an admin, with the member and invitation routes. */
export function createTeamServer({ teammates = [], invitations = [] }: Team = {}) {
  const server = createStubServer()
  server.me.user.role = "admin"
  let members = [server.me.user, ...teammates]
  let openInvitations = invitations

  server.handle("GET /api/members", () => ({ items: members }))
  server.handle("PATCH /api/members/:id", ({ params, body }) => {
    members = members.map((member) => (member.id === params.id ? { ...member, ...body } : member))
  })
  server.handle("DELETE /api/members/:id", ({ params }) => {
    members = members.filter(({ id }) => id !== params.id)
  })
  server.handle("GET /api/invitations", () => ({ items: openInvitations }))
  server.handle("POST /api/invitations", ({ body }) => {
    const invitation = buildInvitation(body)
    openInvitations = [invitation, ...openInvitations]
    return { invitation, url: INVITATION_URL, isMailSent: true }
  })
  server.handle("POST /api/invitations/:id/resend", ({ params }) => ({
    invitation: openInvitations.find(({ id }) => id === params.id),
    url: INVITATION_URL,
    isMailSent: true,
  }))
  server.handle("DELETE /api/invitations/:id", ({ params }) => {
    openInvitations = openInvitations.filter(({ id }) => id !== params.id)
  })
  return server
}
