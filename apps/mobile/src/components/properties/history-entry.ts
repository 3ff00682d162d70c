import type { ReactElement } from "react"

/** One event in a property's history. `render` returns a TimelineEntry. */
export type HistoryEntry = {
  id: string
  occurredAt: string
  render: (isLast: boolean) => ReactElement
}
