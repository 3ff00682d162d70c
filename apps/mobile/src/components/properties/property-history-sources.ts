import type { Schemas } from "../../api/types"
import { listVisitHistory } from "../canvassing/visit-history-entry"
import { listHandoffHistory } from "../handoff/handoff-history-entry"
import { listInspectionHistory } from "../inspections/inspection-history-entry"
import { listScanHistory } from "../scans/scan-history-entry"
import type { HistoryEntry } from "./history-entry"

type HistorySource = (property: Schemas["PropertyDetail"]) => HistoryEntry[]

/** Each feature's events at a property. Property Detail joins them in one timeline. */
export const PROPERTY_HISTORY_SOURCES: readonly HistorySource[] = [
  // One line per feature.
  listInspectionHistory,
  listScanHistory,
  listVisitHistory,
  listHandoffHistory,
]
