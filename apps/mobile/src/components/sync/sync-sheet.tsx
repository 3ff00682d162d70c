import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import { useOutboxCounts } from "../../hooks/sync/use-outbox"
import { useIsOnline, useStore, useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { isUnsent } from "../../sync/outbox/operation"
import { Banner, Button, formatCount, Sheet, Text } from "../ui"
import { OperationRow } from "./operation-row"
import { QuarantinedRow } from "./quarantined-row"
import { describeUnsentCount, useLastSyncedLabel } from "./use-sync-summary"

const MAX_VISIBLE_OPERATIONS = 30

type SyncSheetProps = { isOpen: boolean; onClose: () => void }

export function SyncSheet({ isOpen, onClose }: SyncSheetProps): ReactElement {
  const { unsentCount } = useOutboxCounts()
  const lastSyncedLabel = useLastSyncedLabel()
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={unsentCount > 0 ? describeUnsentCount(unsentCount) : "Nothing to send"}
      subtitle={lastSyncedLabel}
      footer={<SyncNowButton />}
    >
      <ConnectionBanner />
      <OperationList />
    </Sheet>
  )
}

function SyncNowButton(): ReactElement {
  const sync = useMutation({ mutationFn: useSyncEngine().syncNow })
  return (
    <Button
      label="Sync now"
      icon="refresh-cw"
      isBusy={sync.isPending}
      onPress={() => sync.mutate()}
    />
  )
}

function ConnectionBanner(): ReactElement | null {
  const isOnline = useIsOnline()
  const feedError = useStore(useSyncEngine().feedError)
  if (isOnline && feedError === null) return null
  return (
    <Banner
      tone="warning"
      icon={isOnline ? "alert-triangle" : "cloud-off"}
      title={isOnline ? "Couldn't get the latest changes" : "No connection to the server"}
      message={
        isOnline
          ? getErrorMessage(feedError)
          : "Keep working. Changes are saved on this device and sent when you have signal."
      }
      className="mx-4 my-1"
    />
  )
}

function OperationList(): ReactElement {
  const { outbox } = useSyncEngine()
  const quarantinedIds = useStore(outbox.quarantinedIds)
  const unsent = useStore(outbox.operations).filter(isUnsent)
  const sorted = [
    ...unsent.filter(({ rejection }) => rejection),
    ...unsent.filter(({ rejection }) => !rejection),
  ]
  const hiddenCount = sorted.length - MAX_VISIBLE_OPERATIONS

  if (sorted.length === 0 && quarantinedIds.length === 0) {
    return (
      <Text color="muted-foreground" className="px-4 py-3">
        Everything you saved on this device has reached the server.
      </Text>
    )
  }
  return (
    <>
      {quarantinedIds.map((id) => (
        <QuarantinedRow key={id} id={id} />
      ))}
      {sorted.slice(0, MAX_VISIBLE_OPERATIONS).map((operation) => (
        <OperationRow key={operation.id} operation={operation} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary" className="px-4 pt-3 text-center">
          and {formatCount(hiddenCount, "more change")}
        </Text>
      )}
    </>
  )
}
