import type { ReactElement } from "react"
import { Platform } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useSharePdf } from "../../hooks/reports/use-share-pdf"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { Banner, Button } from "../ui"

const BUTTON_CONTENT = Platform.select({
  web: { label: "Download PDF", icon: "download" } as const,
  default: { label: "Share PDF", icon: "share" } as const,
})

/** `reportId` is null while the report's source is still syncing. */
export function SharePdfButton({ reportId }: { reportId: string | null }): ReactElement {
  const isOnline = useIsOnline()
  const { mutate: sharePdf, isPending, error } = useSharePdf()
  const syncReason = reportId === null ? "Ready once everything has synced" : undefined
  return (
    <>
      {error && isOnline && (
        <Banner
          tone="destructive"
          className="w-full"
          title="The PDF didn’t download"
          message={getErrorMessage(error)}
        />
      )}
      <Button
        {...BUTTON_CONTENT}
        className="max-w-full grow px-2"
        isBusy={isPending}
        disabledReason={isOnline ? syncReason : "Needs connection"}
        onPress={() => reportId !== null && sharePdf(reportId)}
      />
    </>
  )
}
