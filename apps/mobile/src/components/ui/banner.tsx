import type { ReactElement } from "react"
import { View } from "react-native"

import { cn } from "./class-names"
import { Icon, type IconName } from "./icon"
import { PressableScale } from "./pressable-scale"
import { Text } from "./text"
import { type Tone, TONE_STYLES } from "./theme"

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  info: "info",
  success: "check-circle",
  warning: "alert-triangle",
  destructive: "alert-triangle",
}

type BannerProps = {
  title: string
  message?: string
  tone?: Tone
  icon?: IconName
  /** Makes the whole banner a button, which ends in `actionLabel` or a chevron. */
  onPress?: () => void
  actionLabel?: string
  className?: string
}

export function Banner({
  title,
  message,
  tone = "neutral",
  icon = DEFAULT_ICONS[tone],
  onPress,
  actionLabel,
  className,
}: BannerProps): ReactElement {
  const { color, tintClass } = TONE_STYLES[tone]
  const bannerClassName = cn(
    "min-h-12 flex-row items-center gap-2.5 rounded-md px-3.5 py-2.5",
    tintClass,
    className,
  )
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <View className="flex-1">
        <Text role={tone === "destructive" ? "alert" : undefined} variant="label" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
      </View>
    </>
  )
  if (!onPress) return <View className={bannerClassName}>{content}</View>
  return (
    <PressableScale
      aria-label={[title, message, actionLabel].filter(Boolean).join(" ")}
      onPress={() => onPress()}
      className={bannerClassName}
    >
      {content}
      {actionLabel ? (
        <Text variant="label" color={color}>
          {actionLabel}
        </Text>
      ) : (
        <Icon name="chevron-right" size={18} color={color} />
      )}
    </PressableScale>
  )
}
