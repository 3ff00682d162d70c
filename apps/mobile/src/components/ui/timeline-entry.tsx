import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Icon, type IconName } from "./icon"
import { Text } from "./text"

export type TimelineEntryProps = {
  icon: IconName
  title: string
  subtitle?: string
  /** Omits the line that leads to the next entry. */
  isLast?: boolean
  onPress?: () => void
  children?: ReactNode
}

export function TimelineEntry({
  icon,
  title,
  subtitle,
  isLast = false,
  onPress,
  children,
}: TimelineEntryProps): ReactElement {
  const content = (
    <View className="flex-row gap-3 px-4">
      <View className="items-center">
        <View className="size-9 items-center justify-center rounded-full bg-muted">
          <Icon name={icon} size={16} />
        </View>
        {!isLast && <View className="my-0.5 w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 pb-5">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children ? <View className="gap-1.5 pt-1.5">{children}</View> : null}
      </View>
    </View>
  )
  if (!onPress) return content
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      {content}
    </Pressable>
  )
}
