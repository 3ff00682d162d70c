import { splitAddress } from "@wythe/domain/addresses"
import { countSeverities } from "@wythe/domain/conditions"
import type { Finding } from "@wythe/domain/inspections"

import type { Schemas } from "../../api/types"
import type { Inspection } from "../entities/inspection"
import { defineOperation, defineUpload, type Overlay, overlayDetail, upsertById } from "./define"

type InspectionTarget = { inspectionId: string; propertyId: string }
type HistoryEntries = Schemas["PropertyDetail"]["inspections"]

function getRecord({ inspectionId }: InspectionTarget): { entityType: "inspection"; id: string } {
  return { entityType: "inspection", id: inspectionId }
}

/** The server refuses every edit after Complete, so an edit never shows on a complete inspection. */
function overlayDraft(
  inspectionId: string,
  getChanges: (draft: Inspection) => Partial<Inspection>,
): Overlay {
  return overlayDetail("inspection", inspectionId, (inspection) =>
    inspection?.status === "draft" ? { ...inspection, ...getChanges(inspection) } : inspection,
  )
}

function overlayHistory(
  propertyId: string,
  update: (entries: HistoryEntries) => HistoryEntries,
): Overlay {
  return overlayDetail(
    "property",
    propertyId,
    (property) => property && { ...property, inspections: update(property.inspections) },
  )
}

function createTitle(action: string, property: { address: string } | undefined): string {
  return property ? `${action} · ${splitAddress(property.address).street}` : action
}

export const createInspection = defineOperation<InspectionTarget>({
  type: "inspection.create",
  getRecord,
  createsSubject: true,
  listDependencyIds: ({ propertyId }) => [propertyId],
  send: (api, { inspectionId, propertyId }) =>
    api.POST("/api/inspections", { body: { id: inspectionId, propertyId } }),
  listOverlays: ({ inspectionId: id, propertyId }, { editedAt, author }) => {
    const draft = {
      id,
      status: "draft",
      createdBy: author.id,
      reportId: null,
      createdByName: author.name,
      createdAt: editedAt,
      completedAt: null,
    } as const
    const entry = { ...draft, findingCount: 0, severityCounts: countSeverities([]), photoIds: [] }
    return [
      overlayDetail(
        "inspection",
        id,
        (inspection) => inspection ?? { ...draft, propertyId, findings: [], photos: [] },
      ),
      overlayHistory(propertyId, (entries) =>
        entries.some((other) => other.id === id) ? entries : [entry, ...entries],
      ),
    ]
  },
  describe: ({ propertyId }, { getSummary }) => ({
    title: createTitle("New inspection", getSummary("property", propertyId)),
    icon: "clipboard",
  }),
})

export const deleteInspection = defineOperation<InspectionTarget>({
  type: "inspection.delete",
  getRecord,
  waitsForRecord: true,
  send: (api, { inspectionId }) =>
    api.DELETE("/api/inspections/{id}", { params: { path: { id: inspectionId } } }),
  listOverlays: ({ inspectionId, propertyId }, { isRejected }) =>
    isRejected
      ? []
      : [overlayHistory(propertyId, (entries) => entries.filter(({ id }) => id !== inspectionId))],
  describe: ({ propertyId }, { getSummary }) => ({
    title: createTitle("Delete draft", getSummary("property", propertyId)),
    icon: "trash-2",
  }),
})

export const completeInspection = defineOperation<
  InspectionTarget & { reportId: string; summary: string }
>({
  type: "inspection.complete",
  getRecord,
  waitsForRecord: true,
  send: (api, { inspectionId, reportId, summary }) =>
    api.POST("/api/inspections/{id}/complete", {
      params: { path: { id: inspectionId } },
      body: { reportId, summary },
    }),
  listOverlays: ({ inspectionId, summary }, { editedAt, isRejected }) =>
    isRejected
      ? []
      : [
          overlayDraft(inspectionId, () => ({
            status: "complete",
            completedAt: editedAt,
            pendingSummary: summary,
          })),
        ],
  describe: ({ propertyId, summary }, { getSummary }) => ({
    title: createTitle("Complete inspection", getSummary("property", propertyId)),
    icon: "check-circle",
    text: summary,
  }),
})

export const saveFinding = defineOperation<InspectionTarget & { finding: Finding }>({
  type: "inspection.saveFinding",
  getRecord,
  getSubjectId: ({ finding }) => finding.id,
  send: (api, { inspectionId, finding: { id: findingId, ...body } }) =>
    api.PUT("/api/inspections/{id}/findings/{findingId}", {
      params: { path: { id: inspectionId, findingId } },
      body,
    }),
  // Every edit is stored at once; the delay lets a run of keystrokes merge into one request.
  sendDelayMs: 500,
  merge: (_earlier, later) => later,
  listOverlays: ({ inspectionId, finding }) => [
    overlayDraft(inspectionId, ({ findings }) => ({
      findings: upsertById(findings, finding, "end"),
    })),
  ],
  describe: ({ finding }) => ({
    title: `${finding.title || "Condition"} · ${finding.assembly}`,
    icon: "clipboard",
    text: [finding.assembly, finding.title, finding.location, finding.notes, finding.repair]
      .filter(Boolean)
      .join("\n"),
  }),
})

export const deleteFinding = defineOperation<
  InspectionTarget & { findingId: string; assembly: string }
>({
  type: "inspection.deleteFinding",
  getRecord,
  getSubjectId: ({ findingId }) => findingId,
  send: (api, { inspectionId, findingId }) =>
    api.DELETE("/api/inspections/{id}/findings/{findingId}", {
      params: { path: { id: inspectionId, findingId } },
    }),
  listOverlays: ({ inspectionId, findingId }) => [
    overlayDraft(inspectionId, ({ findings }) => ({
      findings: findings.filter(({ id }) => id !== findingId),
    })),
  ],
  describe: ({ assembly }) => ({ title: `Remove condition · ${assembly}`, icon: "trash-2" }),
})

type PhotoPayload = InspectionTarget & { id: string; assembly: string }

export const uploadInspectionPhoto = defineUpload<PhotoPayload & { findingId: string }>({
  type: "inspection.uploadPhoto",
  getRecord,
  getFields: ({ id, inspectionId, findingId }) => ({
    id,
    ownerType: "inspection",
    ownerId: inspectionId,
    groupId: findingId,
  }),
  listOverlays: ({ id, inspectionId, findingId }) => [
    overlayDraft(inspectionId, ({ photos }) => ({
      photos: upsertById(photos, { id, groupId: findingId }, "end"),
    })),
  ],
  describe: ({ assembly }) => ({ title: `Photo · ${assembly}`, icon: "image" }),
})

export const deleteInspectionPhoto = defineOperation<PhotoPayload>({
  type: "inspection.deletePhoto",
  getRecord,
  getSubjectId: ({ id }) => id,
  send: (api, { id }) => api.DELETE("/api/attachments/{id}", { params: { path: { id } } }),
  listOverlays: ({ id, inspectionId }) => [
    overlayDraft(inspectionId, ({ photos }) => ({
      photos: photos.filter((photo) => photo.id !== id),
    })),
  ],
  describe: ({ assembly }) => ({ title: `Remove photo · ${assembly}`, icon: "trash-2" }),
})

export const inspectionOperations = [
  createInspection,
  deleteInspection,
  completeInspection,
  saveFinding,
  deleteFinding,
  uploadInspectionPhoto,
  deleteInspectionPhoto,
]
