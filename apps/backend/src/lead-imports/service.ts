import type { ImportField } from "@wythe/domain/lead-imports"

import { matchesAny } from "../db/columns"
import type { MemberContext } from "../db/company-context"
import { ApiError } from "../errors/api-error"
import { leads } from "../leads/tables"
import { insertLeads } from "./insert-leads"
import { readLead, type RowLead } from "./read-lead"
import { readSheet, type Sheet } from "./read-sheet"
import { buildReport } from "./report"
import type { ImportReport, RowResult } from "./schemas"
import { suggestMapping } from "./suggest-mapping"

/** What the file alone decides. A "created" row can still turn out to be a lead that exists. */
export type ImportPlan = {
  sheet: Sheet
  columnMapping: ImportField[]
  rowResults: RowResult[]
  rowLeads: RowLead[]
}

function planRows(sheet: Sheet, columnMapping: ImportField[]): ImportPlan {
  const rowLeads: RowLead[] = []
  const rowNumberByPhone = new Map<string, number>()
  const rowResults = sheet.rows.map(({ rowNumber, cells }): RowResult => {
    const lead = readLead(cells, columnMapping)
    if ("cause" in lead) return { rowNumber, status: "rejected", phoneE164: null, ...lead }

    const { name, phoneE164 } = lead
    const firstRowNumber = rowNumberByPhone.get(phoneE164)
    if (firstRowNumber !== undefined) {
      const message = `Same phone as row ${firstRowNumber}`
      return { rowNumber, name, phoneE164, status: "duplicate", cause: "phone_repeated", message }
    }
    rowNumberByPhone.set(phoneE164, rowNumber)
    rowLeads.push(lead)
    return { rowNumber, name, phoneE164, status: "created", cause: null, message: null }
  })
  return { sheet, columnMapping, rowResults, rowLeads }
}

/** Reads and checks the whole file. Call it outside a transaction. */
export async function planImport(
  bytes: Uint8Array,
  columnMapping?: ImportField[],
): Promise<ImportPlan> {
  const sheet = await readSheet(bytes)
  if (columnMapping && columnMapping.length !== sheet.headers.length) {
    throw new ApiError(
      "import_mapping_invalid",
      `columnMapping has ${columnMapping.length} entries, but the file has ${sheet.headers.length} columns.`,
    )
  }
  return planRows(sheet, columnMapping ?? suggestMapping(sheet))
}

function completeReport(
  plan: ImportPlan,
  isExisting: (phoneE164: string) => boolean,
): ImportReport {
  const rowResults = plan.rowResults.map((result): RowResult =>
    result.status === "created" && result.phoneE164 && isExisting(result.phoneE164)
      ? {
          ...result,
          status: "duplicate",
          cause: "phone_exists",
          message: "A lead already has this phone",
        }
      : result,
  )
  return buildReport(plan.sheet, plan.columnMapping, rowResults)
}

/** Returns the report that `importLeads` would return now. */
export async function previewImport(
  { transaction }: MemberContext,
  plan: ImportPlan,
): Promise<ImportReport> {
  const rows = await transaction
    .select({ phoneE164: leads.phoneE164 })
    .from(leads)
    .where(
      matchesAny(
        leads.phoneE164,
        plan.rowLeads.map((lead) => lead.phoneE164),
      ),
    )
  const existingPhoneNumbers = new Set(rows.map((row) => row.phoneE164))
  return completeReport(plan, (phoneE164) => existingPhoneNumbers.has(phoneE164))
}

export async function importLeads(context: MemberContext, plan: ImportPlan): Promise<ImportReport> {
  const createdPhoneNumbers = await insertLeads(context, plan.rowLeads)
  return completeReport(plan, (phoneE164) => !createdPhoneNumbers.has(phoneE164))
}
