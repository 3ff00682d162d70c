import { FlashList } from "@shopify/flash-list"
import {
  filterByReviewStatus,
  listSectionPhotoIds,
  type ReviewStatus,
  type ScanSection,
} from "@wythe/domain/scans"
import { type ReactElement, useState } from "react"

import { useStreetAddress } from "../../hooks/inspections/use-street-address"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { type Finding, useSaveFinding } from "../../hooks/scans/use-save-finding"
import { useAppNavigation } from "../../navigation/hooks"
import { playSelectionHaptic } from "../../services/haptics"
import type { Scan } from "../../sync/entities/scan"
import { Button, formatCount, joinDetails, Screen } from "../ui"
import { AddFindingFlow } from "./add-finding-flow"
import { DeleteScanButton } from "./delete-scan-button"
import { ConfirmedFindingRow, DismissedFindingRow } from "./finding-rows"
import { FinishSheet } from "./finish-sheet"
import { listReviewRows, type ReviewRow } from "./review-rows"
import { ScanRejections } from "./scan-rejections"
import { ScanSectionHeading } from "./section-heading"
import { SectionPhotos } from "./section-photos"
import { SuggestionCard } from "./suggestion-card"

export function ScanReview({ scan }: { scan: Scan }): ReactElement {
  const navigation = useAppNavigation()
  const showError = useErrorToast()
  const streetAddress = useStreetAddress(scan.propertyId)
  const saveFinding = useSaveFinding(scan.id)
  const [newFindingSection, setNewFindingSection] = useState<ScanSection>()
  const [isFinishing, setIsFinishing] = useState(false)
  const unreviewedCount = filterByReviewStatus(scan.findings, "suggested").length

  function openFinding({ id: findingId }: Finding): void {
    navigation.navigate("ScanFinding", { scanId: scan.id, findingId })
  }

  function renderFinding(finding: Finding): ReactElement {
    const props = {
      finding,
      onEdit: () => openFinding(finding),
      onReview(reviewStatus: ReviewStatus) {
        playSelectionHaptic()
        void saveFinding({ ...finding, reviewStatus }).catch(showError)
      },
    }
    if (finding.reviewStatus === "confirmed") return <ConfirmedFindingRow {...props} />
    if (finding.reviewStatus === "dismissed") return <DismissedFindingRow {...props} />
    return <SuggestionCard scan={scan} {...props} />
  }

  function renderRow(row: ReviewRow): ReactElement {
    const { section } = row
    if (row.type === "finding") return renderFinding(row.finding)
    if (row.type === "heading") {
      return (
        <ScanSectionHeading
          name={section.name}
          photoCount={listSectionPhotoIds(scan, section.id).length}
        />
      )
    }
    return (
      <SectionPhotos
        scan={scan}
        section={section}
        onAddFinding={() => setNewFindingSection(section)}
      />
    )
  }

  return (
    <Screen
      title="Photo scan"
      pageTitle={joinDetails(streetAddress, "Photo scan")}
      subtitle={joinDetails(
        streetAddress,
        unreviewedCount > 0
          ? `${unreviewedCount} to review`
          : formatCount(scan.photos.length, "photo"),
      )}
      actions={<DeleteScanButton scanId={scan.id} />}
      footer={<Button label="Finish report" onPress={() => setIsFinishing(true)} />}
    >
      <FlashList
        data={listReviewRows(scan)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === "finding" ? row.finding.reviewStatus : row.type)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={<ScanRejections scanId={scan.id} />}
      />
      {newFindingSection && (
        <AddFindingFlow
          scan={scan}
          section={newFindingSection}
          onAdd={(finding) => {
            setNewFindingSection(undefined)
            void saveFinding(finding).then(() => openFinding(finding), showError)
          }}
          onClose={() => setNewFindingSection(undefined)}
        />
      )}
      <FinishSheet scan={scan} isOpen={isFinishing} onClose={() => setIsFinishing(false)} />
    </Screen>
  )
}
