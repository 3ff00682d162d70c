import type { ReviewFields } from "@wythe/domain/extraction"
import type { ReactElement } from "react"

import { ConversationForm } from "../../components/paste/conversation-form"
import { ReviewForm } from "../../components/paste/review-form"
import { useConfirm } from "../../components/ui"
import { useDraft } from "../../hooks/sync/use-stored-value"
import type { ScreenProps } from "../../navigation/types"

export function PasteConversationScreen({
  navigation,
}: ScreenProps<"PasteConversation">): ReactElement {
  const confirm = useConfirm()
  const [text, setText, clearText] = useDraft("paste-conversation:text", "")
  const [fields, setFields, clearFields] = useDraft<ReviewFields | null>(
    "paste-conversation:fields",
    null,
  )

  function clearDraft(): void {
    clearText()
    clearFields()
  }

  async function editText(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Edit the conversation?",
      message: "You extract it again afterwards, which replaces these details.",
      confirmLabel: "Edit",
    })
    if (isConfirmed) clearFields()
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Discard this conversation?",
      message: "The pasted text and these details are not saved.",
      confirmLabel: "Discard conversation",
      isDestructive: true,
    })
    if (!isConfirmed) return
    navigation.goBack()
    clearDraft()
  }

  function openLead(leadId: string): void {
    navigation.replace("LeadWorkspace", { leadId })
    clearDraft()
  }

  if (!fields) return <ConversationForm text={text} onChangeText={setText} onReview={setFields} />
  return (
    <ReviewForm
      text={text}
      initialFields={fields}
      onChangeFields={setFields}
      onEditText={() => void editText()}
      onDiscard={() => void discardDraft()}
      onSaved={openLead}
    />
  )
}
