import { zodResolver } from "@hookform/resolvers/zod"
import { addressSchema, parseAddress } from "@wythe/domain/addresses"
import { type ReactElement, useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"

import { getErrorMessage } from "../../api/errors"
import type { Schemas } from "../../api/types"
import { playSuccessHaptic } from "../../services/haptics"
import type { PropertyFields } from "../../sync/operations/property"
import { AddressSuggestions } from "../places/address-suggestions"
import { convertPlaceToFields } from "../places/place-fields"
import { Button, FormTextField, ScrollScreen, useDiscardGuard } from "../ui"

const START_OF_TEXT = { start: 0, end: 0 }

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
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { address: initialAddress },
  })
  const { allowLeaving } = useDiscardGuard(formState.isDirty)

  const typedAddress = useWatch({ control, name: "address" })
  const [chosenStreet, setChosenStreet] = useState<string>()
  const hasNewText = formState.isDirty && typedAddress.trim() !== ""
  const awaitsHouseNumber = typedAddress === chosenStreet
  const emptyHint = hasNewText ? undefined : "Start with the house number and street"
  const hint = awaitsHouseNumber ? "Now type the house number" : emptyHint

  /** Saves `place`, or else the typed text. */
  function submitAddress(place?: Schemas["Place"]): void {
    if (formState.isSubmitting) return
    if (place) setValue("address", place.address, { shouldDirty: true })
    void handleSubmit(async (typedFields) => {
      const fields = place ? convertPlaceToFields(place) : typedFields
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
    })()
  }

  function selectPlace(place: Schemas["Place"]): void {
    if (place.kind === "property" || parseAddress(place.address).houseNumber)
      return submitAddress(place)
    // The cursor goes before the space, where the house number belongs.
    const street = ` ${place.address}`
    setValue("address", street, { shouldDirty: true })
    setChosenStreet(street)
    setFocus("address")
  }

  return (
    <ScrollScreen
      title={title}
      leading="close"
      footer={
        <Button
          label={submitLabel}
          isBusy={formState.isSubmitting}
          onPress={() => submitAddress()}
        />
      }
    >
      <View className="px-4 pt-2 pb-1">
        <FormTextField
          control={control}
          name="address"
          label="Address"
          hint={hint}
          selection={awaitsHouseNumber ? START_OF_TEXT : undefined}
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => submitAddress()}
        />
      </View>
      {hasNewText && (
        <AddressSuggestions
          text={typedAddress}
          onSelect={selectPlace}
          onUseAsTyped={() => submitAddress()}
        />
      )}
    </ScrollScreen>
  )
}
