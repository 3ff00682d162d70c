import { ASSEMBLY_KINDS, ASSEMBLY_LABELS, type AssemblyKind } from "@wythe/domain/conditions"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ActionTile, type IconName } from "../ui"

export const ASSEMBLY_ICONS: Record<AssemblyKind, IconName> = {
  wall: { material: "wall" },
  chimney: { material: "home-roof" },
  steps: { material: "stairs" },
  foundation: { material: "home-floor-b" },
  lintel: { material: "window-closed-variant" },
  coping: { material: "castle" },
  veneer: { material: "layers-outline" },
  blockWall: { material: "view-quilt-outline" },
  retainingWall: { material: "slope-uphill" },
  stone: { material: "hexagon-multiple-outline" },
  pier: { material: "pillar" },
  fireplace: { material: "fireplace" },
}

export function AssemblyGrid({
  onSelect,
}: {
  onSelect: (assemblyKind: AssemblyKind) => void
}): ReactElement {
  return (
    <View className="flex-row flex-wrap px-3">
      {ASSEMBLY_KINDS.map((assemblyKind) => (
        <View key={assemblyKind} className="w-1/3 flex-row p-1">
          <ActionTile
            label={ASSEMBLY_LABELS[assemblyKind]}
            icon={ASSEMBLY_ICONS[assemblyKind]}
            onPress={() => onSelect(assemblyKind)}
          />
        </View>
      ))}
    </View>
  )
}
