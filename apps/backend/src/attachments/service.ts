import type { AttachmentOwnerType } from "@wythe/domain/attachments"
import { and, eq, type SQL } from "drizzle-orm"

import { matchesAny } from "../db/columns"
import type { CompanyContext } from "../db/company-context"
import { requireRow } from "../errors/api-error"
import { enqueueJob } from "../jobs/define-job"
import { listFileKeys } from "./files"
import { deleteFilesJob } from "./jobs"
import { type AttachmentRow, attachments, deletedAttachments } from "./tables"

// These functions apply no owner's access rule. Routes for members use owner-service.ts.

function belongsTo(ownerType: AttachmentOwnerType, ownerIds: readonly string[]): SQL | undefined {
  return and(eq(attachments.ownerType, ownerType), matchesAny(attachments.ownerId, ownerIds))
}

export function listAttachmentsById(
  { transaction }: CompanyContext,
  ids: readonly string[],
): Promise<AttachmentRow[]> {
  return transaction.select().from(attachments).where(matchesAny(attachments.id, ids))
}

export async function getAttachment(context: CompanyContext, id: string): Promise<AttachmentRow> {
  return requireRow(await listAttachmentsById(context, [id]), "file")
}

/** Lists the attachments of `ownerIds` in upload order. */
export function listAttachments(
  { transaction }: CompanyContext,
  ownerType: AttachmentOwnerType,
  ownerIds: readonly string[],
): Promise<AttachmentRow[]> {
  return transaction
    .select()
    .from(attachments)
    .where(belongsTo(ownerType, ownerIds))
    .orderBy(attachments.sortOrder)
}

export function countAttachments(
  { transaction }: CompanyContext,
  ownerType: AttachmentOwnerType,
  ownerId: string,
): Promise<number> {
  return transaction.$count(attachments, belongsTo(ownerType, [ownerId]))
}

type AttachmentFilter = {
  ownerType: AttachmentOwnerType
  ownerId: string
  groupId?: string
  id?: string
}

/** Deletes an owner's attachments: all, one group's or one. A job deletes their files after commit. */
export async function deleteAttachments(
  context: CompanyContext,
  { ownerType, ownerId, groupId, id }: AttachmentFilter,
): Promise<AttachmentRow[]> {
  const deletedRows = await context.transaction
    .delete(attachments)
    .where(
      and(
        belongsTo(ownerType, [ownerId]),
        groupId === undefined ? undefined : eq(attachments.groupId, groupId),
        id === undefined ? undefined : eq(attachments.id, id),
      ),
    )
    .returning()
  if (deletedRows.length === 0) return []
  await context.transaction
    .insert(deletedAttachments)
    .values(deletedRows.map((row) => ({ id: row.id })))
    .onConflictDoNothing()
  await enqueueJob(context, deleteFilesJob, { keys: deletedRows.flatMap(listFileKeys) })
  return deletedRows
}

export async function wasAttachmentDeleted(
  { transaction }: CompanyContext,
  id: string,
): Promise<boolean> {
  return (await transaction.$count(deletedAttachments, eq(deletedAttachments.id, id))) > 0
}
