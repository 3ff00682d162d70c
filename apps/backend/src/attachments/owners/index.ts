import type { AttachmentOwnerType } from "@wythe/domain/attachments"

import { companyLogoOwner } from "../../companies/logo-owner"
import { qaRecordOwner } from "../../qa/attachment-owner"
import { scanOwner } from "../../scans/attachment-owner"
import { inspectionOwner } from "./inspection"
import { leadOwner } from "./lead"
import { propertyOwner } from "./property"
import type { AttachmentOwner } from "./types"

export const attachmentOwners: Record<AttachmentOwnerType, AttachmentOwner> = {
  lead: leadOwner,
  property: propertyOwner,
  inspection: inspectionOwner,
  scan: scanOwner,
  qaRecord: qaRecordOwner,
  company: companyLogoOwner,
}
