import { severityCountsSchema } from "@wythe/domain/reports"
import {
  SCAN_STATUSES,
  scanFindingFieldsSchema,
  scanSectionFieldsSchema,
} from "@wythe/domain/scans"
import { z } from "zod"

import { attachmentSchema } from "../attachments/schemas"
import { authorshipShape, idSchema, timestampSchema } from "../http/schemas"
import { PHOTO_ANALYSIS_STATUSES } from "../scan-analysis/types"

const scanSchema = z.object({
  id: z.string(),
  propertyId: z.string(),
  status: z.enum(SCAN_STATUSES),
  submittedAt: timestampSchema.nullable(),
  reportId: z.string().nullable(),
  completedAt: timestampSchema.nullable().describe("When the report was finished."),
  ...authorshipShape,
})

export const scanSummarySchema = scanSchema
  .extend({
    sectionNames: z.array(z.string()),
    photoIds: z.array(z.string()),
    unreviewedCount: z.number(),
    severityCounts: severityCountsSchema.describe("Of the confirmed findings."),
    lastActivityAt: timestampSchema,
  })
  .meta({ id: "ScanSummary" })

export const scanSectionSchema = scanSectionFieldsSchema
  .extend({ id: z.string() })
  .meta({ id: "ScanSection" })

const scanPhotoSchema = attachmentSchema
  .pick({ id: true, width: true, height: true })
  .extend({
    sectionId: z.string().nullable(),
    analysis: z
      .object({ status: z.enum(PHOTO_ANALYSIS_STATUSES), message: z.string().nullable() })
      .nullable()
      .describe("Null until the analyzer has seen the photo."),
  })
  .meta({ id: "ScanPhoto" })

export const scanFindingSchema = scanFindingFieldsSchema
  .extend({ id: z.string(), isSuggestion: z.boolean() })
  .meta({ id: "ScanFinding" })

export const scanDetailSchema = scanSchema
  .extend({
    sections: z.array(scanSectionSchema),
    photos: z.array(scanPhotoSchema),
    findings: z.array(scanFindingSchema),
  })
  .meta({ id: "ScanDetail" })

export const newScanSchema = z.object({ id: idSchema, propertyId: idSchema })
export const sectionParamsSchema = z.object({ id: idSchema, sectionId: idSchema })
export const photoParamsSchema = z.object({ id: idSchema, attachmentId: idSchema })
export const photoMoveSchema = z.object({ sectionId: idSchema })

export type ScanSummary = z.infer<typeof scanSummarySchema>
export type ScanDetail = z.infer<typeof scanDetailSchema>
export type StoredScanFinding = z.infer<typeof scanFindingSchema>
export type NewScan = z.infer<typeof newScanSchema>
