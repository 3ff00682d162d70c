import { LEAD_SOURCE_LABELS, LEAD_SOURCES, type LeadSource } from "@wythe/domain/leads"
import type { ReactElement } from "react"
import { View } from "react-native"

import {
  DEFAULT_LEAD_FILTERS,
  LEAD_VIEW_OPTIONS,
  type LeadFilters,
} from "../../hooks/leads/lead-filters"
import { Button, formatCount, Pill, PillRow, Sheet, Text } from "../ui"

type LeadFilterSheetProps = {
  isOpen: boolean
  onClose: () => void
  filters: LeadFilters
  onChange: (filters: LeadFilters) => void
  matchCount: number
}

export function LeadFilterSheet({
  isOpen,
  onClose,
  filters,
  onChange,
  matchCount,
}: LeadFilterSheetProps): ReactElement {
  function toggleSource(source: LeadSource): void {
    const sources = filters.sources.includes(source)
      ? filters.sources.filter((selectedSource) => selectedSource !== source)
      : [...filters.sources, source]
    onChange({ ...filters, sources })
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Filter leads"
      contentClassName="gap-4 px-4"
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Reset"
            variant="outline"
            className="px-6"
            onPress={() => onChange(DEFAULT_LEAD_FILTERS)}
          />
          <Button
            label={`Show ${formatCount(matchCount, "lead")}`}
            className="flex-1"
            onPress={onClose}
          />
        </View>
      }
    >
      <View className="gap-1">
        <Text variant="label">Show</Text>
        <PillRow
          isWrapped
          accessibilityLabel="Show"
          options={LEAD_VIEW_OPTIONS}
          value={filters.view}
          onChange={(view) => onChange({ ...filters, view })}
        />
      </View>
      <View className="gap-1">
        <Text variant="label">Source</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {LEAD_SOURCES.map((source) => (
            <Pill
              key={source}
              selectionMode="multiple"
              label={LEAD_SOURCE_LABELS[source]}
              isSelected={filters.sources.includes(source)}
              onPress={() => toggleSource(source)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  )
}
