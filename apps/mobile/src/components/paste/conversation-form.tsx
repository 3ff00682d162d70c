import { conversationTextSchema, type ReviewFields } from "@wythe/domain/extraction"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useExtraction } from "../../hooks/paste/use-extraction"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { useServices } from "../../services/context"
import { Banner, Button, FormScreen, Text, TextField, useToast } from "../ui"

const BLANK_FIELDS: ReviewFields = {
  name: "",
  phone: "",
  email: "",
  address: "",
  workRequest: "",
  notes: "",
}

type ConversationFormProps = {
  text: string
  onChangeText: (text: string) => void
  onReview: (fields: ReviewFields) => void
}

export function ConversationForm({
  text,
  onChangeText,
  onReview,
}: ConversationFormProps): ReactElement {
  const { clipboard } = useServices()
  const isOnline = useIsOnline()
  const showToast = useToast()
  const showError = useErrorToast()
  const extraction = useExtraction()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const hasText = text.trim() !== ""
  const textError = conversationTextSchema.safeParse(text).error?.issues[0]?.message

  async function pasteClipboard(): Promise<void> {
    const copiedText = await clipboard.readText()
    if (copiedText.trim() === "")
      return showToast({ message: "Nothing to paste. Copy the messages first." })
    onChangeText(hasText ? `${text.trimEnd()}\n${copiedText}` : copiedText)
  }

  function clearText(): void {
    onChangeText("")
    setIsSubmitted(false)
    showToast({ message: "Cleared", action: { label: "Undo", onPress: () => onChangeText(text) } })
  }

  function extractFields(): void {
    setIsSubmitted(true)
    if (!textError) extraction.mutate(text, { onSuccess: (fields) => onReview(fields) })
  }

  return (
    <FormScreen
      title="Paste Conversation"
      leading="close"
      footer={
        <>
          {extraction.error && (
            <Banner
              tone="destructive"
              title="Couldn’t read the conversation"
              message={getErrorMessage(extraction.error)}
            />
          )}
          <Button
            label="Extract"
            isBusy={extraction.isPending}
            disabledReason={isOnline ? undefined : "Needs connection"}
            onPress={extractFields}
          />
        </>
      }
    >
      <View className="gap-2 pt-2">
        <Text variant="heading" headingLevel={2}>
          Turn messages into a lead
        </Text>
        <Text color="muted-foreground">
          Texts, WhatsApp, an email or a voicemail transcript. You check the details before anything
          is saved.
        </Text>
      </View>
      <TextField
        label="Conversation"
        placeholder="Paste the whole thread, both sides"
        value={text}
        onChangeText={onChangeText}
        error={isSubmitted || hasText ? textError : undefined}
        editable={!extraction.isPending}
        multiline
        autoCorrect={false}
        spellCheck={false}
      />
      <View className="flex-row gap-2">
        <Button
          label={hasText ? "Paste more" : "Paste"}
          icon="clipboard"
          variant="secondary"
          className="flex-1"
          disabled={extraction.isPending}
          onPress={() => void pasteClipboard().catch(showError)}
        />
        {hasText && (
          <Button
            label="Clear"
            variant="outline"
            disabled={extraction.isPending}
            onPress={clearText}
          />
        )}
      </View>
      {!textError && (!isOnline || extraction.isError) && (
        <Button
          label="Fill in the details yourself"
          variant="link"
          onPress={() => onReview(BLANK_FIELDS)}
        />
      )}
    </FormScreen>
  )
}
