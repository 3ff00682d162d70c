import { z } from "zod"

import { leadSummarySchema } from "../leads/schemas"
import { propertySummarySchema } from "../properties/schemas"
import { qaRecordSummarySchema } from "../qa/summaries"
import { scanSummarySchema } from "../scans/summaries"
import { ENTITY_TYPES } from "./tables"

export const changeQuerySchema = z.object({
  cursor: z
    .string()
    .max(100)
    .optional()
    .describe("The cursor of the previous page. Omit it to start from the beginning."),
  wait: z
    .enum(["true", "false"])
    .default("true")
    .describe("Whether to wait up to 25 seconds when nothing has changed."),
})

const changeSchema = z.object({ entityType: z.enum(ENTITY_TYPES), id: z.string() })

export const changePageSchema = z
  .object({
    summaries: z.object({
      lead: z.array(leadSummarySchema),
      property: z.array(propertySummarySchema),
      scan: z.array(scanSummarySchema),
      qaRecord: z.array(qaRecordSummarySchema),
    }),
    invalidations: z.array(changeSchema).describe("Changed records that have no list."),
    tombstones: z.array(changeSchema.extend({ mergedIntoId: z.string().nullable() })),
    cursor: z.string(),
    hasMore: z.boolean(),
    remainingCount: z.number(),
  })
  .meta({ id: "ChangePage" })

export type ChangePage = z.infer<typeof changePageSchema>
