import type { AttachmentOwner } from "../attachments/owners/types"
import { deleteAttachments } from "../attachments/service"
import { ApiError } from "../errors/api-error"
import { ADMIN_ROLES, ALL_ROLES } from "../http/define-route"
import { getCompany, lockCompany } from "./service"
import { companies } from "./tables"

/** A company owns one attachment, its logo. A new upload replaces it. */
export const companyLogoOwner: AttachmentOwner = {
  kinds: ["photo"],
  readRoles: ALL_ROLES,
  writeRoles: ADMIN_ROLES,
  async lockOwner(context, companyId) {
    if (companyId !== context.companyId) throw new ApiError("not_found")
    await lockCompany(context)
    return companyId
  },
  async recordChange(context, { id, ownerType, ownerId }, change) {
    const { logoAttachmentId: previousId } = await getCompany(context)
    if (previousId) await deleteAttachments(context, { ownerType, ownerId, id: previousId })
    await context.transaction
      .update(companies)
      .set({ logoAttachmentId: change === "added" ? id : null })
    context.markChanged("company", ownerId)
  },
}
