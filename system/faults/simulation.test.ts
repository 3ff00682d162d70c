import { afterAll, beforeAll, expect, test } from "vitest"

import { createApi, signInAsAdmin } from "../support/admin"
import {
  createServerProcess,
  type ServerProcess,
  SOURCE_INSTALLATION,
} from "../support/server-process"
import { createTestDatabase, type TestDatabase } from "../support/test-database"
import { waitUntil } from "../support/wait-until"
import { runSimulation } from "./simulation"

const SEED = Number(process.env.SIMULATION_SEED ?? 1)
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 600)

let database: TestDatabase
let server: ServerProcess
let result: Awaited<ReturnType<typeof runSimulation>>

beforeAll(async () => {
  database = await createTestDatabase()
  server = await createServerProcess(SOURCE_INSTALLATION, { DATABASE_URL: database.url })
  await server.start()
  result = await runSimulation({ server, database, seed: SEED, operationCount: OPERATION_COUNT })
  console.log({
    operationCount: OPERATION_COUNT,
    rejectedCount: result.rejectionMessages.length,
    ...result.faultCounts,
  })
}, 3_600_000)

afterAll(async () => {
  for (const device of result?.devices ?? []) device.engine.stop()
  await server.stop()
  await database.drop()
})

const sortById = <Row extends { id: string }>(rows: readonly Row[]) =>
  rows.toSorted((first, second) => first.id.localeCompare(second.id))

async function readServerSummaries(entityType: string) {
  const api = createApi(server, await signInAsAdmin(server))
  // The first page also carries the most recent leads, which a later page repeats.
  const summaryById = new Map()
  for (let page = { cursor: "", hasMore: true }; page.hasMore;) {
    const nextPage = await api.get(`/sync/changes?wait=false&cursor=${page.cursor}`)
    for (const summary of nextPage.summaries[entityType]) summaryById.set(summary.id, summary)
    page = { cursor: nextPage.cursor, hasMore: nextPage.hasMore }
  }
  return sortById([...summaryById.values()])
}

test("meets every kind of network fault", () => {
  expect(Object.entries(result.faultCounts).filter(([, count]) => count === 0)).toEqual([])
})

test("leaves every created record on the server, under its own id or as an alias", async () => {
  const expectedRows = result.works.flatMap(({ expectedRow }) => expectedRow ?? [])
  const storedKeys = new Set<string>()
  for (const table of new Set(expectedRows.map((row) => row.table))) {
    const rows = await database.query(
      `select id::text from ${table} union select alias_id::text from record_aliases join ${table} on id::text = target_id::text`,
    )
    for (const { id } of rows) storedKeys.add(`${table} ${id}`)
  }

  expect(expectedRows.filter(({ table, id }) => !storedKeys.has(`${table} ${id}`))).toEqual([])
})

test("applies no note and no edit twice", async () => {
  const repeatedEntries = await database.query(`
    select entry from (
      select body as entry from activities where kind = 'note'
      union all select substring(body from 'Work request (?:changed to|added:) (Request \\S+)') from activities
    ) entries where entry is not null group by entry having count(*) > 1`)

  expect(repeatedEntries).toEqual([])
})

test("rejects only edits that take another lead's phone, and keeps the server's message", () => {
  expect([...new Set(result.rejectionMessages)]).toEqual([
    "Another lead already has this phone number.",
  ])
})

test("dates no activity by a skewed device clock", async () => {
  const misdatedActivities = await database.query(
    "select id from activities where created_at not between now() - interval '55 minutes' and now()",
  )

  expect(misdatedActivities).toEqual([])
})

test.for(["lead", "property", "qaRecord"] as const)(
  "shows the server's %s list on every device",
  async (entityType) => {
    const expectedSummaries = await readServerSummaries(entityType)

    for (const { engine } of result.devices) {
      await waitUntil(() =>
        expect(sortById(engine.getSummaries(entityType))).toEqual(expectedSummaries),
      )
    }
  },
)
