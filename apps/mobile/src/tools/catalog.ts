import { blockTool } from "./definitions/block"
import { brickTool } from "./definitions/brick"
import { chimneyTool } from "./definitions/chimney"
import { converterTool } from "./definitions/converter"
import { coursingTool } from "./definitions/coursing"
import { crackTool } from "./definitions/crack"
import { groutTool } from "./definitions/grout"
import { mortarTool } from "./definitions/mortar"
import { mortarTypeTool } from "./definitions/mortar-type"
import { repointingTool } from "./definitions/repointing"
import { stepsTool } from "./definitions/steps"
import { weatherTool } from "./definitions/weather"
import type { Tool } from "./types"

export const TOOL_GROUPS: readonly { title: string; tools: readonly Tool[] }[] = [
  {
    title: "Calculators",
    tools: [brickTool, blockTool, mortarTool, groutTool, repointingTool, converterTool],
  },
  {
    title: "At the wall",
    tools: [coursingTool, mortarTypeTool, weatherTool, chimneyTool, stepsTool, crackTool],
  },
]

export const TOOLS: readonly Tool[] = TOOL_GROUPS.flatMap((group) => group.tools)

export function findTool(id: string): Tool | undefined {
  return TOOLS.find((tool) => tool.id === id)
}
