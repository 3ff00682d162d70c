import { splitAddress } from "@wythe/domain/addresses"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import type { QaSummary } from "../../sync/entities/qa-record"
import { SyncState } from "../sync/sync-state"
import { cn, Text } from "../ui"
import { QaProgressLine, QaStatusBadge, useQaCounts } from "./qa-record-status"

type QaRecordRowProps = { summary: QaSummary; isSelected: boolean; onPress: () => void }

export function QaRecordRow({ summary, isSelected, onPress }: QaRecordRowProps): ReactElement {
  const counts = useQaCounts(summary)
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cn(
        "gap-1.5 border-b border-border px-4 py-3.5 active:bg-muted web:hover:bg-muted",
        isSelected && "bg-muted",
      )}
    >
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {summary.projectName}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {splitAddress(summary.address).street}
          </Text>
        </View>
        <QaStatusBadge summary={summary} counts={counts} />
      </View>
      <QaProgressLine counts={counts} />
      <SyncState id={summary.id} />
    </Pressable>
  )
}
