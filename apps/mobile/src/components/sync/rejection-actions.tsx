import { useMutation } from "@tanstack/react-query"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useIsOnline, useSyncEngine } from "../../hooks/sync/use-sync-engine"
import type { OperationDescription } from "../../sync/operations/define"
import type { Operation } from "../../sync/outbox/operation"
import { Banner, Button } from "../ui"
import { CopyTextButton } from "./copy-text-button"
import { DiscardPrompt } from "./discard-prompt"
import { describeDiscardedChanges } from "./discard-wording"

type RejectionActionsProps = { operation: Operation; description: OperationDescription }

export function RejectionActions({ operation, description }: RejectionActionsProps): ReactElement {
  const { outbox } = useSyncEngine()
  const isOnline = useIsOnline()
  const [isConfirming, setIsConfirming] = useState(false)
  const { recovery } = operation.definition
  const recoveryLabel =
    recovery?.errorCode === operation.rejection?.code ? recovery?.label : undefined

  const resend = useMutation({
    mutationFn: () => (recoveryLabel ? outbox.recover(operation) : outbox.retry([operation.id])),
  })
  const { text } = description

  if (isConfirming) {
    const changes = describeDiscardedChanges(outbox.operations.get(), operation)
    return (
      <DiscardPrompt
        question={`Discard ${changes}? This can't be undone.`}
        onDiscard={() => outbox.discard(operation.id)}
        onKeep={() => setIsConfirming(false)}
      />
    )
  }

  return (
    <View className="gap-2 pt-2">
      {resend.error && <Banner tone="destructive" title={getErrorMessage(resend.error)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Discard"
          variant="outline"
          size="compact"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={recoveryLabel ?? "Retry"}
          variant="outline"
          size="compact"
          isBusy={resend.isPending}
          disabledReason={recoveryLabel && !isOnline ? "Needs connection" : undefined}
          onPress={() => resend.mutate()}
          className="grow"
        />
      </View>
      {text ? <CopyTextButton text={text} /> : null}
    </View>
  )
}
