import {
  approvalFieldsSchema,
  CURRENT_QA_TEMPLATE,
  discrepancyFieldsSchema,
  findQaTemplate,
  projectNameSchema,
  QA_APPROVAL_KINDS,
  QA_EVENT_KINDS,
  QA_JOB_TYPES,
  QA_PARTS,
  QA_RESULTS,
  QA_STATUSES,
  qaFieldChangeSchema,
  reopenNoteSchema,
  resolutionFieldsSchema,
} from "@wythe/domain/qa"
import { z } from "zod"

import { authorshipShape, idSchema, timestampSchema } from "../http/schemas"

const MAX_BATCH_EDIT_COUNT = 4000

const itemCodeSchema = z.string().max(10)
const revisionSchema = z.int().describe("The record's revision that the user was shown.")
const authoredSchema = z.object({ id: z.string(), ...authorshipShape })

export const qaTemplateSchema = z.object({
  version: z.number(),
  items: z.array(
    z.object({
      code: z.string(),
      part: z.enum(QA_PARTS),
      sectionCode: z.string(),
      text: z.string(),
      hint: z.string(),
      sortOrder: z.number(),
    }),
  ),
})

export const qaRecordSummarySchema = z
  .object({
    id: z.string(),
    propertyId: z.string(),
    address: z.string().describe("Included because a reviewer has no property list."),
    projectName: z.string(),
    jobType: z.enum(QA_JOB_TYPES).nullable(),
    templateVersion: z.number(),
    status: z.enum(QA_STATUSES),
    answeredCount: z.number(),
    itemCount: z.number(),
    unresolvedCount: z.number(),
    reportId: z.string().nullable(),
    closedAt: timestampSchema.nullable(),
    ...authorshipShape,
    updatedAt: timestampSchema,
  })
  .meta({ id: "QaRecordSummary" })

export const qaRecordDetailSchema = qaRecordSummarySchema
  .extend({
    revision: z.number(),
    edits: z.array(
      authoredSchema.extend({
        itemCode: z.string(),
        change: qaFieldChangeSchema,
        replacedEditId: z.string().nullable(),
        revision: z.number(),
      }),
    ),
    discrepancies: z.array(
      authoredSchema.extend({
        itemCode: z.string(),
        ...discrepancyFieldsSchema.shape,
        version: z.number(),
      }),
    ),
    resolutions: z.array(
      authoredSchema.extend({ discrepancyId: z.string(), ...resolutionFieldsSchema.shape }),
    ),
    photos: z.array(
      z.object({
        id: z.string(),
        groupId: z.string().nullable().describe("The id of its discrepancy or resolution."),
      }),
    ),
    approvals: z.array(
      authoredSchema.extend({
        kind: z.enum(QA_APPROVAL_KINDS),
        signerName: z.string(),
        signature: z.string(),
        revision: z.number(),
      }),
    ),
    events: z.array(
      authoredSchema.extend({
        kind: z.enum(QA_EVENT_KINDS),
        body: z.string(),
        revision: z.number(),
      }),
    ),
    reviewers: z.array(z.object({ id: z.string(), name: z.string() })),
    reports: z.array(z.object({ id: z.string(), createdAt: timestampSchema })),
  })
  .meta({ id: "QaRecordDetail" })

export const qaResponseSchema = z.object({
  itemCode: z.string(),
  result: z.enum(QA_RESULTS).nullable(),
  note: z.string(),
  measurement: z.number().nullable(),
  updatedBy: z.string().nullable(),
  updatedByName: z.string().nullable(),
  updatedAt: timestampSchema,
})

export const newQaRecordSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  projectName: projectNameSchema,
  jobType: z.enum(QA_JOB_TYPES).nullable().default(null),
  templateVersion: z
    .int()
    .refine(findQaTemplate, "This server does not have that version of the checklist")
    .default(CURRENT_QA_TEMPLATE.version),
})

export const qaRecordChangesSchema = z.object({ projectName: projectNameSchema })

const newQaEditSchema = z.object({
  id: idSchema,
  itemCode: itemCodeSchema,
  change: qaFieldChangeSchema,
  replacedEditId: z
    .string()
    .max(50)
    .nullish()
    .describe("The edit that the user saw in this field."),
  editedAt: z.iso
    .datetime({ offset: true })
    .optional()
    .describe("The device's time of this edit. It is corrected by X-Sent-At."),
})

export const newQaEditsSchema = z.object({
  edits: z.array(newQaEditSchema).min(1).max(MAX_BATCH_EDIT_COUNT),
})

export const discrepancyInputSchema = discrepancyFieldsSchema.extend({
  itemCode: itemCodeSchema,
  replacedVersion: z
    .int()
    .default(0)
    .describe("The version that the user edited, or 0 for a new entry."),
})

export const newResolutionSchema = resolutionFieldsSchema.extend({
  id: idSchema,
  discrepancyId: idSchema,
})

export const newApprovalSchema = approvalFieldsSchema.extend({
  id: idSchema,
  kind: z.enum(QA_APPROVAL_KINDS),
  revision: revisionSchema,
})

export const closeRequestSchema = z.object({
  revision: revisionSchema,
  areChangesConfirmed: z
    .boolean()
    .default(false)
    .describe("Needed when the record changed after an approval."),
})

export const reopenRequestSchema = z.object({ note: reopenNoteSchema.default("") })

export type QaRecordDetail = z.infer<typeof qaRecordDetailSchema>
export type QaResponseRow = z.infer<typeof qaResponseSchema>
export type NewQaRecord = z.infer<typeof newQaRecordSchema>
export type NewQaEdit = z.infer<typeof newQaEditSchema>
export type DiscrepancyInput = z.infer<typeof discrepancyInputSchema>
export type NewResolution = z.infer<typeof newResolutionSchema>
export type NewApproval = z.infer<typeof newApprovalSchema>
export type CloseRequest = z.infer<typeof closeRequestSchema>
