import type { ReactElement } from "react"

import type { Schemas } from "../../api/types"
import { DoorBadges } from "../canvassing/door-badges"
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
      <DoorBadges property={property} />
      <SyncState id={property.id} />
    </BadgeRow>
  )
}
