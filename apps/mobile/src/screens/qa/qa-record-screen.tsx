import { listItemsWithResult } from "@wythe/domain/qa"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Checklist } from "../../components/qa/checklist"
import { CloseFooter } from "../../components/qa/close-footer"
import {
  EXHIBIT_VIEW_OPTIONS,
  ExhibitView,
  type ExhibitViewName,
} from "../../components/qa/exhibit-views"
import { QaRecordLoader } from "../../components/qa/qa-record-loader"
import { QaRecordMenu } from "../../components/qa/qa-record-menu"
import { describeQaStatus } from "../../components/qa/qa-record-status"
import {
  Button,
  IconButton,
  type Option,
  Screen,
  SegmentedControl,
  useBreakpoints,
} from "../../components/ui"
import { useChecklistView } from "../../hooks/qa/use-checklist-view"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import type { ScreenProps } from "../../navigation/types"

type ViewName = "checklist" | ExhibitViewName

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: "checklist", label: "Checklist" },
  ...EXHIBIT_VIEW_OPTIONS,
]

export function QaRecordScreen(props: ScreenProps<"QaRecord">): ReactElement {
  const { recordId } = props.route.params
  return (
    <QaRecordLoader recordId={recordId}>
      {(workspace) => <LoadedRecord key={recordId} workspace={workspace} {...props} />}
    </QaRecordLoader>
  )
}

function LoadedRecord({
  workspace,
  route,
  navigation,
}: ScreenProps<"QaRecord"> & { workspace: QaWorkspace }): ReactElement {
  const { record, template, responses, canEdit } = workspace
  const { isWide } = useBreakpoints()
  const checklistView = useChecklistView(workspace, route.params)
  const [wideViewName, setWideViewName] = useState<ViewName>("checklist")
  const viewName = isWide ? wideViewName : "checklist"

  function showItem(itemCode: string): void {
    setWideViewName("checklist")
    checklistView.showItem(itemCode)
  }

  function renderFooter(): ReactElement | undefined {
    if (viewName === "approvals") return <CloseFooter workspace={workspace} />
    const hasNextItem = canEdit && listItemsWithResult(template.items, responses, null).length > 0
    if (viewName !== "checklist" || (isWide && !hasNextItem)) return undefined
    return (
      <View className="flex-row gap-2">
        {!isWide && (
          <Button
            label="Exhibits & approvals"
            variant={hasNextItem ? "outline" : "primary"}
            className="shrink grow px-2"
            onPress={() => navigation.navigate("QaExhibits", { recordId: record.id })}
          />
        )}
        {hasNextItem && (
          <Button
            label="Next unanswered"
            className="shrink grow px-2"
            onPress={checklistView.showNextUnanswered}
          />
        )}
      </View>
    )
  }

  const actions = (
    <>
      {viewName === "checklist" && (
        <IconButton
          icon={checklistView.search ? "x" : "search"}
          accessibilityLabel={checklistView.search ? "End search" : "Search and filter"}
          onPress={checklistView.toggleSearch}
        />
      )}
      <QaRecordMenu workspace={workspace} />
    </>
  )

  return (
    <Screen
      title={record.projectName}
      subtitle={describeQaStatus(workspace)}
      actions={actions}
      footer={renderFooter()}
    >
      {isWide && (
        <SegmentedControl
          accessibilityLabel="View"
          options={VIEW_OPTIONS}
          value={viewName}
          onChange={setWideViewName}
          className="mx-4 mb-2"
        />
      )}
      {viewName === "checklist" ? (
        <Checklist workspace={workspace} view={checklistView} />
      ) : (
        <ExhibitView name={viewName} workspace={workspace} onShowItem={showItem} />
      )}
    </Screen>
  )
}
