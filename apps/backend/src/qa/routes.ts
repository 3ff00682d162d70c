import { CURRENT_QA_TEMPLATE } from "@wythe/domain/qa"
import { z } from "zod"

import { ALL_ROLES, defineRoute, FIELD_ROLES } from "../http/define-route"
import type { Route } from "../http/route"
import { idParamsSchema, idSchema } from "../http/schemas"
import { approvalRoutes } from "./approval-routes"
import { addResolution, saveDiscrepancy } from "./exhibit-service"
import { pdfRoutes } from "./pdf-routes"
import { getQaRecord, getQaRecordDetail, listEdits, listResponseRows } from "./read-service"
import { createQaRecord, deleteQaRecord, renameQaRecord } from "./record-service"
import { addEdits } from "./response-service"
import {
  discrepancyInputSchema,
  newQaEditsSchema,
  newQaRecordSchema,
  newResolutionSchema,
  qaRecordChangesSchema,
  qaRecordDetailSchema,
  qaRecordSummarySchema,
  qaResponseSchema,
  qaTemplateSchema,
} from "./schemas"

export const qaRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/qa-template",
    summary: "Get the current version of the checklist",
    roles: ALL_ROLES,
    response: qaTemplateSchema,
    handle: async () => CURRENT_QA_TEMPLATE,
  }),
  defineRoute({
    method: "post",
    path: "/qa-records",
    summary: "Create a QA record, with the sections outside its job type marked N/A",
    roles: FIELD_ROLES,
    body: newQaRecordSchema,
    response: qaRecordSummarySchema,
    handle: (context, { body }) => createQaRecord(context, body),
  }),
  defineRoute({
    method: "get",
    path: "/qa-records/:id",
    summary: "Get a QA record with its edits, exhibits, approvals and history",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: qaRecordDetailSchema,
    handle: (context, { params }) => getQaRecordDetail(context, params.id),
  }),
  defineRoute({
    method: "patch",
    path: "/qa-records/:id",
    summary: "Rename an open QA record",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: qaRecordChangesSchema,
    response: qaRecordSummarySchema,
    handle: (context, { params, body }) => renameQaRecord(context, params.id, body.projectName),
  }),
  defineRoute({
    method: "delete",
    path: "/qa-records/:id",
    summary: "Delete a QA record that has no Exhibit A entry and no approval",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: z.object({ id: z.string() }),
    handle: (context, { params }) => deleteQaRecord(context, params.id),
  }),
  defineRoute({
    method: "get",
    path: "/qa-records/:id/responses",
    summary: "List the current responses, in checklist order",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: z.object({ items: z.array(qaResponseSchema) }),
    async handle(context, { params }) {
      const record = await getQaRecord(context, params.id)
      return { items: listResponseRows({ ...record, edits: await listEdits(context, record.id) }) }
    },
  }),
  defineRoute({
    method: "post",
    path: "/qa-records/:id/responses",
    summary: "Add edits to the responses. The latest edit of each item's field wins",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: newQaEditsSchema,
    response: qaRecordSummarySchema,
    handle: (context, { params, body, request }) =>
      addEdits(context, params.id, body.edits, request.get("x-sent-at")),
  }),
  defineRoute({
    method: "put",
    path: "/qa-records/:id/discrepancies/:discrepancyId",
    summary: "Create or edit an Exhibit A entry",
    roles: FIELD_ROLES,
    params: idParamsSchema.extend({ discrepancyId: idSchema }),
    body: discrepancyInputSchema,
    response: qaRecordSummarySchema,
    handle: (context, { params, body }) =>
      saveDiscrepancy(context, params.id, params.discrepancyId, body),
  }),
  defineRoute({
    method: "post",
    path: "/qa-records/:id/resolutions",
    summary: "Add an Exhibit B entry",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: newResolutionSchema,
    response: qaRecordSummarySchema,
    handle: (context, { params, body }) => addResolution(context, params.id, body),
  }),
  ...approvalRoutes,
  ...pdfRoutes,
]
