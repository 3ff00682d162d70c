import { createContext, type ReactElement, type ReactNode, use, useState } from "react"
import { Keyboard, ScrollView, View } from "react-native"

import { Button } from "./button"
import { Overlay } from "./overlay"
import { Text } from "./text"

export type ConfirmOptions = {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void }

const ConfirmContext = createContext<Confirm | null>(null)

/** Returns a function that asks the user, and resolves to true when they confirm. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext)
  if (!confirm) throw new Error("useConfirm requires a UiProvider ancestor")
  return confirm
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null)

  function confirm(options: ConfirmOptions): Promise<boolean> {
    Keyboard.dismiss()
    return new Promise((resolve) => setRequest({ ...options, resolve }))
  }

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed)
    setRequest(null)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} onAnswer={answerRequest} />}
    </ConfirmContext>
  )
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onAnswer,
}: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  return (
    <Overlay accessibilityLabel={title} onRequestClose={() => onAnswer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim px-6 py-16">
        <View className="w-full max-w-sm shrink gap-2 rounded-xl bg-card p-5">
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 pb-3">
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            {message ? <Text color="muted-foreground">{message}</Text> : null}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
      </View>
    </Overlay>
  )
}
