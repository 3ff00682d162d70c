import { ATTACHMENT_KINDS, ATTACHMENT_OWNER_TYPES } from "@wythe/domain/attachments"
import { z } from "zod"

import { authorshipShape, idSchema } from "../http/schemas"

export const attachmentSchema = z
  .object({
    id: z.string(),
    ownerType: z.enum(ATTACHMENT_OWNER_TYPES),
    ownerId: z.string(),
    groupId: z.string().nullable(),
    kind: z.enum(ATTACHMENT_KINDS),
    fileName: z.string(),
    mimeType: z.string(),
    byteCount: z.number(),
    storageKey: z.string(),
    width: z.number().nullable().describe("Of the upright photo."),
    height: z.number().nullable(),
    ...authorshipShape,
  })
  .meta({ id: "Attachment" })

export const newAttachmentSchema = z.object({
  id: idSchema,
  ownerType: z.enum(ATTACHMENT_OWNER_TYPES),
  ownerId: idSchema,
  groupId: idSchema.optional().describe("For an inspection photo, the id of its finding."),
})

export const uploadSchema = newAttachmentSchema.extend({
  fileName: z.string().optional().describe("Replaces the name of the `file` part."),
})

export type Attachment = z.infer<typeof attachmentSchema>
export type NewAttachment = z.infer<typeof newAttachmentSchema>
