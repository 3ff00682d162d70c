import { FlashList, type FlashListRef } from "@shopify/flash-list"
import type { QaItem, QaSection } from "@wythe/domain/qa"
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from "react"
import { Keyboard } from "react-native"

import { getErrorMessage } from "../../api/errors"
import type { ChecklistView } from "../../hooks/qa/use-checklist-view"
import { type EditRequest, useSaveEdits } from "../../hooks/qa/use-qa-edits"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { PullToRefresh, useToast } from "../ui"
import { ChecklistRow } from "./checklist-row"
import { ChecklistSectionHeading } from "./checklist-section-heading"

type Row = QaSection | QaItem

const KEEP_POSITION_OFF = { disabled: true }

type ChecklistListProps = {
  workspace: QaWorkspace
  view: ChecklistView
  emptyState: ReactElement
  footer?: ReactElement
  onOpenItem: (itemCode: string) => void
}

function isSection(row: Row): row is QaSection {
  return "items" in row
}

function listRows(sections: readonly QaSection[], items: readonly QaItem[]): Row[] {
  return sections.flatMap((section) => {
    const sectionItems = items.filter((item) => item.sectionCode === section.code)
    return sectionItems.length > 0 ? [section, ...sectionItems] : []
  })
}

/** The index to scroll to for `itemCode`: its section's heading when it is the first item there. */
function findScrollIndex(rows: readonly Row[], itemCode: string): number | undefined {
  const index = rows.findIndex((row) => row.code === itemCode)
  const previousRow = rows[index - 1]
  if (!previousRow) return undefined
  return isSection(previousRow) ? index - 1 : index
}

export function ChecklistList({
  workspace,
  view,
  emptyState,
  footer,
  onOpenItem,
}: ChecklistListProps): ReactElement {
  const { record, template, responses, entries, canEdit } = workspace
  const { items, target, rememberItem } = view
  const engine = useSyncEngine()
  const saveEdits = useSaveEdits(record.id)
  const showToast = useToast()
  const listRef = useRef<FlashListRef<Row>>(null)
  const rows = useMemo(() => listRows(template.sections, items), [template, items])
  const [isLoaded, setIsLoaded] = useState(false)

  // FlashList 2.0's initialScrollIndex leaves a gap under its row, so the first scroll waits for onLoad.
  const scrollToItem = useEffectEvent((itemCode: string) => {
    const index = findScrollIndex(rows, itemCode)
    if (index !== undefined) void listRef.current?.scrollToIndex({ index, animated: false })
  })
  useEffect(() => {
    if (isLoaded && target) scrollToItem(target.itemCode)
  }, [isLoaded, target])

  const answerItem = useCallback(
    async (request: EditRequest) => {
      rememberItem(request.itemCode)
      await saveEdits([request]).catch((error: unknown) =>
        showToast({ message: getErrorMessage(error), isError: true }),
      )
    },
    [saveEdits, rememberItem, showToast],
  )

  const pendingItemCodes = new Set(
    record.edits.filter((edit) => edit.isPending).map((edit) => edit.itemCode),
  )

  function renderRow(row: Row): ReactElement {
    if (isSection(row))
      return (
        <ChecklistSectionHeading workspace={workspace} section={row} isComplete={!view.search} />
      )
    const response = responses.get(row.code)
    const itemEntries = entries.filter(({ itemCode }) => itemCode === row.code)
    const entry = itemEntries.find(({ status }) => status !== "resolved") ?? itemEntries.at(-1)
    return (
      <ChecklistRow
        recordId={record.id}
        item={row}
        result={response?.result ?? null}
        resultEditId={response?.winningEdits.result?.id ?? null}
        note={response?.note ?? ""}
        measurement={response?.measurement ?? null}
        entryId={entry?.id}
        entryLabel={entry?.label}
        entryStatus={entry?.status}
        entryCount={itemEntries.length}
        isPending={pendingItemCodes.has(row.code)}
        isTarget={row.code === target?.itemCode}
        canEdit={canEdit}
        onAnswer={answerItem}
        onOpen={onOpenItem}
      />
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.code}
      getItemType={(row) => (isSection(row) ? "section" : "item")}
      renderItem={({ item }) => renderRow(item)}
      onLoad={() => setIsLoaded(true)}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={KEEP_POSITION_OFF}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={() => engine.syncNow()} />}
    />
  )
}
