import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { cn } from "./class-names"
import { Icon, type IconName } from "./icon"
import type { SelectionProps } from "./options"
import { PressableScale } from "./pressable-scale"
import { Text } from "./text"

const ROLES = { none: "button", single: "radio", multiple: "checkbox" } as const

type PillProps = {
  label: string
  onPress: () => void
  isSelected?: boolean
  icon?: IconName
  /** "single" and "multiple" announce the pill as a radio button and a checkbox. */
  selectionMode?: keyof typeof ROLES
  disabled?: boolean
}

export function Pill({
  label,
  onPress,
  isSelected = false,
  icon,
  selectionMode = "none",
  disabled = false,
}: PillProps): ReactElement {
  const color = isSelected ? "primary-foreground" : "muted-foreground"
  return (
    <PressableScale
      role={ROLES[selectionMode]}
      aria-checked={selectionMode === "none" ? undefined : isSelected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      // The padding extends the 40-point pill to a 48-point touch target.
      className={cn("max-w-full py-1", disabled && "opacity-50")}
    >
      <View
        className={cn(
          "min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full px-4 py-1",
          isSelected ? "bg-primary" : "bg-muted",
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} className={cn("shrink", !isSelected && "font-medium")}>
          {label}
        </Text>
      </View>
    </PressableScale>
  )
}

type PillRowProps<Value extends string> = SelectionProps<Value, { icon?: IconName }> & {
  accessibilityLabel: string
  /** Wraps onto more lines with no gutter, for a form. By default the row scrolls edge to edge. */
  isWrapped?: boolean
  disabled?: boolean
}

export function PillRow<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isWrapped = false,
  disabled,
}: PillRowProps<Value>): ReactElement {
  const pills = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={cn("flex-row gap-x-2", isWrapped ? "flex-wrap" : "px-4")}
    >
      {options.map((option) => (
        <Pill
          key={option.value}
          selectionMode="single"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
  if (isWrapped) return pills
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {pills}
      </ScrollView>
    </View>
  )
}
