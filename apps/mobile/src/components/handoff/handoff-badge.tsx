import type { HandoffStatus } from "@wythe/domain/leads"
import type { ReactElement } from "react"

import { Badge, type BadgeProps } from "../ui"

const BADGES: Record<Exclude<HandoffStatus, "none">, BadgeProps> = {
  pending: { label: "Sending to CRM", icon: "clock" },
  sent: { label: "Sent to CRM", tone: "success", icon: "send" },
  failed: { label: "Handoff failed", tone: "destructive", icon: "alert-circle" },
}

export function HandoffBadge({ status }: { status: HandoffStatus }): ReactElement | null {
  return status === "none" ? null : <Badge {...BADGES[status]} />
}
