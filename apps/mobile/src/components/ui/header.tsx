import { type ReactElement, type ReactNode, useState } from "react"
import { useWindowDimensions, View } from "react-native"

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

const BUTTON_WIDTH = 48
const MIN_CENTERED_WINDOW_WIDTH = 360
const MAX_HEADER_FONT_SCALE = 1.4

export function Header({
  title,
  subtitle,
  leading = "back",
  onBack,
  actions,
}: HeaderProps): ReactElement {
  const [actionsWidth, setActionsWidth] = useState(0)
  const { width, fontScale } = useWindowDimensions()
  // Equal sides keep the title centered. A small phone or large text needs that width for the title.
  const isCentered = width / fontScale >= MIN_CENTERED_WINDOW_WIDTH
  const sideStyle = { minWidth: Math.max(isCentered ? actionsWidth : 0, BUTTON_WIDTH) }
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <View style={sideStyle}>
        {onBack && (
          <IconButton
            icon={leading === "back" ? "arrow-left" : "x"}
            accessibilityLabel={leading === "back" ? "Back" : "Close"}
            onPress={onBack}
          />
        )}
      </View>
      <View className="flex-1 p-1">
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
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="items-end" style={sideStyle}>
        <View
          className="flex-row"
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  )
}
