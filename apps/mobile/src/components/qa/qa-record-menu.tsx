import { projectNameSchema } from "@wythe/domain/qa"
import { type ReactElement, useState } from "react"

import { useDeleteQaRecord, useShareQaPdf } from "../../hooks/qa/use-qa-requests"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useIsOnline, useSyncEngine } from "../../hooks/sync/use-sync-engine"
import { useAppNavigation } from "../../navigation/hooks"
import { renameQaRecord } from "../../sync/operations/qa"
import { ActionSheet, IconButton, type SheetAction, useConfirm } from "../ui"
import { ReopenSheet } from "./reopen-sheet"
import { TextPromptSheet } from "./text-prompt-sheet"

export function QaRecordMenu({
  workspace: { record, isReviewer, canEdit },
}: {
  workspace: QaWorkspace
}): ReactElement {
  const navigation = useAppNavigation()
  const { outbox } = useSyncEngine()
  const confirm = useConfirm()
  const showError = useErrorToast()
  const sharing = useShareQaPdf(record)
  const deletion = useDeleteQaRecord(record.id)
  const disabledReason = useIsOnline() ? undefined : "Needs connection"
  const [openSheet, setOpenSheet] = useState<"menu" | "rename" | "reopen" | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const recordId = record.id
  const isClosed = record.status === "closed"

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this QA record?",
      message: "Its answers and notes are deleted for everyone. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deletion.mutateAsync()
    navigation.popTo("Tabs", { screen: "QA" })
  }

  const actions: (SheetAction | false)[] = [
    {
      label: isClosed ? "Share PDF" : "Share draft PDF",
      icon: "share",
      disabledReason,
      onPress: () => sharing.mutate(undefined, { onError: showError }),
    },
    {
      label: "History",
      icon: "clock",
      onPress: () => navigation.navigate("QaHistory", { recordId }),
    },
    !isReviewer && {
      label: "Open property",
      icon: "home",
      onPress: () => navigation.navigate("PropertyDetail", { propertyId: record.propertyId }),
    },
    canEdit && { label: "Rename", icon: "edit-3", onPress: () => setOpenSheet("rename") },
    !isReviewer &&
      isClosed && {
        label: "Reopen",
        icon: "unlock",
        disabledReason,
        onPress: () => setOpenSheet("reopen"),
      },
    canEdit &&
      record.approvals.length + record.discrepancies.length === 0 && {
        label: "Delete record",
        icon: "trash-2",
        isDestructive: true,
        disabledReason,
        onPress: () => void deleteRecord().catch(showError),
      },
  ]

  return (
    <>
      <IconButton
        icon="more-vertical"
        accessibilityLabel="More actions"
        isBusy={sharing.isPending || deletion.isPending}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={record.projectName}
        subtitle={record.address}
        actions={actions.filter((action) => action !== false)}
      />
      <TextPromptSheet
        isOpen={openSheet === "rename"}
        onClose={closeSheet}
        title="Rename"
        label="Project name"
        submitLabel="Save"
        schema={projectNameSchema}
        initialText={record.projectName}
        onSubmit={(projectName) =>
          outbox.enqueue([renameQaRecord.build({ recordId, projectName })])
        }
      />
      <ReopenSheet recordId={recordId} isOpen={openSheet === "reopen"} onClose={closeSheet} />
    </>
  )
}
