import { z } from "zod"

import type { HttpResponse } from "../services/sync-types"
import { ApiError, createNetworkError } from "./errors"

const problemSchema = z.object({
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
})

function parseJsonBody({ status, headers, body }: HttpResponse): unknown {
  if (!headers.get("Content-Type")?.includes("json")) {
    throw createNetworkError(`Response with status ${status} is not JSON`)
  }
  try {
    return JSON.parse(body)
  } catch (error) {
    throw createNetworkError(error)
  }
}

function createProblemError(response: HttpResponse): ApiError {
  const problem = problemSchema.safeParse(parseJsonBody(response))
  if (!problem.success) return createNetworkError(problem.error)
  const { code, detail, errors } = problem.data
  return new ApiError(detail, {
    kind: "problem",
    status: response.status,
    code,
    fieldErrors: errors,
  })
}

/**
 * Throws unless `response` is a success from the API. A captive portal or a proxy can answer
 * with any status, so a response that is not the API's counts as a network error.
 */
export function assertSuccess(response: HttpResponse, idempotencyKey: string | undefined): void {
  const { status, headers } = response
  const contentType = headers.get("Content-Type") ?? ""

  // A proxy's size limit is the one refusal from outside the API that a retry cannot outlast.
  if (status === 413 && !contentType.includes("json")) {
    throw new ApiError("This is too large for the server to accept.", { kind: "problem", status })
  }
  if (status >= 300) throw createProblemError(response)
  if (!contentType.includes("json")) throw createNetworkError(`Content-Type is "${contentType}"`)
  if (idempotencyKey !== undefined && headers.get("Idempotency-Key") !== idempotencyKey) {
    throw createNetworkError(`Response does not echo Idempotency-Key ${idempotencyKey}`)
  }
}
