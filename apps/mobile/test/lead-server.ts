import { normalizePhoneNumber } from "@wythe/domain/phone"

import { buildLeadSummary, buildPropertySummary } from "./builders"
import { createStubServer } from "./stub-server"

/** A stub server that holds leads and properties, applies writes to them and publishes them. */
export function createLeadServer({ leads = [], properties = [], activities = [] } = {}) {
  const server = createStubServer()
  const records = new Map()
  const leadActivities = [...activities]

  function saveRecord(entityType, record) {
    records.set(record.id, record)
    server.publish({ summaries: { [entityType]: [record] } })
    return record
  }

  function readLeadFields({ phone, ...fields }) {
    return phone === undefined ? fields : { ...fields, phoneE164: normalizePhoneNumber(phone) }
  }

  for (const lead of leads) saveRecord("lead", lead)
  for (const property of properties) saveRecord("property", property)

  server.handle("GET /api/leads/:id", ({ params }) => ({
    ...records.get(params.id),
    activities: leadActivities.filter((activity) => activity.leadId === params.id),
  }))
  server.handle("POST /api/leads", ({ body }) =>
    saveRecord("lead", buildLeadSummary({ name: "", phoneE164: null, ...readLeadFields(body) })),
  )
  server.handle("PATCH /api/leads/:id", ({ params, body }) =>
    saveRecord("lead", { ...records.get(params.id), ...readLeadFields(body) }),
  )
  server.handle("POST /api/leads/:id/activities", ({ params, body }) => {
    const createdAt = new Date().toISOString()
    const activity = { body: "", ...body, leadId: params.id, createdByName: null, createdAt }
    leadActivities.unshift(activity)
    saveRecord("lead", { ...records.get(params.id), lastActivityAt: createdAt })
    return activity
  })
  server.handle("GET /api/properties/:id", ({ params }) => ({
    ...records.get(params.id),
    inspections: [],
    scans: [],
  }))
  server.handle("POST /api/properties", ({ body }) =>
    saveRecord("property", buildPropertySummary(body)),
  )
  server.handle("PATCH /api/properties/:id", ({ params, body }) =>
    saveRecord("property", { ...records.get(params.id), ...body }),
  )
  return server
}

export function listRequestBodies(server, route) {
  return server.listRequests(route).map((request) => request.body)
}
