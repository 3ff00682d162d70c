import { type FollowUpStatus, getFollowUpStatus } from "@wythe/domain/follow-ups"
import { addDays, differenceInCalendarDays, parseISO } from "date-fns"

import { formatIsoDay } from "../../hooks/leads/use-today"
import { formatCount, formatDate, type IconName, type Tone } from "../ui"

export type FollowUpStyle = { label: string; tone: Tone; icon: IconName }

const TONES: Record<FollowUpStatus, Tone> = {
  overdue: "destructive",
  today: "warning",
  upcoming: "neutral",
}

/** The days that one tap chooses. Each `value` is `YYYY-MM-DD`. */
export function listQuickDays(today: string): { value: string; label: string }[] {
  const getDayAfter = (dayCount: number): string => formatIsoDay(addDays(parseISO(today), dayCount))
  return [
    { value: getDayAfter(1), label: "Tomorrow" },
    { value: getDayAfter(7), label: "Next week" },
  ]
}

function describeFollowUp(followUpOn: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseISO(followUpOn), parseISO(today))
  if (dayCount < 0) return `Overdue ${formatCount(-dayCount, "day")}`
  if (dayCount === 0) return "Follow up today"
  if (dayCount === 1) return "Follow up tomorrow"
  return `Follow up ${formatDate(followUpOn, parseISO(today))}`
}

export function getFollowUpStyle(followUpOn: string, today: string): FollowUpStyle {
  const status = getFollowUpStatus(followUpOn, today)
  return {
    label: describeFollowUp(followUpOn, today),
    tone: TONES[status],
    icon: status === "overdue" ? "alert-circle" : "clock",
  }
}
