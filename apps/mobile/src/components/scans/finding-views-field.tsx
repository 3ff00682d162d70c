import type { ReportPhoto } from "@wythe/domain/reports"
import { listSectionPhotoIds, MAX_FINDING_PHOTO_COUNT } from "@wythe/domain/scans"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import type { Finding } from "../../hooks/scans/use-save-finding"
import type { Scan } from "../../sync/entities/scan"
import { PhotoStack } from "../photos/photo-stack"
import { Button, IconButton, Text } from "../ui"
import { RegionMarker } from "./region-marker"
import { listFindingViews } from "./review-rows"

type FindingViewsFieldProps = {
  scan: Scan
  finding: Finding
  onChange: (views: ReportPhoto[]) => void
}

/** The photos that a finding cites, each with its own region. */
export function FindingViewsField({
  scan,
  finding,
  onChange,
}: FindingViewsFieldProps): ReactElement {
  const [markedView, setMarkedView] = useState<ReportPhoto | "new" | null>(null)
  const views = finding.photos
  const sectionPhotoIds = listSectionPhotoIds(scan, finding.sectionId)
  const uncitedIds = sectionPhotoIds.filter(
    (id) => !views.some(({ attachmentId }) => attachmentId === id),
  )

  function saveView(savedView: ReportPhoto): void {
    setMarkedView(null)
    onChange(
      markedView === "new"
        ? [...views, savedView]
        : views.map((view) => (view.attachmentId === savedView.attachmentId ? savedView : view)),
    )
  }

  return (
    <View className="gap-2">
      <Text variant="label">Views</Text>
      {views.map((view) => {
        const label = `Photo ${sectionPhotoIds.indexOf(view.attachmentId) + 1}`
        return (
          <View key={view.attachmentId} className="flex-row items-center gap-2">
            <PhotoStack photos={listFindingViews({ ...finding, photos: [view] })} subject={label} />
            <View className="flex-1 pl-1">
              <Text variant="strong">{label}</Text>
              <Text variant="secondary">{view.outline ? "Area marked" : "Whole photo"}</Text>
            </View>
            <IconButton
              icon="crop"
              variant="secondary"
              accessibilityLabel={`Mark the area on ${label}`}
              onPress={() => setMarkedView(view)}
            />
            {views.length > 1 && (
              <IconButton
                icon="x"
                variant="secondary"
                accessibilityLabel={`Remove ${label} from this finding`}
                onPress={() => onChange(views.filter((other) => other !== view))}
              />
            )}
          </View>
        )
      })}
      {uncitedIds.length > 0 && views.length < MAX_FINDING_PHOTO_COUNT && (
        <Button
          label="Add another view"
          icon="plus"
          variant="secondary"
          size="compact"
          onPress={() => setMarkedView("new")}
        />
      )}
      {markedView && (
        <RegionMarker
          scan={scan}
          photoIds={markedView === "new" ? uncitedIds : [markedView.attachmentId]}
          initialView={markedView === "new" ? undefined : markedView}
          onDone={saveView}
          onClose={() => setMarkedView(null)}
        />
      )}
    </View>
  )
}
