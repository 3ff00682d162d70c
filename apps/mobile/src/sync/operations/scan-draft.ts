import { countSeverities } from "@wythe/domain/conditions"
import { isScanEditable, type ScanSection } from "@wythe/domain/scans"

import type { Scan, ScanSummary } from "../entities/scan"
import { defineOperation, defineUpload, overlayDetail, overlaySummary, upsertById } from "./define"
import { getScanRecord, overlayScan, overlayScanSummary, type ScanTarget } from "./scan-overlays"

type SectionPayload = ScanTarget & { section: ScanSection }
type PhotoPayload = SectionPayload & { id: string }

export const createScan = defineOperation<ScanTarget & { propertyId: string }>({
  type: "scan.create",
  getRecord: getScanRecord,
  createsSubject: true,
  listDependencyIds: ({ propertyId }) => [propertyId],
  send: (api, { scanId, propertyId }) =>
    api.POST("/api/scans", { body: { id: scanId, propertyId } }),
  listOverlays: ({ scanId, propertyId }, { editedAt, author }) => {
    const draft: ScanSummary = {
      id: scanId,
      propertyId,
      status: "draft",
      submittedAt: null,
      reportId: null,
      completedAt: null,
      sectionNames: [],
      photoIds: [],
      unreviewedCount: 0,
      severityCounts: countSeverities([]),
      createdBy: author.id,
      createdByName: author.name,
      createdAt: editedAt,
      lastActivityAt: editedAt,
    }
    return [
      overlaySummary("scan", scanId, (scan) => scan ?? draft),
      overlayDetail(
        "property",
        propertyId,
        (property) =>
          property && { ...property, scans: upsertById(property.scans, draft, "start") },
      ),
    ]
  },
  describe: () => ({ title: "New scan", icon: "camera" }),
})

export const deleteScan = defineOperation<ScanTarget>({
  type: "scan.delete",
  getRecord: getScanRecord,
  waitsForRecord: true,
  send: (api, { scanId }) => api.DELETE("/api/scans/{id}", { params: { path: { id: scanId } } }),
  listOverlays: ({ scanId }, { isRejected }) =>
    isRejected ? [] : [overlaySummary("scan", scanId, () => undefined)],
  describe: () => ({ title: "Delete scan", icon: "trash-2" }),
})

export const saveScanSection = defineOperation<SectionPayload>({
  type: "scan.saveSection",
  getRecord: getScanRecord,
  getSubjectId: ({ section }) => section.id,
  send: (api, { scanId, section: { id: sectionId, ...body } }) =>
    api.PUT("/api/scans/{id}/sections/{sectionId}", {
      params: { path: { id: scanId, sectionId } },
      body,
    }),
  merge: (_earlier, later) => later,
  listOverlays: ({ scanId, section }) => [
    overlayScan(scanId, ({ sections }) => ({ sections: upsertById(sections, section) })),
  ],
  describe: ({ section }) => ({ title: `Scan section · ${section.name}`, icon: "camera" }),
})

export const deleteScanSection = defineOperation<SectionPayload>({
  type: "scan.deleteSection",
  getRecord: getScanRecord,
  getSubjectId: ({ section }) => section.id,
  // A photo that was moved out may still be uploading into this section.
  waitsForRecord: true,
  send: (api, { scanId, section }) =>
    api.DELETE("/api/scans/{id}/sections/{sectionId}", {
      params: { path: { id: scanId, sectionId: section.id } },
    }),
  listOverlays: ({ scanId, section }) => [
    overlayScan(scanId, ({ sections }) => ({
      sections: sections.filter(({ id }) => id !== section.id),
    })),
  ],
  describe: ({ section }) => ({ title: `Remove section · ${section.name}`, icon: "trash-2" }),
})

export const uploadScanPhoto = defineUpload<PhotoPayload>({
  type: "scan.uploadPhoto",
  getRecord: getScanRecord,
  getFields: ({ id, scanId, section }) => ({
    id,
    ownerType: "scan",
    ownerId: scanId,
    groupId: section.id,
  }),
  listOverlays: ({ id, scanId, section }, { isRejected }) => [
    overlayScan(scanId, ({ photos, status }) => {
      const isOmitted = isRejected && !isScanEditable(status)
      if (isOmitted || photos.some((photo) => photo.id === id)) return {}
      return {
        photos: [
          ...photos,
          { id, sectionId: section.id, width: null, height: null, analysis: null },
        ],
      }
    }),
  ],
  describe: ({ section }) => ({ title: `Photo · ${section.name}`, icon: "image" }),
})

export const moveScanPhoto = defineOperation<PhotoPayload>({
  type: "scan.movePhoto",
  getRecord: getScanRecord,
  getSubjectId: ({ id }) => id,
  send: (api, { id: attachmentId, scanId, section }) =>
    api.PATCH("/api/scans/{id}/photos/{attachmentId}", {
      params: { path: { id: scanId, attachmentId } },
      body: { sectionId: section.id },
    }),
  listOverlays: ({ id, scanId, section }, { isRejected }) =>
    isRejected
      ? []
      : [
          overlayScan(scanId, ({ photos }) => ({
            photos: photos.map((photo) =>
              photo.id === id ? { ...photo, sectionId: section.id } : photo,
            ),
          })),
        ],
  describe: ({ section }) => ({ title: `Move photo · ${section.name}`, icon: "image" }),
})

export const deleteScanPhoto = defineOperation<ScanTarget & { id: string }>({
  type: "scan.deletePhoto",
  getRecord: getScanRecord,
  getSubjectId: ({ id }) => id,
  send: (api, { id: photoId }) =>
    api.DELETE("/api/attachments/{id}", { params: { path: { id: photoId } } }),
  listOverlays: ({ id: photoId, scanId }, { isRejected }) =>
    isRejected
      ? []
      : [
          overlayScan(scanId, ({ photos }) => ({
            photos: photos.filter(({ id }) => id !== photoId),
          })),
        ],
  describe: () => ({ title: "Remove scan photo", icon: "trash-2" }),
})

/** The server's `submittedAt` differs from `previousSubmittedAt` once it has applied the submit. */
export const submitScan = defineOperation<ScanTarget & { previousSubmittedAt: string | null }>({
  type: "scan.submit",
  getRecord: getScanRecord,
  waitsForRecord: true,
  send: (api, { scanId }) =>
    api.POST("/api/scans/{id}/submit", { params: { path: { id: scanId } } }),
  listOverlays: ({ scanId, previousSubmittedAt }, { isRejected }) => {
    const getChanges = ({ submittedAt }: Pick<Scan, "submittedAt">): { status?: "processing" } =>
      submittedAt === previousSubmittedAt ? { status: "processing" } : {}
    return isRejected
      ? []
      : [overlayScan(scanId, getChanges), overlayScanSummary(scanId, getChanges)]
  },
  describe: () => ({ title: "Submit scan", icon: "send" }),
})

export const scanDraftOperations = [
  createScan,
  deleteScan,
  saveScanSection,
  deleteScanSection,
  uploadScanPhoto,
  moveScanPhoto,
  deleteScanPhoto,
  submitScan,
]
