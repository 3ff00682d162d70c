import { z } from "zod"

import { emailSchema } from "../accounts"
import { formatPhoneNumber, INCOMPLETE_PHONE_MESSAGE, normalizePhoneNumber } from "../phone"

export const LEAD_TYPES = ["prospect", "customer"] as const
export type LeadType = (typeof LEAD_TYPES)[number]

export const LEAD_SOURCES = ["canvass", "csv", "paste", "link", "phone", "text"] as const
export type LeadSource = (typeof LEAD_SOURCES)[number]

export const ACTIVITY_KINDS = [
  "note",
  "call",
  "text",
  "status",
  "attachment",
  "handoff",
  "intake",
] as const
export type ActivityKind = (typeof ACTIVITY_KINDS)[number]

export const HANDOFF_STATUSES = ["none", "pending", "sent", "failed"] as const
export type HandoffStatus = (typeof HANDOFF_STATUSES)[number]

export const LEAD_TYPE_LABELS: Record<LeadType, string> = {
  prospect: "Prospect",
  customer: "Customer",
}

export const LEAD_SOURCE_LABELS: Record<LeadSource, string> = {
  canvass: "Canvass",
  csv: "CSV import",
  paste: "Pasted conversation",
  link: "Quote request",
  phone: "Phone entry",
  text: "Text",
}

export const MAX_LEAD_NAME_LENGTH = 200
export const MAX_WORK_REQUEST_LENGTH = 2000
export const MAX_NOTE_LENGTH = 10_000

export const leadNameSchema = z
  .string()
  .trim()
  .max(MAX_LEAD_NAME_LENGTH, "Use at most 200 characters")

/** A phone number as typed. The empty string means no number. */
export const optionalPhoneSchema = z
  .string()
  .trim()
  .max(100, "Use at most 100 characters")
  .refine((phone) => phone === "" || normalizePhoneNumber(phone) !== null, INCOMPLETE_PHONE_MESSAGE)

/** An email address. The empty string means no address. */
export const optionalEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (email) => email === "" || emailSchema.safeParse(email).success,
    "Enter an email address like name@example.com",
  )

export const workRequestSchema = z
  .string()
  .trim()
  .max(MAX_WORK_REQUEST_LENGTH, "Use at most 2,000 characters")

export const noteBodySchema = z
  .string()
  .trim()
  .min(1, "Write a note first")
  .max(MAX_NOTE_LENGTH, "Use at most 10,000 characters")

export const NAME_OR_PHONE_MESSAGE = "Enter a name or a phone number"

/** Returns the lead's name, or its phone number while it has no name. */
export function getLeadTitle(lead: { name: string; phoneE164: string | null }): string {
  return lead.name || (lead.phoneE164 ? formatPhoneNumber(lead.phoneE164) : "Unnamed lead")
}

/** A lead's details as a form holds them. */
export const leadFormSchema = z
  .object({
    name: leadNameSchema,
    phone: optionalPhoneSchema,
    email: optionalEmailSchema,
    workRequest: workRequestSchema,
  })
  .refine((lead) => lead.name !== "" || lead.phone !== "", {
    path: ["name"],
    message: NAME_OR_PHONE_MESSAGE,
  })
