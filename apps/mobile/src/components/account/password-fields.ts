import { MIN_PASSWORD_LENGTH } from "@wythe/domain/accounts"

import type { TextFieldProps } from "../ui"

export const CURRENT_PASSWORD_PROPS = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoComplete: "current-password",
} satisfies Partial<TextFieldProps>

export const NEW_PASSWORD_PROPS = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoComplete: "new-password",
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} satisfies Partial<TextFieldProps>
