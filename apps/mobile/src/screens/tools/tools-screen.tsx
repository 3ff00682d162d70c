import type { ReactElement } from "react"
import { View } from "react-native"

import { ToolTile } from "../../components/tools/tool-tile"
import { IconButton, ListSection, ScrollScreen } from "../../components/ui"
import type { ScreenProps } from "../../navigation/types"
import { TOOL_GROUPS } from "../../tools/catalog"

export function ToolsScreen({ navigation }: ScreenProps<"Tools">): ReactElement {
  return (
    <ScrollScreen
      title="Tools"
      actions={
        <IconButton
          icon="book-open"
          accessibilityLabel="Reference library"
          onPress={() => navigation.navigate("Library")}
        />
      }
    >
      {TOOL_GROUPS.map(({ title, tools }) => (
        <ListSection key={title} title={title}>
          <View className="flex-row flex-wrap gap-2 px-4">
            {tools.map((tool) => (
              <ToolTile
                key={tool.id}
                tool={tool}
                onPress={() => navigation.navigate("Tool", { toolId: tool.id })}
              />
            ))}
          </View>
        </ListSection>
      ))}
    </ScrollScreen>
  )
}
