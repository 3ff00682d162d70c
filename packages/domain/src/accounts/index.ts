import { z } from "zod"

export const ROLES = ["admin", "field", "reviewer"] as const
export type Role = (typeof ROLES)[number]

export const ROLE_LABELS: Record<Role, string> = {
  admin: "Admin",
  field: "Field user",
  reviewer: "Reviewer",
}

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: "Does all field work, and manages the team, settings and plan",
  field: "Works on leads, inspections, QA and scans",
  reviewer: "Sees and approves assigned QA only",
}

/** The app's URL scheme, as in app.json. A web workspace path after it opens the same screen. */
export const APP_URL_PREFIX = "wythe://"

export const MIN_PASSWORD_LENGTH = 10
export const MAX_PASSWORD_LENGTH = 128

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "Use at most 254 characters")
  .pipe(z.email("Enter an email address like name@example.com"))

export const personNameSchema = z
  .string()
  .trim()
  .min(1, "Enter your name")
  .max(120, "Use at most 120 characters")

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`)

export const existingPasswordSchema = z
  .string()
  .min(1, "Enter your password")
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`)

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema })

export const resetRequestSchema = z.object({ email: emailSchema })

export const passwordChangeSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
})

export const inviteeSchema = z.object({ email: emailSchema, role: z.enum(ROLES) })
export type Invitee = z.infer<typeof inviteeSchema>
