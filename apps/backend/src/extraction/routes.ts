import { defineRoute, defineStreamingRoute, FIELD_ROLES } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { activitySchema } from "../leads/schemas"
import { extractionRequestSchema, extractionSchema, newConversationSchema } from "./schemas"
import { addConversation, getCompanyIdentity } from "./service"

export const extractionRoutes = [
  defineStreamingRoute({
    method: "post",
    path: "/extract",
    summary: "Read a lead's details from a pasted conversation, and save nothing",
    roles: FIELD_ROLES,
    body: extractionRequestSchema,
    response: extractionSchema,
    async handle({ user, runRead }, { body, dependencies }) {
      const company = await runRead(getCompanyIdentity)
      return dependencies.extractor.extractLead({ ...body, companyId: user.companyId, company })
    },
  }),
  defineRoute({
    method: "post",
    path: "/leads/:id/conversations",
    summary: "Keep a pasted conversation in a lead's history",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: newConversationSchema,
    response: activitySchema,
    handle: (context, { params, body }) => addConversation(context, params.id, body),
  }),
]
