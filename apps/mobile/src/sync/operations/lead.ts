import { getLeadTitle } from "@wythe/domain/leads"
import { normalizePhoneNumber } from "@wythe/domain/phone"

import type { Schemas } from "../../api/types"
import { defineOperation, overlayDetail, overlaySummary, upsertById } from "./define"
import { deleteLeadAttachment, uploadLeadAttachment } from "./lead-attachment"

type LeadSummary = Schemas["LeadSummary"]

/** `phone` is as typed. The empty string clears `phone` or `email`. */
type ContactFields = { name?: string; phone?: string; email?: string; workRequest?: string }

export type NewLead = ContactFields & Pick<LeadSummary, "source"> & { propertyId?: string }

export type LeadChanges = ContactFields &
  Partial<
    Pick<
      LeadSummary,
      "type" | "qualified" | "propertyId" | "assignedToId" | "followUpOn" | "isArchived"
    >
  >

export type NewLeadActivity = { followUpOn?: string } & (
  | { kind: "note"; body: string }
  | { kind: "call"; body?: string }
)

function applyChanges(lead: LeadSummary, { phone, email, ...changes }: LeadChanges): LeadSummary {
  return {
    ...lead,
    ...changes,
    phoneE164: phone === undefined ? lead.phoneE164 : normalizePhoneNumber(phone),
    email: email === undefined ? lead.email : email || null,
  }
}

function buildLead(
  { id, source, ...fields }: NewLead & { id: string },
  createdAt: string,
): LeadSummary {
  const blankLead: LeadSummary = {
    id,
    source,
    name: "",
    phoneE164: null,
    email: null,
    type: "prospect",
    qualified: false,
    workRequest: "",
    propertyId: null,
    handoffStatus: "none",
    assignedToId: null,
    followUpOn: null,
    isArchived: false,
    unreadTextCount: 0,
    lastActivityAt: createdAt,
    createdAt,
    updatedAt: createdAt,
  }
  return applyChanges(blankLead, fields)
}

function describeLead(action: string, lead: LeadSummary | undefined): string {
  return lead ? `${action} · ${getLeadTitle(lead)}` : action
}

function listTypedText({ name, phone, email, workRequest }: ContactFields): string | undefined {
  return [name, phone, email, workRequest].filter(Boolean).join("\n") || undefined
}

export const createLead = defineOperation<NewLead & { id: string }>({
  type: "lead.create",
  getRecord: ({ id }) => ({ entityType: "lead", id }),
  createsSubject: true,
  listDependencyIds: ({ propertyId }) => [propertyId],
  send: (api, body) => api.POST("/api/leads", { body }),
  listOverlays: (payload, { editedAt }) => [
    overlaySummary("lead", payload.id, (lead) => lead ?? buildLead(payload, editedAt)),
  ],
  describe: (payload, { getSummary }) => ({
    title: describeLead("New lead", getSummary("lead", payload.id)),
    icon: "user-plus",
    text: listTypedText(payload),
  }),
})

export const updateLead = defineOperation<{ id: string; changes: LeadChanges }>({
  type: "lead.update",
  getRecord: ({ id }) => ({ entityType: "lead", id }),
  listDependencyIds: ({ changes }) => [changes.propertyId],
  send: (api, { id, changes }) =>
    api.PATCH("/api/leads/{id}", { params: { path: { id } }, body: changes }),
  merge: (earlier, later) => ({ ...later, changes: { ...earlier.changes, ...later.changes } }),
  listOverlays: ({ id, changes }) => [
    overlaySummary("lead", id, (lead) => lead && applyChanges(lead, changes)),
  ],
  describe: ({ id, changes }, { getSummary }) => ({
    title: describeLead("Lead details", getSummary("lead", id)),
    icon: "user",
    text: listTypedText(changes),
  }),
})

export const addLeadActivity = defineOperation<NewLeadActivity & { id: string; leadId: string }>({
  type: "lead.addActivity",
  getRecord: ({ leadId }) => ({ entityType: "lead", id: leadId }),
  getSubjectId: ({ id }) => id,
  createsSubject: true,
  send: (api, { leadId, ...body }) =>
    api.POST("/api/leads/{id}/activities", { params: { path: { id: leadId } }, body }),
  listOverlays: ({ id, leadId, kind, body = "", followUpOn }, { editedAt, author }) => {
    const activity: Schemas["Activity"] = {
      id,
      kind,
      body,
      followUpOn: followUpOn ?? null,
      createdBy: author.id,
      createdByName: author.name,
      createdAt: editedAt,
    }
    return [
      overlaySummary(
        "lead",
        leadId,
        (lead) =>
          lead && { ...lead, lastActivityAt: editedAt, followUpOn: followUpOn ?? lead.followUpOn },
      ),
      overlayDetail(
        "lead",
        leadId,
        (lead) => lead && { ...lead, activities: upsertById(lead.activities, activity, "start") },
      ),
    ]
  },
  describe: ({ leadId, kind, body }, { getSummary }) => ({
    title: describeLead(kind === "note" ? "Note" : "Call", getSummary("lead", leadId)),
    icon: kind === "note" ? "edit-3" : "phone",
    text: body,
  }),
})

export const deleteLead = defineOperation<{ id: string; title: string }>({
  type: "lead.delete",
  getRecord: ({ id }) => ({ entityType: "lead", id }),
  // An upload that arrived after the deletion would be rejected.
  waitsForRecord: true,
  send: (api, { id }) => api.DELETE("/api/leads/{id}", { params: { path: { id } } }),
  listOverlays: ({ id }, { isRejected }) =>
    isRejected ? [] : [overlaySummary("lead", id, () => undefined)],
  describe: ({ title }) => ({ title: `Delete lead · ${title}`, icon: "trash-2" }),
})

export const leadOperations = [
  createLead,
  updateLead,
  deleteLead,
  addLeadActivity,
  uploadLeadAttachment,
  deleteLeadAttachment,
]
