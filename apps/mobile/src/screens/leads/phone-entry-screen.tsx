import { zodResolver } from "@hookform/resolvers/zod"
import { leadNameSchema, optionalPhoneSchema } from "@wythe/domain/leads"
import { INCOMPLETE_PHONE_MESSAGE, normalizePhoneNumber } from "@wythe/domain/phone"
import type { ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"

import { getErrorMessage } from "../../api/errors"
import { CompactLeadRow } from "../../components/leads/lead-row"
import { PhoneField } from "../../components/leads/phone-field"
import {
  Banner,
  Button,
  FormScreen,
  FormTextField,
  Text,
  useDiscardGuard,
} from "../../components/ui"
import { useLeadByPhone } from "../../hooks/leads/use-lead-by-phone"
import { useLeadMutations } from "../../hooks/leads/use-lead-mutations"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"

const phoneEntrySchema = z.object({
  phone: optionalPhoneSchema.refine((phone) => phone !== "", INCOMPLETE_PHONE_MESSAGE),
  name: leadNameSchema,
})

export function PhoneEntryScreen({ navigation }: ScreenProps<"PhoneEntry">): ReactElement {
  const { createLead } = useLeadMutations()
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(phoneEntrySchema),
    defaultValues: { phone: "", name: "" },
  })
  const phone = useWatch({ control, name: "phone" })
  const matchedLead = useLeadByPhone(phone)
  const isNewNumber = !matchedLead && normalizePhoneNumber(phone) !== null
  const { allowLeaving } = useDiscardGuard(formState.isDirty && !matchedLead)

  function openLead(leadId: string): void {
    allowLeaving()
    navigation.replace("LeadWorkspace", { leadId })
  }

  const submit = handleSubmit(async (fields) => {
    if (matchedLead) return openLead(matchedLead.id)
    try {
      openLead(await createLead({ source: "phone", ...fields }))
      playSuccessHaptic()
    } catch (error) {
      setError("root", { message: getErrorMessage(error) })
    }
  })

  return (
    <FormScreen
      title="Phone Entry"
      leading="close"
      footer={
        <Button
          label={matchedLead ? "Open lead" : "Create prospect"}
          isBusy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <PhoneField
        control={control}
        name="phone"
        label="Phone number"
        hint={isNewNumber ? "No lead has this number yet." : "10 digits, or + and the country code"}
        isProminent
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      {matchedLead && (
        <View className="gap-1.5">
          <Text variant="label">Already in your leads</Text>
          <CompactLeadRow
            lead={matchedLead}
            hasChevron
            className="rounded-lg border"
            onPress={() => openLead(matchedLead.id)}
          />
        </View>
      )}
      {isNewNumber && (
        <FormTextField
          control={control}
          name="name"
          label="Name (optional)"
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
      )}
      {formState.errors.root?.message ? (
        <Banner tone="destructive" title={formState.errors.root.message} />
      ) : null}
    </FormScreen>
  )
}
