import {
  findingFieldsSchema,
  INSPECTION_STATUSES,
  inspectionSummarySchema,
} from "@wythe/domain/inspections"
import { severityCountsSchema } from "@wythe/domain/reports"
import { z } from "zod"

import { attachmentSchema } from "../attachments/schemas"
import { authorshipShape, idSchema, timestampSchema } from "../http/schemas"

export const findingSchema = findingFieldsSchema.extend({ id: z.string() }).meta({ id: "Finding" })

const inspectionSchema = z.object({
  id: z.string(),
  status: z.enum(INSPECTION_STATUSES),
  reportId: z.string().nullable(),
  completedAt: timestampSchema.nullable(),
  ...authorshipShape,
})

export const inspectionDetailSchema = inspectionSchema
  .extend({
    propertyId: z.string(),
    findings: z.array(findingSchema),
    photos: z.array(attachmentSchema),
  })
  .meta({ id: "InspectionDetail" })

export const propertyInspectionSchema = inspectionSchema
  .extend({
    findingCount: z.number(),
    severityCounts: severityCountsSchema,
    photoIds: z.array(z.string()),
  })
  .meta({ id: "PropertyInspection" })

export const newInspectionSchema = z.object({ id: idSchema, propertyId: idSchema })
export const findingParamsSchema = z.object({ id: idSchema, findingId: idSchema })
export const completionSchema = z.object({
  reportId: idSchema,
  summary: inspectionSummarySchema.optional(),
})

export type InspectionDetail = z.infer<typeof inspectionDetailSchema>
export type PropertyInspection = z.infer<typeof propertyInspectionSchema>
export type NewInspection = z.infer<typeof newInspectionSchema>
export type Completion = z.infer<typeof completionSchema>
