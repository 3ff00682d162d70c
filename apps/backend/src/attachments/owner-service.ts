import type { Role } from "@wythe/domain/accounts"

import { type CompanyContext, getAuthorship } from "../db/company-context"
import { ApiError, requireRow } from "../errors/api-error"
import type { StoredFile } from "./files"
import { attachmentOwners } from "./owners"
import type { Attachment, NewAttachment } from "./schemas"
import {
  deleteAttachments,
  getAttachment,
  listAttachmentsById,
  wasAttachmentDeleted,
} from "./service"
import { type AttachmentRow, attachments } from "./tables"

/** A job or a public route has no user, and checks its own permission. */
function requireRole({ user }: CompanyContext, roles: readonly Role[]): void {
  if (user && !roles.includes(user.role)) throw new ApiError("forbidden")
}

function requireSameFile(
  existing: AttachmentRow,
  newAttachment: NewAttachment,
  file: StoredFile,
): Attachment {
  if (existing.ownerType !== newAttachment.ownerType || existing.contentHash !== file.contentHash) {
    throw new ApiError("attachment_id_taken")
  }
  return existing
}

/**
 * Records a file from `storeFile` under its owner's rule. A repeated `id` returns the first
 * attachment, even when the owner has been locked since; `file` is then unused.
 */
export async function createAttachment(
  context: CompanyContext,
  newAttachment: NewAttachment,
  file: StoredFile,
): Promise<Attachment> {
  const { id, ownerType, groupId } = newAttachment
  const owner = attachmentOwners[ownerType]
  requireRole(context, owner.writeRoles)
  const [existing] = await listAttachmentsById(context, [id])
  if (existing) return requireSameFile(existing, newAttachment, file)

  const ownerId = await owner.lockOwner(context, newAttachment.ownerId, "added")
  if (!owner.kinds.includes(file.kind)) {
    throw new ApiError(
      "attachment_type_unsupported",
      `"${file.fileName}" can't be added here. Choose a ${owner.kinds.join(" or ")}.`,
    )
  }
  const [attachment] = await context.transaction
    .insert(attachments)
    .values({ ...file, ...getAuthorship(context), id, ownerType, ownerId, groupId })
    .onConflictDoNothing()
    .returning()
  if (!attachment) return requireSameFile(await getAttachment(context, id), newAttachment, file)
  await owner.recordChange(context, attachment, "added")
  return attachment
}

export async function getReadableAttachment(
  context: CompanyContext,
  id: string,
): Promise<Attachment> {
  const attachment = await getAttachment(context, id)
  const owner = attachmentOwners[attachment.ownerType]
  requireRole(context, owner.readRoles)
  await owner.checkRead?.(context, attachment.ownerId)
  return attachment
}

export async function deleteAttachment(
  context: CompanyContext,
  id: string,
): Promise<{ id: string }> {
  const rows = await listAttachmentsById(context, [id])
  if (rows.length === 0 && (await wasAttachmentDeleted(context, id))) return { id }
  const { ownerType, ownerId } = requireRow(rows, "file")
  const owner = attachmentOwners[ownerType]
  requireRole(context, owner.writeRoles)
  await owner.lockOwner(context, ownerId, "deleted")
  const [attachment] = await deleteAttachments(context, { ownerType, ownerId, id })
  if (attachment) await owner.recordChange(context, attachment, "deleted")
  return { id }
}
