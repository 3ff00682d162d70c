import { ApiError } from "../errors/api-error"
import type { MemberRequest } from "../http/define-route"
import type { FileStorage } from "../storage/file-storage"
import { deleteStoredFiles } from "../storage/stored-files"
import { listFileKeys, storeFile } from "./files"
import { createAttachment } from "./owner-service"
import { type IncomingFile, prepareFile } from "./prepare-file"
import type { Attachment, NewAttachment } from "./schemas"

/** Stores the file first and commits its row second, so that a row always has its whole file. */
export async function uploadAttachment(
  member: MemberRequest,
  storage: FileStorage,
  newAttachment: NewAttachment,
  incomingFile: IncomingFile,
): Promise<Attachment> {
  const file = await storeFile(storage, member.user.companyId, await prepareFile(incomingFile))
  try {
    const attachment = await member.runWrite(
      (context) => createAttachment(context, newAttachment, file),
      file.contentHash,
    )
    const isReplay = attachment.storageKey !== file.storageKey
    if (isReplay) await deleteStoredFiles(storage, listFileKeys(file))
    return attachment
  } catch (error) {
    // After any other error the commit may have succeeded, so the cleanup job decides.
    if (error instanceof ApiError) await deleteStoredFiles(storage, listFileKeys(file))
    throw error
  }
}
