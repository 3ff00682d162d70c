import {
  calculateQaProgress,
  QA_PART_TITLES,
  QA_PARTS,
  type QaPart,
  type QaProgress,
} from "@wythe/domain/qa"
import { memo, type ReactElement } from "react"
import { View } from "react-native"

import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { playSelectionHaptic } from "../../services/haptics"
import { cn, PressableScale, ProgressBar, Text } from "../ui"

const MAX_FONT_SCALE = 1.3

type PartTabsProps = { workspace: QaWorkspace; value: QaPart; onChange: (part: QaPart) => void }

export function PartTabs({
  workspace: { template, responses },
  value,
  onChange,
}: PartTabsProps): ReactElement {
  return (
    <View role="tablist" className="flex-row gap-1 px-3 pt-1 pb-2">
      {QA_PARTS.map((part) => (
        <PartTab
          key={part}
          part={part}
          isSelected={part === value}
          onSelect={onChange}
          {...calculateQaProgress(
            template.items.filter((item) => item.part === part),
            responses,
          )}
        />
      ))}
    </View>
  )
}

type PartTabProps = QaProgress & {
  part: QaPart
  isSelected: boolean
  onSelect: (part: QaPart) => void
}

const PartTab = memo(function PartTab({
  part,
  answeredCount,
  itemCount,
  isSelected,
  onSelect,
}: PartTabProps): ReactElement {
  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={`Part ${part}, ${answeredCount}/${itemCount} answered, ${QA_PART_TITLES[part]}`}
      onPress={() => {
        playSelectionHaptic()
        onSelect(part)
      }}
      className={cn(
        "flex-1 gap-1.5 rounded-lg border p-2.5",
        isSelected ? "border-foreground" : "border-transparent",
      )}
    >
      <Text
        variant="label"
        color={isSelected ? "foreground" : "muted-foreground"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        Part {part}
      </Text>
      <ProgressBar
        fraction={answeredCount / itemCount}
        accessibilityLabel={`Part ${part} answered`}
      />
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {answeredCount}/{itemCount}
      </Text>
    </PressableScale>
  )
})
