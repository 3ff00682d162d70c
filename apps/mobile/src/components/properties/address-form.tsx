import { zodResolver } from "@hookform/resolvers/zod"
import { addressSchema } from "@wythe/domain/addresses"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { getErrorMessage } from "../../api/errors"
import { playSuccessHaptic } from "../../services/haptics"
import type { PropertyFields } from "../../sync/operations/property"
import { Button, FormScreen, FormTextField, useDiscardGuard } from "../ui"

const addressFormSchema = z.object({ address: addressSchema })

type AddressFormProps<Result> = {
  title: string
  submitLabel: string
  initialAddress?: string
  /** Returns why `fields` cannot be saved, or undefined when they can. */
  getRefusal?: (fields: PropertyFields) => string | undefined
  save: (fields: PropertyFields) => Promise<Result>
  onSaved: (result: Result) => void
}

/** The whole screen of Add Property and Edit Address. */
export function AddressForm<Result>({
  title,
  submitLabel,
  initialAddress = "",
  getRefusal,
  save,
  onSaved,
}: AddressFormProps<Result>): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { address: initialAddress },
  })
  const { allowLeaving } = useDiscardGuard(formState.isDirty)

  const submit = handleSubmit(async (fields) => {
    const refusal = getRefusal?.(fields)
    if (refusal) return setError("address", { message: refusal })
    try {
      const result = await save(fields)
      playSuccessHaptic()
      allowLeaving()
      onSaved(result)
    } catch (error) {
      setError("address", { message: getErrorMessage(error) })
    }
  })

  return (
    <FormScreen
      title={title}
      leading="close"
      footer={
        <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={() => void submit()} />
      }
    >
      <FormTextField
        control={control}
        name="address"
        label="Address"
        hint="House number, street, town and ZIP code"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
    </FormScreen>
  )
}
