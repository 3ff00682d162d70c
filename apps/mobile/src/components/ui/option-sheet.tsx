import { type ReactElement, useState } from "react"
import { Keyboard, Pressable, View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { cn } from "./class-names"
import { Icon } from "./icon"
import type { SelectionProps } from "./options"
import { PressableScale } from "./pressable-scale"
import { Sheet, type SheetProps } from "./sheet"
import { Text } from "./text"
import { FieldError } from "./text-field"

type DescribedSelectionProps<Value extends string> = SelectionProps<Value, { description?: string }>

type OptionSheetProps<Value extends string> = DescribedSelectionProps<Value> &
  Pick<SheetProps, "isOpen" | "onClose" | "title" | "subtitle">

/** Selects one option, and closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.value === value}
            className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:bg-muted"
            onPress={() => {
              playSelectionHaptic()
              onChange(option.value)
              sheetProps.onClose()
            }}
          >
            <View className="flex-1">
              <Text variant={option.value === value ? "strong" : "body"}>{option.label}</Text>
              {option.description ? <Text variant="secondary">{option.description}</Text> : null}
            </View>
            {option.value === value && <Icon name="check" size={22} />}
          </Pressable>
        ))}
      </View>
    </Sheet>
  )
}

type PickerFieldProps = {
  label: string
  valueLabel: string | undefined
  placeholder?: string
  error?: string
  disabled?: boolean
  onPress: () => void
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  valueLabel,
  placeholder = "Choose",
  error,
  disabled = false,
  onPress,
}: PickerFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <PressableScale
        aria-label={`${label}: ${valueLabel ?? placeholder}`}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss()
          onPress()
        }}
        className={cn(
          "min-h-14 flex-row items-center gap-2 rounded-lg border border-input px-4 py-2",
          error && "border-2 border-destructive",
          disabled && "border-border bg-muted",
        )}
      >
        <Text color={valueLabel ? "foreground" : "muted-foreground"} className="flex-1">
          {valueLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="muted-foreground" />
      </PressableScale>
      {error ? <FieldError message={error} /> : null}
    </View>
  )
}

type SelectFieldProps<Value extends string> = DescribedSelectionProps<Value> &
  Omit<PickerFieldProps, "valueLabel" | "onPress">

/** A PickerField with its OptionSheet. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <View>
      <PickerField
        {...fieldProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  )
}
