import { z } from "zod"

import { ASSEMBLY_KINDS, type Condition, QUANTITY_UNITS, SEVERITIES } from "../conditions"
import { buildReportContent, type ReportContent } from "../reports"

export const INSPECTION_STATUSES = ["draft", "complete"] as const

export const MAX_ASSEMBLY_NAME_LENGTH = 100
export const MAX_FINDING_LINE_LENGTH = 200
export const MAX_REPAIR_LENGTH = 2000
export const MAX_FINDING_NOTES_LENGTH = 10_000
export const MAX_INSPECTION_SUMMARY_LENGTH = 10_000
export const MAX_QUANTITY = 100_000
export const MAX_INSPECTION_FINDING_COUNT = 200
export const MAX_INSPECTION_PHOTO_COUNT = 200

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString("en-US")} characters`)
}

export const assemblyNameSchema = createTextSchema(MAX_ASSEMBLY_NAME_LENGTH).min(
  1,
  "Name this section",
)

export const inspectionSummarySchema = createTextSchema(MAX_INSPECTION_SUMMARY_LENGTH)

/** A draft saves as it is edited, so `title` may be empty until the inspection is completed. */
export const findingFieldsSchema = z.object({
  assemblyKind: z.enum(ASSEMBLY_KINDS),
  assembly: assemblyNameSchema,
  // Not an enum: a device with a newer catalog must still be able to save its findings.
  conditionCode: z.string().max(60).nullable(),
  title: createTextSchema(MAX_FINDING_LINE_LENGTH),
  severity: z.enum(SEVERITIES).nullable(),
  location: createTextSchema(MAX_FINDING_LINE_LENGTH),
  notes: createTextSchema(MAX_FINDING_NOTES_LENGTH),
  repair: createTextSchema(MAX_REPAIR_LENGTH),
  quantity: z
    .number("Enter a number")
    .positive("Enter a quantity above zero")
    .max(MAX_QUANTITY, "Enter 100,000 or less")
    .nullable(),
  quantityUnit: z.enum(QUANTITY_UNITS).nullable(),
})
export type FindingFields = z.infer<typeof findingFieldsSchema>
export type Finding = FindingFields & { id: string }

/** Returns the fields that choosing `condition` fills in. The inspector may change each. */
export function getConditionFields(
  condition: Condition,
): Pick<FindingFields, "conditionCode" | "title" | "severity" | "repair" | "quantityUnit"> {
  const { code, title, severity, repair, quantityUnit } = condition
  return { conditionCode: code, title, severity, repair, quantityUnit }
}

/** Returns why an inspection with `findings` cannot be completed, or null when it can. */
export function getCompletionBlocker(
  findings: readonly Pick<Finding, "assembly" | "title">[],
): string | null {
  if (findings.length === 0)
    return "Record at least one condition before you complete this inspection."
  const untitledFinding = findings.find((finding) => finding.title.trim() === "")
  return untitledFinding
    ? `Choose a condition for each finding in ${untitledFinding.assembly}.`
    : null
}

export type InspectionReportInput = {
  findings: readonly Finding[]
  /** `groupId` is the id of the finding that the photo shows. */
  photos: readonly { id: string; groupId: string | null }[]
  summary?: string
}

/** Used by the server for the stored report, and by the app to show that report offline. */
export function buildInspectionReportContent({
  findings,
  photos,
  summary = "",
}: InspectionReportInput): ReportContent {
  const findingIds = new Set<string | null>(findings.map((finding) => finding.id))
  return buildReportContent({
    summary,
    findings: findings.map((finding) => ({
      id: finding.id,
      assembly: finding.assembly,
      conditionCode: finding.conditionCode,
      title: finding.title,
      severity: finding.severity,
      location: finding.location,
      notes: finding.notes,
      repair: finding.repair,
      quantity: finding.quantity,
      quantityUnit: finding.quantityUnit,
      photos: photos
        .filter((photo) => photo.groupId === finding.id)
        .map((photo) => ({ attachmentId: photo.id, outline: null })),
    })),
    otherPhotoIds: photos
      .filter((photo) => !findingIds.has(photo.groupId))
      .map((photo) => photo.id),
  })
}
