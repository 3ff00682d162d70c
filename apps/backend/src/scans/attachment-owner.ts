import { describePhotoLimit } from "@wythe/domain/scans"

import type { AttachmentOwner } from "../attachments/owners/types"
import { countAttachments } from "../attachments/service"
import { requireScanPhotoLimit } from "../billing/service"
import { ApiError } from "../errors/api-error"
import { FIELD_ROLES } from "../http/define-route"
import { lockEditableScan, requireSection } from "./read-service"

export const scanOwner: AttachmentOwner = {
  kinds: ["photo"],
  readRoles: FIELD_ROLES,
  writeRoles: FIELD_ROLES,
  async lockOwner(context, scanId, change) {
    await lockEditableScan(context, scanId)
    if (change === "deleted") return scanId
    const scanPhotoLimit = await requireScanPhotoLimit(context)
    if ((await countAttachments(context, "scan", scanId)) >= scanPhotoLimit) {
      throw new ApiError("scan_limit_reached", describePhotoLimit(scanPhotoLimit))
    }
    return scanId
  },
  async recordChange(context, { ownerId, groupId }, change) {
    if (change === "added") await requireSection(context, ownerId, groupId)
    context.markChanged("scan", ownerId)
  },
}
