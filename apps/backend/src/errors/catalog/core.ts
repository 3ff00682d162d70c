export const coreErrors = {
  malformed_request: { status: 400, message: "The request could not be read. Try again." },
  unauthenticated: { status: 401, message: "Your session has ended. Sign in again." },
  no_company: { status: 403, message: "Ask your admin for an invite" },
  forbidden: { status: 403, message: "Your role does not allow this. Ask your admin." },
  author_mismatch: {
    status: 403,
    message: "Another user made this change. They must sign in to send it.",
  },
  not_found: { status: 404, message: "This record does not exist, or it was deleted." },
  cursor_unknown: { status: 410, message: "The saved copy is out of date. Sync from the start." },
  body_too_large: { status: 413, message: "The request is larger than the 1 MB limit." },
  validation_failed: { status: 422, message: "Some fields are not valid." },
  idempotency_key_reused: {
    status: 422,
    message: "This Idempotency-Key was already used for a different request.",
  },
  rate_limited: { status: 429, message: "Too many attempts. Wait a few minutes and try again." },
  internal_error: { status: 500, message: "Something went wrong on the server. Try again." },
} as const
