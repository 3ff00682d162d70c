import { IMPORT_FIELDS, IMPORT_ROW_CAUSES, IMPORT_ROW_STATUSES } from "@wythe/domain/lead-imports"
import { z } from "zod"

const MAPPING_MESSAGE = `Expected a JSON array with one of these for each column: ${IMPORT_FIELDS.join(", ")}`

const columnMappingSchema = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json)
    } catch {
      context.addIssue(MAPPING_MESSAGE)
      return z.NEVER
    }
  })
  .pipe(z.array(z.enum(IMPORT_FIELDS, MAPPING_MESSAGE), MAPPING_MESSAGE))

export const leadImportSchema = z.object({
  columnMapping: columnMappingSchema
    .optional()
    .describe("A JSON array with one field per column. Defaults to the suggested mapping."),
  dryRun: z.stringbool().optional().describe('"true" returns the report and writes nothing.'),
})

const rowResultSchema = z
  .object({
    rowNumber: z.number().describe("As a spreadsheet shows it."),
    status: z.enum(IMPORT_ROW_STATUSES),
    cause: z.enum(IMPORT_ROW_CAUSES).nullable(),
    message: z.string().nullable(),
    name: z.string(),
    phoneE164: z.string().nullable(),
  })
  .meta({ id: "ImportRowResult" })

const columnSchema = z
  .object({ header: z.string(), field: z.enum(IMPORT_FIELDS), sampleValues: z.array(z.string()) })
  .meta({ id: "ImportColumn" })

export const importReportSchema = z
  .object({
    createdCount: z.number(),
    duplicateCount: z.number(),
    rejectedCount: z.number(),
    rowResults: z.array(rowResultSchema),
    columns: z.array(columnSchema),
    rejectedRowsCsv: z
      .string()
      .nullable()
      .describe("The rejected rows with their causes. Null when there are none."),
  })
  .meta({ id: "ImportReport" })

export type RowResult = z.infer<typeof rowResultSchema>
export type ImportReport = z.infer<typeof importReportSchema>
