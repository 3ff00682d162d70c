import {
  DUPLICATE_TEMPLATE_MESSAGE,
  MAX_TEMPLATE_COUNT,
  OPT_OUT_SOURCES,
  TEXT_DIRECTIONS,
  TEXT_STATUSES,
  textBodySchema,
  textTemplateSchema,
} from "@wythe/domain/texting"
import { z } from "zod"

import { authorshipShape, idSchema } from "../http/schemas"
import { attemptNumberSchema } from "../outbound/attempts"

export const textMessageSchema = z
  .object({
    id: z.string(),
    direction: z.enum(TEXT_DIRECTIONS),
    body: z.string(),
    mediaCount: z
      .number()
      .describe("Pictures or files of an inbound text, which stay at the gateway."),
    status: z.enum(TEXT_STATUSES),
    failureReason: z.string().nullable(),
    attemptNumber: z.number(),
    ...authorshipShape,
  })
  .meta({ id: "TextMessage" })

export const textPageSchema = z.object({
  texts: z.array(textMessageSchema).describe("Oldest first."),
  hasEarlierTexts: z.boolean(),
})

export const optOutSchema = z
  .object({ source: z.enum(OPT_OUT_SOURCES), ...authorshipShape })
  .meta({ id: "TextOptOut" })

/** The texting fields of a lead's detail. */
export const leadThreadSchema = textPageSchema.extend({ textOptOut: optOutSchema.nullable() })

export const newTextSchema = z.object({ id: idSchema, body: textBodySchema })

export const retrySchema = z.object({
  attemptNumber: attemptNumberSchema
    .optional()
    .describe("The attempt that failed. Any other sends nothing."),
})

export const textingSettingsSchema = z
  .object({
    line: z
      .object({
        baseUrl: z.string(),
        accountSid: z.string(),
        phoneE164: z.string(),
        hasSigningKey: z.boolean(),
      })
      .nullable(),
    isSendingEnabled: z.boolean(),
    inboundUrl: z.string(),
    statusUrl: z.string(),
  })
  .meta({ id: "TextingSettings" })

export const templateListSchema = z.object({
  items: z
    .array(textTemplateSchema)
    .max(MAX_TEMPLATE_COUNT, `Keep at most ${MAX_TEMPLATE_COUNT} templates`)
    .refine(
      (items) => new Set(items.map(({ name }) => name)).size === items.length,
      DUPLICATE_TEMPLATE_MESSAGE,
    ),
})

const providerIdSchema = z.string().min(1).max(200)

export const statusCallbackSchema = z.object({
  MessageSid: providerIdSchema,
  MessageStatus: z.string(),
  ErrorCode: z.string().max(20).optional(),
})

export const statusQuerySchema = z.object({
  text: idSchema.optional(),
  attempt: z.coerce.number().pipe(attemptNumberSchema).optional(),
})

export const inboundCallbackSchema = z.object({
  MessageSid: providerIdSchema,
  From: z.string(),
  Body: z.string().default(""),
  NumMedia: z.coerce.number().int().min(0).max(100).default(0),
  OptOutType: z.string().optional(),
})

export type TextPage = z.infer<typeof textPageSchema>
export type OptOut = z.infer<typeof optOutSchema>
export type LeadThread = z.infer<typeof leadThreadSchema>
export type NewText = z.infer<typeof newTextSchema>
export type TextingSettings = z.infer<typeof textingSettingsSchema>
export type StatusCallback = z.infer<typeof statusCallbackSchema>
export type StatusQuery = z.infer<typeof statusQuerySchema>
export type InboundCallback = z.infer<typeof inboundCallbackSchema>
