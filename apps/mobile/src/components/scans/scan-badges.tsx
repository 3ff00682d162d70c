import { getHighestSeverity } from "@wythe/domain/conditions"
import type { ReactElement } from "react"

import type { ScanSummary } from "../../sync/entities/scan"
import { SEVERITY_STYLES } from "../reports/severity-badges"
import { SyncState } from "../sync/sync-state"
import { Badge, type BadgeProps, BadgeRow } from "../ui"

function getStatusBadge({ status, completedAt, unreviewedCount }: ScanSummary): BadgeProps {
  if (completedAt !== null) return { label: "Done", tone: "success", icon: "check" }
  if (status === "draft") return { label: "Draft", icon: "edit-3" }
  if (status === "processing") return { label: "Processing", tone: "warning", icon: "loader" }
  if (status === "failed") return { label: "Failed", tone: "destructive", icon: "alert-triangle" }
  return {
    label: unreviewedCount > 0 ? `${unreviewedCount} to review` : "Ready to finish",
    tone: "info",
    icon: "eye",
  }
}

export function ScanBadges({ scan }: { scan: ScanSummary }): ReactElement {
  const severity = getHighestSeverity(scan.severityCounts)
  return (
    <BadgeRow>
      <Badge {...getStatusBadge(scan)} />
      {severity && (
        <Badge
          label={`${scan.severityCounts[severity]} ${severity}`}
          {...SEVERITY_STYLES[severity]}
        />
      )}
      <SyncState id={scan.id} />
    </BadgeRow>
  )
}
