import type { LeadSource, LeadType } from "@wythe/domain/leads"

import type { Schemas } from "../../api/types"

export type LeadFilters = {
  /** The pill above the list. */
  view: "all" | LeadType
  /** Empty means every source. */
  sources: readonly LeadSource[]
}

export const DEFAULT_LEAD_FILTERS: LeadFilters = { view: "all", sources: [] }

export const LEAD_VIEW_OPTIONS: readonly { value: LeadFilters["view"]; label: string }[] = [
  { value: "all", label: "All" },
  { value: "prospect", label: "Prospects" },
  { value: "customer", label: "Customers" },
]

export function matchesLeadFilters(lead: Schemas["LeadSummary"], filters: LeadFilters): boolean {
  return (
    (filters.view === "all" || lead.type === filters.view) &&
    (filters.sources.length === 0 || filters.sources.includes(lead.source))
  )
}
