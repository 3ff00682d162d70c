import { randomUUID } from "node:crypto"

import { logVisit, setDoNotKnock } from "../../apps/mobile/src/sync/operations/canvassing"
import type { OperationInput } from "../../apps/mobile/src/sync/operations/define"
import {
  completeInspection,
  createInspection,
  saveFinding,
  uploadInspectionPhoto,
} from "../../apps/mobile/src/sync/operations/inspection"
import { addLeadActivity, createLead, updateLead } from "../../apps/mobile/src/sync/operations/lead"
import { createProperty } from "../../apps/mobile/src/sync/operations/property"
import { uploadPropertyPhoto } from "../../apps/mobile/src/sync/operations/property-photo"
import {
  addDiscrepancy,
  addQaEdits,
  addResolution,
  createQaRecord,
  uploadQaPhoto,
} from "../../apps/mobile/src/sync/operations/qa"
import { SAMPLE_FINDING } from "../support/main-job"

export const PICKED_PHOTO = {
  uri: "file:///picker/wall.png",
  fileName: "wall.png",
  mimeType: "image/png",
  byteCount: 70,
}

/** A day of field work, as a phone without signal queues it. */
export function listOfflineDayOperations(): OperationInput[] {
  const [propertyId, leadId, inspectionId, findingId, recordId, discrepancyId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ]
  const address = "9 Quarry Lane, Media, PA 19063"
  const inspection = { inspectionId, propertyId }
  const item = { recordId, itemCode: "II-14" }
  const failEdit = {
    id: randomUUID(),
    itemCode: item.itemCode,
    change: { field: "result", value: "fail" } as const,
    replacedEditId: null,
    editedAt: new Date().toISOString(),
  }
  return [
    createProperty.build({ id: propertyId, address }),
    logVisit.build({ id: randomUUID(), propertyId, outcome: "leadCreated", note: "Side door" }),
    setDoNotKnock.build({ propertyId, doNotKnock: true }),
    uploadPropertyPhoto.build({ id: randomUUID(), propertyId }, PICKED_PHOTO),
    createLead.build({
      id: leadId,
      source: "canvass",
      name: "José Muñoz",
      phone: "610 555 0175",
      propertyId,
    }),
    updateLead.build({ id: leadId, changes: { qualified: true } }),
    addLeadActivity.build({
      id: randomUUID(),
      leadId,
      kind: "note",
      body: "Joints are open ⅜ in.",
    }),
    createInspection.build(inspection),
    saveFinding.build({ ...inspection, finding: { ...SAMPLE_FINDING, id: findingId } }),
    uploadInspectionPhoto.build(
      { ...inspection, id: randomUUID(), findingId, assembly: SAMPLE_FINDING.assembly },
      PICKED_PHOTO,
    ),
    completeInspection.build({ ...inspection, reportId: randomUUID(), summary: "" }),
    createQaRecord.build({
      recordId,
      propertyId,
      address,
      projectName: "Quarry Lane chimney",
      jobType: null,
      templateVersion: 1,
    }),
    addQaEdits.build({ recordId, edits: [failEdit] }),
    addDiscrepancy.build({
      ...item,
      id: discrepancyId,
      description: "Frozen sand",
      location: "Mixer",
      correctiveAction: "Heat it",
      replacedVersion: 0,
    }),
    uploadQaPhoto.build({ ...item, id: randomUUID(), groupId: discrepancyId }, PICKED_PHOTO),
    addResolution.build({
      ...item,
      id: randomUUID(),
      discrepancyId,
      action: "Sand heated",
      resolved: true,
    }),
  ]
}
