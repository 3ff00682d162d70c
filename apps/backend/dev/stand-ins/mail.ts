import { Router } from "express"
import { z } from "zod"

import { requireRow } from "../../src/errors/api-error"
import { parseInput } from "../../src/http/parse-input"
import { FailureSwitch } from "../console/failure-switch"
import type { PanelEntry, StandIn } from "../console/stand-in"
import { type ReceivedMail, startStubSmtpServer, type StubSmtpServer } from "./stub-smtp-server"

const querySchema = z.object({ to: z.string().optional() })

function createMailRouter(smtpServer: StubSmtpServer): Router {
  return Router()
    .get("/server", (_request, response) => {
      response.json({ url: smtpServer.url })
    })
    .get("/messages", (request, response) => {
      response.json({ items: smtpServer.listMail(parseInput(querySchema, request.query).to) })
    })
    .get("/messages/:id", (request, response) => {
      const matches = smtpServer.listMail().filter(({ id }) => id === request.params.id)
      response.send(requireRow(matches, "message").html)
    })
}

function describeMail(mail: ReceivedMail): PanelEntry {
  return {
    title: mail.subject,
    subtitle: `To ${mail.to}`,
    occurredAt: mail.receivedAt,
    body: mail.text.trim(),
    links: [
      { label: "View the email", url: `/mail/messages/${mail.id}` },
      ...(mail.link ? [{ label: "Open its link", url: mail.link }] : []),
    ],
  }
}

export async function startMailStandIn(port: number): Promise<StandIn> {
  // The scope is the recipient's address.
  const deliverySwitch = new FailureSwitch({
    name: "delivery",
    label: "Delivery",
    modes: { off: "Accept mail", refuse: "Refuse every recipient" },
  })
  const smtpServer = await startStubSmtpServer(
    port,
    (address) => deliverySwitch.getMode(address) === "refuse",
  )
  return {
    name: "mail",
    title: "Mail",
    description: "Invitations and password resets that the server sent over SMTP.",
    environment: { SMTP_URL: smtpServer.url },
    switches: [deliverySwitch],
    createConsoleRouter: () => createMailRouter(smtpServer),
    getPanel: () => ({
      facts: [{ label: "SMTP server", value: smtpServer.url }],
      log: {
        title: "Inbox",
        emptyMessage: "No mail yet. Invite someone under More, Team, or ask for a password reset.",
        entries: smtpServer.listMail().map(describeMail),
      },
    }),
  }
}
