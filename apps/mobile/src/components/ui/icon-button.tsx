import type { ReactElement } from "react"
import { View } from "react-native"

import { cn } from "./class-names"
import { Icon, type IconName } from "./icon"
import { PressableScale } from "./pressable-scale"
import { Spinner } from "./spinner"

const VARIANT_CLASSES = {
  ghost: "size-12 active:bg-muted",
  secondary: "size-12 bg-muted",
  primary: "size-14 bg-primary",
}

export type IconButtonProps = {
  icon: IconName
  accessibilityLabel: string
  onPress: () => void
  variant?: keyof typeof VARIANT_CLASSES
  isBusy?: boolean
  disabled?: boolean
  /** Marks the button with a dot, such as a filter button while a filter applies. */
  hasIndicator?: boolean
  className?: string
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "ghost",
  isBusy = false,
  disabled = false,
  hasIndicator = false,
  className,
}: IconButtonProps): ReactElement {
  const color = variant === "primary" ? "primary-foreground" : "foreground"
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={cn(
        "items-center justify-center rounded-full",
        VARIANT_CLASSES[variant],
        disabled && "opacity-40",
        className,
      )}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
      {hasIndicator && (
        <View className="absolute top-1.5 right-1.5 size-2.5 rounded-full bg-info" />
      )}
    </PressableScale>
  )
}
