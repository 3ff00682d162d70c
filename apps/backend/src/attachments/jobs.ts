import { z } from "zod"

import { defineJob, type Job } from "../jobs/define-job"
import { deleteOrphanedFiles } from "../storage/orphaned-files"
import { deleteStoredFiles } from "../storage/stored-files"
import { attachments } from "./tables"

export const deleteFilesJob = defineJob({
  name: "delete_files",
  maxAttempts: 10,
  payload: z.object({ keys: z.array(z.string()) }),
  run: ({ keys }, { storage }) => deleteStoredFiles(storage, keys),
})

export const deleteOrphanedAttachmentFilesJob = defineJob({
  name: "delete_orphaned_attachment_files",
  maxAttempts: 1,
  schedule: "23 7 * * *",
  payload: z.unknown(),
  run: (_payload, dependencies) =>
    deleteOrphanedFiles(dependencies, "attachments", ({ transaction }) =>
      transaction.select({ storageKey: attachments.storageKey }).from(attachments),
    ),
})

export const attachmentJobs: Job[] = [deleteFilesJob, deleteOrphanedAttachmentFilesJob]
