import type { ReactElement } from "react"
import { View } from "react-native"

import type { Tool } from "../../tools/types"
import { Icon, PressableScale, Text } from "../ui"

export function ToolTile({ tool, onPress }: { tool: Tool; onPress: () => void }): ReactElement {
  return (
    <PressableScale
      onPress={onPress}
      className="min-w-32 grow basis-[40%] gap-2 rounded-lg bg-muted p-3"
    >
      <Icon name={tool.icon} size={26} />
      <View>
        <Text variant="strong">{tool.title}</Text>
        <Text variant="caption">{tool.summary}</Text>
      </View>
    </PressableScale>
  )
}
