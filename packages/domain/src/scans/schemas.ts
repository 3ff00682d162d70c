import { z } from "zod"

import { ASSEMBLY_KINDS } from "../conditions"
import { assemblyNameSchema, findingFieldsSchema } from "../inspections"
import { outlineSchema } from "../reports"

export const SCAN_STATUSES = ["draft", "processing", "done", "failed"] as const
export type ScanStatus = (typeof SCAN_STATUSES)[number]

export const REVIEW_STATUSES = ["suggested", "confirmed", "dismissed"] as const
export type ReviewStatus = (typeof REVIEW_STATUSES)[number]

export const MAX_SCAN_SECTION_COUNT = 50
export const MAX_SCAN_FINDING_COUNT = 400
export const MAX_FINDING_PHOTO_COUNT = 50
export const MAX_CRACK_WIDTH_INCHES = 12

const idSchema = z.guid("Expected a UUID").toLowerCase()

export const scanSectionFieldsSchema = z.object({
  name: assemblyNameSchema,
  assemblyKind: z.enum(ASSEMBLY_KINDS),
})
export type ScanSectionFields = z.infer<typeof scanSectionFieldsSchema>
export type ScanSection = ScanSectionFields & { id: string }

export const scanFindingFieldsSchema = findingFieldsSchema
  .omit({ assembly: true, assemblyKind: true })
  .extend({
    sectionId: idSchema,
    reviewStatus: z.enum(REVIEW_STATUSES),
    crackWidthInches: z.number().positive().max(MAX_CRACK_WIDTH_INCHES).nullable(),
    photos: z
      .array(z.object({ attachmentId: idSchema, outline: outlineSchema.nullable() }))
      .min(1, "Choose at least one photo")
      .max(MAX_FINDING_PHOTO_COUNT)
      .refine(
        (photos) => new Set(photos.map((photo) => photo.attachmentId)).size === photos.length,
        "Choose each photo once",
      ),
  })
export type ScanFindingFields = z.infer<typeof scanFindingFieldsSchema>
export type ScanFinding = ScanFindingFields & { id: string }
