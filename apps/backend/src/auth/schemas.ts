import { existingPasswordSchema, newPasswordSchema, ROLES } from "@wythe/domain/accounts"
import { z } from "zod"

import { companySchema } from "../companies/schemas"

export const sessionTokenSchema = z.object({ token: z.string() })

export const userSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    canSendTexts: z.boolean(),
  })
  .meta({ id: "User" })

export const meSchema = z
  .object({ user: userSchema, company: companySchema.nullable() })
  .meta({ id: "Me" })

export const passwordResetSchema = z.object({
  token: z.string().max(200),
  password: newPasswordSchema,
})

export const accountDeletionSchema = z.object({
  password: existingPasswordSchema,
  companyName: z
    .string()
    .max(200)
    .optional()
    .describe("Required of a company's last admin. The company and all its data are deleted too."),
})
