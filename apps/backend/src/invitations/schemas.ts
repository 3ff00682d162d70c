import { existingPasswordSchema, personNameSchema, ROLES } from "@wythe/domain/accounts"
import { z } from "zod"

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
