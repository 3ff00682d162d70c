import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, useEffect, useRef } from "react"
import { Keyboard, View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useListStatus } from "../../hooks/sync/use-records"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { FirstSyncProgress } from "../sync/first-sync-progress"
import { ErrorState, FLOATING_BUTTON_CLEARANCE, PullToRefresh, SkeletonRows } from "../ui"

// With it on, a record that arrives at the top would stay out of view.
const KEEP_POSITION_OFF = { disabled: true }
const CONTENT_STYLE = { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE }

type RecordListProps<Item> = {
  records: readonly Item[]
  renderRow: (record: Item) => ReactElement
  /** Shown once the list has loaded and `records` is empty. */
  emptyState: ReactElement | null
  skeleton?: ReactElement
  header?: ReactElement
  footer?: ReactElement
  /** The list scrolls to the top whenever this changes. Build it from the search and filters. */
  filterKey?: string
}

/** A list of synced summaries, with its loading state and pull to refresh. */
export function RecordList<Item extends { id: string }>({
  records,
  renderRow,
  emptyState,
  skeleton,
  header,
  footer,
  filterKey,
}: RecordListProps<Item>): ReactElement {
  const engine = useSyncEngine()
  const { isLoading, error } = useListStatus()
  const listRef = useRef<FlashListRef<Item>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filterKey])

  function renderEmptyList(): ReactElement | null {
    if (error)
      return <ErrorState message={getErrorMessage(error)} onRetry={() => void engine.syncNow()} />
    return isLoading ? (skeleton ?? <SkeletonRows hasAvatar />) : emptyState
  }

  return (
    <View className="flex-1">
      <FirstSyncProgress />
      <FlashList
        ref={listRef}
        data={records}
        keyExtractor={getRecordId}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={renderEmptyList()}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={KEEP_POSITION_OFF}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={() => engine.syncNow()} />}
      />
    </View>
  )
}

function getRecordId(record: { id: string }): string {
  return record.id
}
