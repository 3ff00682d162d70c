import type { ReactElement } from "react"

import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useUnsentOperations } from "../../hooks/scans/use-scan-operations"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import type { Operation } from "../../sync/outbox/operation"
import { Banner, useConfirm } from "../ui"

/** The server's reason for each refused photo or change. Submit and Finish wait until none is left. */
export function ScanRejections({ scanId }: { scanId: string }): ReactElement {
  const engine = useSyncEngine()
  const confirm = useConfirm()
  const showError = useErrorToast()
  const rejectedOperations = useUnsentOperations(scanId).filter(({ rejection }) => rejection)

  async function confirmDiscard({ id, file }: Operation): Promise<void> {
    const isConfirmed = await confirm({
      title: file ? "Remove this photo?" : "Discard this change?",
      message:
        "It never reached the server, so this can’t be undone. To retry it, open the bar at the top.",
      confirmLabel: file ? "Remove photo" : "Discard change",
      isDestructive: true,
    })
    if (isConfirmed) await engine.outbox.discard(id)
  }

  return (
    <>
      {rejectedOperations.map((operation) => {
        const { id, definition, payload, file, rejection } = operation
        return (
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
            onPress={() => void confirmDiscard(operation).catch(showError)}
            className="mx-4 mb-2"
          />
        )
      })}
    </>
  )
}
