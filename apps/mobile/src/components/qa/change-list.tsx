import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "../ui"

/** The lines of `listChangesSince`. */
export function ChangeList({ changes }: { changes: readonly string[] }): ReactElement {
  return (
    <View role="list" className="gap-1.5">
      {changes.map((change, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text color="muted-foreground">•</Text>
          <Text className="flex-1">{change}</Text>
        </View>
      ))}
    </View>
  )
}
