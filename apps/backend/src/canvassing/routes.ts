import { defineRoute, FIELD_ROLES } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { newVisitSchema, visitSchema } from "./schemas"
import { logVisit } from "./service"

export const canvassingRoutes = [
  defineRoute({
    method: "post",
    path: "/properties/:id/visits",
    summary: "Log a canvass visit",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: newVisitSchema,
    response: visitSchema,
    handle: (context, { params, body }) => logVisit(context, params.id, body),
  }),
]
