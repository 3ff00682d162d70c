import type { ExportTable } from "../export/export-table"

export const textingExportTables: ExportTable[] = []
