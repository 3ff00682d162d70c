import type { ReactElement } from "react"
import { View } from "react-native"

import type { ToolResult } from "../../tools/types"
import { Icon, Text } from "../ui"

/** The result in one line, which stays in view while the card is scrolled away or covered. */
export function ResultSummary({ result }: { result: ToolResult | null }): ReactElement {
  const problem = result?.notices?.find(({ tone }) => tone === "warning" || tone === "destructive")
  return (
    <View
      role="status"
      aria-live="polite"
      className="min-w-32 flex-1 flex-row items-center gap-1.5"
    >
      {problem && (
        <Icon
          name="alert-triangle"
          color={problem.tone === "warning" ? "warning" : "destructive"}
        />
      )}
      {result ? (
        <Text variant="heading" maxFontSizeMultiplier={1.3} className="shrink font-bold">
          {`${result.value} ${result.unit}`.trim()}
        </Text>
      ) : (
        <Text variant="secondary">Check the fields</Text>
      )}
    </View>
  )
}
