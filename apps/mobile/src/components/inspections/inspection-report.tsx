import { buildInspectionReportContent } from "@wythe/domain/inspections"
import type { ReactElement } from "react"

import { useDetail, useSummary } from "../../hooks/sync/use-records"
import type { Inspection } from "../../sync/entities/inspection"
import type { ReportDocument } from "../reports/report-document"
import { ReportView } from "../reports/report-view"

/** The report of a complete inspection: built on the device until the server's copy is cached. */
export function InspectionReport({ inspection }: { inspection: Inspection }): ReactElement {
  const { data: storedReport } = useDetail("report", inspection.reportId)
  const property = useSummary("property", inspection.propertyId)
  const report: ReportDocument = storedReport ?? {
    id: inspection.reportId,
    sourceType: "inspection",
    sourceId: inspection.id,
    address: property?.address ?? "",
    createdByName: inspection.createdByName,
    generatedAt: inspection.completedAt ?? inspection.createdAt,
    content: buildInspectionReportContent({ ...inspection, summary: inspection.pendingSummary }),
  }
  return <ReportView report={report} />
}
