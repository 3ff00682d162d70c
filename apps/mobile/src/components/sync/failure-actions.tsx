import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import type { Operation } from "../../sync/outbox/operation"
import { Button } from "../ui"
import { CopyTextButton } from "./copy-text-button"
import { DiscardPrompt } from "./discard-prompt"
import { describeDiscardedChanges } from "./discard-wording"

type FailureActionsProps = { operation: Operation; text: string | null | undefined }

/** The way out for an operation that the server keeps failing on, which holds back later ones. */
export function FailureActions({ operation, text }: FailureActionsProps): ReactElement {
  const { outbox } = useSyncEngine()
  const [isConfirming, setIsConfirming] = useState(false)

  if (isConfirming) {
    const changes = describeDiscardedChanges(outbox.operations.get(), operation)
    return (
      <DiscardPrompt
        question={`Stop trying and discard ${changes}? This can't be undone.`}
        onDiscard={() => outbox.discardAttempted(operation)}
        onKeep={() => setIsConfirming(false)}
      />
    )
  }
  return (
    <View className="gap-2 pt-2">
      <Button
        label="Discard"
        variant="outline"
        size="compact"
        onPress={() => setIsConfirming(true)}
        className="self-start"
      />
      {text ? <CopyTextButton text={text} /> : null}
    </View>
  )
}
