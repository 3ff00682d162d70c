import { getLeadTitle } from "@wythe/domain/leads"
import { type ReactElement, useState } from "react"

import type { Schemas } from "../../api/types"
import { useLeadActions } from "../../hooks/leads/use-lead-actions"
import { useAppNavigation } from "../../navigation/hooks"
import { useRole } from "../../session/hooks"
import { ActionSheet, Banner, IconButton, type SheetAction } from "../ui"

type LeadProps = { lead: Schemas["LeadSummary"] }

/** The header button with the lead's less frequent actions. */
export function LeadMenu({ lead }: LeadProps): ReactElement {
  const navigation = useAppNavigation()
  const isAdmin = useRole() === "admin"
  const { saveChanges, archiveLead, confirmDeletion } = useLeadActions(lead)
  const [isOpen, setIsOpen] = useState(false)

  const archiveAction: SheetAction = lead.isArchived
    ? {
        label: "Restore from archive",
        icon: "rotate-ccw",
        onPress: () => saveChanges({ isArchived: false }),
      }
    : {
        label: "Archive",
        description: "Hide from the list and keep everything",
        icon: "archive",
        onPress: archiveLead,
      }
  const actions: SheetAction[] = [
    {
      label: "Edit details",
      icon: "edit-2",
      onPress: () => navigation.navigate("EditLead", { leadId: lead.id }),
    },
    archiveAction,
    {
      label: "Delete lead",
      icon: "trash-2",
      isDestructive: isAdmin,
      disabledReason: isAdmin ? undefined : "Only an admin can delete a lead",
      onPress: confirmDeletion,
    },
  ]
  return (
    <>
      <IconButton
        icon="more-vertical"
        accessibilityLabel="More actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={getLeadTitle(lead)}
        actions={actions}
      />
    </>
  )
}

export function ArchivedLeadBanner({ lead }: LeadProps): ReactElement {
  const { saveChanges } = useLeadActions(lead)
  return (
    <Banner
      icon="archive"
      title="This lead is archived"
      actionLabel="Restore"
      onPress={() => saveChanges({ isArchived: false })}
    />
  )
}
