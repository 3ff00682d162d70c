import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { afterAll, beforeAll, expect, test } from "vitest"

import { createAdmin, createApi } from "../support/admin"
import {
  completeInspection,
  createDraftInspection,
  FINDING_TITLE,
  readReportText,
  readSamplePhoto,
} from "../support/main-job"
import {
  BACKEND_DIRECTORY,
  type Installation,
  ROOT_DIRECTORY,
  runFile,
} from "../support/server-process"
import { createTemporaryDirectory } from "../support/temporary-directory"
import { createDataStores, startInstance } from "./deployment"

let installation: Installation

// Follows the steps of docs/deployment.md.
beforeAll(async () => {
  await runFile("npm", ["run", "build"], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: "production" },
  })
  const directory = await mkdtemp(path.join(tmpdir(), "wythe-release-"))
  const { files } = JSON.parse(await readFile(path.join(BACKEND_DIRECTORY, "package.json"), "utf8"))
  for (const name of [...files, "package.json", "package-lock.json"]) {
    await cp(path.join(BACKEND_DIRECTORY, name), path.join(directory, name), { recursive: true })
  }
  await runFile("npm", ["ci", "--omit=dev"], { cwd: directory })
  installation = { directory, serverArguments: ["dist/main.js"], cliArguments: ["dist/cli.js"] }
}, 1_200_000)

afterAll(() => rm(installation.directory, { recursive: true, force: true }))

async function startBuiltServer() {
  const { database, settings } = await createDataStores()
  return { database, server: await startInstance(settings, installation) }
}

test("turns an inspection into a PDF outside the checkout", async () => {
  const { server } = await startBuiltServer()
  const api = createApi(server, await createAdmin(server))

  const reportId = await completeInspection(api, (await createDraftInspection(api)).inspectionId)

  expect(await readReportText(api, reportId)).toContain(FINDING_TITLE)
})

test("analyzes a photo outside the checkout", async () => {
  const photoDirectory = await createTemporaryDirectory()
  await writeFile(path.join(photoDirectory, "wall.jpg"), (await readSamplePhoto()).buffer)

  const { stdout } = await runFile(
    process.execPath,
    [...installation.cliArguments, "evaluate-scan", photoDirectory],
    { cwd: installation.directory },
  )

  expect(JSON.parse(stdout)).toMatchObject({
    fileName: "wall.jpg",
    suggestionCount: expect.any(Number),
  })
})

test("serves the web workspace from the API's origin", async () => {
  const { server } = await startBuiltServer()

  const response = await fetch(`${server.url}/leads`)

  expect(await response.text()).toContain("<title>Wythe</title>")
})

test("starts with no account", async () => {
  const { database } = await startBuiltServer()

  expect(await database.query("select email from users")).toEqual([])
})

test("answers a waiting device and exits with status 0 on SIGTERM", async () => {
  const { server } = await startBuiltServer()
  const api = createApi(server, await createAdmin(server))
  const { cursor } = await api.get("/sync/changes")
  const longPoll = api.get(`/sync/changes?cursor=${cursor}`)
  // The long poll was sent first, so the server holds it once later requests are answered.
  await api.get("/me")
  await api.get("/me")

  const exitCode = await server.stop("SIGTERM")

  expect({ exitCode, page: await longPoll }).toMatchObject({ exitCode: 0, page: { cursor } })
})

test("refuses to start with a weak APP_SECRET, and names it", async () => {
  const env = { DATABASE_URL: "postgres://localhost/unused", APP_SECRET: "secret" }

  const start = runFile(process.execPath, installation.serverArguments, {
    cwd: installation.directory,
    env,
  })

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("APP_SECRET: must be at least 32"),
  })
})
