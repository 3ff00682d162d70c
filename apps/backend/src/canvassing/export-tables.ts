import type { ExportTable } from "../export/export-table"

export const canvassingExportTables: ExportTable[] = []
