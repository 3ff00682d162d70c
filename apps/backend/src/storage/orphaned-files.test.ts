import { utimes } from "node:fs/promises"
import { join } from "node:path"

import { subDays } from "date-fns"
import { expect, test } from "vitest"

import { listStoredKeys, uploadAttachment } from "../../test/attachments"
import { completeInspection, createDraft } from "../../test/inspections"
import { deleteOrphanedAttachmentFilesJob } from "../attachments/jobs"
import { deleteOrphanedReportFilesJob } from "../reports/jobs"
import { ensureReportPdf } from "../reports/pdf-service"
import { createStorageKey } from "./stored-files"

async function backdateFiles(server, keys, dayCount) {
  const time = subDays(Date.now(), dayCount)
  for (const key of keys)
    await utimes(join(server.dependencies.config.STORAGE_DIRECTORY, key), time, time)
}

async function runCleanupJobs(server) {
  for (const job of [deleteOrphanedAttachmentFilesJob, deleteOrphanedReportFilesJob]) {
    await job.run({}, server.dependencies, { number: 1, isLast: true })
  }
}

test.each([
  ["attachments", 8, 0],
  ["reports", 8, 0],
  ["attachments", 6, 1],
])(
  "given an orphan in %s that is %i days old, leaves %i files",
  async (category, dayCount, expectedFileCount) => {
    const { server, companyId } = await createDraft()
    const key = createStorageKey(companyId, category)
    await server.dependencies.storage.write(key, Buffer.from("orphan"))
    await backdateFiles(server, [key], dayCount)

    await runCleanupJobs(server)

    expect(await listStoredKeys(server, companyId)).toHaveLength(expectedFileCount)
  },
)

test("keeps an old photo, its renditions and its report's PDF", async () => {
  const { client, server, companyId, inspection, photoOwner } = await createDraft()
  const photo = await uploadAttachment(client, photoOwner)
  const report = await completeInspection(client, inspection.id)
  const { pdfStorageKey } = await ensureReportPdf(server.dependencies, companyId, report.id)
  const keys = [
    pdfStorageKey,
    ...["", ".thumbnail", ".print", ".display"].map((suffix) => photo.storageKey + suffix),
  ]
  await backdateFiles(server, keys, 400)

  await runCleanupJobs(server)

  expect(await listStoredKeys(server, companyId)).toEqual(expect.arrayContaining(keys))
})
