import { readdirSync } from "node:fs"
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest"

import { FakeDevice } from "../../apps/mobile/test/fakes/fake-device"
import { SERVER_URL } from "../../apps/mobile/test/server-url"
import { createApi } from "../support/admin"
import { downloadOriginal } from "../support/main-job"
import {
  createServerProcess,
  type ServerProcess,
  SOURCE_INSTALLATION,
} from "../support/server-process"
import { createTestDatabase, type TestDatabase } from "../support/test-database"
import { waitUntil } from "../support/wait-until"
import { launchApp } from "./phone"
import { readReleaseSample, type ReleaseSample, SAMPLE_DIRECTORY } from "./sample"

const PATH_BY_TABLE = {
  leads: "/leads",
  properties: "/properties",
  inspections: "/inspections",
  reports: "/reports",
  qa_records: "/qa-records",
  scans: "/scans",
}

const CREATE_TENANT_ROLE =
  "do $$ begin create role wythe_tenant nologin; exception when duplicate_object then null; end $$"

describe.each(readdirSync(SAMPLE_DIRECTORY))("data stored by release %s", (fileName) => {
  let sample: ReleaseSample
  let database: TestDatabase
  let storageDirectory: string
  let server: ServerProcess
  let token: string

  beforeAll(async () => {
    sample = await readReleaseSample(fileName)
    database = await createTestDatabase()
    await database.query(CREATE_TENANT_ROLE)
    await database.query(sample.databaseDump)
    storageDirectory = await mkdtemp(path.join(tmpdir(), "wythe-release-"))
    for (const [key, content] of Object.entries(sample.storedFiles)) {
      await mkdir(path.dirname(path.join(storageDirectory, key)), { recursive: true })
      await writeFile(path.join(storageDirectory, key), content, "base64")
    }
    server = await createServerProcess(SOURCE_INSTALLATION, {
      DATABASE_URL: database.url,
      STORAGE_DIRECTORY: storageDirectory,
    })
    await server.start()
    token = (await createApi(server).post("/auth/sign-in", sample.login)).token
  })

  afterAll(async () => {
    await server.stop()
    await database.drop()
    await rm(storageDirectory, { recursive: true })
  })

  test("keeps every row through the migrations", async () => {
    const rowCountByTable: Record<string, number> = {}
    for (const table of Object.keys(sample.rowCountByTable))
      rowCountByTable[table] = await database.countRows(table)

    expect(rowCountByTable).toEqual(sample.rowCountByTable)
  })

  test.each(Object.entries(PATH_BY_TABLE))("opens each row of %s", async (table, apiPath) => {
    const rows = await database.query(`select id from ${table} where company_id = $1`, [
      sample.account.companyId,
    ])

    const details = await Promise.all(
      rows.map(({ id }) => createApi(server, token).get(`${apiPath}/${id}`)),
    )

    expect(rows).not.toEqual([])
    expect(details).toMatchObject(rows)
  })

  test("serves a stored photo unchanged", async () => {
    const photo = await downloadOriginal(createApi(server, token), sample.storedPhotoId)

    expect(Object.values(sample.storedFiles)).toContain(photo.toString("base64"))
  })

  test("sends the whole outbox of a phone", async () => {
    // The outbox is stored under the address that the phone knew the server by.
    const realFetch = globalThis.fetch
    vi.stubGlobal("fetch", async (input: Request | string, init?: RequestInit) => {
      const request = new Request(input, init)
      const { method, headers } = request
      const body = request.body && (await request.arrayBuffer())
      return realFetch(request.url.replace(SERVER_URL, server.url), {
        method,
        headers,
        body,
        signal: init?.signal,
      })
    })
    const device = new FakeDevice()
    await device.keyValueStore.write(sample.phoneValues)
    for (const [filePath, content] of sample.phoneFiles)
      device.outboxFileStore.files.set(filePath, content)

    const { outbox, stop } = await launchApp(device, sample.account, token)
    onTestFinished(() => {
      stop()
      vi.unstubAllGlobals()
    })

    expect(outbox.operations.get()).toHaveLength(sample.operationCount)
    await waitUntil(() =>
      expect(
        outbox.operations.get().map(({ type, status, rejection }) => ({ type, status, rejection })),
      ).toEqual([]),
    )
  })
})
