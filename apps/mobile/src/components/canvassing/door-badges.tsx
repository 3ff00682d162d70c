import { VISIT_OUTCOME_LABELS } from "@wythe/domain/canvassing"
import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { Badge } from "../ui"
import { OUTCOME_STYLES } from "./outcome-styles"

/** The property's last canvass outcome, and its "Do not knock" flag. */
export function DoorBadges({ property }: { property: Schemas["PropertySummary"] }): ReactElement {
  const { doNotKnock, lastVisitOutcome } = property
  return (
    <>
      {doNotKnock && <Badge label="Do not knock" icon="slash" tone="destructive" />}
      {lastVisitOutcome && (
        <Badge
          label={VISIT_OUTCOME_LABELS[lastVisitOutcome]}
          {...OUTCOME_STYLES[lastVisitOutcome]}
        />
      )}
    </>
  )
}
