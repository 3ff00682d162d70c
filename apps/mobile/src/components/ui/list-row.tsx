import type { ReactElement, ReactNode } from "react"
import { PixelRatio, Pressable, View } from "react-native"

import { cn } from "./class-names"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import type { TextColor } from "./theme"

export type ListRowProps = {
  title: string
  subtitle?: string
  subtitleLineCount?: number
  /** Short text at the end of the title line, such as an age or a value. */
  meta?: string
  icon?: IconName
  iconColor?: TextColor
  leading?: ReactNode
  /** Not pressable: the whole row is one touch target. */
  trailing?: ReactNode
  /** Shown under the subtitle, such as badges or a progress bar. */
  children?: ReactNode
  onPress?: () => void
  hasChevron?: boolean
  hasDivider?: boolean
  /** Highlights the row whose record is open beside the list. */
  isSelected?: boolean
  isDestructive?: boolean
  /** Disables the row and replaces its subtitle, such as "Needs connection". */
  disabledReason?: string
  accessibilityLabel?: string
  className?: string
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 2,
  meta,
  icon,
  iconColor,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = false,
  hasDivider = true,
  isSelected = false,
  isDestructive = false,
  disabledReason,
  accessibilityLabel,
  className,
}: ListRowProps): ReactElement {
  const enabledColor = isDestructive ? "destructive" : "foreground"
  const color = disabledReason ? "muted-foreground" : enabledColor
  const secondLine = disabledReason ?? subtitle
  // Large text gets more lines, so that a row shows the same words.
  const lineMultiplier = Math.round(Math.max(PixelRatio.getFontScale(), 1))
  const rowClassName = cn(
    "min-h-14 flex-row items-center gap-3 px-4 py-3",
    hasDivider && "border-b border-border",
    isSelected && "bg-muted",
    className,
  )
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={iconColor ?? color} /> : leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-3">
          <Text
            variant={icon ? "strong" : "rowTitle"}
            color={color}
            numberOfLines={2 * lineMultiplier}
            className="flex-1"
          >
            {title}
          </Text>
          {meta ? (
            <Text variant="caption" numberOfLines={1} className="max-w-[50%] pt-0.5">
              {meta}
            </Text>
          ) : null}
        </View>
        {secondLine ? (
          <Text variant="secondary" numberOfLines={subtitleLineCount * lineMultiplier}>
            {secondLine}
          </Text>
        ) : null}
        {children ? <View className="gap-1.5 pt-1">{children}</View> : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="muted-foreground" />}
    </>
  )
  if (!onPress) return <View className={rowClassName}>{content}</View>
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      // A label replaces the row's text for screen readers, which would drop the second line.
      accessibilityHint={accessibilityLabel ? secondLine : undefined}
      disabled={Boolean(disabledReason)}
      onPress={() => onPress()}
      className={cn(rowClassName, !disabledReason && "active:bg-muted web:hover:bg-muted")}
    >
      {content}
    </Pressable>
  )
}
