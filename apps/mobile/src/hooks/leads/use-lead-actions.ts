import { getLeadTitle } from "@wythe/domain/leads"

import type { Schemas } from "../../api/types"
import { useConfirm, useToast } from "../../components/ui"
import { useAppNavigation } from "../../navigation/hooks"
import { playSuccessHaptic } from "../../services/haptics"
import type { LeadChanges } from "../../sync/operations/lead"
import { useErrorToast } from "../records/use-error-toast"
import { useLeadMutations } from "./use-lead-mutations"

type LeadActions = {
  saveChanges: (changes: LeadChanges) => void
  completeFollowUp: () => void
  archiveLead: () => void
  confirmDeletion: () => void
}

/** The one-tap changes of a lead. Each shows its own failure. */
export function useLeadActions(lead: Schemas["LeadSummary"]): LeadActions {
  const { updateLead, deleteLead } = useLeadMutations()
  const navigation = useAppNavigation()
  const confirm = useConfirm()
  const showToast = useToast()
  const showError = useErrorToast()

  function saveChanges(changes: LeadChanges): void {
    updateLead(lead.id, changes).catch(showError)
  }

  async function saveWithUndo(
    changes: LeadChanges,
    undoChanges: LeadChanges,
    message: string,
  ): Promise<void> {
    await updateLead(lead.id, changes)
    playSuccessHaptic()
    showToast({ message, action: { label: "Undo", onPress: () => saveChanges(undoChanges) } })
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${getLeadTitle(lead)}?`,
      message: "Their notes, texts and files are deleted for everyone. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteLead(lead.id, getLeadTitle(lead))
    navigation.popTo("Tabs", { screen: "Leads" })
    showToast({ message: "Lead deleted" })
  }

  return {
    saveChanges,
    completeFollowUp: () =>
      void saveWithUndo(
        { followUpOn: null },
        { followUpOn: lead.followUpOn },
        "Follow-up done",
      ).catch(showError),
    archiveLead: () =>
      void saveWithUndo({ isArchived: true }, { isArchived: false }, "Lead archived").catch(
        showError,
      ),
    confirmDeletion: () => void confirmDeletion().catch(showError),
  }
}
