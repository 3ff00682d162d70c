import { randomBytes } from "node:crypto"

import pg from "pg"

const POSTGRES_URL = process.env.DATABASE_URL ?? "postgres://postgres@localhost:5432/postgres"

function createDatabaseUrl(databaseName: string) {
  const url = new URL(POSTGRES_URL)
  url.pathname = databaseName
  return url.href
}

async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

export async function createTestDatabase() {
  const name = `wythe_system_${randomBytes(4).toString("hex")}`
  const url = createDatabaseUrl(name)
  const runOnServer = (text: string) => runQuery(createDatabaseUrl("postgres"), text)
  await runOnServer(`create database ${name}`)
  return {
    url,
    query: (text: string, values?: unknown[]) => runQuery(url, text, values),
    countRows: async (table: string): Promise<number> =>
      (await runQuery(url, `select count(*)::int from ${table}`))[0].count,
    /** What a restart does to clients, without disturbing other databases of the PostgreSQL server. */
    async disconnect() {
      await runOnServer(`alter database ${name} allow_connections false`)
      await runOnServer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      )
    },
    reconnect: () => runOnServer(`alter database ${name} allow_connections true`),
    drop: () => runOnServer(`drop database ${name} with (force)`),
  }
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>
