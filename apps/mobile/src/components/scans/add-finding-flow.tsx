import type { ReportPhoto } from "@wythe/domain/reports"
import { listSectionPhotoIds, type ScanSection } from "@wythe/domain/scans"
import { type ReactElement, useState } from "react"

import type { Finding } from "../../hooks/scans/use-save-finding"
import { createId } from "../../services/ids"
import type { Scan } from "../../sync/entities/scan"
import { ConditionList } from "../inspections/condition-list"
import { Sheet } from "../ui"
import { RegionMarker } from "./region-marker"

type AddFindingFlowProps = {
  scan: Scan
  section: ScanSection
  onAdd: (finding: Finding) => void
  onClose: () => void
}

/** Asks for a region and then for its condition. Open while mounted. */
export function AddFindingFlow({
  scan,
  section,
  onAdd,
  onClose,
}: AddFindingFlowProps): ReactElement {
  const [view, setView] = useState<ReportPhoto>()
  const [isSheetOpen, setIsSheetOpen] = useState(true)
  if (!view) {
    return (
      <RegionMarker
        scan={scan}
        photoIds={listSectionPhotoIds(scan, section.id)}
        onDone={setView}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet
      hasList
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      onClosed={onClose}
      title={section.name}
      subtitle="What did you find?"
    >
      <ConditionList
        assemblyKind={section.assemblyKind}
        onSelect={(conditionFields) =>
          onAdd({
            ...conditionFields,
            id: createId(),
            sectionId: section.id,
            isSuggestion: false,
            reviewStatus: "confirmed",
            location: "",
            notes: "",
            quantity: null,
            crackWidthInches: null,
            photos: [view],
          })
        }
      />
    </Sheet>
  )
}
