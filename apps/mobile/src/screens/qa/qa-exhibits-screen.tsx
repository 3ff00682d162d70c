import { type ReactElement, useState } from "react"

import { CloseFooter } from "../../components/qa/close-footer"
import {
  EXHIBIT_VIEW_OPTIONS,
  ExhibitView,
  type ExhibitViewName,
} from "../../components/qa/exhibit-views"
import { QaRecordLoader } from "../../components/qa/qa-record-loader"
import { QaRecordMenu } from "../../components/qa/qa-record-menu"
import { describeQaStatus } from "../../components/qa/qa-record-status"
import { Screen, SegmentedControl } from "../../components/ui"
import type { ScreenProps } from "../../navigation/types"

export function QaExhibitsScreen({ route, navigation }: ScreenProps<"QaExhibits">): ReactElement {
  const { recordId } = route.params
  const [viewName, setViewName] = useState<ExhibitViewName>("approvals")
  return (
    <QaRecordLoader recordId={recordId}>
      {(workspace) => (
        <Screen
          title={workspace.record.projectName}
          subtitle={describeQaStatus(workspace)}
          actions={<QaRecordMenu workspace={workspace} />}
          footer={viewName === "approvals" ? <CloseFooter workspace={workspace} /> : undefined}
        >
          <SegmentedControl
            accessibilityLabel="View"
            options={EXHIBIT_VIEW_OPTIONS}
            value={viewName}
            onChange={setViewName}
            className="mx-4 mb-2"
          />
          <ExhibitView
            name={viewName}
            workspace={workspace}
            onShowItem={(itemCode) => navigation.popTo("QaRecord", { recordId, itemCode })}
          />
        </Screen>
      )}
    </QaRecordLoader>
  )
}
