import { findingFieldsSchema } from "@wythe/domain/inspections"

import { defineRoute, FIELD_ROLES } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { reportSchema } from "../reports/schemas"
import { getInspectionDetail } from "./read-service"
import {
  completionSchema,
  findingParamsSchema,
  findingSchema,
  inspectionDetailSchema,
  newInspectionSchema,
} from "./schemas"
import {
  completeInspection,
  createInspection,
  deleteFinding,
  deleteInspection,
  saveFinding,
} from "./write-service"

export const inspectionRoutes = [
  defineRoute({
    method: "post",
    path: "/inspections",
    summary: "Start a draft inspection",
    roles: FIELD_ROLES,
    body: newInspectionSchema,
    response: inspectionDetailSchema,
    handle: (context, { body }) => createInspection(context, body),
  }),
  defineRoute({
    method: "get",
    path: "/inspections/:id",
    summary: "Get an inspection with its findings and photos",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: inspectionDetailSchema,
    handle: (context, { params }) => getInspectionDetail(context, params.id),
  }),
  defineRoute({
    method: "delete",
    path: "/inspections/:id",
    summary: "Delete a draft with its photos",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: idParamsSchema,
    handle: (context, { params }) => deleteInspection(context, params.id),
  }),
  defineRoute({
    method: "put",
    path: "/inspections/:id/findings/:findingId",
    summary: "Create or replace a draft's finding",
    roles: FIELD_ROLES,
    params: findingParamsSchema,
    body: findingFieldsSchema,
    response: findingSchema,
    handle: (context, { params, body }) => saveFinding(context, params.id, params.findingId, body),
  }),
  defineRoute({
    method: "delete",
    path: "/inspections/:id/findings/:findingId",
    summary: "Delete a draft's finding with its photos",
    roles: FIELD_ROLES,
    params: findingParamsSchema,
    response: idParamsSchema,
    handle: (context, { params }) => deleteFinding(context, params.id, params.findingId),
  }),
  defineRoute({
    method: "post",
    path: "/inspections/:id/complete",
    summary: "Lock an inspection and generate its report",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: completionSchema,
    response: reportSchema,
    handle: (context, { params, body }) => completeInspection(context, params.id, body),
  }),
]
