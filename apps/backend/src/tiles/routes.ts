import { defineRoute, FIELD_ROLES } from "../http/define-route"
import { mapSourcesSchema, tileParamsSchema, tileSchema } from "./schemas"
import { findTile, getMapSources } from "./service"

export const tileRoutes = [
  defineRoute({
    method: "get",
    path: "/map-sources",
    summary: "List the areas that have street tiles, and the credits of imported addresses",
    roles: FIELD_ROLES,
    response: mapSourcesSchema,
    handle: getMapSources,
  }),
  defineRoute({
    method: "get",
    path: "/tiles/:z/:x/:y",
    summary: "Get a street tile, as the text that the app hands to its map page",
    roles: FIELD_ROLES,
    params: tileParamsSchema,
    response: tileSchema,
    handle: async (context, { params }) => ({
      data: (await findTile(context, params))?.toString("base64") ?? null,
    }),
  }),
]
