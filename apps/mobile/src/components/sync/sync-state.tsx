import type { ReactElement } from "react"
import { View } from "react-native"

import { useSyncState } from "../../hooks/sync/use-outbox"
import { Badge, cn, Icon, Text } from "../ui"

type SyncStateProps = {
  /** The id of a row, or of a record for every change under it. */
  id: string
  className?: string
}

/** "pending sync", or the server's reason for a rejection. The bar under the header opens the sheet. */
export function SyncState({ id, className }: SyncStateProps): ReactElement | null {
  const state = useSyncState(id)
  if (state.status === "synced") return null
  if (state.status === "pending") {
    return (
      <View className={cn("flex-row", className)}>
        <Badge label="pending sync" icon="upload-cloud" />
      </View>
    )
  }
  return (
    <View className={cn("shrink flex-row items-center gap-1.5", className)}>
      <Icon name="alert-circle" size={14} color="destructive" />
      <Text variant="caption" color="destructive" className="shrink font-medium">
        Rejected: {state.message}
      </Text>
    </View>
  )
}
