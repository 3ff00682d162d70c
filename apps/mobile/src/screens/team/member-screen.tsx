import type { ReactElement } from "react"

import { QueryPlaceholder } from "../../components/account/query-placeholder"
import { MemberEditor } from "../../components/team/member-editor"
import { EmptyState, ScrollScreen } from "../../components/ui"
import { isOnlyAdmin, useMembers } from "../../hooks/team/use-members"
import type { ScreenProps } from "../../navigation/types"

export function MemberScreen({ route, navigation }: ScreenProps<"Member">): ReactElement {
  const members = useMembers()
  const member = members.data?.find(({ id }) => id === route.params.memberId)
  const openTeam = (): void => navigation.popTo("Team")
  return (
    <ScrollScreen title="Team member">
      {!members.data && <QueryPlaceholder query={members} hasAvatar />}
      {members.data && !member && (
        <EmptyState
          icon="user-x"
          title="Not on your team"
          message="This person was removed, or deleted their account."
          action={{ label: "Back to team", variant: "outline", onPress: openTeam }}
        />
      )}
      {members.data && member && (
        <MemberEditor
          member={member}
          isOnlyAdmin={isOnlyAdmin(member, members.data)}
          onRemoved={openTeam}
        />
      )}
    </ScrollScreen>
  )
}
