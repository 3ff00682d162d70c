import { promisify } from "node:util"

import type { Role } from "@wythe/domain/accounts"
import express, { type Request, type RequestHandler, type Response } from "express"
import type { z } from "zod"

import type { Dependencies } from "../dependencies"
import { ApiError } from "../errors/api-error"
import { cleanFields, parseInput, reviveCleanText } from "./parse-input"
import { emptySchema } from "./schemas"

type Empty = typeof emptySchema

/** What a route declares. The same schemas validate requests and generate openapi.json. */
export type RouteContract<
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> = {
  method: "get" | "post" | "put" | "patch" | "delete"
  /** An Express path below /api. */
  path: string
  summary: string
  params?: Params
  query?: Query
  body?: Body
  /** For a body that is not JSON: its media type, and the middleware that reads it once access is checked. */
  form?: {
    mediaType: "multipart/form-data" | "application/x-www-form-urlencoded"
    createParser: (dependencies: Dependencies) => RequestHandler
    /** The fields that hold files, which `body` does not list. */
    fileFields?: string[]
  }
  /** The JSON response. With `responseMediaType`, the handler sends the response itself: pass `z.void()`. */
  response: Result
  responseMediaType?: string
}

export type RouteAccess = "public" | "account" | readonly Role[]

export type Route = RouteContract & {
  roles: RouteAccess
  serve: (request: Request, response: Response, dependencies: Dependencies) => Promise<unknown>
}

export type RouteInput<
  Params extends z.ZodObject = Empty,
  Query extends z.ZodObject = Empty,
  Body extends z.ZodType = Empty,
> = {
  params: z.output<Params>
  query: z.output<Query>
  body: z.output<Body>
  request: Request
  response: Response
  dependencies: Dependencies
}

const parseJsonBody = express.json({ limit: "1mb", reviver: reviveCleanText })

/** Reads the request's body, and validates it with the path and query against `contract`. */
export async function readRouteInput<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
>(
  contract: RouteContract<Params, Query, Body>,
  request: Request,
  response: Response,
  dependencies: Dependencies,
): Promise<RouteInput<Params, Query, Body>> {
  const params = (contract.params ?? emptySchema).safeParse(cleanFields(request.params))
  if (!params.success) throw new ApiError("not_found")
  const query = parseInput(contract.query ?? emptySchema, cleanFields(request.query))

  const parseBody = contract.form?.createParser(dependencies) ?? parseJsonBody
  await promisify(parseBody)(request, response)
  // A parser skips a body of another media type, and one whose client has already disconnected.
  // Reading either as an empty object would use up the request's Idempotency-Key on no change.
  if (contract.body && request.body === undefined && request.get("content-length") !== "0") {
    const mediaType = contract.form?.mediaType ?? "application/json"
    throw new ApiError("malformed_request", `The request needs a body of type ${mediaType}.`)
  }
  const rawBody = contract.form ? cleanFields(request.body ?? {}) : (request.body ?? {})
  const body = parseInput(contract.body ?? emptySchema, rawBody)

  // An omitted schema leaves its type parameter at the default, which is the type of emptySchema.
  return { params: params.data, query, body, request, response, dependencies } as RouteInput<
    Params,
    Query,
    Body
  >
}
