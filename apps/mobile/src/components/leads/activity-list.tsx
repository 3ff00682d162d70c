import { FlashList } from "@shopify/flash-list"
import type { ActivityKind } from "@wythe/domain/leads"
import type { ReactElement } from "react"
import { Keyboard } from "react-native"

import type { Schemas } from "../../api/types"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { ExpandableText } from "../records/expandable-text"
import { type DetailStatus, PartialDetailNotice } from "../records/partial-detail-notice"
import { SyncState } from "../sync/sync-state"
import {
  Badge,
  BadgeRow,
  formatDate,
  formatDateTime,
  type IconName,
  joinDetails,
  PullToRefresh,
  TimelineEntry,
} from "../ui"

type Activity = Schemas["Activity"]

/** Without a title, the activity's body is a sentence from the server and serves as the title. */
const ACTIVITY_STYLES: Record<ActivityKind, { icon: IconName; title?: string }> = {
  note: { icon: "edit-3", title: "Note" },
  call: { icon: "phone-outgoing", title: "Call" },
  text: { icon: "message-circle", title: "Text" },
  status: { icon: "flag" },
  attachment: { icon: "paperclip", title: "Attachment" },
  handoff: { icon: "send", title: "CRM handoff" },
  intake: { icon: "user-plus" },
}

type ActivityListProps = {
  activities: readonly Activity[]
  status: DetailStatus
  header: ReactElement
  emptyState: ReactElement
}

export function ActivityList({
  activities,
  status,
  header,
  emptyState,
}: ActivityListProps): ReactElement {
  const engine = useSyncEngine()
  return (
    <FlashList
      data={activities}
      keyExtractor={(activity) => activity.id}
      renderItem={({ item, index }) => (
        <ActivityEntry activity={item} isLast={index === activities.length - 1} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={status.isPartial ? null : emptyState}
      ListFooterComponent={<PartialDetailNotice status={status} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={() => engine.syncNow()} />}
    />
  )
}

function ActivityEntry({
  activity,
  isLast,
}: {
  activity: Activity
  isLast: boolean
}): ReactElement {
  const { icon, title } = ACTIVITY_STYLES[activity.kind]
  const [firstLine = "", ...otherLines] = activity.body.split("\n")
  const body = title ? activity.body : otherLines.join("\n")
  return (
    <TimelineEntry
      icon={icon}
      title={title ?? firstLine}
      subtitle={joinDetails(formatDateTime(activity.createdAt), activity.createdByName)}
      isLast={isLast}
    >
      {body ? <ExpandableText key={activity.id} text={body} /> : null}
      {activity.followUpOn ? (
        <BadgeRow>
          <Badge icon="clock" label={`Follow up ${formatDate(activity.followUpOn)}`} />
        </BadgeRow>
      ) : null}
      <SyncState id={activity.id} />
    </TimelineEntry>
  )
}
