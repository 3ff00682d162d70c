import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameYear,
  parseISO,
} from "date-fns"

const MINUTES_PER_HOUR = 60
const DAYS_PER_WEEK = 7
/** Within this many days, a date without its year cannot be mistaken for another. */
const RECENT_DAY_COUNT = 330
const countFormat = new Intl.NumberFormat("en-US")

/** `Jan 4`, or `Jan 4, 2025` outside the year of `now`. Takes an ISO timestamp or date. */
export function formatDate(timestamp: string, now: Date = new Date()): string {
  const date = parseISO(timestamp)
  return format(date, isSameYear(date, now) ? "MMM d" : "MMM d, yyyy")
}

/** `9:04 AM`. */
export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), "h:mm a")
}

/** `Today`, `Yesterday`, `Tomorrow`, or the date. */
export function formatDay(timestamp: string, now: Date = new Date()): string {
  const dayCount = differenceInCalendarDays(parseISO(timestamp), now)
  if (dayCount === 0) return "Today"
  if (dayCount === -1) return "Yesterday"
  if (dayCount === 1) return "Tomorrow"
  return formatDate(timestamp, now)
}

/** `Today, 9:04 AM`. */
export function formatDateTime(timestamp: string, now: Date = new Date()): string {
  return `${formatDay(timestamp, now)}, ${formatTime(timestamp)}`
}

/** The short age that a list row shows: `Now`, `4 min`, `1 h`, `Mon`, `Jan 4`, `Oct 2025`. */
export function formatAge(timestamp: string, now: Date = new Date()): string {
  const date = parseISO(timestamp)
  const minuteCount = differenceInMinutes(now, date)
  if (minuteCount < 1) return "Now"
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`
  const dayCount = differenceInCalendarDays(now, date)
  if (dayCount === 0) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`
  if (dayCount < DAYS_PER_WEEK) return format(date, "EEE")
  return format(date, dayCount < RECENT_DAY_COUNT ? "MMM d" : "MMM yyyy")
}

/** `1 lead`, `2,000 leads`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`
}

/** Joins the parts that are present: `Prospect · (610) 555-0142`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ")
}
