import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { IconButton } from "./icon-button"
import { Text } from "./text"

export type HeaderProps = {
  title: string
  subtitle?: string
  /** "close" suits a form or a mode that the user finishes. */
  leading?: "back" | "close"
  onBack?: () => void
  /** One or two IconButtons. */
  actions?: ReactNode
}

const MAX_HEADER_FONT_SCALE = 1.4

export function Header({
  title,
  subtitle,
  leading = "back",
  onBack,
  actions,
}: HeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <View className="min-w-12 grow basis-0 flex-row">
        {onBack && (
          <IconButton
            icon={leading === "back" ? "arrow-left" : "x"}
            accessibilityLabel={leading === "back" ? "Back" : "Close"}
            onPress={onBack}
          />
        )}
      </View>
      <View className="max-w-[56%] shrink px-1 py-1">
        <Text
          variant="title"
          headingLevel={1}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-12 grow basis-0 flex-row justify-end">{actions}</View>
    </View>
  )
}
