import type { ScanSection } from "@wythe/domain/scans"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Scan } from "../../sync/entities/scan"
import { PhotoStrip } from "../photos/photo-strip"
import { Banner, Button, Text } from "../ui"

type SectionPhotosProps = { scan: Scan; section: ScanSection; onAddFinding: () => void }

/** The end of a reviewed section: all its photos, and what the analysis could not tell. */
export function SectionPhotos({ scan, section, onAddFinding }: SectionPhotosProps): ReactElement {
  const photos = scan.photos.filter(({ sectionId }) => sectionId === section.id)
  const findings = scan.findings.filter(({ sectionId }) => sectionId === section.id)
  const views = findings
    .filter(({ reviewStatus }) => reviewStatus !== "dismissed")
    .flatMap((finding) => finding.photos)
  const isAnyAnalyzed = photos.some(({ analysis }) => analysis?.status === "analyzed")

  const photoNumbersByMessage = new Map<string, number[]>()
  for (const [index, { analysis }] of photos.entries()) {
    const message = analysis?.message
    if (message)
      photoNumbersByMessage.set(message, [...(photoNumbersByMessage.get(message) ?? []), index + 1])
  }

  return (
    <View className="gap-3 pt-1 pb-4">
      {findings.length > 0 && (
        <Text variant="overline" className="-mb-1 px-4">
          All photos
        </Text>
      )}
      <PhotoStrip
        subject={section.name}
        photos={photos.map(({ id, analysis }) => ({
          attachmentId: id,
          caption: analysis?.message ?? section.name,
          outlines: views.flatMap(({ attachmentId, outline }) =>
            attachmentId === id && outline ? [outline] : [],
          ),
        }))}
      />
      <View className="gap-2 px-4">
        {isAnyAnalyzed && !findings.some(({ isSuggestion }) => isSuggestion) && (
          <Banner
            title="No crack or growth was found"
            message="This does not prove that the masonry is sound. Check the photos yourself."
          />
        )}
        {[...photoNumbersByMessage].map(([message, numbers]) => (
          <Banner
            key={message}
            tone="warning"
            title={
              numbers.length === 1
                ? `Photo ${numbers.join()} wasn’t checked`
                : `Photos ${numbers.join(", ")} weren’t checked`
            }
            message={message}
          />
        ))}
        <Button
          label="Add finding"
          accessibilityLabel={`Add finding to ${section.name}`}
          icon="plus"
          variant="secondary"
          size="compact"
          onPress={onAddFinding}
        />
      </View>
    </View>
  )
}
