import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { useSummary } from "../../hooks/sync/use-records"
import { useAppNavigation } from "../../navigation/hooks"
import { PhotoPreviewRow } from "../photos/photo-preview-row"
import type { HistoryEntry } from "../properties/history-entry"
import { formatCount, formatDay, joinDetails, TimelineEntry } from "../ui"
import { ScanBadges } from "./scan-badges"

export function listScanHistory(property: Schemas["PropertyDetail"]): HistoryEntry[] {
  return property.scans.map(({ id, lastActivityAt }) => ({
    id,
    occurredAt: lastActivityAt,
    render: (isLast) => <ScanHistoryEntry scanId={id} isLast={isLast} />,
  }))
}

/** Reads the scan list, which follows each photo and review; the property's copy does not. */
function ScanHistoryEntry({
  scanId,
  isLast,
}: {
  scanId: string
  isLast: boolean
}): ReactElement | null {
  const navigation = useAppNavigation()
  const scan = useSummary("scan", scanId)
  if (!scan) return null
  return (
    <TimelineEntry
      icon="camera"
      title={scan.completedAt === null ? "Photo scan" : "Photo scan report"}
      subtitle={joinDetails(
        formatDay(scan.lastActivityAt),
        formatCount(scan.photoIds.length, "photo"),
        scan.createdByName,
      )}
      isLast={isLast}
      onPress={() => navigation.navigate("Scan", { scanId })}
    >
      <ScanBadges scan={scan} />
      <PhotoPreviewRow photoIds={scan.photoIds} />
    </TimelineEntry>
  )
}
