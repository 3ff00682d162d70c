import {
  GOOD_CONDITION_CODE,
  SEVERITIES,
  type Severity,
  type SeverityCounts,
} from "@wythe/domain/conditions"
import { getFindingStatusLabel, type ReportFinding } from "@wythe/domain/reports"
import type { ReactElement } from "react"

import { Badge, BadgeRow, type IconName, type Tone } from "../ui"

export const SEVERITY_STYLES: Record<Severity, { tone: Tone; icon?: IconName; isSolid?: boolean }> =
  {
    critical: { tone: "destructive", icon: "alert-circle", isSolid: true },
    high: { tone: "destructive", icon: "alert-triangle" },
    moderate: { tone: "warning" },
    low: { tone: "neutral" },
  }

/** A finding's severity, or "Good", "Not accessible" or "Noted" when it has none. */
export function FindingBadge({
  finding,
}: {
  finding: Pick<ReportFinding, "severity" | "conditionCode">
}): ReactElement {
  const label = getFindingStatusLabel(finding)
  if (finding.severity) return <Badge label={label} {...SEVERITY_STYLES[finding.severity]} />
  if (finding.conditionCode === GOOD_CONDITION_CODE)
    return <Badge label={label} tone="success" icon="check" />
  return <Badge label={label} />
}

export function SeverityCountBadges({
  severityCounts,
}: {
  severityCounts: SeverityCounts
}): ReactElement | null {
  const severities = SEVERITIES.filter((severity) => severityCounts[severity] > 0)
  if (severities.length === 0) return null
  return (
    <BadgeRow>
      {severities.map((severity) => (
        <Badge
          key={severity}
          label={`${severityCounts[severity]} ${severity}`}
          {...SEVERITY_STYLES[severity]}
        />
      ))}
    </BadgeRow>
  )
}
