import type { ReactElement } from "react"
import { type Control, Controller, type FieldPath, type FieldValues } from "react-hook-form"

import { TextField, type TextFieldProps } from "./text-field"

export type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "error" | "ref"
> & {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** Rewrites each edit before the form stores it. */
  formatText?: (text: string, previousText: string) => string
}

/** A TextField bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ""}
          onChangeText={(text) => field.onChange(formatText?.(text, field.value ?? "") ?? text)}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  )
}
