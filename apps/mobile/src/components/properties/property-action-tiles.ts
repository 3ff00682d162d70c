import type { ComponentType } from "react"

import type { Schemas } from "../../api/types"
import { LogVisitTile } from "../canvassing/log-visit-tile"
import { NewInspectionTile } from "../inspections/new-inspection-tile"
import { NewScanTile } from "../scans/new-scan-tile"

type PropertyActionTile = ComponentType<{ property: Schemas["PropertySummary"] }>

/** The tiles at the top of Property Detail, from left to right. Each renders an ActionTile. */
export const PROPERTY_ACTION_TILES: readonly PropertyActionTile[] = [
  // One line per feature.
  NewInspectionTile,
  NewScanTile,
  LogVisitTile,
]
