import pg from "pg"

import { connectClient } from "../src/db/migrate"

export const DEFAULT_DATABASE_URL = "postgres://postgres@localhost:5432/wythe_dev"

/** Returns the URL of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl)
  url.pathname = databaseName
  return url.href
}

async function runOnServer(
  databaseUrl: string,
  work: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, "postgres"))
  try {
    await work(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))
  } finally {
    await client.end()
  }
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = "template1",
): Promise<void> {
  return runOnServer(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [
      databaseName,
    ])
    if (rowCount === 0)
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
      )
  })
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, (client, databaseName) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`),
  )
}
