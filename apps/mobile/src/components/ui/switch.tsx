import * as SwitchPrimitive from "@rn-primitives/switch"
import type { ReactElement } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { playSelectionHaptic } from "../../services/haptics"
import { cn } from "./class-names"
import { Text } from "./text"
import { SPRING_CONFIG } from "./theme"

const THUMB_TRAVEL = 20

type SwitchProps = {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** A compact switch beside its label. The label is part of the touch target. */
export function Switch(props: Omit<SwitchProps, "description">): ReactElement {
  return (
    <SwitchControl {...props} className="min-h-12">
      <Text variant="label" className="text-[15px]">
        {props.label}
      </Text>
    </SwitchControl>
  )
}

/** A full-width list row that toggles wherever it is pressed. */
export function SwitchRow({
  className,
  ...props
}: SwitchProps & { className?: string }): ReactElement {
  return (
    <SwitchControl {...props} className={cn("min-h-16 px-4 py-3", className)}>
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong">{props.label}</Text>
        {props.description ? <Text variant="secondary">{props.description}</Text> : null}
      </View>
    </SwitchControl>
  )
}

function SwitchControl({
  label,
  description,
  value,
  onChange,
  disabled = false,
  className,
  children,
}: SwitchProps & { className: string; children: ReactElement }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }))
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      accessibilityHint={description}
      checked={value}
      disabled={disabled}
      onCheckedChange={(isChecked) => {
        playSelectionHaptic()
        onChange(isChecked)
      }}
      className={cn("flex-row items-center gap-3 active:opacity-80", className)}
    >
      {children}
      <View
        className={cn(
          "h-8 w-13 items-start rounded-full p-[3px]",
          value ? "bg-primary" : "bg-input",
          disabled && "opacity-40",
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-6.5 rounded-full bg-background" />
        </Animated.View>
      </View>
    </SwitchPrimitive.Root>
  )
}
