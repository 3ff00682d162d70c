import type { ReactElement } from "react"

import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { useAppNavigation } from "../../navigation/hooks"
import { deleteScan } from "../../sync/operations/scan-draft"
import { IconButton, useConfirm } from "../ui"

export function DeleteScanButton({ scanId }: { scanId: string }): ReactElement {
  const { outbox } = useSyncEngine()
  const navigation = useAppNavigation()
  const confirm = useConfirm()
  const showError = useErrorToast()

  async function enqueueDeletion(): Promise<void> {
    if (await outbox.discardUnsent(scanId)) return
    // The delete waits for every earlier operation, so those that are not on their way are dropped.
    for (const { id, record } of outbox.operations.get()) {
      if (record.id === scanId) await outbox.discard(id)
    }
    await outbox.enqueue([deleteScan.build({ scanId })])
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this scan?",
      message: "Its photos and findings are deleted too. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await enqueueDeletion()
    navigation.goBack()
  }

  return (
    <IconButton
      icon="trash-2"
      accessibilityLabel="Delete scan"
      onPress={() => void confirmDeletion().catch(showError)}
    />
  )
}
