import { DrizzleQueryError } from "drizzle-orm"
import { type Logger, pino } from "pino"

/** Keeps an error's name, message and stack. Its other properties can hold users' data or secrets. */
export function serializeError(error: unknown): Record<string, unknown> {
  // The message of a DrizzleQueryError lists the query's parameters.
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query }
  if (error instanceof Error)
    return { type: error.name, message: error.message, stack: error.stack }
  return { message: String(error) }
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } })
}
