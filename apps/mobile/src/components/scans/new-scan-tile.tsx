import { type ReactElement, useState } from "react"

import { useScanBlocker } from "../../hooks/scans/use-scan-blocker"
import { useStartScan } from "../../hooks/scans/use-start-scan"
import { ActionTile } from "../ui"

export function NewScanTile({ property }: { property: { id: string } }): ReactElement {
  const startScan = useStartScan()
  const blocker = useScanBlocker()
  const [isStarting, setIsStarting] = useState(false)
  return (
    <ActionTile
      label="New scan"
      icon="camera"
      isBusy={isStarting}
      disabledReason={blocker}
      onPress={() => {
        setIsStarting(true)
        void startScan(property.id).finally(() => setIsStarting(false))
      }}
    />
  )
}
