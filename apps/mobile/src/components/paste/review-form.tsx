import { zodResolver } from "@hookform/resolvers/zod"
import { type ReviewFields, reviewFormSchema } from "@wythe/domain/extraction"
import { getLeadTitle } from "@wythe/domain/leads"
import { type ReactElement, useEffect, useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useLeadByPhone } from "../../hooks/leads/use-lead-by-phone"
import { useSaveConversation } from "../../hooks/paste/use-save-conversation"
import { playSuccessHaptic } from "../../services/haptics"
import { PhoneField } from "../leads/phone-field"
import { Banner, Button, FormScreen, FormTextField } from "../ui"
import { ConversationPreview } from "./conversation-preview"
import { PropertyOffer } from "./property-offer"

type ReviewFormProps = {
  text: string
  initialFields: ReviewFields
  onChangeFields: (fields: ReviewFields) => void
  onEditText: () => void
  onDiscard: () => void
  onSaved: (leadId: string) => void
}

export function ReviewForm({
  text,
  initialFields,
  onChangeFields,
  onEditText,
  onDiscard,
  onSaved,
}: ReviewFormProps): ReactElement {
  const saveConversation = useSaveConversation()
  const [savesProperty, setSavesProperty] = useState(true)
  const { control, formState, handleSubmit, setError, subscribe } = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: initialFields,
  })
  const knownLead = useLeadByPhone(useWatch({ control, name: "phone" }))
  // The lead that Confirm creates has this phone number too.
  const matchedLead = formState.isSubmitting ? undefined : knownLead
  const [isBlank] = useState(() => Object.values(initialFields).every((value) => value === ""))

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          // Submitting also notifies, without a field name, after the draft has been cleared.
          if (name) onChangeFields({ ...values })
        },
      }),
    [subscribe, onChangeFields],
  )

  const submit = handleSubmit(async (fields) => {
    try {
      onSaved(await saveConversation({ text, fields, savesProperty }))
      playSuccessHaptic()
    } catch (error) {
      setError("root", { message: getErrorMessage(error) })
    }
  })

  return (
    <FormScreen
      title="Check the details"
      subtitle="Nothing is saved yet"
      leading="close"
      footer={
        <>
          {formState.errors.root?.message ? (
            <Banner tone="destructive" title={formState.errors.root.message} />
          ) : null}
          <View className="flex-row gap-2">
            <Button
              label="Discard"
              variant="outline"
              disabled={formState.isSubmitting}
              onPress={onDiscard}
            />
            <Button
              label={matchedLead ? "Add to lead" : "Confirm"}
              className="flex-1"
              isBusy={formState.isSubmitting}
              onPress={() => void submit()}
            />
          </View>
        </>
      }
    >
      <ConversationPreview text={text} onEdit={onEditText} />
      {isBlank && (
        <Banner
          tone="info"
          title="No details yet"
          message="Type a name or a phone number. The conversation is kept with the lead."
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <PhoneField control={control} name="phone" label="Phone number" />
      {matchedLead && (
        <Banner
          tone="info"
          icon="user-check"
          title={`Already in your leads: ${getLeadTitle(matchedLead)}`}
          message="The conversation goes to that lead. Its saved details stay as they are."
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        autoComplete="off"
      />
      <PropertyOffer control={control} value={savesProperty} onChange={setSavesProperty} />
      <FormTextField control={control} name="workRequest" label="Work request" multiline />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  )
}
