import { z } from "zod"

import { ApiError } from "../errors/api-error"
import { defineRoute, FIELD_ROLES } from "../http/define-route"
import { emptySchema, idParamsSchema, idSchema } from "../http/schemas"
import { getLead, lockLead } from "../leads/read-service"
import { addOptOut } from "./opt-out-service"
import { newTextSchema, retrySchema, textMessageSchema, textPageSchema } from "./schemas"
import { retryText, sendText } from "./send-service"
import { listTextPage, markThreadRead } from "./thread-service"

export const threadRoutes = [
  defineRoute({
    method: "get",
    path: "/leads/:id/texts",
    summary: "List a lead's latest texts, or those before a text",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    query: z.object({ beforeId: idSchema.optional() }),
    response: textPageSchema,
    handle: async (context, { params, query }) =>
      listTextPage(context, (await getLead(context, params.id)).id, query.beforeId),
  }),
  defineRoute({
    method: "post",
    path: "/leads/:id/texts",
    summary: "Send a text to a lead, once per id",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: newTextSchema,
    response: textMessageSchema,
    handle: (context, { params, body }) => sendText(context, params.id, body),
  }),
  defineRoute({
    method: "post",
    path: "/texts/:id/retry",
    summary: "Send a failed or unconfirmed text again",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: retrySchema,
    response: textMessageSchema,
    handle: (context, { params, body }) => retryText(context, params.id, body.attemptNumber),
  }),
  defineRoute({
    method: "post",
    path: "/leads/:id/texts/read",
    summary: "Mark a lead's thread read up to a text",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: z.object({ textId: idSchema }),
    response: z.object({ unreadTextCount: z.number() }),
    handle: async (context, { params, body }) => ({
      unreadTextCount: await markThreadRead(context, params.id, body.textId),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/leads/:id/text-opt-out",
    summary: "Record an opt-out that the lead gave in person",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: emptySchema,
    async handle(context, { params }) {
      const { phoneE164 } = await lockLead(context, params.id)
      if (phoneE164 === null) throw new ApiError("phone_missing", "This lead has no phone number.")
      await addOptOut(context, phoneE164, "member")
      return {}
    },
  }),
]
