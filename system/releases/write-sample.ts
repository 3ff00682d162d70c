// Writes the sample of a release: npm run write:release-sample -- <version>. Never rewrite a released one.
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { gzipSync } from "node:zlib"

import { FakeDevice } from "../../apps/mobile/test/fakes/fake-device"
import { createApi } from "../support/admin"
import { createServerProcess, runFile, SOURCE_INSTALLATION } from "../support/server-process"
import { createTestDatabase, type TestDatabase } from "../support/test-database"
import { listOfflineDayOperations, PICKED_PHOTO } from "./offline-day"
import { launchApp } from "./phone"
import { type ReleaseSample, SAMPLE_DIRECTORY } from "./sample"

const LOGIN = { email: "admin@keystone.example", password: "wythe-dev-password" }
const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg=="
// These rows expire, and a server deletes them on its own.
const TRANSIENT_TABLES = [
  "sessions",
  "verifications",
  "rate_limits",
  "idempotency_records",
  "invitations",
]

async function seedServer(database: TestDatabase, storageDirectory: string) {
  const devInstallation = {
    ...SOURCE_INSTALLATION,
    serverArguments: ["--import", "tsx", "dev/main.ts"],
  }
  const server = await createServerProcess(devInstallation, {
    DATABASE_URL: database.url,
    STORAGE_DIRECTORY: storageDirectory,
  })
  await server.start()
  const { token } = await createApi(server).post("/auth/sign-in", LOGIN)
  const { user, company } = await createApi(server, token).get("/me")
  await server.stop("SIGTERM")
  return { userId: user.id, userName: user.name, companyId: company.id, role: user.role }
}

async function readDatabase(database: TestDatabase) {
  const { stdout } = await runFile(
    "pg_dump",
    ["--no-owner", "--rows-per-insert=500", database.url],
    { maxBuffer: Infinity },
  )
  const rowCountByTable: Record<string, number> = {}
  for (const { tablename } of await database.query(
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    if (!TRANSIENT_TABLES.includes(tablename))
      rowCountByTable[tablename] = await database.countRows(tablename)
  }
  // Lines that start with a backslash are commands for psql.
  return { databaseDump: stdout.replace(/^\\(un)?restrict .*$/gm, ""), rowCountByTable }
}

async function readSmallestPhoto(
  database: TestDatabase,
  storageDirectory: string,
  companyId: string,
) {
  const [photo] = await database.query(
    "select id, storage_key from attachments where kind = 'photo' and company_id = $1 order by byte_count limit 1",
    [companyId],
  )
  const storedFiles: Record<string, string> = {}
  for (const key of await readdir(storageDirectory, { recursive: true })) {
    if (key.startsWith(photo.storage_key))
      storedFiles[key] = await readFile(path.join(storageDirectory, key), "base64")
  }
  return { storedFiles, storedPhotoId: photo.id }
}

async function workOffline(account: ReleaseSample["account"]) {
  globalThis.fetch = () => Promise.reject(new TypeError("no signal"))
  const device = new FakeDevice()
  device.setConnected(false)
  device.addFile(PICKED_PHOTO.uri, Buffer.from(ONE_PIXEL_PNG, "base64").toString("latin1"))
  const engine = await launchApp(device, account, "unused")
  const operationIds = await engine.outbox.enqueue(listOfflineDayOperations())
  engine.stop()
  return {
    phoneValues: [...device.keyValueStore.values],
    phoneFiles: [...device.outboxFileStore.files],
    operationCount: operationIds.length,
  }
}

const version = process.argv[2]
if (!version) throw new Error("Pass the release's version, such as 1.0.0")

const database = await createTestDatabase()
const storageDirectory = await mkdtemp(path.join(tmpdir(), "wythe-sample-"))
const account = await seedServer(database, storageDirectory)
const sample: ReleaseSample = {
  login: LOGIN,
  account,
  ...(await readDatabase(database)),
  ...(await readSmallestPhoto(database, storageDirectory, account.companyId)),
  ...(await workOffline(account)),
}
await mkdir(SAMPLE_DIRECTORY, { recursive: true })
await writeFile(path.join(SAMPLE_DIRECTORY, `${version}.json.gz`), gzipSync(JSON.stringify(sample)))
await database.drop()
await rm(storageDirectory, { recursive: true })
process.exit(0)
