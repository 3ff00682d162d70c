import { ATTACHMENT_KINDS } from "@wythe/domain/attachments"

import { FIELD_ROLES } from "../../http/define-route"
import { getProperty, touchProperty } from "../../properties/service"
import type { AttachmentOwner } from "./types"

export const propertyOwner: AttachmentOwner = {
  kinds: ATTACHMENT_KINDS,
  readRoles: FIELD_ROLES,
  writeRoles: FIELD_ROLES,
  lockOwner: async (context, propertyId) => (await getProperty(context, propertyId)).id,
  recordChange: (context, { ownerId }) => touchProperty(context, ownerId),
}
