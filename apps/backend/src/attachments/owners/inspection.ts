import { MAX_INSPECTION_PHOTO_COUNT } from "@wythe/domain/inspections"

import { ApiError } from "../../errors/api-error"
import { FIELD_ROLES } from "../../http/define-route"
import { getInspection, lockDraftInspection } from "../../inspections/read-service"
import { touchInspection } from "../../inspections/write-service"
import { countAttachments } from "../service"
import type { AttachmentOwner } from "./types"

export const inspectionOwner: AttachmentOwner = {
  kinds: ["photo"],
  readRoles: FIELD_ROLES,
  writeRoles: FIELD_ROLES,
  async lockOwner(context, inspectionId, change) {
    await lockDraftInspection(context, inspectionId)
    if (
      change === "added" &&
      (await countAttachments(context, "inspection", inspectionId)) >= MAX_INSPECTION_PHOTO_COUNT
    ) {
      throw new ApiError(
        "inspection_limit_reached",
        `An inspection holds up to ${MAX_INSPECTION_PHOTO_COUNT} photos. Remove one, or start another inspection.`,
      )
    }
    return inspectionId
  },
  recordChange: async (context, { ownerId }) =>
    touchInspection(context, await getInspection(context, ownerId)),
}
