import { QA_APPROVAL_KINDS, sortByTime } from "@wythe/domain/qa"
import { type ReactElement, useRef } from "react"
import { ScrollView } from "react-native"

import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useAppNavigation } from "../../navigation/hooks"
import type { QaRecord } from "../../sync/entities/qa-record"
import { Banner, formatDateTime, joinDetails, ListRow, ListSection } from "../ui"
import { ApprovalCard } from "./approval-card"
import { CloseBlockers } from "./close-blockers"
import { ReviewerSection } from "./reviewer-section"

type ApprovalsProps = { workspace: QaWorkspace; onShowItem: (itemCode: string) => void }

export function Approvals({ workspace, onShowItem }: ApprovalsProps): ReactElement {
  const { record, isReviewer } = workspace
  const scrollRef = useRef<ScrollView>(null)
  return (
    <ScrollView ref={scrollRef} contentContainerClassName="pb-6">
      <StatusBanner record={record} />
      {record.status === "open" && (
        <CloseBlockers
          workspace={workspace}
          onShowItem={onShowItem}
          onShowApprovals={() => scrollRef.current?.scrollToEnd()}
        />
      )}
      <ListSection title="Signatures">
        {QA_APPROVAL_KINDS.map((kind) => (
          <ApprovalCard key={kind} record={record} kind={kind} />
        ))}
      </ListSection>
      {!isReviewer && <ReviewerSection record={record} />}
      {!isReviewer && record.reports.length > 0 && <ReportSection record={record} />}
    </ScrollView>
  )
}

function StatusBanner({ record }: { record: QaRecord }): ReactElement | null {
  if (record.closedAt !== null) {
    return (
      <Banner
        tone="success"
        icon="lock"
        title="This record is closed"
        message={formatDateTime(record.closedAt)}
        className="mx-4 mt-2"
      />
    )
  }
  const reopening = sortByTime(record.events).findLast(({ kind }) => kind === "reopened")
  if (!reopening) return null
  return (
    <Banner
      tone="info"
      icon="unlock"
      title={reopening.body}
      message={joinDetails(
        reopening.createdByName,
        formatDateTime(reopening.createdAt),
        "The approvals were kept",
      )}
      className="mx-4 mt-2"
    />
  )
}

function ReportSection({ record }: { record: QaRecord }): ReactElement {
  const navigation = useAppNavigation()
  return (
    <ListSection title="Reports">
      {[...record.reports].reverse().map(({ id, createdAt }) => (
        <ListRow
          key={id}
          icon="file-text"
          title={id === record.reportId ? "Signed report" : "Earlier report"}
          subtitle={formatDateTime(createdAt)}
          hasChevron
          onPress={() => navigation.navigate("Report", { reportId: id })}
        />
      ))}
    </ListSection>
  )
}
