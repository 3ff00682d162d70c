import { type ReactElement, useState } from "react"

import { getErrorMessage } from "../../api/errors"
import { useOutboxCounts } from "../../hooks/sync/use-outbox"
import { useSessionActions } from "../../session/hooks"
import { ActionSheet, formatCount, ListRow, useConfirm, useToast } from "../ui"

export function SignOutRow(): ReactElement {
  const { signOut } = useSessionActions()
  const { unsentCount } = useOutboxCounts()
  const confirm = useConfirm()
  const showToast = useToast()
  const [isChoosing, setIsChoosing] = useState(false)
  const unsentLabel = formatCount(unsentCount, "change")

  function endSession(discardsUnsent: boolean): void {
    signOut({ discardsUnsent }).catch((error: unknown) =>
      showToast({ message: getErrorMessage(error), isError: true }),
    )
  }

  async function confirmSignOut(): Promise<void> {
    if (unsentCount > 0) return setIsChoosing(true)
    const isConfirmed = await confirm({
      title: "Sign out?",
      message: "All your changes are sent. You will need a connection to sign in again.",
      confirmLabel: "Sign out",
    })
    if (isConfirmed) endSession(false)
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Discard ${unsentLabel}?`,
      message: "What has not been sent exists only on this device. This can’t be undone.",
      confirmLabel: "Discard and sign out",
      isDestructive: true,
    })
    if (isConfirmed) endSession(true)
  }

  return (
    <>
      <ListRow title="Sign out" icon="log-out" onPress={() => void confirmSignOut()} />
      <ActionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={`${unsentLabel} not sent yet`}
        actions={[
          {
            label: "Sign out and keep changes",
            description: "They are sent when you sign in here again",
            icon: "log-out",
            onPress: () => endSession(false),
          },
          {
            label: "Discard changes",
            description: "Deletes them from this device, then signs out",
            icon: "trash-2",
            isDestructive: true,
            onPress: () => void confirmDiscard(),
          },
        ]}
      />
    </>
  )
}
