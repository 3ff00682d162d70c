import {
  addDays,
  addMonths,
  format,
  isSameMonth,
  parseISO,
  startOfMonth,
  startOfWeek,
} from "date-fns"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { formatIsoDay } from "../../hooks/leads/use-today"
import { cn, IconButton, PressableScale, Text } from "../ui"

const WEEKDAY_LABELS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"]
/** Every month gets six rows, so that the arrows stay under the thumb from month to month. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5]
/** Seven columns leave no room for larger numbers. */
const MAX_FONT_SCALE = 1.4

/** Days are `YYYY-MM-DD`. */
type MonthCalendarProps = { today: string; value: string | null; onChange: (day: string) => void }

/** Chooses today or a later day. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { today, value } = props
  const [month, setMonth] = useState(() =>
    startOfMonth(parseISO(value && value > today ? value : today)),
  )
  const firstDate = startOfWeek(month)
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          disabled={isSameMonth(month, parseISO(today))}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="strong" aria-live="polite">
          {format(month, "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAY_LABELS.map((label) => (
          <Text
            key={label}
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {label}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map((weekIndex) => (
        <View key={weekIndex} className="h-12 flex-row">
          {WEEKDAY_LABELS.map((label, weekdayIndex) => {
            const date = addDays(firstDate, weekIndex * WEEKDAY_LABELS.length + weekdayIndex)
            return (
              <View key={label} className="flex-1">
                {isSameMonth(date, month) && <DayButton date={date} {...props} />}
              </View>
            )
          })}
        </View>
      ))}
    </View>
  )
}

function DayButton({
  date,
  today,
  value,
  onChange,
}: MonthCalendarProps & { date: Date }): ReactElement {
  const day = formatIsoDay(date)
  const isPast = day < today
  const isSelected = day === value && !isPast
  return (
    <PressableScale
      aria-label={`${format(date, "EEEE, MMMM d")}${isSelected ? ", selected" : ""}`}
      disabled={isPast}
      onPress={() => onChange(day)}
      className="h-12 items-center justify-center"
    >
      <View
        className={cn(
          "size-11 items-center justify-center rounded-full",
          day === today && "border-input border",
          isSelected && "bg-primary",
          isPast && "opacity-35",
        )}
      >
        <Text
          color={isSelected ? "primary-foreground" : "foreground"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="font-medium"
        >
          {date.getDate()}
        </Text>
      </View>
    </PressableScale>
  )
}
