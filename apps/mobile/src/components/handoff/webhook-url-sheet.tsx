import { zodResolver } from "@hookform/resolvers/zod"
import { crmConnectionFieldsSchema } from "@wythe/domain/handoff"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { useSaveWebhookUrl } from "../../hooks/handoff/use-crm-settings"
import { playSuccessHaptic } from "../../services/haptics"
import { SaveFooter } from "../connections/save-footer"
import { VERBATIM_INPUT_PROPS } from "../connections/verbatim-input"
import { FormTextField, Sheet, type SheetProps } from "../ui"

type WebhookUrlSheetProps = Pick<SheetProps, "isOpen" | "onClose"> & {
  webhookUrl: string | null
  /** `signingSecret` is null when the connection keeps its existing one. */
  onSaved: (signingSecret: string | null) => void
}

/** The form outlives the sheet, so closing it keeps what was typed. */
export function WebhookUrlSheet({
  webhookUrl,
  onSaved,
  ...sheetProps
}: WebhookUrlSheetProps): ReactElement {
  const save = useSaveWebhookUrl()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(crmConnectionFieldsSchema),
    values: { webhookUrl: webhookUrl ?? "" },
  })
  const submitForm = handleSubmit((fields) =>
    save.mutate(fields.webhookUrl, {
      onSuccess({ signingSecret }) {
        playSuccessHaptic()
        onSaved(signingSecret)
        sheetProps.onClose()
      },
    }),
  )
  return (
    <Sheet
      {...sheetProps}
      title="Your CRM"
      contentClassName="px-4 pt-2"
      footer={<SaveFooter label="Save" mutation={save} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="webhookUrl"
        label="Webhook URL"
        hint="The https:// address where your CRM receives webhooks"
        inputMode="url"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
        {...VERBATIM_INPUT_PROPS}
      />
    </Sheet>
  )
}
