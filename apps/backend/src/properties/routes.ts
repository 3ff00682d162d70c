import { defineRoute, FIELD_ROLES } from "../http/define-route"
import { idParamsSchema } from "../http/schemas"
import { getPropertyDetail, propertyDetailSchema } from "./detail"
import { newPropertySchema, propertyChangesSchema, propertySummarySchema } from "./schemas"
import { createProperty, updateProperty } from "./service"

export const propertyRoutes = [
  defineRoute({
    method: "post",
    path: "/properties",
    summary: "Create a property, or match the one with its address",
    roles: FIELD_ROLES,
    body: newPropertySchema,
    response: propertySummarySchema,
    handle: (context, { body }) => createProperty(context, body),
  }),
  defineRoute({
    method: "get",
    path: "/properties/:id",
    summary: "Get a property with its history",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    response: propertyDetailSchema,
    handle: (context, { params }) => getPropertyDetail(context, params.id),
  }),
  defineRoute({
    method: "patch",
    path: "/properties/:id",
    summary: "Change a property",
    roles: FIELD_ROLES,
    params: idParamsSchema,
    body: propertyChangesSchema,
    response: propertySummarySchema,
    handle: (context, { params, body }) => updateProperty(context, params.id, body),
  }),
]
