import type { ReactElement } from "react"
import { View } from "react-native"

import type { TextMessage } from "../../hooks/texting/use-text-mutations"
import { cn, formatCount, Text } from "../ui"
import { TextStatusLine, type TextStatusLineProps } from "./text-status-line"

type TextBubbleProps = TextStatusLineProps & {
  /** Set on the first text of a day. */
  dayLabel: string | undefined
}

function describeMedia({ mediaCount }: TextMessage): string {
  return `Sent ${formatCount(mediaCount, "picture or file", "pictures or files")}, which Wythe can’t show`
}

export function TextBubble({ dayLabel, ...statusProps }: TextBubbleProps): ReactElement {
  const { text } = statusProps
  const isOutbound = text.direction === "out"
  return (
    <View className="px-4 pb-3">
      {dayLabel ? (
        <Text variant="caption" className="pb-2.5 text-center font-semibold">
          {dayLabel}
        </Text>
      ) : null}
      <View className={cn("gap-1", isOutbound ? "items-end" : "items-start")}>
        <View
          className={cn(
            "max-w-[80%] gap-1 rounded-[20px] px-3.5 py-2.5",
            isOutbound ? "bg-primary rounded-br-[6px]" : "bg-muted rounded-bl-[6px]",
          )}
        >
          {text.body ? (
            <Text selectable color={isOutbound ? "primary-foreground" : "foreground"}>
              {text.body}
            </Text>
          ) : null}
          {text.mediaCount > 0 && <Text variant="secondary">{describeMedia(text)}</Text>}
        </View>
        <TextStatusLine {...statusProps} />
      </View>
    </View>
  )
}
