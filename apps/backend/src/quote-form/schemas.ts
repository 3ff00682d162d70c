import { MAX_ADDRESS_LENGTH } from "@wythe/domain/addresses"
import {
  leadNameSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  workRequestSchema,
} from "@wythe/domain/leads"
import { z } from "zod"

export const MAX_QUOTE_PHOTO_COUNT = 6

// A browser counts a line break as one character for `maxlength`, and sends it as two.
const typedTextSchema = z
  .string()
  .catch("")
  .transform((text) => text.replaceAll("\r\n", "\n"))

/** What the customer typed, to show again beside an error. Other posted fields are dropped. */
export const formValuesSchema = z.object({
  submissionId: typedTextSchema,
  name: typedTextSchema,
  phone: typedTextSchema,
  email: typedTextSchema,
  address: typedTextSchema,
  workRequest: typedTextSchema,
  textConsent: typedTextSchema,
  /** The honeypot: people never see this field. */
  referenceCode: typedTextSchema,
})

export const quoteRequestSchema = z.object({
  submissionId: z.string(),
  name: leadNameSchema.min(1, "Enter your name"),
  phone: optionalPhoneSchema.min(1, "Enter your phone number"),
  email: optionalEmailSchema,
  address: z
    .string()
    .trim()
    .max(MAX_ADDRESS_LENGTH, `Use at most ${MAX_ADDRESS_LENGTH} characters`),
  workRequest: workRequestSchema,
  textConsent: z.string().transform((value) => value !== ""),
})

export type FormValues = z.infer<typeof formValuesSchema>
export type QuoteRequest = z.infer<typeof quoteRequestSchema>
export type FormErrors = Partial<Record<keyof QuoteRequest | "photos" | "form", string>>
