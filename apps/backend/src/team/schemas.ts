import { ROLES } from "@wythe/domain/accounts"
import { z } from "zod"

import { userSchema } from "../auth/schemas"

export const memberListSchema = z.object({ items: z.array(userSchema) })

export const memberChangesSchema = z
  .object({ role: z.enum(ROLES), canSendTexts: z.boolean() })
  .partial()

export type TeamMember = z.infer<typeof userSchema>
export type MemberChanges = z.infer<typeof memberChangesSchema>
