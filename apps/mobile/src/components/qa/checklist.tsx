import { QA_PART_TITLES, QA_PARTS, QA_TEMPLATE_NOTICE } from "@wythe/domain/qa"
import { type ReactElement, useCallback, useState } from "react"
import { View } from "react-native"

import type { ChecklistFilter, ChecklistView } from "../../hooks/qa/use-checklist-view"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { NoMatches } from "../records/no-matches"
import { Button, type Option, PillRow, SearchField, Text } from "../ui"
import { ChecklistList } from "./checklist-list"
import { ItemSheet } from "./item-sheet"
import { OverriddenEditBanner } from "./overridden-edit-banner"
import { PartTabs } from "./part-tabs"

const FILTER_OPTIONS: Option<ChecklistFilter>[] = [
  { value: "all", label: "All" },
  { value: "unanswered", label: "Unanswered" },
  { value: "failed", label: "Failed" },
]

const EMPTY_MESSAGES: Record<ChecklistFilter, string> = {
  all: "No item has those words.",
  unanswered: "No unanswered item matches.",
  failed: "No failed item matches.",
}

type ChecklistProps = { workspace: QaWorkspace; view: ChecklistView }

export function Checklist({ workspace, view }: ChecklistProps): ReactElement {
  const { part, search } = view
  const [sheet, setSheet] = useState<{ itemCode: string; openCount: number }>()
  const openItem = useCallback(
    (itemCode: string) =>
      setSheet((previous) => ({ itemCode, openCount: (previous?.openCount ?? 0) + 1 })),
    [],
  )
  const sheetItem = sheet && workspace.template.itemsByCode.get(sheet.itemCode)

  return (
    <>
      {search ? (
        <View className="gap-1 pb-1">
          <SearchField
            value={search.query}
            onChangeText={view.setQuery}
            placeholder="Search all parts"
            className="mx-4"
          />
          <PillRow
            accessibilityLabel="Filter items"
            options={FILTER_OPTIONS}
            value={search.filter}
            onChange={view.setFilter}
          />
        </View>
      ) : (
        <PartTabs workspace={workspace} value={part} onChange={view.showPart} />
      )}
      <OverriddenEditBanner workspace={workspace} onOpenItem={openItem} />
      <ChecklistList
        key={search ? `${search.filter}:${search.query}` : part}
        workspace={workspace}
        view={view}
        onOpenItem={openItem}
        footer={search ? undefined : <PartFooter view={view} />}
        emptyState={
          <NoMatches
            message={EMPTY_MESSAGES[search?.filter ?? "all"]}
            clearLabel="Show the checklist"
            onClear={view.toggleSearch}
          />
        }
      />
      {sheetItem && <ItemSheet key={sheet.openCount} workspace={workspace} item={sheetItem} />}
    </>
  )
}

function PartFooter({ view }: { view: ChecklistView }): ReactElement {
  const nextPart = QA_PARTS[QA_PARTS.indexOf(view.part) + 1]
  return (
    <View className="gap-3 p-4">
      {nextPart && (
        <Button
          variant="secondary"
          icon="arrow-right"
          label={`Part ${nextPart}: ${QA_PART_TITLES[nextPart]}`}
          onPress={() => view.showPart(nextPart)}
        />
      )}
      <Text variant="caption" className="text-center">
        {QA_TEMPLATE_NOTICE}
      </Text>
    </View>
  )
}
