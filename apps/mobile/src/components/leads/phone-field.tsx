import { formatPartialPhoneNumber } from "@wythe/domain/phone"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"

import { FormTextField, type FormTextFieldProps } from "../ui"

const DIALABLE_PATTERN = /^\+?[\d\s().-]*$/

/** Formats only while digits are appended: reformatting would undo a deletion or move the caret. */
function formatTypedPhone(text: string, previousText: string): string {
  const isAppending = text.length > previousText.length && text.startsWith(previousText)
  return isAppending && DIALABLE_PATTERN.test(text) ? formatPartialPhoneNumber(text) || text : text
}

/** A form field for somebody else's phone number, so it offers no autofill. */
export function PhoneField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField inputMode="tel" autoComplete="off" formatText={formatTypedPhone} {...props} />
  )
}
