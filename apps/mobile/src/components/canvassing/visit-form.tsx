import { splitAddress } from "@wythe/domain/addresses"
import { VISIT_OUTCOME_LABELS, type VisitOutcome } from "@wythe/domain/canvassing"
import { MAX_NOTE_LENGTH } from "@wythe/domain/leads"
import { type ReactElement, useRef, useState } from "react"
import { View } from "react-native"

import type { Door } from "../../hooks/canvassing/door"
import { type DoorLead, useDoorMutations } from "../../hooks/canvassing/use-door-mutations"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useDraft } from "../../hooks/sync/use-stored-value"
import { playSuccessHaptic } from "../../services/haptics"
import { ActionTile, SwitchRow, TextField, useToast } from "../ui"
import { DoorLeadSheet } from "./door-lead-sheet"
import { OUTCOME_STYLES } from "./outcome-styles"

type VisitFormProps = {
  door: Door | null
  /** Names the draft of the note. */
  draftName: string
  onSaved: () => void
  onUndone?: () => void
}

/** One tap on an outcome saves the visit, and the property too when it is new. */
export function VisitForm({ door, draftName, onSaved, onUndone }: VisitFormProps): ReactElement {
  const { saveVisit, saveDoNotKnock } = useDoorMutations()
  const [note, setNote, clearNote] = useDraft(draftName, "")
  const [isLeadSheetOpen, setIsLeadSheetOpen] = useState(false)
  const pendingSave = useRef<Promise<void> | null>(null)
  const showToast = useToast()
  const showError = useErrorToast()

  async function undoVisit(undo: () => Promise<boolean>): Promise<void> {
    if (!(await undo()))
      return showToast({ message: "That visit was already sent. Log another to correct it." })
    if (note) setNote(note)
    onUndone?.()
  }

  async function saveOutcome(outcome: VisitOutcome, lead?: DoorLead): Promise<void> {
    if (!door) return
    const undo = await saveVisit(door, { outcome, note, lead })
    playSuccessHaptic()
    clearNote()
    showToast({
      message: `${splitAddress(door.address).street} saved`,
      isDocked: true,
      action: { label: "Undo", onPress: () => void undoVisit(undo).catch(showError) },
    })
    onSaved()
  }

  function pressOutcome(outcome: VisitOutcome): void {
    if (outcome === "leadCreated") return setIsLeadSheetOpen(true)
    // A second tap during the save would log the same door twice.
    pendingSave.current ??= saveOutcome(outcome)
      .catch(showError)
      .finally(() => (pendingSave.current = null))
  }

  function renderTile(outcome: VisitOutcome): ReactElement {
    const isLead = outcome === "leadCreated"
    return (
      <ActionTile
        size="large"
        label={isLead ? "Create lead" : VISIT_OUTCOME_LABELS[outcome]}
        icon={OUTCOME_STYLES[outcome].icon}
        isPrimary={isLead}
        disabledReason={door ? undefined : "Needs a house number"}
        onPress={() => pressOutcome(outcome)}
      />
    )
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {renderTile("noAnswer")}
        {renderTile("notInterested")}
      </View>
      <View className="flex-row gap-2">
        {renderTile("interested")}
        {renderTile("leadCreated")}
      </View>
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Add a note, then tap an outcome"
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        className="mt-1"
      />
      <SwitchRow
        label="Do not knock"
        value={door?.property?.doNotKnock ?? false}
        disabled={!door}
        onChange={(doNotKnock) => door && void saveDoNotKnock(door, doNotKnock).catch(showError)}
        className="px-0"
      />
      <DoorLeadSheet
        isOpen={isLeadSheetOpen}
        address={door?.address ?? ""}
        onClose={() => setIsLeadSheetOpen(false)}
        onSave={(lead) => saveOutcome("leadCreated", lead)}
      />
    </View>
  )
}
