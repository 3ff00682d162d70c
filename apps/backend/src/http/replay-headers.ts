import type { Request } from "express"
import { z } from "zod"

import { ApiError } from "../errors/api-error"
import { parseInput } from "./parse-input"

const deviceTimeSchema = z.iso.datetime({ offset: true })

export const replayHeadersSchema = z.object({
  "idempotency-key": z
    .string()
    .min(1)
    .max(200)
    .optional()
    .describe("A repeated request with this key returns the first result."),
  "x-author-id": z
    .string()
    .optional()
    .describe("The user who made the change. Another user's token is refused."),
  "x-sent-at": deviceTimeSchema.optional().describe("The device's time when it sent this request."),
  "x-edited-at": deviceTimeSchema
    .optional()
    .describe("The device's time when the user made the change."),
})

/** Converts the edit time to the server's clock. Only the device's elapsed time is trusted, not its clock. */
export function correctEditTime(
  editedAt: string | undefined,
  sentAt: string | undefined,
  serverTimeMs: number,
): string {
  const elapsedMs = editedAt && sentAt ? Date.parse(sentAt) - Date.parse(editedAt) : 0
  return new Date(serverTimeMs - Math.min(Math.max(elapsedMs, 0), serverTimeMs)).toISOString()
}

export function readReplayHeaders(
  request: Request,
  userId: string,
): { idempotencyKey: string | undefined; occurredAt: string } {
  const headers = parseInput(replayHeadersSchema, request.headers)
  const authorId = headers["x-author-id"]
  if (authorId !== undefined && authorId !== userId) throw new ApiError("author_mismatch")
  return {
    idempotencyKey: headers["idempotency-key"],
    occurredAt: correctEditTime(headers["x-edited-at"], headers["x-sent-at"], Date.now()),
  }
}
