import {
  calculateQaCounts,
  createPresetEdits,
  describeFieldChange,
  type DiscrepancyFields,
  findQaTemplate,
  type QaEdit,
  type QaJobType,
  type ResolutionFields,
} from "@wythe/domain/qa"

import type { ApiClient } from "../../api/types"
import { defineOperation, defineUpload, overlayDetail, overlaySummary, upsertById } from "./define"
import { getAuthorship, listPendingEntries, overlayOpenRecord } from "./qa-overlays"

type RecordTarget = { recordId: string }
type EntryTarget = RecordTarget & { id: string; itemCode: string }

export type NewQaRecord = RecordTarget & {
  propertyId: string
  address: string
  projectName: string
  jobType: QaJobType | null
  templateVersion: number
}

export type NewQaEdit = Pick<QaEdit, "id" | "itemCode" | "change" | "replacedEditId"> & {
  editedAt: string
}

function getRecord({ recordId }: RecordTarget): { entityType: "qaRecord"; id: string } {
  return { entityType: "qaRecord", id: recordId }
}

export function getQaRecordParams(recordId: string): { path: { id: string } } {
  return { path: { id: recordId } }
}

const recovery = {
  errorCode: "qa_record_closed",
  label: "Reopen and apply",
  run: (api: ApiClient, { recordId }: RecordTarget) =>
    api.POST("/api/qa-records/{id}/reopen", {
      params: getQaRecordParams(recordId),
      body: { note: "To apply changes that arrived after the close" },
    }),
}

export const createQaRecord = defineOperation<NewQaRecord>({
  type: "qa.create",
  getRecord,
  createsSubject: true,
  listDependencyIds: ({ propertyId }) => [propertyId],
  send: (api, { recordId, address: _address, ...fields }) =>
    api.POST("/api/qa-records", { body: { id: recordId, ...fields } }),
  listOverlays({ recordId, ...fields }, context) {
    const { templateVersion } = fields
    const authorship = getAuthorship(context)
    const edits = createPresetEdits({ ...fields, id: recordId }, authorship)
    return [
      overlaySummary(
        "qaRecord",
        recordId,
        (summary) =>
          summary ?? {
            ...fields,
            ...authorship,
            ...calculateQaCounts({ templateVersion, edits, discrepancies: [], resolutions: [] }),
            id: recordId,
            status: "open",
            reportId: null,
            closedAt: null,
            updatedAt: context.editedAt,
            hasLocalChanges: true,
          },
      ),
      overlayDetail("qaRecord", recordId, (record) =>
        record?.edits.length === 0 ? { ...record, edits } : record,
      ),
    ]
  },
  describe: ({ projectName }) => ({
    title: `New QA record · ${projectName}`,
    icon: "check-square",
  }),
})

export const renameQaRecord = defineOperation<RecordTarget & { projectName: string }>({
  type: "qa.rename",
  getRecord,
  recovery,
  send: (api, { recordId, ...body }) =>
    api.PATCH("/api/qa-records/{id}", { params: getQaRecordParams(recordId), body }),
  listOverlays: ({ recordId, projectName }) => [
    ...overlayOpenRecord(recordId, () => ({})),
    overlaySummary("qaRecord", recordId, (summary) =>
      summary?.status === "open" ? { ...summary, projectName } : summary,
    ),
  ],
  describe: ({ projectName }) => ({ title: "Rename QA record", icon: "edit-3", text: projectName }),
})

/** Unsent edits join in one request, so a day's answers sync at once. Each keeps its own time. */
export const addQaEdits = defineOperation<RecordTarget & { edits: NewQaEdit[] }>({
  type: "qa.addEdits",
  getRecord,
  recovery,
  merge: (earlier, later) => ({ ...earlier, edits: [...earlier.edits, ...later.edits] }),
  send: (api, { recordId, ...body }) =>
    api.POST("/api/qa-records/{id}/responses", { params: getQaRecordParams(recordId), body }),
  listOverlays: ({ recordId, edits }, context) =>
    overlayOpenRecord(recordId, (record) => ({
      edits: [
        ...record.edits,
        ...listPendingEntries(record, edits, context).map((edit) => ({
          ...edit,
          revision: record.revision + 1,
          isPending: true,
        })),
      ],
    })),
  describe({ recordId, edits }, { getSummary }) {
    const record = getSummary("qaRecord", recordId)
    const template = record && findQaTemplate(record.templateVersion)
    const itemCodes = [...new Set(edits.map(({ itemCode }) => itemCode))]
    const lines = edits.map(({ itemCode, change }) => {
      const item = template?.itemsByCode.get(itemCode)
      return `${itemCode}: ${item ? describeFieldChange(change, item) : change.value}`
    })
    const title =
      itemCodes.length === 1
        ? `QA answer · ${itemCodes[0]}`
        : `${itemCodes.length} QA answers · ${record?.projectName ?? "QA record"}`
    return { title, icon: "check-square", text: lines.join("\n") }
  },
})

