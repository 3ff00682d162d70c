import type { ReactElement } from "react"
import { View } from "react-native"

import { useSessionState } from "../../session/hooks"
import { Icon, PressableScale, Text } from "../ui"
import { TONE_STYLES } from "../ui/theme"
import { useOpenSyncSheet } from "./sync-sheet-context"
import { useSyncSummary } from "./use-sync-summary"

export function DrawerSyncStatus(): ReactElement | null {
  return useSessionState().status === "signedIn" ? <SyncStatusButton /> : null
}

function SyncStatusButton(): ReactElement {
  const { title, detail, icon, tone } = useSyncSummary()
  const openSyncSheet = useOpenSyncSheet()
  return (
    <PressableScale
      onPress={openSyncSheet}
      className="min-h-12 flex-row items-center gap-3 px-3.5 py-2"
    >
      <Icon name={icon} size={18} color={TONE_STYLES[tone].color} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </PressableScale>
  )
}
