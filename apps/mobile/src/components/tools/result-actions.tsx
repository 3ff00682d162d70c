import { type ReactElement, useState } from "react"

import { useLeadMutations } from "../../hooks/leads/use-lead-mutations"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useAppNavigation } from "../../navigation/hooks"
import { FIELD_ROLES } from "../../navigation/types"
import { useServices } from "../../services/context"
import { playSuccessHaptic } from "../../services/haptics"
import { useRole } from "../../session/hooks"
import { LeadPicker } from "../leads/lead-picker"
import { Button, IconButton, useToast } from "../ui"

/** `text` is null while there is no result. */
export function ResultActions({ text }: { text: string | null }): ReactElement {
  const { sharing } = useServices()
  const { addActivity } = useLeadMutations()
  const navigation = useAppNavigation()
  const showToast = useToast()
  const showError = useErrorToast()
  const canSave = FIELD_ROLES.includes(useRole())
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  async function shareResult(): Promise<void> {
    if (text === null) return
    if ((await sharing.shareText(text)) === "copied") showToast({ message: "Result copied" })
  }

  async function saveNote(leadId: string): Promise<void> {
    if (text === null) return
    await addActivity(leadId, { kind: "note", body: text })
    playSuccessHaptic()
    showToast({
      message: "Saved as a note",
      action: {
        label: "Open lead",
        onPress: () => navigation.navigate("LeadWorkspace", { leadId }),
      },
    })
  }

  return (
    <>
      <IconButton
        icon="share"
        variant="secondary"
        accessibilityLabel="Share result"
        disabled={text === null}
        onPress={() => void shareResult().catch(showError)}
      />
      {canSave && (
        <>
          <Button
            label="Save to a lead"
            size="compact"
            disabled={text === null}
            onPress={() => setIsPickerOpen(true)}
          />
          <LeadPicker
            title="Save to a lead"
            isOpen={isPickerOpen}
            onClose={() => setIsPickerOpen(false)}
            onSelect={(leadId) => void saveNote(leadId).catch(showError)}
          />
        </>
      )}
    </>
  )
}
