import { format, parseISO } from "date-fns"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useToday } from "../../hooks/leads/use-today"
import { playSelectionHaptic } from "../../services/haptics"
import { PressableScale, Sheet, Text } from "../ui"
import { listQuickDays } from "./follow-up-days"
import { MonthCalendar } from "./month-calendar"

type FollowUpSheetProps = {
  isOpen: boolean
  onClose: () => void
  value: string | null
  onChange: (followUpOn: string) => void
}

/** Chooses a day with one tap, and closes. */
export function FollowUpSheet({
  value,
  onChange,
  ...sheetProps
}: FollowUpSheetProps): ReactElement {
  const today = useToday()

  function selectDay(day: string): void {
    playSelectionHaptic()
    onChange(day)
    sheetProps.onClose()
  }

  return (
    <Sheet {...sheetProps} title="When to follow up" contentClassName="gap-2 px-4">
      <View className="flex-row gap-2">
        {listQuickDays(today).map(({ value: day, label }) => (
          <PressableScale
            key={day}
            aria-label={label}
            onPress={() => selectDay(day)}
            className="bg-muted min-h-16 flex-1 items-center justify-center rounded-lg p-2"
          >
            <Text variant="strong">{label}</Text>
            <Text variant="secondary">{format(parseISO(day), "EEE, MMM d")}</Text>
          </PressableScale>
        ))}
      </View>
      <MonthCalendar today={today} value={value} onChange={selectDay} />
    </Sheet>
  )
}
