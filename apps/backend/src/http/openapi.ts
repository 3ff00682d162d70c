import { z } from "zod"
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from "zod-openapi"

import { replayHeadersSchema } from "./replay-headers"
import type { Route } from "./route"
import { problemSchema } from "./schemas"

function describeRequestBody({ body, form }: Route): ZodOpenApiOperationObject["requestBody"] {
  if (!form) return body && { required: true, content: { "application/json": { schema: body } } }
  const fileShape = Object.fromEntries(
    (form.fileFields ?? []).map((name) => [name, z.string().meta({ format: "binary" })]),
  )
  const schema = z.object({ ...(body instanceof z.ZodObject && body.shape), ...fileShape })
  return { required: true, content: { [form.mediaType]: { schema } } }
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const isMemberWrite = typeof route.roles !== "string" && route.method !== "get"
  const successContent = route.responseMediaType
    ? { [route.responseMediaType]: {} }
    : { "application/json": { schema: route.response } }
  return {
    summary: route.summary,
    "x-roles": route.roles,
    security: route.roles === "public" ? [] : [{ bearer: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(isMemberWrite && { header: replayHeadersSchema }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      200: { description: "Success", content: successContent },
      default: {
        description: "Refusal or failure",
        content: { "application/problem+json": { schema: problemSchema } },
      },
    },
  }
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {}
  for (const route of routes) {
    const path = `/api${route.path.replace(/:(\w+)/g, "{$1}")}`
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) }
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Wythe API", version: "1.0.0" },
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  })
}
