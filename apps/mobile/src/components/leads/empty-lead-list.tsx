import type { ReactElement } from "react"

import type { LeadView } from "../../hooks/leads/lead-filters"
import { useSummaries } from "../../hooks/sync/use-records"
import { NoMatches } from "../records/no-matches"
import { EmptyState, type IconName } from "../ui"

const EMPTY_VIEWS: Partial<Record<LeadView, { icon: IconName; title: string; message: string }>> = {
  due: {
    icon: "check-circle",
    title: "Nothing due",
    message: "A lead shows here from its follow-up day until you mark it done.",
  },
  mine: {
    icon: "user",
    title: "None assigned to you",
    message: "Open a lead and assign it to yourself to see it here.",
  },
  archived: {
    icon: "archive",
    title: "No archived leads",
    message: "Archive a lead from its menu to hide it without losing anything.",
  },
}

type EmptyLeadListProps = {
  view: LeadView
  /** True when a search or a source filter narrows the view. */
  isNarrowed: boolean
  onShowAll: () => void
  onAdd: () => void
}

export function EmptyLeadList({
  view,
  isNarrowed,
  onShowAll,
  onAdd,
}: EmptyLeadListProps): ReactElement {
  const hasLeads = useSummaries("lead").length > 0
  const emptyView = EMPTY_VIEWS[view]
  if (!hasLeads || (view === "all" && !isNarrowed)) {
    return (
      <EmptyState
        icon="users"
        title={hasLeads ? "Every lead is archived" : "No leads yet"}
        message="Everyone who calls or asks for a quote belongs here."
        action={{
          label: hasLeads ? "Add a lead" : "Add your first lead",
          icon: "plus",
          onPress: onAdd,
        }}
      />
    )
  }
  if (emptyView && !isNarrowed)
    return (
      <EmptyState
        {...emptyView}
        action={{ label: "Show all leads", variant: "outline", onPress: onShowAll }}
      />
    )
  return (
    <NoMatches
      message="No lead fits this search and these filters."
      clearLabel="Show all leads"
      onClear={onShowAll}
    />
  )
}
