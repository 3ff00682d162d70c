import type { ReactElement } from "react"

import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useUnsentOperations } from "../../hooks/scans/use-scan-operations"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { Banner } from "../ui"

/** The server's reason for each refused photo or change. Submit and Finish wait until none is left. */
export function ScanRejections({ scanId }: { scanId: string }): ReactElement {
  const engine = useSyncEngine()
  const showError = useErrorToast()
  const rejectedOperations = useUnsentOperations(scanId).filter(({ rejection }) => rejection)
  return (
    <>
      {rejectedOperations.map(({ id, definition, payload, file, rejection }) => (
        <Banner
          key={id}
          tone="destructive"
          title={
            file
              ? `${file.fileName} wasn’t uploaded`
              : `Not saved: ${definition.describe(payload, engine).title}`
          }
          message={rejection?.message}
          actionLabel={file ? "Remove" : "Discard"}
          onPress={() => void engine.outbox.discard(id).catch(showError)}
          className="mx-4 mb-2"
        />
      ))}
    </>
  )
}
