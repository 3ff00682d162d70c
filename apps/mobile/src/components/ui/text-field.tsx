import { type ReactElement, type Ref, useState } from "react"
import { TextInput, type TextInputProps, View } from "react-native"

import { cn } from "./class-names"
import { Icon } from "./icon"
import { IconButton } from "./icon-button"
import { Text } from "./text"

// No line height: on iOS it pushes a single-line input's text off center.
export const INPUT_TEXT_CLASS =
  "min-w-0 flex-1 text-[16px] font-normal text-foreground web:resize-none web:outline-none"

export type TextFieldProps = TextInputProps & {
  label: string
  /** Keeps the label for screen readers only, where the placeholder already says it. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  /** A unit, such as "sq ft". */
  suffix?: string
  /** Larger text, for the one value that a screen asks for. */
  isProminent?: boolean
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  suffix,
  isProminent = false,
  secureTextEntry = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <View className={cn("gap-1.5", className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        className={cn(
          "flex-row items-center rounded-lg border border-input p-px",
          isFocused && "border-2 border-foreground p-0",
          error && "border-2 border-destructive p-0",
          inputProps.editable === false && "border-border bg-muted",
        )}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColorClassName="accent-muted-foreground"
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={cn(
            INPUT_TEXT_CLASS,
            "min-h-13 px-3.5",
            isProminent && "min-h-16 font-semibold text-[26px]",
            inputProps.multiline && "max-h-64 min-h-28 py-3.5 web:field-sizing-content",
          )}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="secondary" className="pr-3.5">
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off" : "eye"}
            accessibilityLabel={isRevealed ? "Hide password" : "Show password"}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  )
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} color="destructive" />
      </View>
      <Text role="alert" variant="secondary" color="destructive" className="flex-1 font-medium">
        {message}
      </Text>
    </View>
  )
}
