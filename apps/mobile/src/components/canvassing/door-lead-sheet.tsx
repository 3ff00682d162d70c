import { zodResolver } from "@hookform/resolvers/zod"
import { leadFormSchema } from "@wythe/domain/leads"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { getErrorMessage } from "../../api/errors"
import type { DoorLead } from "../../hooks/canvassing/use-door-mutations"
import { PhoneField } from "../leads/phone-field"
import { Banner, Button, DISCARD_CONFIRMATION, FormTextField, Sheet, useConfirm } from "../ui"

type DoorLeadSheetProps = {
  isOpen: boolean
  address: string
  onClose: () => void
  onSave: (lead: DoorLead) => Promise<void>
}

export function DoorLeadSheet({
  isOpen,
  address,
  onClose,
  onSave,
}: DoorLeadSheetProps): ReactElement {
  const confirm = useConfirm()
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(leadFormSchema),
    defaultValues: { name: "", phone: "", email: "", workRequest: "" },
  })
  const { errors, isDirty, isSubmitting } = formState

  function closeAndReset(): void {
    onClose()
    reset()
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) closeAndReset()
  }

  const submit = handleSubmit((lead) =>
    onSave(lead).then(closeAndReset, (error: unknown) =>
      setError("root", { message: getErrorMessage(error) }),
    ),
  )

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => void requestClose()}
      title="Create lead"
      subtitle={address}
      contentClassName="gap-4 px-4"
      footer={<Button label="Save lead" isBusy={isSubmitting} onPress={() => void submit()} />}
    >
      {errors.root?.message ? <Banner tone="destructive" title={errors.root.message} /> : null}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
      />
      <PhoneField control={control} name="phone" label="Phone number" />
      <FormTextField control={control} name="workRequest" label="Work request" />
    </Sheet>
  )
}
