import { noteBodySchema } from "@wythe/domain/leads"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useLeadMutations } from "../../hooks/leads/use-lead-mutations"
import { useNoteDraft } from "../../hooks/leads/use-note-draft"
import { useDraft } from "../../hooks/sync/use-stored-value"
import { playSuccessHaptic } from "../../services/haptics"
import { FollowUpPills } from "../follow-ups/follow-up-pills"
import { Composer, EmptyState } from "../ui"
import { ActivityList } from "./activity-list"
import type { LeadTabProps } from "./lead-tab-props"

export function LeadNotesTab({ lead, status }: LeadTabProps): ReactElement {
  return (
    <>
      <ActivityList
        activities={lead.activities.filter((activity) => activity.kind === "note")}
        status={status}
        header={<View className="h-4" />}
        emptyState={
          <EmptyState
            icon="edit-3"
            title="No notes yet"
            message="Write down what was said and what happens next."
          />
        }
      />
      <NoteComposer leadId={lead.id} />
    </>
  )
}

function NoteComposer({ leadId }: { leadId: string }): ReactElement {
  const { addActivity } = useLeadMutations()
  const [draft, setDraft, clearDraft] = useNoteDraft(leadId)
  const [followUpOn, setFollowUpOn, clearFollowUpOn] = useDraft<string | null>(
    `lead-note-follow-up:${leadId}`,
    null,
  )
  const [isSaving, setIsSaving] = useState(false)
  const [error, setError] = useState<string>()

  function saveNote(): void {
    const result = noteBodySchema.safeParse(draft)
    setError(result.error?.issues[0]?.message)
    if (!result.success) return
    setIsSaving(true)
    addActivity(leadId, { kind: "note", body: result.data, followUpOn: followUpOn ?? undefined })
      .then(() => {
        clearDraft()
        clearFollowUpOn()
        playSuccessHaptic()
      })
      .catch((saveError: unknown) => setError(getErrorMessage(saveError)))
      .finally(() => setIsSaving(false))
  }

  return (
    <>
      {draft !== "" && <FollowUpPills value={followUpOn} onChange={setFollowUpOn} />}
      <Composer
        value={draft}
        onChangeText={setDraft}
        placeholder="Add a note"
        submitLabel="Save note"
        onSubmit={saveNote}
        isBusy={isSaving}
        error={error}
      />
    </>
  )
}
