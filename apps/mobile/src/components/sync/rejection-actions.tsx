import { useMutation } from "@tanstack/react-query"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useIsOnline, useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { useServices } from "../../services/context"
import type { OperationDescription } from "../../sync/operations/define"
import type { Operation } from "../../sync/outbox/operation"
import { listOperationsToDiscard } from "../../sync/outbox/ordering"
import { Banner, Button, formatCount } from "../ui"
import { DiscardPrompt } from "./discard-prompt"

type RejectionActionsProps = { operation: Operation; description: OperationDescription }

export function RejectionActions({ operation, description }: RejectionActionsProps): ReactElement {
  const { outbox } = useSyncEngine()
  const { clipboard } = useServices()
  const isOnline = useIsOnline()
  const [isConfirming, setIsConfirming] = useState(false)
  const { recovery } = operation.definition
  const recoveryLabel =
    recovery?.errorCode === operation.rejection?.code ? recovery?.label : undefined

  const resend = useMutation({
    mutationFn: () => (recoveryLabel ? outbox.recover(operation) : outbox.retry([operation.id])),
  })
  const copy = useMutation({ mutationFn: clipboard.copyText })
  const error = resend.error ?? copy.error
  const { text } = description

  if (isConfirming) {
    const editCount = listOperationsToDiscard(outbox.operations.get(), operation).length - 1
    const subject =
      editCount > 0 ? `this and ${formatCount(editCount, "later change")} to it` : "this change"
    return (
      <DiscardPrompt
        question={`Discard ${subject}? This can't be undone.`}
        onDiscard={() => outbox.discard(operation.id)}
        onKeep={() => setIsConfirming(false)}
      />
    )
  }

  return (
    <View className="gap-2 pt-2">
      {error && <Banner tone="destructive" title={getErrorMessage(error)} />}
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
      {text ? (
        <Button
          label={copy.isSuccess ? "Copied" : "Copy text"}
          icon={copy.isSuccess ? "check" : "copy"}
          variant="secondary"
          size="compact"
          onPress={() => copy.mutate(text)}
        />
      ) : null}
    </View>
  )
}
