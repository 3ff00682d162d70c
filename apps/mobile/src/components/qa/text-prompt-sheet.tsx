import { type ReactElement, useState } from "react"
import type { z } from "zod"

import { getErrorMessage } from "../../api/errors"
import { playSuccessHaptic } from "../../services/haptics"
import { Button, Sheet, type SheetProps, TextField } from "../ui"

type TextPromptSheetProps = Pick<SheetProps, "isOpen" | "onClose" | "title" | "subtitle"> & {
  label: string
  submitLabel: string
  schema: z.ZodType<string>
  initialText?: string
  onSubmit: (text: string) => Promise<unknown>
}

/** Asks for one line of text. What was typed is still there if the sheet is opened again. */
export function TextPromptSheet({
  label,
  submitLabel,
  schema,
  initialText = "",
  onSubmit,
  ...sheetProps
}: TextPromptSheetProps): ReactElement {
  const [typedText, setTypedText] = useState<string>()
  const [error, setError] = useState<string>()
  const [isSubmitting, setIsSubmitting] = useState(false)
  const text = typedText ?? initialText

  function finishPrompt(): void {
    playSuccessHaptic()
    setTypedText(undefined)
    sheetProps.onClose()
  }

  function submitText(): void {
    const parsed = schema.safeParse(text)
    setError(parsed.error?.issues[0]?.message)
    if (!parsed.success) return
    setIsSubmitting(true)
    void onSubmit(parsed.data)
      .then(finishPrompt, (submitError: unknown) => setError(getErrorMessage(submitError)))
      .finally(() => setIsSubmitting(false))
  }

  return (
    <Sheet
      {...sheetProps}
      contentClassName="px-4"
      footer={<Button label={submitLabel} isBusy={isSubmitting} onPress={submitText} />}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setTypedText}
        error={error}
        enterKeyHint="done"
        onSubmitEditing={submitText}
      />
    </Sheet>
  )
}
