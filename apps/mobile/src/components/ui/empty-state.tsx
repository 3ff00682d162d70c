import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Button, type ButtonProps } from "./button"
import { cn } from "./class-names"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { type Tone, TONE_STYLES } from "./theme"

type EmptyStateProps = {
  icon: IconName
  title: string
  message?: string
  tone?: Tone
  action?: ButtonProps
  /** Further buttons, under `action`. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "neutral",
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { color, tintClass } = TONE_STYLES[tone]
  return (
    <View className="grow items-center justify-center px-6 py-10">
      <View className={cn("mb-4 size-16 items-center justify-center rounded-full", tintClass)}>
        <Icon name={icon} size={28} color={color} />
      </View>
      <Text variant="title" headingLevel={2} className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted-foreground" className="mt-1.5 max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action || children ? (
        <View className="mt-6 min-w-56 gap-2">
          {action && <Button {...action} />}
          {children}
        </View>
      ) : null}
    </View>
  )
}

type ErrorStateProps = {
  title?: string
  message: string
  onRetry: () => void
  isRetrying?: boolean
}

export function ErrorState({
  title = "This didn’t load",
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-triangle"
      tone="destructive"
      title={title}
      message={message}
      action={{ label: "Retry", icon: "refresh-cw", isBusy: isRetrying, onPress: onRetry }}
    />
  )
}
