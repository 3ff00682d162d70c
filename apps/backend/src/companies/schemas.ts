import { optionalEmailSchema, optionalPhoneSchema } from "@wythe/domain/leads"
import { z } from "zod"

export const companySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    address: z.string().nullable(),
    licenseNumber: z.string().nullable(),
    logoAttachmentId: z.string().nullable(),
    timeZone: z.string(),
    planCode: z.string().nullable().describe("Null without an active or grace plan."),
    scanPhotoLimit: z.number(),
    textingConfigured: z.boolean(),
    crmHandoffEnabled: z.boolean(),
  })
  .meta({ id: "Company" })

export const companyNameSchema = z
  .string()
  .trim()
  .min(1, "Enter the company name")
  .max(120, "Use at most 120 characters")

export const companyChangesSchema = z
  .object({
    name: companyNameSchema,
    phone: optionalPhoneSchema,
    email: optionalEmailSchema,
    address: z.string().trim().max(300, "Use at most 300 characters"),
  })
  .partial()

export type Company = z.infer<typeof companySchema>
export type CompanyChanges = z.infer<typeof companyChangesSchema>
