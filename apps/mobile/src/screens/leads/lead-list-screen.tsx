import { isFollowUpDue } from "@wythe/domain/follow-ups"
import { type ReactElement, useDeferredValue, useMemo, useState } from "react"

import { AddLeadSheet } from "../../components/leads/add-lead-sheet"
import { EmptyLeadList } from "../../components/leads/empty-lead-list"
import { LeadFilterSheet } from "../../components/leads/lead-filter-sheet"
import { LeadRow } from "../../components/leads/lead-row"
import { RecordList } from "../../components/records/record-list"
import { SetupGuide } from "../../components/setup/setup-guide"
import {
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
  filterLeads,
} from "../../hooks/leads/lead-filters"
import { useLeadSearch } from "../../hooks/leads/use-lead-search"
import { useToday } from "../../hooks/leads/use-today"
import { useQuoteLink } from "../../hooks/quote-link/use-quote-link"
import { useListStatus, useSummaries, useSummary } from "../../hooks/sync/use-records"
import { useAppNavigation, useOpenScreenParams } from "../../navigation/hooks"
import { useSession } from "../../session/hooks"

export function LeadListScreen(): ReactElement {
  const navigation = useAppNavigation()
  const { isLoading } = useListStatus()
  const { id: userId, role } = useSession().user
  const today = useToday()
  const dueCount = useSummaries("lead").filter((lead) => isFollowUpDue(lead, today)).length
  const openLead = useSummary("lead", useOpenScreenParams("LeadWorkspace")?.leadId)
  const [query, setQuery] = useState("")
  const [filters, setFilters] = useState(DEFAULT_LEAD_FILTERS)
  const [openSheet, setOpenSheet] = useState<"add" | "filter" | null>(null)
  const searchedQuery = useDeferredValue(query)
  const isSearching = searchedQuery.trim() !== ""
  const matches = useLeadSearch(searchedQuery)
  // The compiler leaves this call unmemoized, and a new array makes the list lay out again.
  const leads = useMemo(
    () => filterLeads(matches, filters, { today, userId, isSearching }),
    [matches, filters, today, userId, isSearching],
  )
  const viewOptions = LEAD_VIEW_OPTIONS.map((option) =>
    option.value === "due" && dueCount > 0 ? { ...option, label: `Due ${dueCount}` } : option,
  )
  // Reading the link here stores it, so that its QR code shows on a doorstep without signal.
  useQuoteLink()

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
        options={viewOptions}
        value={filters.view}
        onChange={(view) => setFilters({ ...filters, view })}
      />
      <RecordList
        records={leads}
        filterKey={JSON.stringify([searchedQuery, filters])}
        renderRow={(lead) => (
          <LeadRow
            lead={lead}
            isSelected={lead.id === openLead?.id}
            onPress={() => navigation.navigate("LeadWorkspace", { leadId: lead.id })}
          />
        )}
        header={role === "admin" ? <SetupGuide /> : undefined}
        skeleton={<SkeletonRows hasAvatar hasBadges />}
        emptyState={
          <EmptyLeadList
            view={filters.view}
            isNarrowed={isSearching || filters.sources.length > 0}
            onShowAll={showAllLeads}
            onAdd={() => setOpenSheet("add")}
          />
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
