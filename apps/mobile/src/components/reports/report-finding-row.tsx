import { formatQuantity } from "@wythe/domain/conditions"
import type { ReportFinding } from "@wythe/domain/reports"
import type { ReactElement } from "react"
import { View } from "react-native"

import { PhotoStrip } from "../photos/photo-strip"
import { joinDetails, Text } from "../ui"
import { FindingBadge } from "./severity-badges"

export function ReportFindingRow({
  finding,
  sectionName,
}: {
  finding: ReportFinding
  sectionName: string
}): ReactElement {
  const { title, location, quantity, quantityUnit, notes, repair } = finding
  const details = joinDetails(
    location,
    quantity === null ? "" : formatQuantity(quantity, quantityUnit),
  )
  const photos = finding.photos.map(({ attachmentId, outline }) => ({
    attachmentId,
    outlines: outline ? [outline] : undefined,
    caption: joinDetails(sectionName, title),
  }))
  return (
    <View className="gap-2.5 border-b border-border py-3.5">
      <View className="flex-row items-start gap-3 px-4">
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" headingLevel={3}>
            {title}
          </Text>
          {details ? <Text variant="secondary">{details}</Text> : null}
        </View>
        <FindingBadge finding={finding} />
      </View>
      <PhotoStrip photos={photos} subject={title} />
      {notes ? (
        <Text selectable className="px-4">
          {notes}
        </Text>
      ) : null}
      {repair ? (
        <Text selectable variant="secondary" className="px-4">
          <Text variant="label">Repair: </Text>
          {repair}
        </Text>
      ) : null}
    </View>
  )
}
