import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { Banner, Button, Text } from "../ui"

type DiscardPromptProps = {
  question: string
  onDiscard: () => Promise<unknown>
  onKeep: () => void
}

/** Confirms in place, so that the change stays in view beside the question. */
export function DiscardPrompt({ question, onDiscard, onKeep }: DiscardPromptProps): ReactElement {
  const discard = useMutation({ mutationFn: onDiscard })
  return (
    <View className="gap-2 pt-2">
      <Text variant="label" role="alert">
        {question}
      </Text>
      {discard.error && <Banner tone="destructive" title={getErrorMessage(discard.error)} />}
      {/* Keep takes the position of the button that opened the prompt, so a double tap is safe. */}
      <View className="flex-row flex-wrap gap-2">
        <Button label="Keep" variant="outline" size="compact" onPress={onKeep} className="grow" />
        <Button
          label="Yes, discard"
          variant="destructive"
          size="compact"
          isBusy={discard.isPending}
          onPress={() => discard.mutate()}
          className="grow"
        />
      </View>
    </View>
  )
}
