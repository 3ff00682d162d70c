import type { ReactElement } from "react"
import { View } from "react-native"

import { GOVERNING_DOCUMENTS_NOTICE } from "../../library/catalog"
import type { ToolResult } from "../../tools/types"
import { Banner, Text } from "../ui"

export function ResultCard({ result }: { result: ToolResult }): ReactElement {
  const { notices = [], rows = [], checklists = [] } = result
  return (
    <View role="region" aria-label="Result" className="rounded-lg bg-muted p-4">
      <Text variant="secondary">{result.label}</Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2 pb-2">
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {result.value}
        </Text>
        <Text variant="heading">{result.unit}</Text>
      </View>
      {notices.map(({ tone, text }) => (
        <Banner key={text} tone={tone} title={text} className="mb-3" />
      ))}
      {rows.map(([label, value]) => (
        <View key={label} className="flex-row gap-3 border-t border-border py-2.5">
          <Text variant="secondary" className="flex-1">
            {label}
          </Text>
          <Text variant="label" className="max-w-[60%] text-right">
            {value}
          </Text>
        </View>
      ))}
      {checklists.map(({ title, steps }) => (
        <View key={title} className="gap-2 border-t border-border py-3">
          <Text variant="overline" headingLevel={2}>
            {title}
          </Text>
          {steps.map((step) => (
            <View key={step} className="flex-row gap-2">
              <Text aria-hidden color="muted-foreground">
                •
              </Text>
              <Text className="flex-1">{step}</Text>
            </View>
          ))}
        </View>
      ))}
      <Text variant="caption" className="border-t border-border pt-2.5">
        {result.basis} {GOVERNING_DOCUMENTS_NOTICE}
      </Text>
    </View>
  )
}
