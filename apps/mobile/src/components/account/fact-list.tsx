import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconName, Text } from "../ui"

export type Fact = { icon: IconName; text: string }

/** Short statements of what an action does, each behind an icon. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View className="gap-3 rounded-lg bg-muted p-4">
      {facts.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon name={icon} color="muted-foreground" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </View>
  )
}
