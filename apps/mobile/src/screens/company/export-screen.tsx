import type { ReactElement } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { type Fact, FactList } from "../../components/account/fact-list"
import { Banner, Button, formatCount, FormScreen, Text } from "../../components/ui"
import { useDownloadExport } from "../../hooks/company/use-company-settings"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useOutboxCounts } from "../../hooks/sync/use-outbox"
import { useSummaries } from "../../hooks/sync/use-records"

export function ExportScreen(): ReactElement {
  const download = useDownloadExport()
  const offlineReason = useOfflineReason()
  const { unsentCount } = useOutboxCounts()
  const leadCount = useSummaries("lead").length
  const propertyCount = useSummaries("property").length
  const contents: Fact[] = [
    { icon: "users", text: `${formatCount(leadCount, "lead")}, with notes and texts` },
    {
      icon: "map-pin",
      text: `${formatCount(propertyCount, "property", "properties")}, with visits`,
    },
    { icon: "check-square", text: "Inspections, scans and QA records" },
    { icon: "file-text", text: "Every report, as a PDF" },
    { icon: "image", text: "Every photo, document and recording, as uploaded" },
  ]

  return (
    <FormScreen
      title="Export"
      footer={
        <>
          {download.error && <Banner tone="destructive" title={getErrorMessage(download.error)} />}
          {download.isSuccess && (
            <Banner
              tone="success"
              title="Download started"
              message="Find it in your browser’s downloads."
            />
          )}
          <Button
            label="Download export"
            icon="download"
            isBusy={download.isPending}
            disabledReason={offlineReason}
            onPress={() => download.mutate()}
          />
        </>
      }
    >
      <View className="gap-1">
        <Text variant="heading" headingLevel={2}>
          Everything, in one ZIP file
        </Text>
        <Text color="muted-foreground">
          Records come as CSV files that open in any spreadsheet.
        </Text>
      </View>
      <FactList facts={contents} />
      <Text variant="secondary">Photos make the file large, so use Wi-Fi or a computer.</Text>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unsentCount, "change")} not sent yet`}
          message="The export holds only what has reached the server."
        />
      )}
    </FormScreen>
  )
}
