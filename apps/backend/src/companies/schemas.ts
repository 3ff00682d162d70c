import { companyDetailsSchema } from "@wythe/domain/companies"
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

export const companyChangesSchema = companyDetailsSchema.partial()

export type Company = z.infer<typeof companySchema>
export type CompanyChanges = z.infer<typeof companyChangesSchema>
