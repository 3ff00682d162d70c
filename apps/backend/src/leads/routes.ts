import { ADMIN_ROLES, defineRoute, FIELD_ROLES } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { addActivity } from "./activity-service"
import { createLead } from "./create-service"
import { deleteLead } from "./delete-service"
import { getLeadDetail, leadDetailSchema } from "./detail"
import { getLead, listLeadPage } from "./read-service"
import {
  activitySchema,
  leadChangesSchema,
  leadPageQuerySchema,
  leadPageSchema,
  leadSummarySchema,
  newActivitySchema,
  newLeadSchema,
} from "./schemas"
import { updateLead } from "./update-service"

export const leadRoutes = [
  defineRoute({
    method: "get",
    path: "/leads",
    summary: "List leads, newest first",
    roles: FIELD_ROLES,
    query: leadPageQuerySchema,
    response: leadPageSchema,
    handle: (context, { query }) => listLeadPage(context, query),
  }),
  defineRoute({
    method: "post",
    path: "/leads",
    summary: "Create a lead, or match the one with its phone",
    roles: FIELD_ROLES,
    body: newLeadSchema,
    response: leadSummarySchema,
    handle: (context, { body }) => createLead(context, body),
  }),
  defineRoute({
    method: "get",
    path: "/leads/:id",
    summary: "Get a lead with its history",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: leadDetailSchema,
    handle: (context, { params }) => getLeadDetail(context, params.id),
  }),
  defineRoute({
    method: "patch",
    path: "/leads/:id",
    summary: "Change some fields of a lead",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: leadChangesSchema,
    response: leadSummarySchema,
    handle: (context, { params, body }) => updateLead(context, params.id, body),
  }),
  defineRoute({
    method: "delete",
    path: "/leads/:id",
    summary: "Delete a lead with its history and files",
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: idParamsSchema,
    handle: (context, { params }) => deleteLead(context, params.id),
  }),
  defineRoute({
    method: "post",
    path: "/leads/:id/activities",
    summary: "Add a note or log a call",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: newActivitySchema,
    response: activitySchema,
    async handle(context, { params, body }) {
      const lead = await getLead(context, params.id)
      return addActivity(context, lead.id, body)
    },
  }),
]
