import { listSectionPhotoIds } from "@wythe/domain/scans"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useStreetAddress } from "../../hooks/inspections/use-street-address"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useUnsentOperations } from "../../hooks/scans/use-scan-operations"
import { useIsOnline, useSyncEngine } from "../../hooks/sync/use-sync-engine"
import type { Scan } from "../../sync/entities/scan"
import { submitScan } from "../../sync/operations/scan-draft"
import { PhotoStrip } from "../photos/photo-strip"
import { Button, Icon, joinDetails, ProgressBar, ScrollScreen, Spinner, Text } from "../ui"
import { ScanRejections } from "./scan-rejections"
import { ScanSectionHeading } from "./section-heading"

export function ScanProgress({ scan }: { scan: Scan }): ReactElement {
  const { outbox } = useSyncEngine()
  const isOnline = useIsOnline()
  const showError = useErrorToast()
  const streetAddress = useStreetAddress(scan.propertyId)
  const operations = useUnsentOperations(scan.id)
  const queuedSubmit = operations.find(
    ({ type, status }) => type === submitScan.type && status === "queued",
  )
  const photoCount = scan.photos.length
  const uploadedCount = Math.max(photoCount - operations.filter(({ file }) => file).length, 0)
  const analyzedCount = scan.photos.filter(({ analysis }) => analysis !== null).length
  const hasRejection = operations.some(({ rejection }) => rejection)
  const isAdvancing = isOnline && !hasRejection

  function getHint(): string {
    if (hasRejection) return "Clear the problem above, and the scan goes on with the other photos."
    if (!isOnline) return "Your photos are kept. This goes on when you’re back online."
    if (uploadedCount < photoCount) return "Keep Wythe open until the photos are uploaded."
    return "You can leave this screen. The result will be in Scans."
  }

  return (
    <ScrollScreen
      title="Photo scan"
      pageTitle={joinDetails(streetAddress, "Photo scan")}
      subtitle={joinDetails(streetAddress, "Processing")}
      footer={
        queuedSubmit && (
          <Button
            label="Back to the draft"
            variant="outline"
            onPress={() => void outbox.undo([queuedSubmit.id]).catch(showError)}
          />
        )
      }
    >
      <ScanRejections scanId={scan.id} />
      <View className="mx-4 mt-2 gap-5 rounded-lg bg-muted p-4">
        <ProgressStep
          label="Uploading photos"
          doneCount={uploadedCount}
          totalCount={photoCount}
          isActive={isAdvancing}
        />
        <ProgressStep
          label="Analyzing photos"
          doneCount={analyzedCount}
          totalCount={photoCount}
          isActive={isAdvancing && uploadedCount === photoCount}
        />
        <Text variant="secondary">{getHint()}</Text>
      </View>
      {scan.sections.map(({ id, name }) => {
        const photos = listSectionPhotoIds(scan, id).map((attachmentId) => ({ attachmentId }))
        return (
          <View key={id} className="pt-3">
            <ScanSectionHeading name={name} photoCount={photos.length} />
            <PhotoStrip photos={photos} subject={name} />
          </View>
        )
      })}
    </ScrollScreen>
  )
}

type ProgressStepProps = { label: string; doneCount: number; totalCount: number; isActive: boolean }

function ProgressStep({ label, doneCount, totalCount, isActive }: ProgressStepProps): ReactElement {
  const isDone = doneCount === totalCount
  const pendingIcon = isActive ? <Spinner /> : <Icon name="clock" color="muted-foreground" />
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2.5">
        {isDone ? <Icon name="check-circle" color="success" /> : pendingIcon}
        <Text variant="strong" className="flex-1">
          {label}
        </Text>
        <Text variant="secondary" aria-live="polite">{`${doneCount} of ${totalCount}`}</Text>
      </View>
      <ProgressBar
        fraction={doneCount / Math.max(totalCount, 1)}
        color={isDone ? "success" : "primary"}
        accessibilityLabel={label}
      />
    </View>
  )
}
