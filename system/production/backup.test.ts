import { cp } from "node:fs/promises"
import path from "node:path"

import { expect, test } from "vitest"

import { createAdmin, createApi } from "../support/admin"
import {
  completeInspection,
  createDraftInspection,
  downloadOriginal,
  FINDING_TITLE,
  readReportText,
  readSamplePhoto,
} from "../support/main-job"
import { runFile } from "../support/server-process"
import { createTemporaryDirectory } from "../support/temporary-directory"
import { createDataStores, startInstance } from "./deployment"

// Follows the steps of docs/deployment.md.
async function backUpAndRestore() {
  const original = await createDataStores()
  const originalServer = await startInstance(original.settings)
  const token = await createAdmin(originalServer)
  const api = createApi(originalServer, token)
  const { inspectionId, photoId } = await createDraftInspection(api)
  const reportId = await completeInspection(api, inspectionId)
  const { cursor } = await api.get("/sync/changes")

  const dumpPath = path.join(await createTemporaryDirectory(), "wythe.dump")
  const restored = await createDataStores()
  await runFile("pg_dump", ["--format=custom", "--file", dumpPath, original.database.url])
  await originalServer.stop("SIGTERM")
  await cp(original.storageDirectory, restored.storageDirectory, { recursive: true })
  await runFile("pg_restore", ["--no-owner", "--dbname", restored.database.url, dumpPath])
  await restored.database.query("update sync_counters set epoch = gen_random_uuid()")

  return {
    api: createApi(await startInstance(restored.settings), token),
    photoId,
    reportId,
    cursor,
  }
}

test("serves the reports and photos of a restored backup", async () => {
  const { api, photoId, reportId } = await backUpAndRestore()

  expect(await readReportText(api, reportId)).toContain(FINDING_TITLE)
  expect((await downloadOriginal(api, photoId)).equals((await readSamplePhoto()).buffer)).toBe(true)
})

test("makes devices sync from the start after a restore", async () => {
  const { api, cursor } = await backUpAndRestore()

  await expect(api.get(`/sync/changes?cursor=${cursor}`)).rejects.toThrow("cursor_unknown")
})
