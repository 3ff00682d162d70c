import {
  CHANGED_SINCE_APPROVAL_LABEL,
  listCloseBlockers,
  listUnapprovedChanges,
} from "@wythe/domain/qa"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { useClose, useShareQaPdf, useUnsyncedReason } from "../../hooks/qa/use-qa-requests"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { playSuccessHaptic } from "../../services/haptics"
import type { QaRecord } from "../../sync/entities/qa-record"
import { Button, formatCount, Sheet } from "../ui"
import { ChangeList } from "./change-list"
import { ReopenSheet } from "./reopen-sheet"

/** The actions under the Approvals view: Close for an open record, or Reopen and the PDF. */
export function CloseFooter({
  workspace: { record, isReviewer, canEdit },
}: {
  workspace: QaWorkspace
}): ReactElement {
  const isOnline = useIsOnline()
  const showError = useErrorToast()
  const sharing = useShareQaPdf(record)
  const [isReopening, setIsReopening] = useState(false)
  const disabledReason = isOnline ? undefined : "Needs connection"
  return (
    <>
      {canEdit ? (
        <CloseButton record={record} />
      ) : (
        <View className="flex-row gap-2">
          {!isReviewer && (
            <Button
              label="Reopen"
              icon="unlock"
              variant="outline"
              disabledReason={disabledReason}
              className="flex-1"
              onPress={() => setIsReopening(true)}
            />
          )}
          <Button
            label="Share PDF"
            icon="share"
            variant={record.status === "closed" ? "primary" : "outline"}
            isBusy={sharing.isPending}
            disabledReason={disabledReason}
            className="flex-1"
            onPress={() => sharing.mutate(undefined, { onError: showError })}
          />
        </View>
      )}
      <ReopenSheet
        recordId={record.id}
        isOpen={isReopening}
        onClose={() => setIsReopening(false)}
      />
    </>
  )
}

function CloseButton({ record }: { record: QaRecord }): ReactElement {
  const closing = useClose(record.id)
  const showError = useErrorToast()
  const unsyncedReason = useUnsyncedReason(record)
  const [isConfirming, setIsConfirming] = useState(false)
  const blockerCount = listCloseBlockers(record).length
  const changes = listUnapprovedChanges(record)

  function closeRecord(areChangesConfirmed: boolean): void {
    setIsConfirming(false)
    closing
      .mutateAsync({ revision: record.revision, areChangesConfirmed })
      .then(playSuccessHaptic, showError)
  }

  return (
    <>
      <Button
        label="Close record"
        icon="lock"
        isBusy={closing.isPending}
        disabledReason={
          blockerCount > 0
            ? `${formatCount(blockerCount, "thing")} to finish first`
            : unsyncedReason
        }
        onPress={() => (changes.length > 0 ? setIsConfirming(true) : closeRecord(false))}
      />
      <Sheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={CHANGED_SINCE_APPROVAL_LABEL}
        subtitle="The signatures don’t cover these changes, and the PDF will say so."
        contentClassName="px-4"
        footer={<Button label="Close with these changes" onPress={() => closeRecord(true)} />}
      >
        <ChangeList changes={changes} />
      </Sheet>
    </>
  )
}
