import { type CloseBlocker, listCloseBlockers } from "@wythe/domain/qa"
import type { ReactElement } from "react"

import { useUnsyncedReason } from "../../hooks/qa/use-qa-requests"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useAppNavigation } from "../../navigation/hooks"
import { Banner, type IconName, ListRow, ListSection } from "../ui"
import { useCanApprove } from "./approval-card"

const BLOCKER_ICONS: Record<CloseBlocker["kind"], IconName> = {
  unanswered: "square",
  undocumented: "alert-triangle",
  unresolved: "tool",
  unapproved: "pen-tool",
}

type CloseBlockersProps = {
  workspace: QaWorkspace
  onShowItem: (itemCode: string) => void
  /** Scrolls to the approvals and reviewers, for a user who cannot sign now. */
  onShowApprovals: () => void
}

/** What keeps an open record from closing. Each line leads to where it is settled. */
export function CloseBlockers({
  workspace: { record, canEdit },
  onShowItem,
  onShowApprovals,
}: CloseBlockersProps): ReactElement {
  const navigation = useAppNavigation()
  const canApprove = useCanApprove()
  const unsyncedReason = useUnsyncedReason(record)
  const recordId = record.id
  const blockers = listCloseBlockers(record)

  function openBlocker(blocker: CloseBlocker): void {
    if (blocker.kind === "unapproved") {
      if (canApprove && !unsyncedReason)
        navigation.navigate("QaApproval", { recordId, kind: blocker.approvalKind })
      else onShowApprovals()
    } else if (blocker.kind === "unresolved") {
      navigation.navigate("QaDiscrepancy", { recordId, discrepancyId: blocker.discrepancyId })
    } else if (blocker.kind === "undocumented" && canEdit) {
      navigation.navigate("QaDiscrepancyForm", { recordId, itemCode: blocker.itemCode })
    } else {
      onShowItem(blocker.itemCode)
    }
  }

  if (blockers.length === 0) {
    return (
      <Banner
        tone="success"
        title="Ready to close"
        message="Every item is answered, every discrepancy is resolved, and both approvals are in."
        className="mx-4 mt-2"
      />
    )
  }
  return (
    <ListSection title="Before you can close">
      {blockers.map((blocker) => (
        <ListRow
          key={blocker.message}
          icon={BLOCKER_ICONS[blocker.kind]}
          title={blocker.message}
          hasChevron
          onPress={() => openBlocker(blocker)}
        />
      ))}
    </ListSection>
  )
}
