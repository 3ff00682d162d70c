import type { z } from "zod"

import { ApiError } from "../errors/api-error"

const MAX_FIELD_ERROR_COUNT = 20

/** Removes what PostgreSQL cannot store: NUL characters and lone surrogates. */
export function cleanText(text: string): string {
  return text.replaceAll("\0", "").toWellFormed()
}

/** A `JSON.parse` reviver that applies `cleanText` to every string. */
export function reviveCleanText(_key: string, value: unknown): unknown {
  return typeof value === "string" ? cleanText(value) : value
}

/** Applies `cleanText` to the fields of a query string or form. */
export function cleanFields(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, reviveCleanText(key, value)]),
  )
}

/** Parses `input`, or refuses with `validation_failed`, naming each field and its cause. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const fieldErrors = result.error.issues
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map((issue) => ({ path: issue.path.join("."), message: issue.message }))
  const detail = fieldErrors
    .map(({ path, message }) => (path ? `${message} (${path})` : message))
    .join(". ")
  throw new ApiError("validation_failed", detail, fieldErrors)
}
