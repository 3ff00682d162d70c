import { formatQuantity } from "@wythe/domain/conditions"
import type { Finding } from "@wythe/domain/inspections"
import type { ReactElement } from "react"
import { View } from "react-native"

import { listPhotoIdsOfFinding } from "../../hooks/inspections/use-inspection-actions"
import type { Inspection } from "../../sync/entities/inspection"
import { PhotoThumbnail } from "../photos/photo-thumbnail"
import { FindingBadge } from "../reports/severity-badges"
import { SyncState } from "../sync/sync-state"
import { BadgeRow, Button, formatCount, Icon, IconButton, joinDetails, ListRow, Text } from "../ui"
import { AssemblyIcon } from "./assembly-icon"
import type { Section } from "./sections"

type InspectionSectionProps = {
  inspection: Inspection
  section: Section
  onRename: () => void
  onAddFinding: () => void
  onOpenFinding: (findingId: string) => void
}

export function InspectionSection({
  inspection,
  section,
  onRename,
  onAddFinding,
  onOpenFinding,
}: InspectionSectionProps): ReactElement {
  return (
    <View className="pb-3">
      <View className="flex-row items-center gap-2.5 pt-2 pr-1.5 pl-4">
        <AssemblyIcon assemblyKind={section.assemblyKind} size={26} />
        <Text variant="heading" headingLevel={2} className="flex-1">
          {section.assembly}
        </Text>
        <IconButton
          icon="edit-2"
          accessibilityLabel={`Rename ${section.assembly}`}
          onPress={onRename}
        />
      </View>
      {section.findings.map((finding) => (
        <FindingRow
          key={finding.id}
          finding={finding}
          photoIds={listPhotoIdsOfFinding(inspection, finding.id)}
          onPress={() => onOpenFinding(finding.id)}
        />
      ))}
      <Button
        label="Add condition"
        accessibilityLabel={`Add condition to ${section.assembly}`}
        icon="plus"
        variant="secondary"
        size="compact"
        className="mx-4 mt-3"
        onPress={onAddFinding}
      />
    </View>
  )
}

type FindingRowProps = { finding: Finding; photoIds: string[]; onPress: () => void }

function FindingRow({ finding, photoIds, onPress }: FindingRowProps): ReactElement {
  const { title, location, quantity, quantityUnit } = finding
  const [attachmentId] = photoIds
  return (
    <ListRow
      title={title || "Describe this condition"}
      subtitle={joinDetails(
        location,
        quantity === null ? "" : formatQuantity(quantity, quantityUnit),
        attachmentId ? formatCount(photoIds.length, "photo") : "No photo",
      )}
      leading={
        attachmentId ? (
          <PhotoThumbnail photo={{ attachmentId }} className="size-18" />
        ) : (
          <View className="size-18 items-center justify-center rounded-md bg-muted">
            <Icon name="camera" size={22} color="muted-foreground" />
          </View>
        )
      }
      hasChevron
      onPress={onPress}
    >
      <BadgeRow>
        <FindingBadge finding={finding} />
        <SyncState id={finding.id} />
      </BadgeRow>
    </ListRow>
  )
}
