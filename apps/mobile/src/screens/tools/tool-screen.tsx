import type { ReactElement } from "react"

import { ToolView } from "../../components/tools/tool-view"
import { EmptyState, Screen } from "../../components/ui"
import type { ScreenProps } from "../../navigation/types"
import { findTool } from "../../tools/catalog"

export function ToolScreen({ route, navigation }: ScreenProps<"Tool">): ReactElement {
  const tool = findTool(route.params.toolId)
  if (tool) return <ToolView key={tool.id} tool={tool} />
  return (
    <Screen title="Tools">
      <EmptyState
        icon="tool"
        title="Tool not found"
        message="The link may be out of date."
        action={{ label: "See all tools", onPress: () => navigation.replace("Tools") }}
      />
    </Screen>
  )
}
