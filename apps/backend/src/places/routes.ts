import { defineRoute, FIELD_ROLES } from "../http/define-route"
import { placeListSchema, placeQuerySchema } from "./schemas"
import { searchPlaces } from "./search-service"

export const placeRoutes = [
  defineRoute({
    method: "get",
    path: "/places",
    summary: "Suggest addresses for text that is being typed",
    roles: FIELD_ROLES,
    query: placeQuerySchema,
    response: placeListSchema,
    handle: async (context, { query }) => ({ items: await searchPlaces(context, query.q) }),
  }),
]
