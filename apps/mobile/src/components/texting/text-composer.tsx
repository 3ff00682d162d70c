import { countSegments, fillTemplate, getFirstName, textBodySchema } from "@wythe/domain/texting"
import { type ReactElement, useState } from "react"

import { getErrorMessage } from "../../api/errors"
import type { Schemas } from "../../api/types"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useTextDraft } from "../../hooks/texting/use-text-draft"
import type { SendTextMutation, TextMessage } from "../../hooks/texting/use-text-mutations"
import { useTextTemplates } from "../../hooks/texting/use-text-templates"
import { playSuccessHaptic } from "../../services/haptics"
import { useSession } from "../../session/hooks"
import { ActionSheet, Composer, formatCount, IconButton, joinDetails } from "../ui"
import { useConfirmOptOut } from "./use-confirm-opt-out"

type TextComposerProps = {
  lead: Schemas["LeadSummary"]
  texts: readonly TextMessage[]
  send: SendTextMutation
}

export function describeLength(body: string): string {
  return joinDetails(
    formatCount(body.length, "character"),
    formatCount(countSegments(body), "segment"),
  )
}

export function TextComposer({ lead, texts, send }: TextComposerProps): ReactElement {
  const [draft, setBody] = useTextDraft(lead.id, texts)
  const offlineReason = useOfflineReason()

  const body = draft.body.trim()
  const lengthError = body ? textBodySchema.safeParse(body).error?.issues[0]?.message : undefined
  const sendError =
    send.error && send.variables.id === draft.id ? getErrorMessage(send.error) : undefined
  const firstName = getFirstName(lead.name)
  return (
    <Composer
      value={draft.body}
      onChangeText={setBody}
      placeholder={firstName ? `Text ${firstName}` : "Write a text"}
      submitLabel="Send text"
      onSubmit={() => send.mutate({ id: draft.id, body }, { onSuccess: playSuccessHaptic })}
      isBusy={send.isPending}
      disabled={Boolean(offlineReason ?? lengthError)}
      error={lengthError ?? sendError}
      hint={offlineReason ?? (body && describeLength(body))}
      leading={
        <TemplateMenu lead={lead} onInsert={(text) => setBody(body ? `${body} ${text}` : text)} />
      }
    />
  )
}

function TemplateMenu({
  lead,
  onInsert,
}: Pick<TextComposerProps, "lead"> & { onInsert: (text: string) => void }): ReactElement {
  const { user, company } = useSession()
  const templates = useTextTemplates()
  const offlineReason = useOfflineReason()
  const confirmOptOut = useConfirmOptOut(lead.id)
  const [isOpen, setIsOpen] = useState(false)

  const templateActions = (templates.data ?? []).map(({ name, body }) => {
    const text = fillTemplate(body, {
      leadName: lead.name,
      senderName: user.name,
      companyName: company.name,
    })
    return {
      label: name,
      description: text,
      icon: "message-circle" as const,
      onPress: () => onInsert(text),
    }
  })
  return (
    <>
      <IconButton
        variant="secondary"
        icon="plus"
        accessibilityLabel="Templates and opt-out"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Templates"
        subtitle={
          templates.error
            ? getErrorMessage(templates.error)
            : "You can change the wording before you send."
        }
        actions={[
          ...templateActions,
          {
            label: "Record an opt-out",
            description: "They asked you not to text them",
            icon: "slash",
            isDestructive: true,
            disabledReason: offlineReason,
            onPress: confirmOptOut,
          },
        ]}
      />
    </>
  )
}
