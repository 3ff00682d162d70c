import { SEVERITY_LABELS } from "@wythe/domain/conditions"
import type { ReviewStatus } from "@wythe/domain/scans"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import type { Finding } from "../../hooks/scans/use-save-finding"
import type { Scan } from "../../sync/entities/scan"
import { PhotoThumbnail } from "../photos/photo-thumbnail"
import { PhotoViewer } from "../photos/photo-viewer"
import { Badge, Button, IconButton, joinDetails, PressableScale, Text } from "../ui"
import { getAspectRatio, listFindingViews } from "./review-rows"

const FRAME_ASPECT_RATIO = 4 / 3

export type FindingItemProps = {
  finding: Finding
  onReview: (reviewStatus: ReviewStatus) => void
  onEdit: () => void
}

/** Shows the whole photo, because a crop could hide the region that the inspector is asked about. */
export function SuggestionCard({
  scan,
  finding,
  onReview,
  onEdit,
}: FindingItemProps & { scan: Scan }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false)
  const { title, location, severity } = finding
  const views = listFindingViews(finding)
  const [view] = views
  const aspectRatio = view ? getAspectRatio(scan, view.attachmentId) : FRAME_ASPECT_RATIO
  return (
    <View className="gap-2.5 px-4 pt-1 pb-4">
      {view && (
        <PressableScale
          aria-label={`Photo 1 of ${views.length}, ${title}`}
          onPress={() => setIsViewerOpen(true)}
          className="overflow-hidden rounded-lg bg-muted"
        >
          <View
            className="items-center"
            style={{ aspectRatio: Math.max(aspectRatio, FRAME_ASPECT_RATIO) }}
          >
            <View className="h-full" style={{ aspectRatio }}>
              <PhotoThumbnail photo={view} variant="display" className="size-full rounded-none" />
            </View>
          </View>
        </PressableScale>
      )}
      <View className="gap-0.5">
        <View className="flex-row items-start gap-3">
          <Text variant="rowTitle" headingLevel={3} className="flex-1">
            {title}
          </Text>
          <Badge label="To review" tone="info" />
        </View>
        <Text variant="secondary">
          {joinDetails(location, severity && SEVERITY_LABELS[severity])}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          icon="edit-2"
          variant="secondary"
          className="size-14 rounded-lg"
          accessibilityLabel={`Edit ${title}`}
          onPress={onEdit}
        />
        <Button
          label="Dismiss"
          variant="outline"
          className="flex-1 px-2"
          onPress={() => onReview("dismissed")}
        />
        <Button label="Confirm" className="flex-1 px-2" onPress={() => onReview("confirmed")} />
      </View>
      {isViewerOpen && (
        <PhotoViewer photos={views} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  )
}
