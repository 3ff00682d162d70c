import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"

import fc from "fast-check"

import { resolveResourcePath } from "../../src/resource-path"
import type { createClient } from "../client"
import { createArbitrary, type GeneratorOptions, type JsonSchema } from "./arbitraries"

type OpenApiOperation = {
  "x-roles"?: "public" | "account" | string[]
  parameters?: { in: string; name: string; required?: boolean; schema: JsonSchema }[]
  requestBody?: { content: Record<string, { schema: JsonSchema }> }
}

export type Operation = OpenApiOperation & { method: string; path: string; title: string }

export type GeneratedRequest = {
  params: Record<string, unknown>
  query: Record<string, unknown>
  body: unknown
}

const document: {
  paths: Record<string, Record<string, OpenApiOperation>>
  components: { schemas: Record<string, JsonSchema> }
} = JSON.parse(readFileSync(resolveResourcePath("openapi.json"), "utf8"))

export const operations: Operation[] = Object.entries(document.paths).flatMap(
  ([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path: path.replace("/api", ""),
      title: `${method.toUpperCase()} ${path}`,
    })),
)

function getParameterSchema(operation: Operation, location: string): JsonSchema {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === location)
  return {
    type: "object",
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  }
}

type RequestOptions = {
  isHostile: boolean
  getPathId: GeneratorOptions["getIdArbitrary"]
  getBodyId: GeneratorOptions["getIdArbitrary"]
}

export function generateRequests(
  operation: Operation,
  requestCount: number,
  { isHostile, getPathId, getBodyId }: RequestOptions,
) {
  const { schemas } = document.components
  const [bodyContent] = Object.values(operation.requestBody?.content ?? {})
  const arbitrary = fc.record({
    params: createArbitrary(getParameterSchema(operation, "path"), "", {
      schemas,
      isHostile,
      getIdArbitrary: getPathId,
    }),
    query: createArbitrary(getParameterSchema(operation, "query"), "", {
      schemas,
      isHostile,
      getIdArbitrary: getBodyId,
    }),
    body: bodyContent
      ? createArbitrary(bodyContent.schema, "", { schemas, isHostile, getIdArbitrary: getBodyId })
      : fc.constant(undefined),
  })
  return fc.sample(arbitrary, { seed: 1, numRuns: requestCount }) as GeneratedRequest[]
}

function formatField(value: unknown) {
  return (typeof value === "string" ? value : JSON.stringify(value ?? null)).toWellFormed()
}

function listFields(fields: unknown): [string, string][] {
  return Object.entries(fields ?? {}).map(([name, value]) => [name, formatField(value)])
}

const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==",
  "base64",
)

function encodeBody(operation: Operation, body: unknown) {
  const content = operation.requestBody?.content ?? {}
  if (content["application/x-www-form-urlencoded"]) return new URLSearchParams(listFields(body))
  const multipartFields = content["multipart/form-data"]?.schema.properties
  if (!multipartFields) return body
  const form = new FormData()
  for (const [name, value] of listFields(body)) {
    if (multipartFields[name]?.format === "binary")
      form.append(name, new Blob([ONE_PIXEL_PNG]), `${value.slice(0, 300)}.png`)
    else form.append(name, value)
  }
  return form
}

// Node closes the connection of a request whose URL passes 16 KB, before any route sees it.
const MAX_URL_FIELD_LENGTH = 1000

export function sendGeneratedRequest(
  client: ReturnType<typeof createClient>,
  operation: Operation,
  { params, query, body }: GeneratedRequest,
) {
  const shortenField = (value: string) => value.slice(0, MAX_URL_FIELD_LENGTH).toWellFormed()
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(shortenField(formatField(params?.[name]))),
  )
  const search = new URLSearchParams(
    listFields(query).map(([name, value]) => [name, shortenField(value)]),
  )
  return client.sendRequest(
    operation.method,
    `${path}?${search.toString()}`,
    encodeBody(operation, body),
  )
}

/** Fields whose id the client makes up for a new row. */
export const NEW_ID_FIELD_PATTERN = /^(id|reportId|groupId)$/

export const newIdArbitrary = fc.uuid({ version: 4 }).map(() => randomUUID())

/** The ids of the table that the path segment before `{parameterName}` names, or all ids when none does. */
export function listPathIds(
  operation: Operation,
  parameterName: string,
  idsByTable: Map<string, string[]>,
) {
  const segments = operation.path.split("/")
  const collection =
    segments[segments.indexOf(`{${parameterName}}`) - 1]
      ?.replaceAll("-", "_")
      .replace("members", "users") ?? ""
  const table = idsByTable.has(collection)
    ? collection
    : [...idsByTable.keys()].find((name) => name.endsWith(collection))
  return idsByTable.get(table ?? "") ?? [...idsByTable.values()].flat()
}

/** The ids of the table that `fieldName` names, such as `properties` for `propertyId`, or one id of each table. */
export function listBodyIds(fieldName: string, idsByTable: Map<string, string[]>) {
  const stem = fieldName
    .replace(/Ids?$/, "")
    .replace(/^(assignedTo|reviewer)$/, "user")
    .replace(/^photo$/, "attachment")
    .slice(0, -1)
  const table = [...idsByTable.keys()].find((name) => name.startsWith(stem))
  return idsByTable.get(table ?? "") ?? [...idsByTable.values()].flatMap((ids) => ids.slice(0, 1))
}
