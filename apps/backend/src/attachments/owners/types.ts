import type { Role } from "@wythe/domain/accounts"
import type { AttachmentKind } from "@wythe/domain/attachments"

import type { CompanyContext } from "../../db/company-context"
import type { Attachment } from "../schemas"

export type AttachmentChange = "added" | "deleted"

/** The access rule of one owner type. Each function refuses by throwing an ApiError. */
export type AttachmentOwner = {
  kinds: readonly AttachmentKind[]
  readRoles: readonly Role[]
  writeRoles: readonly Role[]
  /** Limits reading further than `readRoles`, such as to the records assigned to a reviewer. */
  checkRead?: (context: CompanyContext, ownerId: string) => Promise<void>
  /** Checks that the owner exists and allows `change`. Returns its id, since `ownerId` may be an alias. */
  lockOwner: (context: CompanyContext, ownerId: string, change: AttachmentChange) => Promise<string>
  /** Writes the owner's history and change feed entry. */
  recordChange: (
    context: CompanyContext,
    attachment: Attachment,
    change: AttachmentChange,
  ) => Promise<void>
}
