import {
  ACTIVITY_KINDS,
  HANDOFF_STATUSES,
  LEAD_SOURCES,
  LEAD_TYPES,
  leadNameSchema,
  NAME_OR_PHONE_MESSAGE,
  noteBodySchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  workRequestSchema,
} from "@wythe/domain/leads"
import { z } from "zod"

import { authorshipShape, daySchema, idSchema, timestampSchema } from "../http/schemas"

const MAX_PAGE_SIZE = 200

export const leadSummarySchema = z
  .object({
    id: z.string(),
    name: z.string().describe("Empty until the name is known."),
    phoneE164: z.string().nullable(),
    email: z.string().nullable(),
    type: z.enum(LEAD_TYPES),
    source: z.enum(LEAD_SOURCES),
    qualified: z.boolean(),
    workRequest: z.string(),
    propertyId: z.string().nullable(),
    handoffStatus: z.enum(HANDOFF_STATUSES),
    assignedToId: z.string().nullable(),
    followUpOn: z.string().nullable(),
    isArchived: z.boolean(),
    unreadTextCount: z.number(),
    lastActivityAt: timestampSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "LeadSummary" })

export const leadPageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(200).optional(),
})

export const leadPageSchema = z.object({
  items: z.array(leadSummarySchema),
  nextCursor: z.string().nullable(),
})

export const newLeadSchema = z
  .object({
    id: idSchema,
    source: z.enum(LEAD_SOURCES),
    name: leadNameSchema.nullish(),
    phone: optionalPhoneSchema.nullish(),
    email: optionalEmailSchema.nullish(),
    workRequest: workRequestSchema.nullish(),
    propertyId: idSchema.nullish(),
  })
  .refine((lead) => lead.name || lead.phone, NAME_OR_PHONE_MESSAGE)

export const leadChangesSchema = z
  .object({
    name: leadNameSchema,
    phone: optionalPhoneSchema,
    email: optionalEmailSchema,
    type: z.enum(LEAD_TYPES),
    qualified: z.boolean(),
    workRequest: workRequestSchema,
    propertyId: idSchema.nullable(),
    assignedToId: z.string().max(100).nullable(),
    followUpOn: daySchema.nullable(),
    isArchived: z.boolean(),
  })
  .partial()

export const activitySchema = z
  .object({
    id: z.string(),
    kind: z.enum(ACTIVITY_KINDS),
    body: z.string(),
    followUpOn: z.string().nullable(),
    ...authorshipShape,
  })
  .meta({ id: "Activity" })

export const newActivitySchema = z.discriminatedUnion("kind", [
  z.object({
    id: idSchema,
    kind: z.literal("note"),
    body: noteBodySchema,
    followUpOn: daySchema.nullish(),
  }),
  z.object({ id: idSchema, kind: z.literal("call"), body: z.string().trim().max(200).default("") }),
])

export type LeadSummary = z.infer<typeof leadSummarySchema>
export type LeadPage = z.infer<typeof leadPageSchema>
export type NewLead = z.infer<typeof newLeadSchema>
export type LeadChanges = z.infer<typeof leadChangesSchema>
export type Activity = z.infer<typeof activitySchema>
