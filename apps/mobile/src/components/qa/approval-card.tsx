import {
  CHANGED_SINCE_APPROVAL_LABEL,
  findApproval,
  isApprovalOutdated,
  QA_APPROVAL_LABELS,
  QA_APPROVER_ROLES,
  type QaApprovalKind,
} from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useUnsyncedReason } from "../../hooks/qa/use-qa-requests"
import { useAppNavigation } from "../../navigation/hooks"
import { useSession } from "../../session/hooks"
import type { QaRecord } from "../../sync/entities/qa-record"
import { Badge, Button, formatDateTime, Text } from "../ui"
import { Signature } from "./signature"

export function useCanApprove(): boolean {
  return QA_APPROVER_ROLES.includes(useSession().user.role)
}

export function ApprovalCard({
  record,
  kind,
}: {
  record: QaRecord
  kind: QaApprovalKind
}): ReactElement {
  const navigation = useAppNavigation()
  const canApprove = useCanApprove()
  const unsyncedReason = useUnsyncedReason(record)
  const label = QA_APPROVAL_LABELS[kind]
  const approval = findApproval(record.approvals, kind)
  const isOutdated =
    approval &&
    (isApprovalOutdated(approval, record) || record.edits.some((edit) => edit.isPending))
  const needsSignature = record.status === "open" && (!approval || isOutdated)

  function renderBadge(): ReactElement {
    if (!approval) return <Badge label="Not signed" />
    if (isOutdated)
      return <Badge label={CHANGED_SINCE_APPROVAL_LABEL} tone="warning" icon="alert-triangle" />
    return <Badge label="Approved" tone="success" icon="check" />
  }

  return (
    <View className="gap-3 border-b border-border px-4 py-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="rowTitle">{label}</Text>
        {renderBadge()}
      </View>
      {approval && (
        <View className="flex-row items-center gap-3">
          <View
            role="img"
            accessible
            aria-label={`Signature of ${approval.signerName}`}
            className="w-32 rounded-md bg-muted"
          >
            <Signature path={approval.signature} />
          </View>
          <View className="flex-1">
            <Text variant="strong">{approval.signerName}</Text>
            <Text variant="secondary">{formatDateTime(approval.createdAt)}</Text>
            <Text variant="secondary">Recorded by {approval.createdByName}</Text>
          </View>
        </View>
      )}
      {needsSignature && canApprove && (
        <Button
          label={approval ? "Sign again" : "Sign"}
          accessibilityLabel={`${approval ? "Sign again" : "Sign"}: ${label}`}
          icon="pen-tool"
          variant="outline"
          disabledReason={unsyncedReason}
          onPress={() => navigation.navigate("QaApproval", { recordId: record.id, kind })}
        />
      )}
      {needsSignature && !canApprove && (
        <Text variant="secondary">An assigned reviewer or an admin records this approval.</Text>
      )}
    </View>
  )
}
