import {
  approvalFieldsSchema,
  calculateQaCounts,
  findApproval,
  listChangesSince,
  QA_APPROVAL_KINDS,
  QA_APPROVAL_LABELS,
  type QaApprovalKind,
} from "@wythe/domain/qa"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { z } from "zod"

import { getErrorMessage } from "../../api/errors"
import { ChangeList } from "../../components/qa/change-list"
import { QaRecordLoader } from "../../components/qa/qa-record-loader"
import { SignaturePad } from "../../components/qa/signature"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import {
  Banner,
  Button,
  FieldError,
  formatCount,
  FormScreen,
  Text,
  TextField,
  useDiscardGuard,
} from "../../components/ui"
import { useApprove, useUnsyncedReason } from "../../hooks/qa/use-qa-requests"
import { useAppNavigation } from "../../navigation/hooks"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"
import { createId } from "../../services/ids"
import { useSession } from "../../session/hooks"
import type { QaRecord } from "../../sync/entities/qa-record"

export function QaApprovalScreen({ route }: ScreenProps<"QaApproval">): ReactElement {
  const { recordId, kind } = route.params
  if (!QA_APPROVAL_KINDS.includes(kind)) return <MissingRecordScreen title="Approval" />
  return (
    <QaRecordLoader recordId={recordId}>
      {({ record }) => <ApprovalForm record={record} kind={kind} />}
    </QaRecordLoader>
  )
}

function ApprovalForm({ record, kind }: { record: QaRecord; kind: QaApprovalKind }): ReactElement {
  const navigation = useAppNavigation()
  const { user } = useSession()
  const approving = useApprove(record.id)
  const unsyncedReason = useUnsyncedReason(record)
  const [id] = useState(createId)
  const [shownRevision, setShownRevision] = useState(record.revision)
  // An admin usually hands the phone to the owner, whose name is not the admin's.
  const [signerName, setSignerName] = useState(
    kind === "qc" || user.role === "reviewer" ? user.name : "",
  )
  const [signature, setSignature] = useState("")
  const [isSubmitted, setIsSubmitted] = useState(false)
  const { allowLeaving } = useDiscardGuard(signature !== "")

  const parsed = approvalFieldsSchema.safeParse({ signerName, signature })
  const errors = isSubmitted && parsed.error ? z.flattenError(parsed.error).fieldErrors : {}
  const hasUnseenChanges = record.revision > shownRevision
  const changes = listChangesSince(
    record,
    findApproval(record.approvals, kind)?.revision ?? shownRevision,
  )

  function finishApproval(): void {
    playSuccessHaptic()
    allowLeaving()
    navigation.goBack()
  }

  function submitApproval(): void {
    setIsSubmitted(true)
    if (parsed.success)
      approving.mutate(
        { ...parsed.data, id, kind, revision: shownRevision },
        { onSuccess: finishApproval },
      )
  }

  const footer = hasUnseenChanges ? (
    <>
      <Banner tone="warning" title="This record changed while you were signing" />
      <Button
        label="I’ve read the changes"
        variant="outline"
        onPress={() => {
          setShownRevision(record.revision)
          approving.reset()
        }}
      />
    </>
  ) : (
    <>
      {approving.error && <Banner tone="destructive" title={getErrorMessage(approving.error)} />}
      <Button
        label="Approve"
        isBusy={approving.isPending}
        disabledReason={unsyncedReason}
        onPress={submitApproval}
      />
    </>
  )

  return (
    <FormScreen
      title={QA_APPROVAL_LABELS[kind]}
      subtitle={record.projectName}
      leading="close"
      footer={footer}
    >
      <RecordStanding record={record} />
      {changes.length > 0 && (
        <View className="gap-1.5">
          <Text variant="label">What changed</Text>
          <ChangeList changes={changes} />
        </View>
      )}
      <TextField
        label="Signer’s name"
        value={signerName}
        onChangeText={setSignerName}
        error={errors.signerName?.[0]}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <View className="max-w-lg gap-1">
        <View className="-mt-3 -mb-1 flex-row items-center justify-between">
          <Text variant="label">Signature</Text>
          <Button
            label="Clear"
            variant="link"
            disabled={signature === ""}
            className="min-w-12 items-end"
            onPress={() => setSignature("")}
          />
        </View>
        <SignaturePad path={signature} setPath={setSignature} />
        {errors.signature?.[0] ? <FieldError message={errors.signature[0]} /> : null}
      </View>
      <Text variant="secondary">
        By signing, you approve this record as it stands now. If it changes later, your approval is
        marked to show that.
      </Text>
    </FormScreen>
  )
}

function RecordStanding({ record }: { record: QaRecord }): ReactElement {
  const { answeredCount, itemCount, unresolvedCount } = calculateQaCounts(record)
  const isComplete = answeredCount === itemCount && unresolvedCount === 0
  const unresolvedText =
    unresolvedCount === 0 ? "nothing" : formatCount(unresolvedCount, "discrepancy", "discrepancies")
  return (
    <Banner
      tone={isComplete ? "success" : "warning"}
      title={`${answeredCount} of ${itemCount} answered, ${unresolvedText} to resolve`}
      message={record.address}
    />
  )
}
