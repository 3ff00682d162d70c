import { buildScanReportContent } from "@wythe/domain/scans"
import type { ReactElement } from "react"

import { useDetail, useSummary } from "../../hooks/sync/use-records"
import type { Scan } from "../../sync/entities/scan"
import { ReportView } from "../reports/report-view"

/** The report of a finished scan: built on the device until the server's copy is cached. */
export function ScanReport({ scan }: { scan: Scan }): ReactElement {
  const { data: storedReport } = useDetail("report", scan.reportId)
  const address = useSummary("property", scan.propertyId)?.address ?? ""
  return (
    <ReportView
      report={
        storedReport ?? {
          id: scan.reportId,
          sourceType: "scan",
          sourceId: scan.id,
          address,
          createdByName: scan.createdByName,
          generatedAt: scan.completedAt ?? scan.createdAt,
          content: buildScanReportContent(scan, scan.pendingSummary),
        }
      }
    />
  )
}
