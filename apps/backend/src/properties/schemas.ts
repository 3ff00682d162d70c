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
    lastVisitBy: z.string().nullish(),
    lastActivityAt: timestampSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "PropertySummary" })

const editableFieldsSchema = z
  .object({
    address: addressSchema,
    postalCode: z.string().trim().max(10).nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    locationPrecision: z.enum(LOCATION_PRECISIONS).nullable(),
    doNotKnock: z.boolean(),
  })
  .partial()

function hasBothCoordinates({ lat, lng }: z.infer<typeof editableFieldsSchema>): boolean {
  return typeof lat === typeof lng
}

const MISSING_COORDINATE_ISSUE = { path: ["lng"], message: "Send lat and lng together" }

export const propertyChangesSchema = editableFieldsSchema.refine(
  hasBothCoordinates,
  MISSING_COORDINATE_ISSUE,
)

export const newPropertySchema = editableFieldsSchema
  .omit({ doNotKnock: true })
  .extend({ id: idSchema, address: addressSchema })
  .refine(hasBothCoordinates, MISSING_COORDINATE_ISSUE)

export type PropertySummary = z.infer<typeof propertySummarySchema>
export type PropertyChanges = z.infer<typeof propertyChangesSchema>
export type NewProperty = z.infer<typeof newPropertySchema>
