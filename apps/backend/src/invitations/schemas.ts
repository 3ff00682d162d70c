import { existingPasswordSchema, personNameSchema, ROLES } from "@wythe/domain/accounts"
import { z } from "zod"

import { timestampSchema } from "../http/schemas"

export const invitationSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    isExpired: z.boolean(),
    expiresAt: timestampSchema,
    createdByName: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Invitation" })

export const sentInvitationSchema = z
  .object({
    invitation: invitationSchema,
    url: z.string().describe("The link, which cannot be read again later."),
    isMailSent: z.boolean(),
  })
  .meta({ id: "SentInvitation" })

export const invitationTokenSchema = z.object({ token: z.string().max(200) })

export const invitationPreviewSchema = z
  .object({
    companyName: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    hasAccount: z.boolean(),
  })
  .meta({ id: "InvitationPreview" })

export const invitationAcceptanceSchema = invitationTokenSchema.extend({
  name: personNameSchema
    .optional()
    .describe("Required unless the invited address already has an account."),
  password: existingPasswordSchema,
})

export type InvitationPreview = z.infer<typeof invitationPreviewSchema>
export type InvitationAcceptance = z.infer<typeof invitationAcceptanceSchema>
export type Invitation = z.infer<typeof invitationSchema>
export type SentInvitation = z.infer<typeof sentInvitationSchema>
