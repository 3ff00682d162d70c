import { randomUUID } from "node:crypto"

import { buildLeadSummary, TIMESTAMP } from "./builders"
import { createStubServer } from "./stub-server"

export function buildText(overrides = {}) {
  return {
    id: randomUUID(),
    direction: "out",
    body: "See you Thursday",
    mediaCount: 0,
    status: "delivered",
    failureReason: null,
    attemptNumber: 1,
    createdBy: null,
    createdByName: null,
    createdAt: TIMESTAMP,
    ...overrides,
  }
}

export function buildHandoff(overrides = {}) {
  return {
    id: randomUUID(),
    reportId: null,
    handoffStatus: "sent",
    attemptNumber: 1,
    failureReason: null,
    queuedAt: TIMESTAMP,
    createdBy: null,
    createdByName: null,
    createdAt: TIMESTAMP,
    ...overrides,
  }
}

/** A stub server with one lead, whose company can text and hand off. `fields` go into the lead's detail. */
export function createTextingServer(fields = {}) {
  const server = createStubServer()
  Object.assign(server.me.user, { canSendTexts: true })
  Object.assign(server.me.company, { textingConfigured: true, crmHandoffEnabled: true })
  const summaryKeys = Object.keys(buildLeadSummary())
  const lead = { ...buildLeadSummary({ name: "Rachel Whitcomb" }), activities: [], texts: [] }

  function updateLead(changes) {
    Object.assign(lead, changes)
    server.publish({
      summaries: { lead: [Object.fromEntries(summaryKeys.map((key) => [key, lead[key]]))] },
    })
  }

  updateLead(fields)
  server.handle("GET /api/leads/:id", () => lead)
  server.handle("GET /api/texting/templates", () => ({
    items: [{ name: "On my way", body: "Hi {first name}, I'm on my way." }],
  }))
  server.handle("POST /api/leads/:id/texts", ({ body }) => {
    const text = buildText({ ...body, status: "queued" })
    updateLead({ texts: [...lead.texts, text] })
    return text
  })
  server.handle("POST /api/texts/:id/retry", () =>
    updateLead({
      texts: lead.texts.map((text) => ({ ...text, status: "queued", failureReason: null })),
    }),
  )
  server.handle("POST /api/leads/:id/texts/read", () => updateLead({ unreadTextCount: 0 }))
  server.handle("POST /api/leads/:id/text-opt-out", () =>
    updateLead({ textOptOut: { source: "member" } }),
  )
  server.handle("POST /api/leads/:id/handoff", () =>
    updateLead({ handoffStatus: "sent", handoff: buildHandoff() }),
  )
  return { server, lead, updateLead }
}
