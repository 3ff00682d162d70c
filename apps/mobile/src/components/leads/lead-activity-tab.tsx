import type { ReactElement } from "react"

import { FollowUpCard } from "../follow-ups/follow-up-card"
import { SectionHeading, Text } from "../ui"
import { ActivityList } from "./activity-list"
import { LeadDetailsCard } from "./lead-details-card"
import type { LeadTabProps } from "./lead-tab-props"

export function LeadActivityTab({ lead, status }: LeadTabProps): ReactElement {
  return (
    <ActivityList
      activities={lead.activities}
      status={status}
      header={
        <>
          <FollowUpCard lead={lead} />
          <LeadDetailsCard lead={lead} />
          <SectionHeading title="History" className="pb-3" />
        </>
      }
      emptyState={
        <Text color="muted-foreground" className="px-4">
          Calls, notes and changes to this lead will show here.
        </Text>
      }
    />
  )
}
