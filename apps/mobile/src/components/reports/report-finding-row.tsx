import { formatQuantity } from "@wythe/domain/conditions"
import type { ReportFinding } from "@wythe/domain/reports"
import type { ReactElement } from "react"
import { View } from "react-native"

import { PhotoStack } from "../photos/photo-stack"
import { BadgeRow, joinDetails, Text } from "../ui"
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
    <View className="gap-2.5 border-b border-border px-4 py-3.5">
      <View className="flex-row items-start gap-3">
        <PhotoStack photos={photos} subject={title} />
        <View className="flex-1 gap-1.5">
          <View className="gap-0.5">
            <Text variant="rowTitle" headingLevel={3}>
              {title}
            </Text>
            {details ? <Text variant="secondary">{details}</Text> : null}
          </View>
          <BadgeRow>
            <FindingBadge finding={finding} />
          </BadgeRow>
        </View>
      </View>
      {notes ? <Text selectable>{notes}</Text> : null}
      {repair ? (
        <Text selectable variant="secondary">
          <Text variant="label">Repair: </Text>
          {repair}
        </Text>
      ) : null}
    </View>
  )
}
