import { type ReactElement, useState } from "react"

import { AddLeadSheet } from "../../components/leads/add-lead-sheet"
import { LeadFilterSheet } from "../../components/leads/lead-filter-sheet"
import { LeadRow } from "../../components/leads/lead-row"
import { NoMatches } from "../../components/records/no-matches"
import { RecordList } from "../../components/records/record-list"
import {
  EmptyState,
  FloatingButton,
  formatCount,
  IconButton,
  PillRow,
  Screen,
  SearchField,
  SkeletonRows,
} from "../../components/ui"
import {
  DEFAULT_LEAD_FILTERS,
  LEAD_VIEW_OPTIONS,
  matchesLeadFilters,
} from "../../hooks/leads/lead-filters"
import { useLeadSearch } from "../../hooks/leads/use-lead-search"
import { useListStatus, useSummaries, useSummary } from "../../hooks/sync/use-records"
import { useAppNavigation, useOpenScreenParams } from "../../navigation/hooks"

export function LeadListScreen(): ReactElement {
  const navigation = useAppNavigation()
  const { isLoading } = useListStatus()
  const hasLeads = useSummaries("lead").length > 0
  const openLead = useSummary("lead", useOpenScreenParams("LeadWorkspace")?.leadId)
  const [query, setQuery] = useState("")
  const [filters, setFilters] = useState(DEFAULT_LEAD_FILTERS)
  const [openSheet, setOpenSheet] = useState<"add" | "filter" | null>(null)
  const leads = useLeadSearch(query).filter((lead) => matchesLeadFilters(lead, filters))

  function showAllLeads(): void {
    setQuery("")
    setFilters(DEFAULT_LEAD_FILTERS)
  }

  return (
    <Screen
      title="Leads"
      subtitle={isLoading ? "Loading…" : formatCount(leads.length, "lead")}
      actions={
        <IconButton
          icon="sliders"
          accessibilityLabel="Filter leads"
          hasIndicator={filters.sources.length > 0}
          onPress={() => setOpenSheet("filter")}
        />
      }
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search name, phone or address"
        className="mx-4 mb-1.5"
      />
      <PillRow
        accessibilityLabel="Show"
        options={LEAD_VIEW_OPTIONS}
        value={filters.view}
        onChange={(view) => setFilters({ ...filters, view })}
      />
      <RecordList
        records={leads}
        filterKey={JSON.stringify([query, filters])}
        renderRow={(lead) => (
          <LeadRow
            lead={lead}
            isSelected={lead.id === openLead?.id}
            onPress={() => navigation.navigate("LeadWorkspace", { leadId: lead.id })}
          />
        )}
        skeleton={<SkeletonRows hasAvatar hasBadges />}
        emptyState={
          hasLeads ? (
            <NoMatches
              message="No lead fits this search and these filters."
              clearLabel="Show all leads"
              onClear={showAllLeads}
            />
          ) : (
            <EmptyState
              icon="users"
              title="No leads yet"
              message="Everyone who calls or asks for a quote belongs here."
              action={{
                label: "Add your first lead",
                icon: "plus",
                onPress: () => setOpenSheet("add"),
              }}
            />
          )
        }
      />
      <FloatingButton accessibilityLabel="Add lead" onPress={() => setOpenSheet("add")} />
      <AddLeadSheet isOpen={openSheet === "add"} onClose={() => setOpenSheet(null)} />
      <LeadFilterSheet
        isOpen={openSheet === "filter"}
        onClose={() => setOpenSheet(null)}
        filters={filters}
        onChange={setFilters}
        matchCount={leads.length}
      />
    </Screen>
  )
}
