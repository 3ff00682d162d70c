import { scanFindingFieldsSchema, scanSectionFieldsSchema } from "@wythe/domain/scans"

import { defineRoute, FIELD_ROLES } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { completionSchema, findingParamsSchema } from "../inspections/schemas"
import { reportSchema } from "../reports/schemas"
import { createScan, deleteScan, deleteSection, movePhoto, saveSection } from "./draft-service"
import { getScanDetail } from "./read-service"
import { finishScan, saveScanFinding } from "./review-service"
import {
  newScanSchema,
  photoMoveSchema,
  photoParamsSchema,
  scanDetailSchema,
  scanFindingSchema,
  scanSectionSchema,
  sectionParamsSchema,
} from "./schemas"
import { submitScan } from "./submit-service"

export const scanRoutes = [
  defineRoute({
    method: "post",
    path: "/scans",
    summary: "Start a draft scan",
    roles: FIELD_ROLES,
    body: newScanSchema,
    response: scanDetailSchema,
    handle: (context, { body }) => createScan(context, body),
  }),
  defineRoute({
    method: "get",
    path: "/scans/:id",
    summary: "Get a scan with its sections, photos and findings",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: scanDetailSchema,
    handle: (context, { params }) => getScanDetail(context, params.id),
  }),
  defineRoute({
    method: "delete",
    path: "/scans/:id",
    summary: "Delete a scan that has no report, with its photos",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: idParamsSchema,
    handle: (context, { params }) => deleteScan(context, params.id),
  }),
  defineRoute({
    method: "put",
    path: "/scans/:id/sections/:sectionId",
    summary:
      "Create or rename a section. Upload its photos as attachments whose groupId is sectionId",
    roles: FIELD_ROLES,
    params: sectionParamsSchema,
    body: scanSectionFieldsSchema,
    response: scanSectionSchema,
    handle: (context, { params, body }) =>
      saveSection(context, params.id, { ...body, id: params.sectionId }),
  }),
  defineRoute({
    method: "delete",
    path: "/scans/:id/sections/:sectionId",
    summary: "Delete a section with its photos",
    roles: FIELD_ROLES,
    params: sectionParamsSchema,
    response: idParamsSchema,
    handle: (context, { params }) => deleteSection(context, params.id, params.sectionId),
  }),
  defineRoute({
    method: "patch",
    path: "/scans/:id/photos/:attachmentId",
    summary: "Move a photo to another section",
    roles: FIELD_ROLES,
    params: photoParamsSchema,
    body: photoMoveSchema,
    response: idParamsSchema,
    handle: (context, { params, body }) =>
      movePhoto(context, params.id, params.attachmentId, body.sectionId),
  }),
  defineRoute({
    method: "post",
    path: "/scans/:id/submit",
    summary: "Start the analysis of a draft, or retry a failed one",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: scanDetailSchema,
    handle: (context, { params }) => submitScan(context, params.id),
  }),
  defineRoute({
    method: "put",
    path: "/scans/:id/findings/:findingId",
    summary: "Add, confirm, edit or dismiss a finding",
    roles: FIELD_ROLES,
    params: findingParamsSchema,
    body: scanFindingFieldsSchema,
    response: scanFindingSchema,
    handle: (context, { params, body }) =>
      saveScanFinding(context, params.id, params.findingId, body),
  }),
  defineRoute({
    method: "post",
    path: "/scans/:id/finish",
    summary: "Lock a scan and generate the report of its confirmed findings",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: completionSchema,
    response: reportSchema,
    handle: (context, { params, body }) => finishScan(context, params.id, body),
  }),
]
