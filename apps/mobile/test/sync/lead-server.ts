import type { Schemas } from "../../src/api/types"
import { buildLeadSummary, TIMESTAMP } from "../builders"
import { createStubServer, type StubRequest } from "../stub-server"

/** A stub server that stores leads, notes and uploads. It starts with the leads "a" and "b". */
export function createLeadServer() {
  const server = createStubServer()
  const leads = new Map<string, Schemas["LeadSummary"]>()
  const notes: { id: string; leadId: string; body: string; authorId: string }[] = []
  const uploads: { id: string; content: string }[] = []

  function saveLead(id: string, changes: Partial<Schemas["LeadSummary"]> = {}) {
    const lead = buildLeadSummary({ ...leads.get(id), ...changes, id })
    leads.set(id, lead)
    server.publish({ summaries: { lead: [lead] } })
    return lead
  }

  function saveNote({ params, body, headers }: StubRequest) {
    notes.push({
      id: body.id,
      leadId: params.id,
      body: body.body,
      authorId: headers["x-author-id"],
    })
    return saveLead(params.id)
  }

  function saveUpload({ body }: StubRequest) {
    uploads.push({ id: body.id, content: body.file })
    return { id: body.id, byteCount: body.file.length }
  }

  function readLead({ params }: StubRequest) {
    const activities = notes
      .filter(({ leadId }) => leadId === params.id)
      .map(({ id, body }) => ({
        id,
        body,
        kind: "note",
        createdAt: TIMESTAMP,
        createdBy: null,
        createdByName: null,
      }))
    return { ...leads.get(params.id), activities }
  }

  server.handle("POST /api/leads", ({ body }) => saveLead(body.id, { name: body.name }))
  server.handle("PATCH /api/leads/:id", ({ params, body }) => saveLead(params.id, body))
  server.handle("GET /api/leads/:id", readLead)
  server.handle("POST /api/leads/:id/activities", saveNote)
  server.handle("POST /api/attachments", saveUpload)
  saveLead("a", { name: "Priya Raman" })
  saveLead("b", { name: "Tom Keller" })

  const listNoteBodies = () => notes.map(({ body }) => body)
  return Object.assign(server, {
    leads,
    notes,
    uploads,
    saveLead,
    saveNote,
    saveUpload,
    readLead,
    listNoteBodies,
  })
}

export const NOTE_ROUTE = "POST /api/leads/:id/activities"
export const UPLOAD_ROUTE = "POST /api/attachments"
