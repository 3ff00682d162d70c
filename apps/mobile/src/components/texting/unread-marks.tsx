import type { ReactElement } from "react"

import { useSummaries } from "../../hooks/sync/use-records"
import { TabBadge } from "../../navigation/tab-badge"
import { Badge } from "../ui"

export function UnreadTextsBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null
  return (
    <Badge
      label={count === 1 ? "New text" : `${count} new texts`}
      tone="info"
      icon="message-circle"
    />
  )
}

/** Counts the leads with an unread text, on the Leads tab. */
export function UnreadLeadsTabBadge(): ReactElement {
  const unreadLeads = useSummaries("lead").filter(
    (lead) => lead.unreadTextCount > 0 && !lead.isArchived,
  )
  return <TabBadge count={unreadLeads.length} />
}
