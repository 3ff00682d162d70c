import { DISCREPANCY_STATUS_LABELS, type DiscrepancyStatus } from "@wythe/domain/qa"
import type { ReactElement } from "react"

import { Badge, joinDetails, type Tone } from "../ui"

export const ENTRY_TONES: Record<DiscrepancyStatus, Tone> = {
  open: "warning",
  failedAgain: "destructive",
  resolved: "success",
}

/** Returns, for example, "Exhibit A-2 · To resolve · 1 more". */
export function describeEntries(
  label: string,
  status: DiscrepancyStatus,
  entryCount: number,
): string {
  return joinDetails(
    `Exhibit ${label}`,
    DISCREPANCY_STATUS_LABELS[status],
    entryCount > 1 && `${entryCount - 1} more`,
  )
}

export function EntryStatusBadge({ status }: { status: DiscrepancyStatus }): ReactElement {
  const icon = status === "resolved" ? "check" : "alert-triangle"
  return <Badge label={DISCREPANCY_STATUS_LABELS[status]} tone={ENTRY_TONES[status]} icon={icon} />
}
