import { VISIT_OUTCOME_LABELS } from "@wythe/domain/canvassing"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Door } from "../../hooks/canvassing/door"
import { Badge, formatDay, Text } from "../ui"

function describeLastVisit(door: Door | null): string {
  if (!door) return "Type the house number, like 418 or 12A"
  const { lastVisitAt, lastVisitOutcome } = door.property ?? {}
  if (!lastVisitAt || !lastVisitOutcome) return "No visit yet"
  return `Last visit ${formatDay(lastVisitAt)} · ${VISIT_OUTCOME_LABELS[lastVisitOutcome]}`
}

/** What to know before the knock. Its height is fixed, so that the tiles below stay under the thumb. */
export function DoorStatus({ door }: { door: Door | null }): ReactElement {
  return (
    <View aria-live="polite" className="min-h-14 items-center justify-center gap-0.5">
      {door?.property?.doNotKnock && (
        <Badge label="Do not knock" icon="slash" tone="destructive" isSolid />
      )}
      <Text variant="secondary" className="text-center">
        {describeLastVisit(door)}
      </Text>
    </View>
  )
}
