import { ROLE_LABELS } from "@wythe/domain/accounts"
import type { ReactElement } from "react"

import { QueryPlaceholder } from "../../components/account/query-placeholder"
import { InvitationRow } from "../../components/team/invitation-row"
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  formatCount,
  ListRow,
  ListSection,
  PullToRefresh,
  ScrollScreen,
} from "../../components/ui"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useInvitations } from "../../hooks/team/use-invitations"
import { useMembers } from "../../hooks/team/use-members"
import type { ScreenProps } from "../../navigation/types"
import { useSession } from "../../session/hooks"

export function TeamScreen({ navigation }: ScreenProps<"Team">): ReactElement {
  const { user } = useSession()
  const members = useMembers()
  const invitations = useInvitations()
  const offlineReason = useOfflineReason()

  async function refreshTeam(): Promise<void> {
    await Promise.all([members.refetch(), invitations.refetch()])
  }

  return (
    <ScrollScreen
      title="Team"
      subtitle={members.data && formatCount(members.data.length, "member")}
      refreshControl={<PullToRefresh onRefresh={refreshTeam} />}
      footer={
        <Button
          label="Invite someone"
          icon="user-plus"
          disabledReason={offlineReason}
          onPress={() => navigation.navigate("InviteMember")}
        />
      }
    >
      {!members.data && <QueryPlaceholder query={members} hasAvatar />}
      {members.data?.map(({ id, name, email, role }) => (
        <ListRow
          key={id}
          title={id === user.id ? `${name} (you)` : name}
          subtitle={email}
          subtitleLineCount={1}
          meta={ROLE_LABELS[role]}
          leading={<Avatar name={name} />}
          hasChevron
          onPress={() => navigation.navigate("Member", { memberId: id })}
        />
      ))}
      {invitations.data && invitations.data.length > 0 && (
        <ListSection title="Invited">
          {invitations.data.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </ListSection>
      )}
      {members.data && invitations.error && (
        <Banner
          tone="warning"
          title="Invitations didn’t load"
          actionLabel="Retry"
          onPress={() => void invitations.refetch()}
          className="m-4"
        />
      )}
      {members.data?.length === 1 && invitations.data?.length === 0 && (
        <EmptyState
          icon="users"
          title="Just you so far"
          message="Invite your crew to share leads, inspections and QA records."
        />
      )}
    </ScrollScreen>
  )
}
