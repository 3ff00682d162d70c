import type { ReactElement } from "react"

import { ScanFallback } from "../../components/scans/scan-fallback"
import { ScanFindingForm } from "../../components/scans/scan-finding-form"
import { EmptyState, Screen } from "../../components/ui"
import { useDetail } from "../../hooks/sync/use-records"
import type { ScreenProps } from "../../navigation/types"

export function ScanFindingScreen({ route, navigation }: ScreenProps<"ScanFinding">): ReactElement {
  const { scanId, findingId } = route.params
  const detail = useDetail("scan", scanId)
  const scan = detail.data
  if (!scan || detail.isPartial) return <ScanFallback detail={detail} />

  const openScan = (): void => navigation.popTo("Scan", { scanId })
  const finding = scan.findings.find(({ id }) => id === findingId)
  const section = scan.sections.find(({ id }) => id === finding?.sectionId)
  if (finding && section && scan.completedAt === null) {
    return (
      <ScanFindingForm
        key={findingId}
        scan={scan}
        section={section}
        finding={finding}
        onClose={openScan}
      />
    )
  }
  return (
    <Screen title="Photo scan">
      <EmptyState
        icon={finding ? "lock" : "file-minus"}
        title={finding ? "This report is finished" : "This finding isn’t in the scan"}
        message={finding && "Its findings can no longer be changed."}
        action={{ label: "Open the scan", onPress: openScan }}
      />
    </Screen>
  )
}
