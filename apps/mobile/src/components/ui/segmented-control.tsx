import type { ReactElement } from "react"
import { View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { cn } from "./class-names"
import { Icon, type IconName } from "./icon"
import type { SelectionProps } from "./options"
import { PressableScale } from "./pressable-scale"
import { Text } from "./text"
import { MAX_CONTROL_FONT_SCALE, type Tone, TONE_STYLES } from "./theme"

const VARIANT_CLASSES = {
  track: { group: "rounded-full bg-muted", segment: "p-1", fill: "min-h-10 rounded-full" },
  buttons: { group: "gap-2", segment: "", fill: "min-h-14 rounded-lg bg-muted" },
}

type SegmentedControlProps<Value extends string> = SelectionProps<
  Value,
  { icon?: IconName; tone?: Tone }
> & {
  accessibilityLabel: string
  /** "track" switches a mode or a view. "buttons" answers a question, such as Pass / Fail / N/A. */
  variant?: keyof typeof VARIANT_CLASSES
  disabled?: boolean
  className?: string
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  variant = "track",
  disabled = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const classes = VARIANT_CLASSES[variant]
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={cn("flex-row", classes.group, className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        const color = isSelected ? "primary-foreground" : "muted-foreground"
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => {
              playSelectionHaptic()
              onChange(option.value)
            }}
            className={cn("flex-1", classes.segment, disabled && !isSelected && "opacity-50")}
          >
            <View
              className={cn(
                "grow flex-row items-center justify-center gap-1.5 px-1",
                classes.fill,
                isSelected && TONE_STYLES[option.tone ?? "neutral"].solidClass,
              )}
            >
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text
                variant={variant === "track" ? "label" : "strong"}
                color={color}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className={cn("shrink text-center", !isSelected && "font-medium")}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        )
      })}
    </View>
  )
}
