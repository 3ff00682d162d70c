import { type ReactElement, useState } from "react"
import { Keyboard, ScrollView, View } from "react-native"

import { useToday } from "../../hooks/leads/use-today"
import { formatDay, Pill, Text } from "../ui"
import { listQuickDays } from "./follow-up-days"
import { FollowUpSheet } from "./follow-up-sheet"

type FollowUpPillsProps = { value: string | null; onChange: (followUpOn: string | null) => void }

/** The optional follow-up day of a note. A tap on the selected pill clears it. */
export function FollowUpPills({ value, onChange }: FollowUpPillsProps): ReactElement {
  const quickDays = listQuickDays(useToday())
  const [isCalendarOpen, setIsCalendarOpen] = useState(false)
  const calendarDay = quickDays.some((day) => day.value === value) ? null : value

  function openCalendar(): void {
    Keyboard.dismiss()
    setIsCalendarOpen(true)
  }

  return (
    <View className="pt-2 pb-1">
      <Text variant="label" className="px-4">
        Follow up
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {quickDays.map((day) => (
          <Pill
            key={day.value}
            selectionMode="multiple"
            label={day.label}
            isSelected={day.value === value}
            onPress={() => onChange(day.value === value ? null : day.value)}
          />
        ))}
        <Pill
          selectionMode="multiple"
          icon={calendarDay ? "x" : "calendar"}
          label={calendarDay ? formatDay(calendarDay) : "Pick a day"}
          isSelected={calendarDay !== null}
          onPress={calendarDay ? () => onChange(null) : openCalendar}
        />
      </ScrollView>
      <FollowUpSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        value={value}
        onChange={onChange}
      />
    </View>
  )
}
