import { z } from "zod"

import { authorshipShape, idSchema, timestampSchema } from "../http/schemas"
import { attemptNumberSchema } from "../outbound/attempts"
import { STARTED_HANDOFF_STATUSES } from "./tables"

export const handoffSchema = z
  .object({
    id: z.string(),
    reportId: z.string().nullable(),
    handoffStatus: z.enum(STARTED_HANDOFF_STATUSES),
    attemptNumber: z.number(),
    failureReason: z.string().nullable(),
    queuedAt: timestampSchema.describe("When the latest attempt started."),
    ...authorshipShape,
  })
  .meta({ id: "Handoff" })

export const handoffRequestSchema = z.object({
  previousAttempt: z
    .object({ id: idSchema, attemptNumber: attemptNumberSchema })
    .optional()
    .describe("The latest attempt that the user saw. Required to hand off again after a success."),
})

/** The handoff fields of a property's detail. */
export const propertyHandoffsSchema = z.object({
  hasReport: z.boolean(),
  reportHandoffs: z.array(handoffSchema).describe("Newest first."),
})

export const crmSettingsSchema = z
  .object({ webhookUrl: z.string().nullable(), isHandoffEnabled: z.boolean() })
  .meta({ id: "CrmSettings" })

export const signingSecretSchema = z.object({
  signingSecret: z.string().nullable().describe("Set only in the response that creates it."),
})

export type HandoffRequest = z.infer<typeof handoffRequestSchema>
export type PropertyHandoffs = z.infer<typeof propertyHandoffsSchema>
export type CrmSettings = z.infer<typeof crmSettingsSchema>
