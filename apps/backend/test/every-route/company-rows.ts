import pg from "pg"

import type { TestServer } from "../server"

async function listCompanyTables(server: TestServer, columnName: string) {
  const { rows } = await server.dependencies.database.$client.query<{ table_name: string }>(
    `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'
     intersect select table_name from information_schema.columns where table_schema = 'public' and column_name = $1 order by 1`,
    [columnName],
  )
  return rows.map((row) => row.table_name)
}

/** The ids of the company's rows, by table name. */
export async function listIdsByTable(server: TestServer, companyId: string) {
  const idsByTable = new Map<string, string[]>()
  for (const table of await listCompanyTables(server, "id")) {
    const { rows } = await server.dependencies.database.$client.query<{ id: string }>(
      `select id::text from ${pg.escapeIdentifier(table)} where company_id = $1 limit 10`,
      [companyId],
    )
    if (rows.length > 0)
      idsByTable.set(
        table,
        rows.map((row) => row.id),
      )
  }
  return idsByTable
}

/** A hash of all the company's rows, by table name. */
export async function hashCompanyRows(server: TestServer, companyId: string) {
  const hashByTable: Record<string, string> = {}
  for (const table of await listCompanyTables(server, "company_id")) {
    const { rows } = await server.dependencies.database.$client.query(
      `select md5(string_agg(t::text, '' order by t::text)) as hash from ${pg.escapeIdentifier(table)} t where company_id = $1`,
      [companyId],
    )
    hashByTable[table] = rows[0].hash
  }
  return hashByTable
}

/** The tables whose rows hold `id` anywhere. */
export async function listTablesThatMention(server: TestServer, companyId: string, ids: string[]) {
  const tables: string[] = []
  for (const table of await listCompanyTables(server, "company_id")) {
    const { rowCount } = await server.dependencies.database.$client.query(
      `select from ${pg.escapeIdentifier(table)} t where company_id = $1 and t::text ~ $2`,
      [companyId, ids.join("|")],
    )
    if (rowCount) tables.push(table)
  }
  return tables
}
