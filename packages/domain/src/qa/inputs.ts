import { z } from "zod"

import { QA_RESULTS } from "./record"
import { signatureSchema } from "./signature"

export const MAX_QA_NOTE_LENGTH = 10_000
export const MAX_QA_PHOTO_COUNT = 300
export const MAX_DISCREPANCY_COUNT = 500

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString("en-US")} characters`)
}

export const projectNameSchema = createTextSchema(120).min(1, "Enter a project name")
export const qaNoteSchema = createTextSchema(MAX_QA_NOTE_LENGTH)
export const reopenNoteSchema = createTextSchema(1000)

export const qaFieldChangeSchema = z
  .discriminatedUnion("field", [
    z.object({ field: z.literal("result"), value: z.enum(QA_RESULTS).nullable() }),
    z.object({ field: z.literal("note"), value: qaNoteSchema }),
    z.object({
      field: z.literal("measurement"),
      value: z.number().nullable().describe("Inches, or °F for a temperature."),
    }),
  ])
  .meta({ id: "QaFieldChange" })

// A description starts with the item's note, so it needs room beyond the longest note.
export const discrepancyFieldsSchema = z.object({
  description: createTextSchema(MAX_QA_NOTE_LENGTH + 1000).min(1, "Describe what is wrong"),
  location: createTextSchema(200),
  correctiveAction: qaNoteSchema,
})
export type DiscrepancyFields = z.infer<typeof discrepancyFieldsSchema>

export const resolutionFieldsSchema = z.object({
  action: qaNoteSchema.min(1, "Describe what was done"),
  resolved: z.boolean(),
})
export type ResolutionFields = z.infer<typeof resolutionFieldsSchema>

export const approvalFieldsSchema = z.object({
  signerName: createTextSchema(120).min(1, "Enter the signer's name"),
  signature: signatureSchema,
})
export type ApprovalFields = z.infer<typeof approvalFieldsSchema>
