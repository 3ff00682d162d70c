import type { ReactElement } from "react"

import { useOpenSyncSheet } from "../sync/sync-sheet-context"
import { useSyncSummary } from "../sync/use-sync-summary"
import { ListRow, ListSection } from "../ui"
import { TONE_STYLES } from "../ui/theme"

export function SyncSection(): ReactElement {
  const { title, detail, icon, tone } = useSyncSummary()
  const openSyncSheet = useOpenSyncSheet()
  return (
    <ListSection title="Sync">
      <ListRow
        title={title}
        subtitle={detail}
        icon={icon}
        iconColor={TONE_STYLES[tone].color}
        hasChevron
        onPress={openSyncSheet}
      />
    </ListSection>
  )
}
