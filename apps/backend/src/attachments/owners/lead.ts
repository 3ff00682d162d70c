import { ATTACHMENT_KINDS } from "@wythe/domain/attachments"

import { FIELD_ROLES } from "../../http/define-route"
import { addActivity } from "../../leads/activity-service"
import { lockLead } from "../../leads/read-service"
import type { AttachmentOwner } from "./types"

export const leadOwner: AttachmentOwner = {
  kinds: ATTACHMENT_KINDS,
  readRoles: FIELD_ROLES,
  writeRoles: FIELD_ROLES,
  lockOwner: async (context, leadId) => (await lockLead(context, leadId)).id,
  async recordChange(context, { ownerId, fileName }, change) {
    const body = `${change === "added" ? "Attached" : "Removed"} ${fileName}`
    await addActivity(context, ownerId, { kind: "attachment", body })
  },
}
