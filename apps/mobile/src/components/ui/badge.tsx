import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { cn } from "./class-names"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { type Tone, TONE_STYLES } from "./theme"

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName; isSolid?: boolean }

export function Badge({ label, tone = "neutral", icon, isSolid }: BadgeProps): ReactElement {
  const toneStyle = TONE_STYLES[tone]
  const color = isSolid ? "primary-foreground" : toneStyle.color
  return (
    <View
      className={cn(
        "min-h-6 max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-0.5",
        isSolid ? toneStyle.solidClass : toneStyle.tintClass,
      )}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  )
}

export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>
}
