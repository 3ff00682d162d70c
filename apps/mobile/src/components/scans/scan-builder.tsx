import { getSubmitBlocker } from "@wythe/domain/scans"
import { type ReactElement, useState } from "react"
import { ScrollView, View } from "react-native"

import { useStreetAddress } from "../../hooks/inspections/use-street-address"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useDraftActions } from "../../hooks/scans/use-draft-actions"
import { useScanBlocker } from "../../hooks/scans/use-scan-blocker"
import { playSuccessHaptic } from "../../services/haptics"
import { createId } from "../../services/ids"
import { useSession } from "../../session/hooks"
import type { Scan } from "../../sync/entities/scan"
import { AssemblyGrid } from "../inspections/assembly-grid"
import { Banner, Button, joinDetails, Screen, Text } from "../ui"
import { BuilderSection } from "./builder-section"
import { DeleteScanButton } from "./delete-scan-button"
import { PhotoCounter } from "./photo-counter"
import { PlanBanner } from "./plan-banner"
import { ScanRejections } from "./scan-rejections"
import { type SectionDraft, SectionSheet } from "./section-sheet"

export function ScanBuilder({ scan }: { scan: Scan }): ReactElement {
  const showError = useErrorToast()
  const streetAddress = useStreetAddress(scan.propertyId)
  const { scanPhotoLimit } = useSession().company
  const blocker = useScanBlocker()
  const { saveSection, submitDraft } = useDraftActions(scan)
  const [sectionDraft, setSectionDraft] = useState<SectionDraft>(() => ({ id: createId() }))
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [isSubmitting, setIsSubmitting] = useState(false)
  const hasFailed = scan.status === "failed"
  const hasSections = scan.sections.length > 0

  function openSectionSheet(draft: Partial<SectionDraft>): void {
    setSectionDraft({ id: createId(), ...draft })
    setIsSheetOpen(true)
  }

  function submitScan(): void {
    setIsSubmitting(true)
    void submitDraft()
      .then(playSuccessHaptic, showError)
      .finally(() => setIsSubmitting(false))
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        label="Add section"
        icon="plus"
        variant="outline"
        className="flex-1 px-2"
        onPress={() => openSectionSheet({})}
      />
      <Button
        label={hasFailed ? "Retry" : "Submit"}
        icon={hasFailed ? "refresh-cw" : "send"}
        className="flex-1 px-2"
        isBusy={isSubmitting}
        disabled={getSubmitBlocker(scan.photos.length, scanPhotoLimit) !== null}
        disabledReason={blocker}
        onPress={submitScan}
      />
    </View>
  )

  return (
    <Screen
      title="Photo scan"
      pageTitle={joinDetails(streetAddress, "Photo scan")}
      subtitle={joinDetails(streetAddress, hasFailed ? "Failed" : "Draft")}
      actions={<DeleteScanButton scanId={scan.id} />}
      footer={hasSections && footer}
    >
      <PlanBanner />
      {scanPhotoLimit > 0 && (
        <PhotoCounter photoCount={scan.photos.length} scanPhotoLimit={scanPhotoLimit} />
      )}
      <ScrollView contentContainerClassName="pt-2 pb-6">
        {hasFailed && (
          <Banner
            tone="destructive"
            title="The analysis didn’t finish"
            message="Your photos are kept. Tap Retry to run it again."
            className="mx-4 mb-2"
          />
        )}
        <ScanRejections scanId={scan.id} />
        {scan.sections.map((section) => (
          <BuilderSection
            key={section.id}
            scan={scan}
            section={section}
            remainingCount={Math.max(scanPhotoLimit - scan.photos.length, 0)}
            onRename={() => openSectionSheet(section)}
          />
        ))}
        {!hasSections && (
          <>
            <View className="gap-1 px-4 pt-2 pb-3">
              <Text variant="heading" headingLevel={2}>
                What are you photographing?
              </Text>
              <Text color="muted-foreground">
                Each part of the building gets its own section of close-ups.
              </Text>
            </View>
            <AssemblyGrid onSelect={(assemblyKind) => openSectionSheet({ assemblyKind })} />
          </>
        )}
      </ScrollView>
      <SectionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        draft={sectionDraft}
        onDraftChange={setSectionDraft}
        sections={scan.sections}
        onSave={(section) => {
          setIsSheetOpen(false)
          void saveSection(section).catch(showError)
        }}
      />
    </Screen>
  )
}
