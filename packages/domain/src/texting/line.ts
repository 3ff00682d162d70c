import { z } from "zod"

import { outboundUrlSchema } from "../outbound"
import { INCOMPLETE_PHONE_MESSAGE, normalizePhoneNumber } from "../phone"

const credentialSchema = z.string().trim().max(500, "Use at most 500 characters")

/** A phone number as typed, which parses to its E.164 form. */
export const requiredPhoneSchema = z
  .string()
  .max(100, "Use at most 100 characters")
  .transform((phone) => normalizePhoneNumber(phone) ?? "")
  .pipe(z.string().min(1, INCOMPLETE_PHONE_MESSAGE))

export const textingLineFieldsSchema = z.object({
  baseUrl: outboundUrlSchema.refine((url) => !/[?#]/.test(url), "Leave out the ? or # part"),
  accountSid: z
    .string()
    .trim()
    .regex(/^[\w-]{1,100}$/, "Enter the account ID: letters, digits and dashes"),
  secret: credentialSchema.min(1, "Enter the secret"),
  signingKey: credentialSchema.optional(),
  phone: requiredPhoneSchema,
})
export type TextingLineFields = z.output<typeof textingLineFieldsSchema>
