import { MAX_QA_PHOTO_COUNT } from "@wythe/domain/qa"
import { eq } from "drizzle-orm"

import type { AttachmentOwner } from "../attachments/owners/types"
import type { Attachment } from "../attachments/schemas"
import { countAttachments } from "../attachments/service"
import type { CompanyContext } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { ALL_ROLES, FIELD_ROLES } from "../http/define-route"
import { getQaRecord, lockQaRecord, readExhibits, requireOpen } from "./read-service"
import { recordContentChange } from "./record-service"
import { qaSnapshots } from "./tables"

/** Returns the item code of the exhibit entry that `photo` belongs to. */
async function getPhotoItemCode(context: CompanyContext, photo: Attachment): Promise<string> {
  const { discrepancies, resolutions } = await readExhibits(context, photo.ownerId)
  const discrepancyId =
    resolutions.find(({ id }) => id === photo.groupId)?.discrepancyId ?? photo.groupId
  const discrepancy = discrepancies.find(({ id }) => id === discrepancyId)
  if (!discrepancy) throw new ApiError("not_found", "This photo's exhibit entry does not exist.")
  return discrepancy.itemCode
}

async function requireUncited({ transaction }: CompanyContext, photo: Attachment): Promise<void> {
  const snapshots = await transaction
    .select()
    .from(qaSnapshots)
    .where(eq(qaSnapshots.recordId, photo.ownerId))
  if (snapshots.some(({ record }) => record.photos.some(({ id }) => id === photo.id))) {
    throw new ApiError(
      "qa_evidence_locked",
      "This photo is in the record's signed report, so it can't be removed.",
    )
  }
}

export const qaRecordOwner: AttachmentOwner = {
  kinds: ["photo"],
  readRoles: ALL_ROLES,
  writeRoles: FIELD_ROLES,
  async checkRead(context, recordId) {
    await getQaRecord(context, recordId)
  },
  async lockOwner(context, recordId, change) {
    requireOpen(await lockQaRecord(context, recordId))
    const photoCount = await countAttachments(context, "qaRecord", recordId)
    if (change === "added" && photoCount >= MAX_QA_PHOTO_COUNT)
      throw new ApiError(
        "qa_limit_reached",
        `A QA record holds up to ${MAX_QA_PHOTO_COUNT} photos.`,
      )
    return recordId
  },
  async recordChange(context, photo, change) {
    if (change === "deleted") await requireUncited(context, photo)
    const body = `${await getPhotoItemCode(context, photo)}: photo ${change}`
    await recordContentChange(context, await getQaRecord(context, photo.ownerId), body)
  },
}
