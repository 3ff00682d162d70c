import type { ReactElement, ReactNode } from "react"
import { TextInput, View } from "react-native"

import { cn } from "./class-names"
import { IconButton } from "./icon-button"
import { Text } from "./text"
import { FieldError, INPUT_TEXT_CLASS } from "./text-field"

type ComposerProps = {
  value: string
  onChangeText: (text: string) => void
  /** Also the field's accessible name. */
  placeholder: string
  submitLabel: string
  onSubmit: () => void
  isBusy?: boolean
  disabled?: boolean
  error?: string
  /** A short status above the field, such as a length. An error replaces it. */
  hint?: string
  /** An IconButton before the field. */
  leading?: ReactNode
}

/** A growing text box with a send button. Place it last in a Screen's body, under its list. */
export function Composer({
  submitLabel,
  onSubmit,
  isBusy,
  disabled = false,
  error,
  hint,
  leading,
  ...inputProps
}: ComposerProps): ReactElement {
  return (
    <View className="gap-2 border-t border-border bg-background px-4 py-3">
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" className="text-right">
          {hint}
        </Text>
      ) : null}
      <View className="flex-row items-end gap-2">
        {leading ? <View className="pb-1">{leading}</View> : null}
        <TextInput
          multiline
          aria-label={inputProps.placeholder}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={2}
          placeholderTextColorClassName="accent-muted-foreground"
          className={cn(
            INPUT_TEXT_CLASS,
            "max-h-36 min-h-14 rounded-[28px] border border-input px-4.5 py-4 focus:border-foreground web:field-sizing-content",
          )}
          {...inputProps}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          accessibilityLabel={submitLabel}
          isBusy={isBusy}
          disabled={disabled || inputProps.value.trim() === ""}
          onPress={onSubmit}
        />
      </View>
    </View>
  )
}
