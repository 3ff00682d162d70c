import type { ExportTable } from "../export/export-table"
import { canvassVisits } from "./tables"

export const canvassingExportTables: ExportTable[] = [
  {
    fileName: "canvass-visits.csv",
    listRows: ({ transaction }) =>
      transaction.select().from(canvassVisits).orderBy(canvassVisits.createdAt),
  },
]
