import type { ReactElement } from "react"

import { ScanBuilder } from "../../components/scans/scan-builder"
import { ScanFallback } from "../../components/scans/scan-fallback"
import { ScanProgress } from "../../components/scans/scan-progress"
import { ScanReport } from "../../components/scans/scan-report"
import { ScanReview } from "../../components/scans/scan-review"
import { useDetail } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function ScanScreen({ route }: ScreenProps<"Scan">): ReactElement {
  const detail = useDetail("scan", route.params.scanId)
  const scan = detail.data
  if (!scan || detail.isPartial) return <ScanFallback detail={detail} />
  if (scan.completedAt !== null) return <ScanReport scan={scan} />
  if (scan.status === "done") return <ScanReview scan={scan} />
  if (scan.status === "processing") return <ScanProgress scan={scan} />
  return <ScanBuilder scan={scan} />
}
