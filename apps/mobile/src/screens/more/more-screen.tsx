import { ROLE_LABELS } from "@wythe/domain/accounts"
import type { ReactElement } from "react"

import { MORE_SECTIONS } from "../../components/more/more-sections"
import { Avatar, Badge, BadgeRow, ListRow, PullToRefresh, ScrollScreen } from "../../components/ui"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { useSession } from "../../session/hooks"

export function MoreScreen(): ReactElement {
  const { user, company } = useSession()
  const { syncNow } = useSyncEngine()
  return (
    <ScrollScreen
      title="More"
      subtitle={company.name}
      refreshControl={<PullToRefresh onRefresh={syncNow} />}
    >
      <ListRow
        title={user.name}
        subtitle={user.email}
        subtitleLineCount={1}
        leading={<Avatar name={user.name} />}
      >
        <BadgeRow>
          <Badge label={ROLE_LABELS[user.role]} />
        </BadgeRow>
      </ListRow>
      {Object.entries(MORE_SECTIONS).map(([name, Section]) => (
        <Section key={name} />
      ))}
    </ScrollScreen>
  )
}
