import { randomUUID } from "node:crypto"
import { readdir } from "node:fs/promises"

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
import { waitUntil } from "../support/wait-until"
import { createDataStores, startInstance } from "./deployment"
import { startObjectStore } from "./object-store"

async function startTwoInstances() {
  const { database, storageDirectory, settings } = await createDataStores()
  const sharedSettings = { ...settings, ...(await startObjectStore()) }
  const [first, second] = await Promise.all([
    startInstance(sharedSettings),
    startInstance(sharedSettings),
  ])
  const token = await createAdmin(first)
  return {
    database,
    storageDirectory,
    first,
    firstApi: createApi(first, token),
    secondApi: createApi(second, token),
  }
}

test("tells a device on one instance of a change made on the other", async () => {
  const { firstApi, secondApi } = await startTwoInstances()
  const { cursor } = await secondApi.get("/sync/changes")
  const longPoll = secondApi.get(`/sync/changes?cursor=${cursor}`)

  await firstApi.post("/leads", { id: randomUUID(), source: "phone", name: "Rachel" })

  expect((await longPoll).summaries.lead).toMatchObject([{ name: "Rachel" }])
})

test("serves a photo from the object store after the instance that took it is killed", async () => {
  const { first, firstApi, secondApi, storageDirectory } = await startTwoInstances()
  const { photoId } = await createDraftInspection(firstApi)

  await first.stop("SIGKILL")

  expect(
    (await downloadOriginal(secondApi, photoId)).equals((await readSamplePhoto()).buffer),
  ).toBe(true)
  expect(await readdir(storageDirectory)).toEqual([])
})

test("serves the PDF of an inspection whose instance was killed as it completed", async () => {
  const { first, firstApi, secondApi } = await startTwoInstances()
  const reportId = await completeInspection(
    firstApi,
    (await createDraftInspection(firstApi)).inspectionId,
  )

  await first.stop("SIGKILL")

  expect(await readReportText(secondApi, reportId)).toContain(FINDING_TITLE)
})

test("runs new jobs on the instance that is left", async () => {
  const { database, first, firstApi, secondApi } = await startTwoInstances()
  const { inspectionId } = await createDraftInspection(firstApi)
  await first.stop("SIGKILL")

  await completeInspection(secondApi, inspectionId)

  await waitUntil(async () =>
    expect(
      await database.query("select id from reports where pdf_storage_key is not null"),
    ).toHaveLength(1),
  )
})
