import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { Button, IconTile, Text } from "../ui"
import { DiscardPrompt } from "./discard-prompt"

export function QuarantinedRow({ id }: { id: string }): ReactElement {
  const { outbox } = useSyncEngine()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <View className="border-border flex-row gap-3 border-b px-4 py-3">
      <IconTile icon="alert-circle" tone="destructive" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">Unreadable change</Text>
        <Text variant="secondary" color="destructive">
          This change is kept, but can't be read. Update Wythe and open it again.
        </Text>
        {isConfirming ? (
          <DiscardPrompt
            question="Discard this change? This can't be undone."
            onDiscard={() => outbox.discardQuarantined(id)}
            onKeep={() => setIsConfirming(false)}
          />
        ) : (
          <Button
            label="Discard"
            variant="outline"
            size="compact"
            onPress={() => setIsConfirming(true)}
            className="mt-2 self-start"
          />
        )}
      </View>
    </View>
  )
}
