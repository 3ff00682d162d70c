import { addressSchema, LOCATION_PRECISIONS } from "@wythe/domain/addresses"
import { VISIT_OUTCOMES } from "@wythe/domain/canvassing"
import { z } from "zod"

import { idSchema, timestampSchema } from "../http/schemas"

export const propertySummarySchema = z
  .object({
    id: z.string(),
    address: z.string(),
    postalCode: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    locationPrecision: z.enum(LOCATION_PRECISIONS).nullable(),
    doNotKnock: z.boolean(),
    lastVisitOutcome: z.enum(VISIT_OUTCOMES).nullable(),
    lastVisitAt: timestampSchema.nullable(),
    lastActivityAt: timestampSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "PropertySummary" })

export const propertyChangesSchema = z
  .object({
    address: addressSchema,
    postalCode: z.string().trim().max(10).nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    locationPrecision: z.enum(LOCATION_PRECISIONS).nullable(),
    doNotKnock: z.boolean(),
  })
  .partial()

export const newPropertySchema = propertyChangesSchema
  .omit({ doNotKnock: true })
  .extend({ id: idSchema, address: addressSchema })

export type PropertySummary = z.infer<typeof propertySummarySchema>
export type PropertyChanges = z.infer<typeof propertyChangesSchema>
export type NewProperty = z.infer<typeof newPropertySchema>
