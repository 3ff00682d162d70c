import type { ReactElement } from "react"

import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { type IconName, ListRow, useConfirm } from "../ui"

type ConfirmedActionRowProps = {
  title: string
  icon: IconName
  isDestructive?: boolean
  confirmation: { title: string; message: string; confirmLabel: string }
  onConfirm: () => Promise<unknown>
}

/** A row whose action needs a connection and cannot be undone. */
export function ConfirmedActionRow({
  confirmation,
  onConfirm,
  ...rowProps
}: ConfirmedActionRowProps): ReactElement {
  const offlineReason = useOfflineReason()
  const confirm = useConfirm()
  const showError = useErrorToast()

  async function runAction(): Promise<void> {
    if (await confirm({ ...confirmation, isDestructive: true })) await onConfirm()
  }

  return (
    <ListRow
      {...rowProps}
      disabledReason={offlineReason}
      onPress={() => void runAction().catch(showError)}
    />
  )
}
