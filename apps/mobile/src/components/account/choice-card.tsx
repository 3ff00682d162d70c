import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { cn, Text } from "../ui"

type ChoiceCardProps = {
  title: string
  description: string
  /** Shown beside the title. */
  badge?: ReactNode
  trailing?: ReactNode
  accessibilityLabel?: string
  isSelected: boolean
  disabled?: boolean
  onSelect: () => void
}

/** One radio button with room to explain its choice. */
export function ChoiceCard({
  title,
  description,
  badge,
  trailing,
  accessibilityLabel = title,
  isSelected,
  disabled = false,
  onSelect,
}: ChoiceCardProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      accessibilityHint={description}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic()
        onSelect()
      }}
      className={cn(
        "min-h-18 flex-row items-center gap-3 rounded-lg",
        isSelected ? "border-2 border-primary p-[13px]" : "border border-border p-3.5",
        !disabled && "active:bg-muted",
      )}
    >
      <View
        className={cn(
          "size-6 rounded-full",
          isSelected ? "border-[7px] border-primary" : "border-2 border-input",
          disabled && !isSelected && "opacity-40",
        )}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text
            variant="strong"
            color={disabled && !isSelected ? "muted-foreground" : "foreground"}
          >
            {title}
          </Text>
          {badge}
        </View>
        <Text variant="secondary">{description}</Text>
      </View>
      {trailing}
    </Pressable>
  )
}
