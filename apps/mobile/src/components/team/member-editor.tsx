import { type Role, ROLE_LABELS } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useRemoveMember, useUpdateMember } from "../../hooks/team/use-member-mutations"
import type { Member } from "../../hooks/team/use-members"
import { useSession } from "../../session/hooks"
import { Avatar, Banner, ListRow, Spinner, SwitchRow, useConfirm, useToast } from "../ui"
import { RolePicker } from "./role-picker"

const ROLE_CHANGE_MESSAGES: Record<Role, string> = {
  admin: "Admins can remove members, change the plan and export everything.",
  field: "Field users see every lead and property, but can’t change the team, settings or plan.",
  reviewer: "Reviewers see only the QA records assigned to them. Assigned leads become unassigned.",
}

type MemberEditorProps = { member: Member; isOnlyAdmin: boolean; onRemoved: () => void }

export function MemberEditor({ member, isOnlyAdmin, onRemoved }: MemberEditorProps): ReactElement {
  const { user, company } = useSession()
  const update = useUpdateMember()
  const removal = useRemoveMember()
  const offlineReason = useOfflineReason()
  const confirm = useConfirm()
  const showToast = useToast()
  const showError = useErrorToast()
  const { id, name, email, role, canSendTexts } = update.isPending
    ? { ...member, ...update.variables }
    : member
  const isSelf = id === user.id

  async function confirmRole(newRole: Role): Promise<void> {
    if (newRole === role) return
    const isConfirmed = await confirm({
      title: `Change ${isSelf ? "your" : `${name}’s`} role to ${ROLE_LABELS[newRole]}?`,
      message: ROLE_CHANGE_MESSAGES[newRole],
      confirmLabel: "Change role",
    })
    if (isConfirmed) update.mutate({ id, role: newRole }, { onError: showError })
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: isSelf ? `Leave ${company.name}?` : `Remove ${name}?`,
      message:
        "Access ends right away, so changes that are still on a phone won’t arrive. Notes, photos and reports stay. Assigned leads become unassigned.",
      confirmLabel: isSelf ? "Leave" : "Remove",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await removal.mutateAsync(id)
    // Leaving closes every screen of the company by itself.
    if (isSelf) return
    showToast({ message: `${name} was removed` })
    onRemoved()
  }

  return (
    <>
      <ListRow title={name} subtitle={email} leading={<Avatar name={name} />} hasDivider={false} />
      <View className="gap-4 border-b border-border px-4 pt-1 pb-5">
        {isOnlyAdmin && (
          <Banner
            title="You are the only admin"
            message="Make someone else an admin before you change your role or leave."
          />
        )}
        <RolePicker
          value={role}
          disabled={isOnlyAdmin || offlineReason !== undefined}
          onChange={(newRole) => void confirmRole(newRole)}
        />
      </View>
      {role !== "reviewer" && (
        <SwitchRow
          label="Can send texts"
          description={offlineReason ?? "Texts customers from the company line"}
          value={canSendTexts}
          disabled={offlineReason !== undefined}
          onChange={(isAllowed) =>
            update.mutate({ id, canSendTexts: isAllowed }, { onError: showError })
          }
          className="border-b border-border"
        />
      )}
      {!isOnlyAdmin && (
        <ListRow
          title={isSelf ? "Leave the company" : "Remove from team"}
          icon="user-minus"
          isDestructive
          trailing={removal.isPending && <Spinner />}
          disabledReason={offlineReason}
          onPress={() => void confirmRemoval().catch(showError)}
        />
      )}
    </>
  )
}
