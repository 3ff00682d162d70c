import { useEffect } from "react"

import { createId } from "../../services/ids"
import { useDraft } from "../sync/use-stored-value"
import type { NewText, TextMessage } from "./use-text-mutations"

const EMPTY_DRAFT: NewText = { id: "", body: "" }

/**
 * The text being written. Each wording has its own id, so sending it twice sends one text. The draft
 * clears when `thread` holds that id, which also covers a send whose response was lost.
 */
export function useTextDraft(
  leadId: string,
  thread: readonly TextMessage[],
): [draft: NewText, setBody: (body: string) => void] {
  const [draft, setDraft, clearDraft] = useDraft(`lead-text:${leadId}`, EMPTY_DRAFT)
  const isSent = thread.some(({ id }) => id === draft.id)
  useEffect(() => {
    if (isSent) clearDraft()
  }, [isSent, clearDraft])
  return [
    isSent ? EMPTY_DRAFT : draft,
    (body) => (body ? setDraft({ id: createId(), body }) : clearDraft()),
  ]
}
