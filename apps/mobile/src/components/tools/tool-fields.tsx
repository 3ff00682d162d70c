import { type ReactElement, type Ref, useEffect, useRef } from "react"
import { Platform, type TextInput, View } from "react-native"

import { getFieldSuffix } from "../../tools/fields"
import { MAX_FIELD_LENGTH } from "../../tools/keypad"
import type { ChoiceField, NumberField } from "../../tools/types"
import { PillRow, SelectField, Text, TextField } from "../ui"

const HALF_WIDTH_CLASS = "min-w-32 grow basis-[40%]"

type NumberInputProps = {
  field: NumberField
  text: string
  error: string | undefined
  /** Whether the keypad edits this field. */
  isActive: boolean
  onChangeText: (text: string) => void
  onFocus: () => void
  onSubmit: () => void
  ref?: Ref<View>
}

export function NumberInput({
  field,
  text,
  error,
  isActive,
  onChangeText,
  onFocus,
  onSubmit,
  ref,
}: NumberInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null)
  useEffect(() => {
    if (isActive) inputRef.current?.focus()
    else inputRef.current?.blur()
  }, [isActive])

  const isUnfinished = isActive && /(?:^-?\.?|\/)$/.test(text)
  return (
    <View ref={ref} className={HALF_WIDTH_CLASS}>
      <TextField
        ref={inputRef}
        label={field.label}
        value={text}
        placeholder={field.placeholder}
        suffix={getFieldSuffix(field, text)}
        error={isUnfinished ? undefined : error}
        // Hides the system keyboard. Pasting and hardware keyboards still work.
        inputMode="none"
        // The keypad edits the end of the text, wherever a tap put the caret.
        caretHidden={Platform.OS !== "web"}
        selectTextOnFocus
        autoCorrect={false}
        autoComplete="off"
        maxLength={MAX_FIELD_LENGTH}
        submitBehavior="submit"
        onChangeText={onChangeText}
        onFocus={onFocus}
        onSubmitEditing={onSubmit}
      />
    </View>
  )
}

type ChoiceInputProps = { field: ChoiceField; value: string; onChange: (value: string) => void }

export function ChoiceInput({ field, value, onChange }: ChoiceInputProps): ReactElement {
  const options = field.options.map((option) => ({ ...option, value: String(option.value) }))
  const selection = { options, value, onChange }
  if (field.isMenu) {
    return (
      <View className={HALF_WIDTH_CLASS}>
        <SelectField label={field.label} {...selection} />
      </View>
    )
  }
  return (
    <View className="w-full gap-0.5">
      <Text variant="label">{field.label}</Text>
      <PillRow isWrapped accessibilityLabel={field.label} {...selection} />
    </View>
  )
}
