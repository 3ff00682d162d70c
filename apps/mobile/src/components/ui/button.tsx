import { cva } from "class-variance-authority"
import type { ReactElement } from "react"
import { View } from "react-native"

import { cn } from "./class-names"
import { describeControl } from "./describe-control"
import { Icon, type IconName } from "./icon"
import { PressableScale } from "./pressable-scale"
import { Spinner } from "./spinner"
import { Text } from "./text"
import { MAX_CONTROL_FONT_SCALE, type TextColor } from "./theme"

const buttonVariants = cva("items-center justify-center rounded-lg px-4 py-1.5", {
  variants: {
    variant: {
      primary: "bg-primary",
      outline: "border border-input",
      secondary: "bg-muted",
      ghost: "",
      destructive: "bg-destructive",
      link: "px-0",
    },
    size: { default: "min-h-14", compact: "min-h-12" },
  },
})

const LABEL_COLORS = {
  primary: "primary-foreground",
  outline: "foreground",
  secondary: "foreground",
  ghost: "foreground",
  destructive: "primary-foreground",
  link: "foreground",
} satisfies Record<string, TextColor>

export type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof LABEL_COLORS
  size?: "default" | "compact"
  icon?: IconName
  isBusy?: boolean
  disabled?: boolean
  /** Disables the button and says why, such as "Needs connection". */
  disabledReason?: string
  accessibilityLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "default",
  icon,
  isBusy = false,
  disabled = false,
  disabledReason,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const isDisabled = disabled || Boolean(disabledReason)
  const isLink = variant === "link"
  const hasFill = !isLink && variant !== "ghost"
  const color = isDisabled ? "muted-foreground" : LABEL_COLORS[variant]
  return (
    <PressableScale
      {...describeControl(accessibilityLabel ?? label, disabledReason)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={cn(
        buttonVariants({ variant, size: isLink ? "compact" : size }),
        isDisabled && hasFill && "border-muted bg-muted",
        className,
      )}
    >
      <View className="max-w-full flex-row items-center gap-2">
        {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={isLink ? "label" : "strong"}
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className={cn("shrink text-center", isLink && "underline")}
        >
          {label}
        </Text>
      </View>
      {disabledReason ? (
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-center"
        >
          {disabledReason}
        </Text>
      ) : null}
    </PressableScale>
  )
}
