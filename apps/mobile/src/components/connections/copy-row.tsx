import type { ReactElement } from "react"
import { View } from "react-native"

import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useServices } from "../../services/context"
import { IconButton, Text, useToast } from "../ui"

/** A value to enter at another service, in full and with a Copy button. */
export function CopyRow({ label, value }: { label: string; value: string }): ReactElement {
  const { clipboard } = useServices()
  const showToast = useToast()
  const showError = useErrorToast()

  function copyValue(): void {
    clipboard.copyText(value).then(() => showToast({ message: `${label} copied` }), showError)
  }

  return (
    <View className="border-border flex-row items-center gap-3 border-b px-4 py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{label}</Text>
        <Text variant="secondary" selectable>
          {value}
        </Text>
      </View>
      <IconButton
        variant="secondary"
        icon="copy"
        accessibilityLabel={`Copy ${label}`}
        onPress={copyValue}
      />
    </View>
  )
}
