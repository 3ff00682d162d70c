import { type ReactElement, useState } from "react"

import { PropertyPicker } from "../../components/properties/property-picker"
import { NoMatches } from "../../components/records/no-matches"
import { RecordList } from "../../components/records/record-list"
import { PlanBanner } from "../../components/scans/plan-banner"
import { ScanRow } from "../../components/scans/scan-row"
import {
  Button,
  createOptions,
  EmptyState,
  FloatingButton,
  formatCount,
  PillRow,
  Screen,
} from "../../components/ui"
import { useScanBlocker } from "../../hooks/scans/use-scan-blocker"
import { useStartScan } from "../../hooks/scans/use-start-scan"
import { useListStatus, useSummaries } from "../../hooks/sync/use-records"
import { useAppNavigation, useOpenScreenParams } from "../../navigation/hooks"
import type { ScanSummary } from "../../sync/entities/scan"

const FILTERS = ["all", "review", "draft", "processing", "failed", "done"] as const
type Filter = (typeof FILTERS)[number]

const FILTER_OPTIONS = createOptions(FILTERS, {
  all: "All",
  review: "To review",
  draft: "Drafts",
  processing: "Processing",
  failed: "Failed",
  done: "Done",
})

function getStage({ status, completedAt }: ScanSummary): Filter {
  return status === "done" && completedAt === null ? "review" : status
}

export function ScanListScreen(): ReactElement {
  const navigation = useAppNavigation()
  const { isLoading } = useListStatus()
  const openScanId = useOpenScreenParams("Scan")?.scanId
  const blocker = useScanBlocker()
  const startScan = useStartScan()
  const allScans = useSummaries("scan")
  const [filter, setFilter] = useState<Filter>("all")
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const scans = filter === "all" ? allScans : allScans.filter((scan) => getStage(scan) === filter)

  function openPicker(): void {
    setIsPickerOpen(true)
  }

  return (
    <Screen
      title="Scans"
      subtitle={isLoading ? "Loading…" : formatCount(scans.length, "scan")}
      footer={
        blocker && (
          <Button label="New scan" icon="plus" disabledReason={blocker} onPress={openPicker} />
        )
      }
    >
      <PlanBanner />
      {allScans.length > 0 && (
        <PillRow
          accessibilityLabel="Filter scans"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      )}
      <RecordList
        records={scans}
        filterKey={filter}
        renderRow={(scan) => (
          <ScanRow
            scan={scan}
            isSelected={scan.id === openScanId}
            onPress={() => navigation.navigate("Scan", { scanId: scan.id })}
          />
        )}
        emptyState={
          allScans.length > 0 ? (
            <NoMatches
              message="No scan has that status."
              clearLabel="Show all scans"
              onClear={() => setFilter("all")}
            />
          ) : (
            <EmptyState
              icon="camera"
              title="No scans yet"
              message="Photograph the masonry. Wythe points out possible cracks and growth, and you decide what goes in the report."
              action={
                blocker
                  ? undefined
                  : { label: "Start your first scan", icon: "plus", onPress: openPicker }
              }
            />
          )
        }
      />
      {!blocker && <FloatingButton accessibilityLabel="New scan" onPress={openPicker} />}
      <PropertyPicker
        title="Scan which property?"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(propertyId) => void startScan(propertyId)}
      />
    </Screen>
  )
}
