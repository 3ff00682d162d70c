import {
  estimateMaterials,
  formatMaterialQuantity,
  MATERIALS_ESTIMATE_NOTICE,
} from "@wythe/domain/calculators"
import type { ReportContent } from "@wythe/domain/reports"
import type { ReactElement } from "react"
import { View } from "react-native"

import { formatCount, Text } from "../ui"

/** Renders nothing when no finding has a quantity that gives a material. */
export function MaterialsEstimate({ content }: { content: ReportContent }): ReactElement | null {
  const { lines, excludedFindingIds } = estimateMaterials(content)
  if (lines.length === 0) return null
  return (
    <View className="bg-muted rounded-lg p-4">
      <Text variant="rowTitle" headingLevel={2}>
        Materials estimate
      </Text>
      {lines.map((line) => (
        <View key={line.material} className="border-border flex-row gap-3 border-b py-3">
          <View className="flex-1">
            <Text>{line.name}</Text>
            <Text variant="caption">{line.basis}</Text>
          </View>
          <Text variant="strong">{formatMaterialQuantity(line)}</Text>
        </View>
      ))}
      <Text variant="caption" className="pt-3">
        {MATERIALS_ESTIMATE_NOTICE}
        {excludedFindingIds.length > 0 &&
          ` Leaves out ${formatCount(excludedFindingIds.length, "other finding")}.`}
      </Text>
    </View>
  )
}
