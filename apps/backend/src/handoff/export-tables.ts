import type { ExportTable } from "../export/export-table"
import { handoffs } from "./tables"

export const handoffExportTables: ExportTable[] = [
  {
    fileName: "handoffs.csv",
    listRows: ({ transaction }) => transaction.select().from(handoffs).orderBy(handoffs.sortOrder),
  },
]
