import { HANDOFF_STATUSES } from "@wythe/domain/leads"
import { REPORT_SOURCE_TYPES, reportContentSchema } from "@wythe/domain/reports"
import { z } from "zod"

import { timestampSchema } from "../http/schemas"

export const reportSchema = z
  .object({
    id: z.string(),
    propertyId: z.string(),
    sourceType: z.enum(REPORT_SOURCE_TYPES),
    sourceId: z.string(),
    handoffStatus: z.enum(HANDOFF_STATUSES),
    address: z.string(),
    createdByName: z.string().nullable(),
    generatedAt: timestampSchema,
    content: reportContentSchema,
  })
  .meta({ id: "Report" })

export type Report = z.infer<typeof reportSchema>
export type NewReport = Pick<Report, "id" | "propertyId" | "sourceType" | "sourceId" | "content">
