import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { Logger, runMigrations } from "graphile-worker"
import pg from "pg"

import { OperatorError } from "../config"
import { resolveResourcePath } from "../resource-path"

// The tenant role may use exactly the tables that a policy confines to one company.
const GRANT_TENANT_ACCESS = `
  do $$ declare table_name text; begin
    for table_name in select distinct tablename from pg_policies where schemaname = 'public' loop
      execute format('grant select, insert, update, delete on public.%I to wythe_tenant', table_name);
    end loop;
  end $$`

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    return client
  } catch (error) {
    const cause = error instanceof Error && error.message ? error.message : "connection refused"
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause}). Start PostgreSQL, or correct DATABASE_URL.`,
    )
  }
}

/** Applies pending migrations. Instances that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl)
  try {
    await client.query("select pg_advisory_lock(hashtext('wythe_migrations'))")
    await runMigrations({
      connectionString: databaseUrl,
      logger: new Logger(() => () => undefined),
    })
    await migrate(drizzle(client), { migrationsFolder: resolveResourcePath("migrations") })
    await client.query(GRANT_TENANT_ACCESS)
  } finally {
    await client.end()
  }
}
