import { destination, pino } from "pino"

import { configSchema, parseConfig } from "../config"
import { createDatabase, type Database } from "../db/database"
import { migrateDatabase } from "../db/migrate"

/** Migrates the database at DATABASE_URL and runs `work` on it. Standard output stays free for results. */
export async function runWithDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = parseConfig(configSchema.pick({ DATABASE_URL: true }), process.env)
  await migrateDatabase(DATABASE_URL)
  const database = createDatabase(DATABASE_URL, pino(destination(process.stderr.fd)))
  try {
    return await work(database)
  } finally {
    await database.$client.end()
  }
}
