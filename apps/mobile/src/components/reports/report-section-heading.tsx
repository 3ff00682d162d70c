import type { ReportSection } from "@wythe/domain/reports"
import type { ReactElement } from "react"
import { View } from "react-native"

import { PhotoStrip } from "../photos/photo-strip"
import { formatCount, Text } from "../ui"

/** A section's name and note, and the photos that none of its findings cites. */
export function ReportSectionHeading({ section }: { section: ReportSection }): ReactElement {
  const { name, note, findings, photoIds } = section
  return (
    <View className="gap-2 pt-6">
      <View className="flex-row items-center gap-3 px-4">
        <Text variant="heading" headingLevel={2} className="flex-1">
          {name}
        </Text>
        {findings.length > 0 && (
          <Text variant="secondary">{formatCount(findings.length, "finding")}</Text>
        )}
      </View>
      {note ? (
        <Text variant="secondary" className="px-4">
          {note}
        </Text>
      ) : null}
      <PhotoStrip
        photos={photoIds.map((attachmentId) => ({ attachmentId, caption: name }))}
        subject={name}
      />
    </View>
  )
}
