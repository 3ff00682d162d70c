import type { ExportTable } from "../export/export-table"
import { textOptOuts, texts } from "./tables"
import { listTemplates } from "./template-service"

export const textingExportTables: ExportTable[] = [
  {
    fileName: "texts.csv",
    listRows: ({ transaction }) => transaction.select().from(texts).orderBy(texts.sortOrder),
  },
  {
    fileName: "text-opt-outs.csv",
    listRows: ({ transaction }) =>
      transaction.select().from(textOptOuts).orderBy(textOptOuts.createdAt),
  },
  { fileName: "text-templates.csv", listRows: listTemplates },
]
