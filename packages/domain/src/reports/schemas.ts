import { z } from "zod"

import { QUANTITY_UNITS, SEVERITIES } from "../conditions"

export const REPORT_SOURCE_TYPES = ["inspection", "scan", "qa"] as const
export type ReportSourceType = (typeof REPORT_SOURCE_TYPES)[number]

export const severityCountsSchema = z
  .object({ critical: z.int(), high: z.int(), moderate: z.int(), low: z.int() })
  .meta({ id: "SeverityCounts" })

const fractionSchema = z.number().min(0).max(1)

/** A polygon on the upright photo. `x` and `y` are fractions of its size, from the top left. */
export const outlineSchema = z
  .array(z.object({ x: fractionSchema, y: fractionSchema }))
  .min(3)
  .max(200)
export type Outline = z.infer<typeof outlineSchema>

const reportPhotoSchema = z.object({ attachmentId: z.string(), outline: outlineSchema.nullable() })
export type ReportPhoto = z.infer<typeof reportPhotoSchema>

const reportFindingSchema = z
  .object({
    id: z.string(),
    conditionCode: z.string().nullable(),
    title: z.string(),
    severity: z.enum(SEVERITIES).nullable(),
    location: z.string(),
    notes: z.string(),
    repair: z.string(),
    quantity: z.number().nullable(),
    quantityUnit: z.enum(QUANTITY_UNITS).nullable(),
    photos: z.array(reportPhotoSchema),
  })
  .meta({ id: "ReportFinding" })
export type ReportFinding = z.infer<typeof reportFindingSchema>

const reportSectionSchema = z
  .object({
    name: z.string(),
    note: z.string(),
    findings: z.array(reportFindingSchema),
    photoIds: z.array(z.string()).describe("The section's photos that no finding cites"),
  })
  .meta({ id: "ReportSection" })
export type ReportSection = z.infer<typeof reportSectionSchema>

export const reportContentSchema = z
  .object({
    summary: z.string(),
    severityCounts: severityCountsSchema,
    sections: z.array(reportSectionSchema),
  })
  .meta({ id: "ReportContent" })
export type ReportContent = z.infer<typeof reportContentSchema>
