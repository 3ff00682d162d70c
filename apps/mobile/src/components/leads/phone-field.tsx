import { formatPartialPhoneNumber } from "@wythe/domain/phone"
import type { ReactElement } from "react"
import { type Control, Controller, type FieldPath, type FieldValues } from "react-hook-form"

import { TextField, type TextFieldProps } from "../ui"

const DIALABLE_PATTERN = /^\+?[\d\s().-]*$/

/** Formats only while digits are appended: reformatting would undo a deletion or move the caret. */
function formatTypedPhone(previousText: string, text: string): string {
  const isAppending = text.length > previousText.length && text.startsWith(previousText)
  return isAppending && DIALABLE_PATTERN.test(text) ? formatPartialPhoneNumber(text) || text : text
}

type PhoneFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A form field for somebody else's phone number, so it offers no autofill. */
export function PhoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: PhoneFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => field.onChange(formatTypedPhone(field.value, text))}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          inputMode="tel"
          autoComplete="off"
          {...props}
        />
      )}
    />
  )
}
