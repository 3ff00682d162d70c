import { LEAD_TYPE_LABELS } from "@wythe/domain/leads"
import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { FollowUpBadge } from "../follow-ups/follow-up-badge"
import { HandoffBadge } from "../handoff/handoff-badge"
import { SyncState } from "../sync/sync-state"
import { UnreadTextsBadge } from "../texting/unread-marks"
import { Badge, BadgeRow } from "../ui"

/** The badges of a row in the Leads list. */
export function LeadBadges({ lead }: { lead: Schemas["LeadSummary"] }): ReactElement {
  return (
    <BadgeRow>
      <Badge label={LEAD_TYPE_LABELS[lead.type]} />
      <UnreadTextsBadge count={lead.unreadTextCount} />
      {lead.isArchived && <Badge label="Archived" icon="archive" />}
      {lead.followUpOn && !lead.isArchived ? <FollowUpBadge followUpOn={lead.followUpOn} /> : null}
      {lead.qualified && <Badge label="Qualified" tone="success" icon="check" />}
      <HandoffBadge status={lead.handoffStatus} />
      <SyncState id={lead.id} />
    </BadgeRow>
  )
}
