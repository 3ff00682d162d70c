import { formatISO } from "date-fns"
import { useSyncExternalStore } from "react"

import { useServices } from "../../services/context"

/** `YYYY-MM-DD` in the device's time zone. */
export function formatIsoDay(date: Date): string {
  return formatISO(date, { representation: "date" })
}

function getToday(): string {
  return formatIsoDay(new Date())
}

/** Today as `YYYY-MM-DD`. It is read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(useServices().appState.subscribeToForeground, getToday)
}
