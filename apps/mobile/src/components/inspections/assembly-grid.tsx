import { ASSEMBLY_KINDS, ASSEMBLY_LABELS, type AssemblyKind } from "@wythe/domain/conditions"
import type { ReactElement } from "react"
import { View } from "react-native"

import { PressableScale, Text } from "../ui"
import { AssemblyIcon } from "./assembly-icon"

export function AssemblyGrid({
  onSelect,
}: {
  onSelect: (assemblyKind: AssemblyKind) => void
}): ReactElement {
  return (
    <View className="flex-row flex-wrap px-3">
      {ASSEMBLY_KINDS.map((assemblyKind) => (
        <View key={assemblyKind} className="w-1/3 p-1">
          <PressableScale
            onPress={() => onSelect(assemblyKind)}
            className="min-h-28 grow items-center gap-2 rounded-lg bg-muted px-2 pt-5 pb-2"
          >
            <AssemblyIcon assemblyKind={assemblyKind} size={40} />
            <Text variant="label" maxFontSizeMultiplier={1.3} className="text-center">
              {ASSEMBLY_LABELS[assemblyKind]}
            </Text>
          </PressableScale>
        </View>
      ))}
    </View>
  )
}