type DiscrepancyPayload = EntryTarget & DiscrepancyFields & { replacedVersion: number }

const discrepancyOptions = {
  getRecord,
  recovery,
  getSubjectId: ({ id }: DiscrepancyPayload) => id,
  send: (api: ApiClient, { recordId, id, ...body }: DiscrepancyPayload) =>
    api.PUT("/api/qa-records/{id}/discrepancies/{discrepancyId}", {
      params: { path: { id: recordId, discrepancyId: id } },
      body,
    }),
  describe: ({ itemCode, description, location, correctiveAction }: DiscrepancyPayload) => ({
    title: `Exhibit A · ${itemCode}`,
    icon: "alert-triangle",
    text: [description, location, correctiveAction].filter(Boolean).join("\n"),
  }),
}

export const addDiscrepancy = defineOperation<DiscrepancyPayload>({
  ...discrepancyOptions,
  type: "qa.addDiscrepancy",
  createsSubject: true,
  listOverlays: (payload, context) =>
    overlayOpenRecord(payload.recordId, (record) => ({
      discrepancies: [
        ...record.discrepancies,
        ...listPendingEntries(record, [{ ...payload, version: 1 }], context),
      ],
    })),
})

export const editDiscrepancy = defineOperation<DiscrepancyPayload>({
  ...discrepancyOptions,
  type: "qa.editDiscrepancy",
  listOverlays: (payload) =>
    overlayOpenRecord(payload.recordId, ({ discrepancies }) => ({
      discrepancies: discrepancies.map((entry) =>
        entry.id === payload.id
          ? { ...entry, ...payload, version: payload.replacedVersion + 1 }
          : entry,
      ),
    })),
})

export const addResolution = defineOperation<
  EntryTarget & ResolutionFields & { discrepancyId: string }
>({
  type: "qa.addResolution",
  getRecord,
  recovery,
  getSubjectId: ({ id }) => id,
  createsSubject: true,
  listDependencyIds: ({ discrepancyId }) => [discrepancyId],
  send: (api, { recordId, itemCode: _itemCode, ...body }) =>
    api.POST("/api/qa-records/{id}/resolutions", { params: getQaRecordParams(recordId), body }),
  listOverlays: (payload, context) =>
    overlayOpenRecord(payload.recordId, (record) => ({
      resolutions: [...record.resolutions, ...listPendingEntries(record, [payload], context)],
    })),
  describe: ({ itemCode, action }) => ({
    title: `Exhibit B · ${itemCode}`,
    icon: "tool",
    text: action,
  }),
})

/** `groupId` is the id of the Exhibit A or Exhibit B entry. */
export const uploadQaPhoto = defineUpload<EntryTarget & { groupId: string }>({
  type: "qa.uploadPhoto",
  getRecord,
  recovery,
  listDependencyIds: ({ groupId }) => [groupId],
  getFields: ({ id, recordId, groupId }) => ({
    id,
    ownerType: "qaRecord",
    ownerId: recordId,
    groupId,
  }),
  listOverlays: ({ id, recordId, groupId }) =>
    overlayOpenRecord(recordId, ({ photos }) => ({ photos: upsertById(photos, { id, groupId }) })),
  describe: ({ itemCode }) => ({ title: `QA photo · ${itemCode}`, icon: "image" }),
})

export const deleteQaPhoto = defineOperation<EntryTarget>({
  type: "qa.deletePhoto",
  getRecord,
  recovery,
  getSubjectId: ({ id }) => id,
  send: (api, { id }) => api.DELETE("/api/attachments/{id}", { params: { path: { id } } }),
  listOverlays: ({ id, recordId }, { isRejected }) =>
    overlayOpenRecord(recordId, ({ photos }) => ({
      photos: photos.filter((photo) => isRejected || photo.id !== id),
    })),
  describe: ({ itemCode }) => ({ title: `Remove QA photo · ${itemCode}`, icon: "trash-2" }),
})

export const qaOperations = [
  createQaRecord,
  renameQaRecord,
  addQaEdits,
  addDiscrepancy,
  editDiscrepancy,
  addResolution,
  uploadQaPhoto,
  deleteQaPhoto,
]
