import type { Report } from "../../sync/entities/report"

/** A report as the screen shows it. `id` is null until the server has generated it. */
export type ReportDocument = Omit<Report, "id" | "propertyId" | "handoffStatus"> & {
  id: string | null
  handoffStatus?: Report["handoffStatus"]
}
