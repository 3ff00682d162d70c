import type { ReactElement } from "react"

import { DetailFallback } from "../../components/reports/detail-fallback"
import { ReportView } from "../../components/reports/report-view"
import { useDetail } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function ReportScreen({ route }: ScreenProps<"Report">): ReactElement {
  const detail = useDetail("report", route.params.reportId)
  if (!detail.data) return <DetailFallback title="Report" detail={detail} />
  return <ReportView report={detail.data} />
}
