import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useDetail } from "../../hooks/sync/use-records"
import { Button } from "../ui"
import { HANDOFF_BUTTON_PROPS, HandoffControl } from "./handoff-control"

export function LeadHandoffButton({ lead }: { lead: Schemas["LeadDetail"] }): ReactElement {
  const { data: property } = useDetail("property", lead.qualified ? null : lead.propertyId)
  return (
    <HandoffControl
      subject={{ entityType: "lead", id: lead.id }}
      status={lead.handoffStatus}
      latest={lead.handoff ?? undefined}
      readiness={{ qualified: lead.qualified, hasReport: property?.hasReport ?? false }}
    />
  )
}

/** `reportId` is null while the report's source is still syncing. */
export function ReportHandoffButton({ reportId }: { reportId: string | null }): ReactElement {
  const offlineReason = useOfflineReason()
  const { data: report } = useDetail("report", reportId)
  const { data: property } = useDetail("property", report?.propertyId ?? null)
  if (!report)
    return (
      <Button
        {...HANDOFF_BUTTON_PROPS}
        disabledReason={offlineReason ?? "Ready once everything has synced"}
        onPress={() => {}}
      />
    )
  return (
    <HandoffControl
      subject={{ entityType: "report", id: report.id }}
      status={report.handoffStatus}
      latest={property?.reportHandoffs.find((handoff) => handoff.reportId === report.id)}
      readiness={{ qualified: false, hasReport: true }}
    />
  )
}
