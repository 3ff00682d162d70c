import { zodResolver } from "@hookform/resolvers/zod"
import { getLeadTitle, leadFormSchema } from "@wythe/domain/leads"
import { formatPhoneNumber } from "@wythe/domain/phone"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { getErrorMessage } from "../../api/errors"
import type { Schemas } from "../../api/types"
import { findLeadByPhone } from "../../hooks/leads/use-lead-by-phone"
import { useLeadMutations } from "../../hooks/leads/use-lead-mutations"
import { useSummaries } from "../../hooks/sync/use-records"
import { playSuccessHaptic } from "../../services/haptics"
import { Banner, Button, FormScreen, FormTextField, useDiscardGuard } from "../ui"
import { PhoneField } from "./phone-field"

type LeadFormProps = { lead: Schemas["LeadSummary"]; onSaved: () => void }

export function LeadForm({ lead, onSaved }: LeadFormProps): ReactElement {
  const leads = useSummaries("lead")
  const { updateLead } = useLeadMutations()
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(leadFormSchema),
    defaultValues: {
      name: lead.name,
      phone: lead.phoneE164 ? formatPhoneNumber(lead.phoneE164) : "",
      email: lead.email ?? "",
      workRequest: lead.workRequest,
    },
  })
  const { dirtyFields, errors, isDirty, isSubmitting } = formState
  const { allowLeaving } = useDiscardGuard(isDirty)

  const submit = handleSubmit(async (fields) => {
    const phoneOwner = findLeadByPhone(leads, fields.phone)
    if (phoneOwner && phoneOwner.id !== lead.id) {
      const message = `This number belongs to another lead: ${getLeadTitle(phoneOwner)}`
      return setError("phone", { message }, { shouldFocus: true })
    }
    const changes = Object.fromEntries(
      Object.entries(fields).filter(([name]) => name in dirtyFields),
    )
    try {
      if (isDirty) await updateLead(lead.id, changes)
      playSuccessHaptic()
      allowLeaving()
      onSaved()
    } catch (error) {
      setError("root", { message: getErrorMessage(error) })
    }
  })

  return (
    <FormScreen
      title="Edit lead"
      leading="close"
      footer={
        <>
          {errors.root?.message ? <Banner tone="destructive" title={errors.root.message} /> : null}
          <Button label="Save" isBusy={isSubmitting} onPress={() => void submit()} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={lead.name === ""}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <PhoneField control={control} name="phone" label="Phone number" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("workRequest")}
      />
      <FormTextField control={control} name="workRequest" label="Work request" multiline />
    </FormScreen>
  )
}
