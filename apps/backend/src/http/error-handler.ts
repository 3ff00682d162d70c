import { STATUS_CODES } from "node:http"

import type { ErrorRequestHandler } from "express"
import type { Logger } from "pino"

import { ApiError } from "../errors/api-error"

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  // Express and its body parsers mark a bad request with a 4xx `status`.
  if (error instanceof Error && "status" in error && typeof error.status === "number") {
    if (error.status === 404) return new ApiError("not_found")
    if (error.status === 413) return new ApiError("body_too_large")
    if (error.status < 500)
      return new ApiError("malformed_request", `The request could not be read: ${error.message}`)
  }
  return new ApiError("internal_error")
}

/** Answers every error as RFC 9457 problem details. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, fieldErrors } = convertToApiError(error)
    if (status >= 500) logger.error({ error, requestId: request.id }, "request failed")
    if (response.headersSent) {
      response.destroy()
      return
    }
    response
      .status(status)
      .type("application/problem+json")
      .json({ status, code, title: STATUS_CODES[status], detail: message, errors: fieldErrors })
  }
}
