import { DrizzleQueryError } from "drizzle-orm"
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import pg from "pg"
import type { Logger } from "pino"

export type Database = NodePgDatabase & { $client: pg.Pool }
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0]

const MAX_CONNECTION_COUNT = 12

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: MAX_CONNECTION_COUNT })
  // Without these listeners, a database restart would end the process. The pool replaces the connection.
  pool.on("error", (error) => logger.debug({ error }, "idle database connection removed"))
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn({ error }, "database connection lost")),
  )
  return drizzle(pool, { casing: "snake_case" })
}

/** Returns true when `error` is a query that violated the constraint `constraintName`. */
export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  )
}

/** Returns the row of a statement that always returns one, such as an INSERT with RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined) throw new Error("expected 1 row, received 0")
  return row
}
