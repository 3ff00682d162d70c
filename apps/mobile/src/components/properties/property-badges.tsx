import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { SyncState } from "../sync/sync-state"
import { BadgeRow } from "../ui"

/** The badges of a property's row. */
export function PropertyBadges({
  property,
}: {
  property: Schemas["PropertySummary"]
}): ReactElement {
  return (
    <BadgeRow>
      <SyncState id={property.id} />
    </BadgeRow>
  )
}
