import {
  defineOperation,
  defineUpload,
  overlayDetail,
  overlaySummary,
  upsertById,
} from "../../src/sync/operations/define"
import { buildLeadSummary } from "../builders"

// One operation of each kind that the engine distinguishes, independent of any feature's own.

const getLead = ({ leadId }: { leadId: string }) => ({ entityType: "lead", id: leadId })
const describe = () => ({ title: "Change", icon: "edit-3" })

export const createLead = defineOperation<{ leadId: string; name: string }>({
  type: "test.createLead",
  getRecord: getLead,
  createsSubject: true,
  send: (api, { leadId, name }) =>
    api.POST("/api/leads", { body: { id: leadId, name, source: "phone" } }),
  listOverlays: ({ leadId, name }) => [
    overlaySummary("lead", leadId, (lead) => lead ?? buildLeadSummary({ id: leadId, name })),
  ],
  describe,
})

export const editLead = defineOperation<{ leadId: string; name?: string; qualified?: boolean }>({
  type: "test.editLead",
  getRecord: getLead,
  send: (api, { leadId, ...body }) =>
    api.PATCH("/api/leads/{id}", { params: { path: { id: leadId } }, body }),
  merge: (earlier, later) => ({ ...earlier, ...later }),
  listOverlays: ({ leadId, ...changes }) => [
    overlaySummary("lead", leadId, (lead) => lead && { ...lead, ...changes }),
  ],
  describe,
})

type Note = { id: string; leadId: string; body: string }

export const addNote = defineOperation<Note>({
  type: "test.addNote",
  getRecord: getLead,
  getSubjectId: ({ id }) => id,
  createsSubject: true,
  send: (api, { leadId, ...note }) =>
    api.POST("/api/leads/{id}/activities", {
      params: { path: { id: leadId } },
      body: { ...note, kind: "note" },
    }),
  listOverlays: ({ id, leadId, body }, { editedAt, author }) => {
    const note = {
      id,
      body,
      kind: "note",
      createdAt: editedAt,
      createdBy: author.id,
      createdByName: author.name,
    } as const
    return [
      overlayDetail(
        "lead",
        leadId,
        (lead) => lead && { ...lead, activities: upsertById(lead.activities, note) },
      ),
    ]
  },
  describe,
  recovery: {
    errorCode: "locked",
    label: "Unlock and apply",
    run: (api) => api.GET("/api/health"),
  },
})

export const addCommutativeNote = defineOperation<Note>({
  ...addNote,
  type: "test.addCommutativeNote",
  isCommutative: true,
})

export const addFinalNote = defineOperation<Note>({
  ...addNote,
  type: "test.addFinalNote",
  waitsForRecord: true,
})

export const uploadPhoto = defineUpload<{ id: string; leadId: string }>({
  type: "test.uploadPhoto",
  getRecord: getLead,
  getFields: ({ id, leadId }) => ({ id, ownerType: "lead", ownerId: leadId }),
  listOverlays: () => [],
  describe,
})

export const definitions = [
  createLead,
  editLead,
  addNote,
  addCommutativeNote,
  addFinalNote,
  uploadPhoto,
]
