import { QA_STATUS_LABELS, QA_STATUSES, type QaStatus } from "@wythe/domain/qa"
import { type ReactElement, useState } from "react"

import { QaRecordRow } from "../../components/qa/qa-record-row"
import { NoMatches } from "../../components/records/no-matches"
import { RecordList } from "../../components/records/record-list"
import {
  createOptions,
  EmptyState,
  FloatingButton,
  PillRow,
  Screen,
  SearchField,
  SkeletonRows,
} from "../../components/ui"
import { createSearchTextCache, filterByQuery } from "../../hooks/records/search-text"
import { useSummaries } from "../../hooks/sync/use-records"
import { useAppNavigation, useOpenScreenParams } from "../../navigation/hooks"
import { useSession } from "../../session/hooks"
import type { QaSummary } from "../../sync/entities/qa-record"

const FILTER_OPTIONS = createOptions(["all", ...QA_STATUSES], { all: "All", ...QA_STATUS_LABELS })
const getSearchText = createSearchTextCache<QaSummary>(({ projectName, address }) => [
  projectName,
  address,
])

export function QaListScreen(): ReactElement {
  const navigation = useAppNavigation()
  const isReviewer = useSession().user.role === "reviewer"
  const openRecordId = useOpenScreenParams("QaRecord")?.recordId
  const summaries = useSummaries("qaRecord")
  const [query, setQuery] = useState("")
  const [filter, setFilter] = useState<QaStatus | "all">("all")
  const matches = filterByQuery(summaries, summaries.map(getSearchText), query).filter(
    ({ status }) => filter === "all" || status === filter,
  )

  function addRecord(): void {
    navigation.navigate("NewQaRecord")
  }

  function clearFilters(): void {
    setQuery("")
    setFilter("all")
  }

  function renderEmptyState(): ReactElement {
    if (summaries.length > 0)
      return (
        <NoMatches
          message="No QA record matches."
          clearLabel="Show all records"
          onClear={clearFilters}
        />
      )
    if (isReviewer)
      return (
        <EmptyState
          icon="check-square"
          title="Nothing to review yet"
          message="A QA record appears here when the contractor assigns it to you."
        />
      )
    return (
      <EmptyState
        icon="check-square"
        title="No QA records yet"
        message="Check a job against the 219-item masonry checklist, and get it signed off."
        action={{ label: "Start a QA record", icon: "plus", onPress: addRecord }}
      />
    )
  }

  return (
    <Screen title="QA">
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search projects"
        className="mx-4 mb-1"
      />
      <PillRow
        accessibilityLabel="Filter by status"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <RecordList
        records={matches}
        filterKey={`${filter}:${query}`}
        skeleton={<SkeletonRows hasBadges />}
        emptyState={renderEmptyState()}
        renderRow={(summary) => (
          <QaRecordRow
            summary={summary}
            isSelected={summary.id === openRecordId}
            onPress={() => navigation.navigate("QaRecord", { recordId: summary.id })}
          />
        )}
      />
      {!isReviewer && <FloatingButton accessibilityLabel="New QA" onPress={addRecord} />}
    </Screen>
  )
}
