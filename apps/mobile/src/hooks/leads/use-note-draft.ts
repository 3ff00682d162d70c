import { useEffect, useState } from "react"

import { useDraft } from "../sync/use-stored-value"

/** The lead's unsaved note, which is kept on the device until it is saved. */
export function useNoteDraft(leadId: string): [string, (text: string) => void, () => void] {
  const [initialLeadId] = useState(leadId)
  const [draft, setDraft, clearDraft] = useDraft(`lead-note:${leadId}`, "")
  const [initialDraft, , clearInitialDraft] = useDraft(`lead-note:${initialLeadId}`, "")

  // leadId changes when the server merges the open lead into another; its draft moves with it.
  useEffect(() => {
    if (leadId === initialLeadId || initialDraft === "") return
    clearInitialDraft()
    setDraft([draft, initialDraft].filter(Boolean).join("\n"))
  }, [leadId, initialLeadId, draft, initialDraft, setDraft, clearInitialDraft])

  return [draft, setDraft, clearDraft]
}
