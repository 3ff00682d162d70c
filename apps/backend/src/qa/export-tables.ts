import { describeFieldChange, getQaTemplate, sortByTime } from "@wythe/domain/qa"
import { eq, getTableColumns } from "drizzle-orm"

import type { CompanyContext } from "../db/company-context"
import type { ExportTable } from "../export/export-table"
import { properties } from "../properties/tables"
import { listEdits, listResponseRows } from "./read-service"
import type { QaRecordDetail } from "./schemas"
import { qaApprovals, qaDiscrepancies, qaEvents, qaRecords, qaResolutions } from "./tables"

type Row = Record<string, unknown>
type RecordEdits = Pick<QaRecordDetail, "templateVersion" | "edits">

/** Reads the edits of one record at a time, since a company has hundreds for each. */
async function listRowsByRecord(
  context: CompanyContext,
  createRows: (record: RecordEdits) => Row[],
): Promise<Row[]> {
  const rows: Row[] = []
  const records = await context.transaction.select().from(qaRecords).orderBy(qaRecords.createdAt)
  for (const { id: recordId, templateVersion } of records) {
    const recordRows = createRows({ templateVersion, edits: await listEdits(context, recordId) })
    rows.push(...recordRows.map((row) => ({ recordId, ...row })))
  }
  return rows
}

function createResponseRows(record: RecordEdits): Row[] {
  const { itemsByCode } = getQaTemplate(record.templateVersion)
  return listResponseRows(record).map(({ itemCode, ...response }) => ({
    itemCode,
    itemText: itemsByCode.get(itemCode)?.text,
    ...response,
  }))
}

function createHistoryRows({ templateVersion, edits }: RecordEdits): Row[] {
  const { itemsByCode } = getQaTemplate(templateVersion)
  return sortByTime(edits).map(({ itemCode, change, createdByName, createdAt }) => {
    const item = itemsByCode.get(itemCode)
    return { itemCode, change: item && describeFieldChange(change, item), createdByName, createdAt }
  })
}

function exportChildTable(
  fileName: string,
  table: typeof qaDiscrepancies | typeof qaResolutions | typeof qaApprovals | typeof qaEvents,
): ExportTable {
  return {
    fileName,
    listRows: ({ transaction }) => transaction.select().from(table).orderBy(table.createdAt),
  }
}

export const qaExportTables: ExportTable[] = [
  {
    fileName: "qa-records.csv",
    listRows: ({ transaction }) =>
      transaction
        .select({ ...getTableColumns(qaRecords), address: properties.address })
        .from(qaRecords)
        .innerJoin(properties, eq(properties.id, qaRecords.propertyId))
        .orderBy(qaRecords.createdAt),
  },
  {
    fileName: "qa-responses.csv",
    listRows: (context) => listRowsByRecord(context, createResponseRows),
  },
  {
    fileName: "qa-response-history.csv",
    listRows: (context) => listRowsByRecord(context, createHistoryRows),
  },
  exportChildTable("qa-exhibit-a.csv", qaDiscrepancies),
  exportChildTable("qa-exhibit-b.csv", qaResolutions),
  exportChildTable("qa-approvals.csv", qaApprovals),
  exportChildTable("qa-history.csv", qaEvents),
]
