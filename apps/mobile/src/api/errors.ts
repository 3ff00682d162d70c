export type FieldError = { path: string; message: string }

type ApiErrorOptions = {
  kind: "problem" | "network" | "timeout"
  status?: number
  code?: string
  fieldErrors?: FieldError[]
  cause?: unknown
}

/** An error whose `message` is written for users. */
export class UserFacingError extends Error {}

/** A refusal by the server (`problem`), or the lack of a usable response. */
export class ApiError extends UserFacingError {
  readonly kind: ApiErrorOptions["kind"]
  readonly status: number | undefined
  readonly code: string | undefined
  readonly fieldErrors: FieldError[]

  constructor(message: string, { kind, status, code, fieldErrors = [], cause }: ApiErrorOptions) {
    super(message, { cause })
    this.kind = kind
    this.status = status
    this.code = code
    this.fieldErrors = fieldErrors
  }
}

export function createNetworkError(cause?: unknown): ApiError {
  const message = "Can't reach the server. Check your connection and try again."
  return new ApiError(message, { kind: "network", cause })
}

export function createTimeoutError(): ApiError {
  const message = "The server took too long to answer. Check your connection and try again."
  return new ApiError(message, { kind: "timeout" })
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== "problem"
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code
}

const RETRYABLE_STATUSES = [401, 408, 429]
// These describe the session, not the request, which succeeds once its author is signed in again.
const RETRYABLE_CODES = ["no_company", "author_mismatch"]

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === undefined) return false
  return (
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status) &&
    !RETRYABLE_CODES.includes(error.code ?? "")
  )
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : "Something went wrong. Try again."
}
