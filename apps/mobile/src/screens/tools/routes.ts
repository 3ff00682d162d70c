import type { FeatureRoutes } from "../../navigation/types"
import { ToolScreen } from "./tool-screen"
import { ToolsScreen } from "./tools-screen"

declare module "../../navigation/types" {
  interface ScreenParams {
    Tools: undefined
    Tool: { toolId: string }
  }
}

export const toolRoutes: FeatureRoutes = {
  screens: [
    { name: "Tools", path: "tools", title: "Tools", tab: "More", component: ToolsScreen },
    { name: "Tool", path: "tools/:toolId", title: "Tools", tab: "More", component: ToolScreen },
  ],
}
