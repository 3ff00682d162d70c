import { isFollowUpDue } from "@wythe/domain/follow-ups"
import type { LeadSource, LeadType } from "@wythe/domain/leads"

import type { Schemas } from "../../api/types"

type LeadSummary = Schemas["LeadSummary"]

export type LeadView = "all" | "due" | "mine" | LeadType | "archived"

export type LeadFilters = {
  /** The pill above the list. */
  view: LeadView
  /** Empty means every source. */
  sources: readonly LeadSource[]
}

type FilterContext = { today: string; userId: string; isSearching: boolean }

export const DEFAULT_LEAD_FILTERS: LeadFilters = { view: "all", sources: [] }

export const LEAD_VIEW_OPTIONS: readonly { value: LeadView; label: string }[] = [
  { value: "all", label: "All" },
  { value: "due", label: "Due" },
  { value: "mine", label: "Mine" },
  { value: "prospect", label: "Prospects" },
  { value: "customer", label: "Customers" },
  { value: "archived", label: "Archived" },
]

function isInView(lead: LeadSummary, view: LeadView, context: FilterContext): boolean {
  // A search of all leads includes the archive, so that a returning customer is found.
  if (lead.isArchived) return view === "archived" || (view === "all" && context.isSearching)
  if (view === "due") return isFollowUpDue(lead, context.today)
  if (view === "mine") return lead.assignedToId === context.userId
  return view === "all" || view === lead.type
}

function compareFollowUps(first: LeadSummary, second: LeadSummary): number {
  return Date.parse(first.followUpOn ?? "") - Date.parse(second.followUpOn ?? "")
}

/** Keeps the order of `leads`, except that Due starts with the longest overdue. */
export function filterLeads(
  leads: readonly LeadSummary[],
  { view, sources }: LeadFilters,
  context: FilterContext,
): LeadSummary[] {
  const matches = leads.filter(
    (lead) =>
      isInView(lead, view, context) && (sources.length === 0 || sources.includes(lead.source)),
  )
  return view === "due" ? matches.sort(compareFollowUps) : matches
}
