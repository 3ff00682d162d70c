import { z } from "zod"

import { optionalEmailSchema, optionalPhoneSchema } from "../leads"

export const TIME_ZONE_LABELS: Record<string, string> = {
  "America/New_York": "Eastern",
  "America/Chicago": "Central",
  "America/Denver": "Mountain",
  "America/Phoenix": "Arizona",
  "America/Los_Angeles": "Pacific",
  "America/Anchorage": "Alaska",
  "Pacific/Honolulu": "Hawaii",
  "America/Puerto_Rico": "Atlantic (Puerto Rico)",
}

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat("en-US", { timeZone })
    return true
  } catch {
    return false
  }
}

export const timeZoneSchema = z.string().refine(isTimeZone, "Use a time zone like America/Chicago")

export const companyNameSchema = z
  .string()
  .trim()
  .min(1, "Enter the company name")
  .max(120, "Use at most 120 characters")

/** What an admin can edit. The empty string clears any field but the name and the time zone. */
export const companyDetailsSchema = z.object({
  name: companyNameSchema,
  phone: optionalPhoneSchema,
  email: optionalEmailSchema,
  address: z.string().trim().max(300, "Use at most 300 characters"),
  licenseNumber: z.string().trim().max(60, "Use at most 60 characters"),
  timeZone: timeZoneSchema,
})

export type CompanyDetails = z.infer<typeof companyDetailsSchema>

/** Compares a typed confirmation with the company's name, ignoring case and outer spaces. */
export function matchesCompanyName(typedName: string, companyName: string): boolean {
  return typedName.trim().toLowerCase() === companyName.toLowerCase()
}
