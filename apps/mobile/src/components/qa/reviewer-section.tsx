import { type ReactElement, useState } from "react"

import { getErrorMessage } from "../../api/errors"
import { useAssignReviewer } from "../../hooks/qa/use-qa-requests"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { useMembers } from "../../hooks/team/use-members"
import type { QaRecord } from "../../sync/entities/qa-record"
import {
  Avatar,
  Banner,
  EmptyState,
  ErrorState,
  ListRow,
  ListSection,
  Sheet,
  SkeletonRows,
  SwitchRow,
} from "../ui"

export function ReviewerSection({ record }: { record: QaRecord }): ReactElement {
  const isOnline = useIsOnline()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <ListSection title="Reviewers">
      {record.reviewers.map(({ id, name }) => (
        <ListRow
          key={id}
          title={name}
          subtitle="Can read and sign this record"
          leading={<Avatar name={name} />}
        />
      ))}
      <ListRow
        icon="user-plus"
        title="Assign reviewers"
        hasChevron
        disabledReason={isOnline ? undefined : "Needs connection"}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Assign reviewers"
        subtitle="A reviewer sees only the records assigned to them."
      >
        <ReviewerSwitches record={record} />
      </Sheet>
    </ListSection>
  )
}

function ReviewerSwitches({ record }: { record: QaRecord }): ReactElement {
  const members = useMembers()
  const assignment = useAssignReviewer(record.id)
  if (members.error)
    return (
      <ErrorState message={getErrorMessage(members.error)} onRetry={() => void members.refetch()} />
    )
  if (!members.data) return <SkeletonRows rowCount={2} />

  const reviewers = members.data.filter(({ role }) => role === "reviewer")
  if (reviewers.length === 0) {
    return (
      <EmptyState
        icon="users"
        title="No reviewers yet"
        message="An admin can invite a QC reviewer or the owner from More, under Team."
      />
    )
  }
  const isAssigned = (userId: string): boolean =>
    assignment.isPending && assignment.variables.userId === userId
      ? assignment.variables.isAssigned
      : record.reviewers.some(({ id }) => id === userId)
  return (
    <>
      {assignment.error && (
        <Banner tone="destructive" title={getErrorMessage(assignment.error)} className="mx-4" />
      )}
      {reviewers.map(({ id, name, email }) => (
        <SwitchRow
          key={id}
          label={name}
          description={email}
          value={isAssigned(id)}
          onChange={(value) => assignment.mutate({ userId: id, isAssigned: value })}
        />
      ))}
    </>
  )
}
